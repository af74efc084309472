from visitseal.errors import ApiError


class InvalidReceiptError(ApiError):
    status, code = 422, "invalid_receipt"


class SubscriptionEndedError(ApiError):
    status, code = 422, "subscription_ended"


class ForeignReceiptError(ApiError):
    status, code = 409, "receipt_other_account"


class PurchasePendingError(ApiError):
    status, code = 409, "purchase_pending"


class StoreUnavailableError(ApiError):
    status, code = 503, "store_unavailable"
