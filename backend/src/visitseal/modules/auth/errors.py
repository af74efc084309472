from visitseal.errors import ApiError


class InvalidCodeError(ApiError):
    status, code = 401, "invalid_code"


class InvalidTokenError(ApiError):
    status, code = 401, "invalid_token"

    def __init__(self) -> None:
        super().__init__(
            "The bearer token is missing, malformed, expired or revoked.",
            headers={"WWW-Authenticate": "Bearer"},
        )
