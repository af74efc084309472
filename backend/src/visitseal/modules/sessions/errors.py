from visitseal.errors import ApiError


class ActiveSessionExistsError(ApiError):
    status, code = 409, "active_session_exists"


class ClientMissingError(ApiError):
    status, code = 409, "client_missing"


class SessionLockedError(ApiError):
    status, code = 409, "session_locked"


class WrongDeviceError(ApiError):
    status, code = 409, "wrong_device"


class ScoreMismatchError(ApiError):
    status, code = 422, "score_mismatch"


class UnsupportedFormatError(ApiError):
    status, code = 422, "unsupported_format"
