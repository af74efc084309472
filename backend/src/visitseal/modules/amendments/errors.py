from visitseal.errors import ApiError


class AmendmentConflictError(ApiError):
    status, code = 409, "amendment_conflict"


class AmendmentLimitError(ApiError):
    status, code = 409, "amendment_limit_reached"


class RecordMismatchError(ApiError):
    status, code = 409, "record_mismatch"


class SessionNotFinalisedError(ApiError):
    status, code = 409, "session_not_finalised"
