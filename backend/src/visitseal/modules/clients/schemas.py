from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from visitseal.schemas import Instant, Page, RequestModel, limit_text

FundingRef = Annotated[str, limit_text(60)]


class FundingType(StrEnum):
    HCP = "hcp"
    NDIS = "ndis"
    PRIVATE = "private"


class ClientUpload(RequestModel):
    name: Annotated[str, limit_text(120, min_length=1, trim=True)]
    dob: date | None = None
    funding_type: FundingType
    funding_ref: FundingRef | None = None
    address: Annotated[str, limit_text(300)] | None = None
    notes: Annotated[str, limit_text(2000)] | None = None
    is_self: bool = Field(default=False, description="A recipient's own profile.")
    archived: bool = False
    updated_at: Instant
    provider_id: UUID | None = Field(
        default=None, description="Absent for a private client. It is fixed at creation."
    )


class Client(ClientUpload):
    id: UUID
    owner_id: UUID


class ClientPage(Page[Client]):
    pass
