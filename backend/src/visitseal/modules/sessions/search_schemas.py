from typing import Annotated

from pydantic import Field

from visitseal.modules.clients.schemas import FundingType
from visitseal.modules.sessions.categories import Compliance, ListedStatus, ScoreBand
from visitseal.modules.sessions.filters import SessionFilter
from visitseal.modules.sessions.schemas import Session
from visitseal.schemas import ApiModel, Page, limit_text


class SessionSearch(SessionFilter):
    funding_types: list[FundingType] = Field(default=[], max_length=len(FundingType))
    statuses: list[ListedStatus] = Field(default=[], max_length=len(ListedStatus))
    bands: list[ScoreBand] = Field(default=[], max_length=len(ScoreBand))
    compliance: Compliance | None = None
    query: Annotated[str, limit_text(200)] = Field(
        default="",
        description="Each word must be in the notes, or the client's current or recorded name.",
    )


class SessionPageRequest(SessionSearch):
    cursor: Annotated[str, limit_text(100)] | None = None
    limit: int = Field(default=30, ge=1, le=200)


class SessionPage(Page[Session]):
    pass


class SessionTotals(ApiModel):
    match_count: int
    finalised_count: int = Field(description="Voided sessions included, as in a pack.")
    session_count: int = Field(description="Ended or finalised, and neither voided nor a no-show.")
    duration_ms: int
    average_score: int | None = None
