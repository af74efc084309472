from visitseal.errors import ApiError


class AlreadyInProviderError(ApiError):
    status, code = 409, "already_in_provider"


class AlreadyMemberError(ApiError):
    status, code = 409, "already_member"


class MembershipEndedError(ApiError):
    status, code = 403, "membership_ended"


class SeatLimitError(ApiError):
    status, code = 409, "seat_limit_reached"
