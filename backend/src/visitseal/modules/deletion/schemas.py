from enum import StrEnum

from visitseal.schemas import ApiModel, Instant


class DeletionStatus(StrEnum):
    NONE = "none"
    PENDING = "pending"
    PURGED = "purged"


class AccountDeletion(ApiModel):
    status: DeletionStatus
    purge_at: Instant | None = None
