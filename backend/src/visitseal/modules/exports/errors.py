from visitseal.errors import ApiError


class ExportConflictError(ApiError):
    status, code = 409, "export_conflict"


class ExportLimitReachedError(ApiError):
    status, code = 409, "export_limit_reached"


class ExportNotReadyError(ApiError):
    status, code = 409, "export_not_ready"


class ExportExpiredError(ApiError):
    status, code = 410, "export_expired"
