from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from visitseal.modules.users.schemas import Abn, Email
from visitseal.schemas import ApiModel, Instant, RequestModel, limit_text

SEAT_LIMIT = 5


class ProviderDetails(RequestModel):
    name: Annotated[str, limit_text(120, min_length=1, trim=True)]
    abn: Abn | None = None


class WorkerInvitation(RequestModel):
    email: Email


class SentInvitation(ApiModel):
    id: UUID
    email: str
    created_at: Instant


class Worker(ApiModel):
    id: UUID
    name: str | None = None
    email: str


class FormerWorker(ApiModel):
    id: UUID
    name: str | None = None
    left_at: Instant


class Provider(ApiModel):
    id: UUID
    name: str
    abn: str | None = None
    seat_limit: int = Field(description="The most that `workers` and `invitations` can total.")
    workers: list[Worker]
    former_workers: list[FormerWorker]
    invitations: list[SentInvitation]


class Membership(StrEnum):
    ADMIN = "admin"
    CURRENT = "current"
    FORMER = "former"


class SessionCounts(ApiModel):
    """No-shows and voided sessions are only in `excludedCount`.

    Active sessions are only in `activeCount` and `notFinalisedCount`.
    """

    session_count: int = 0
    active_count: int = 0
    excluded_count: int = 0
    duration_ms: int = 0
    average_score: int | None = None
    strong_count: int = 0
    fair_count: int = 0
    weak_count: int = 0
    unsigned_count: int = 0
    no_location_count: int = 0
    not_finalised_count: int = 0
    flagged_count: int = 0


class WorkerCounts(SessionCounts):
    id: UUID
    name: str | None = None
    membership: Membership


class Dashboard(ApiModel):
    totals: SessionCounts
    workers: list[WorkerCounts] = Field(
        description="Every current worker, and anyone else with a session in the range."
    )
