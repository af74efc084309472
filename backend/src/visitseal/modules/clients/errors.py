from visitseal.errors import ApiError


class ClientDeletedError(ApiError):
    status, code = 410, "client_deleted"
