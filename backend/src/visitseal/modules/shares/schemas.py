from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from visitseal.modules.clients.schemas import FundingType
from visitseal.modules.users.schemas import Email
from visitseal.schemas import ApiModel, Instant, Page, RequestModel


class ShareRole(StrEnum):
    FAMILY = "family"
    COORDINATOR = "coordinator"


class ShareStatus(StrEnum):
    PENDING = "pending"
    ACTIVE = "active"
    REVOKED = "revoked"


class ShareInvitation(RequestModel):
    viewer_email: Email
    role: ShareRole


class Share(ApiModel):
    id: UUID
    client_id: UUID
    viewer_email: str
    role: ShareRole
    status: ShareStatus
    created_at: Instant
    revoked_at: Instant | None = None


class SharePage(Page[Share]):
    pass


class SharedClient(ApiModel):
    """What a viewer sees of a client: no date of birth, address or notes."""

    id: UUID
    name: str
    funding_type: FundingType
    archived: bool
    role: ShareRole
    shared_by_name: str | None = None
    provider_name: str | None = None
    shared_at: Instant
    last_session_date: date | None = Field(default=None, description="A local start date.")
    is_last_session_entered_later: bool | None = None


class SharedClientPage(Page[SharedClient]):
    pass
