from visitseal.errors import ApiError


class ShareLimitError(ApiError):
    status, code = 409, "share_limit_reached"
