from visitseal.errors import ApiError


class PlanRequiredError(ApiError):
    status, code = 402, "plan_required"


class PlanLimitError(ApiError):
    status, code = 402, "plan_limit"
