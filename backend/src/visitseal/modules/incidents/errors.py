from visitseal.errors import ApiError


class IncidentConflictError(ApiError):
    status, code = 409, "incident_conflict"


class IncidentLimitError(ApiError):
    status, code = 409, "incident_limit_reached"
