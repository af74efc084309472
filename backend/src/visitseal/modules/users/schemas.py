from enum import StrEnum
from typing import Annotated
from uuid import UUID

from email_validator import validate_email
from pydantic import AfterValidator, Field

from visitseal.modules.plans.rules import Plan
from visitseal.schemas import ApiModel, Instant, limit_text

ABN_WEIGHTS = (10, 1, 3, 5, 7, 9, 11, 13, 15, 17, 19)
ABN_MODULUS = 89


def normalise_email(email: str) -> str:
    return email.strip().lower()


def _parse_email(email: str) -> str:
    return validate_email(normalise_email(email), check_deliverability=False).normalized


def _parse_abn(text: str) -> str | None:
    abn = "".join(text.split())
    if not abn:
        return None
    if len(abn) != len(ABN_WEIGHTS) or not (abn.isascii() and abn.isdigit()):
        raise ValueError(f"must have {len(ABN_WEIGHTS)} digits")
    weighted_sum = sum(int(digit) * weight for digit, weight in zip(abn, ABN_WEIGHTS, strict=True))
    # The algorithm subtracts 1 from the first digit.
    if (weighted_sum - ABN_WEIGHTS[0]) % ABN_MODULUS != 0:
        raise ValueError("fails the ABN checksum")
    return abn


Email = Annotated[
    str, limit_text(320), AfterValidator(_parse_email), Field(json_schema_extra={"format": "email"})
]
Abn = Annotated[str, limit_text(30), AfterValidator(_parse_abn)]


class Sector(StrEnum):
    AGED_CARE = "aged_care"
    NDIS = "ndis"


class Role(StrEnum):
    WORKER = "worker"
    RECIPIENT = "recipient"
    VIEWER = "viewer"


class ProfileUpdate(ApiModel):
    """`null` clears `businessName` and `abn`, and leaves the other fields as they are."""

    name: Annotated[str, limit_text(120, min_length=1, trim=True)] | None = None
    sector: Sector | None = None
    role: Role | None = None
    business_name: Annotated[str, limit_text(120, trim=True)] | None = None
    abn: Abn | None = None


class UserProvider(ApiModel):
    id: UUID
    name: str
    abn: str | None = None
    is_admin: bool


class ReceivedInvitation(ApiModel):
    id: UUID
    provider_name: str
    invited_by_name: str | None = None
    invited_by_email: str
    created_at: Instant


class User(ApiModel):
    id: UUID
    email: str
    name: str | None = None
    sector: Sector | None = None
    role: Role | None = None
    business_name: str | None = None
    abn: str | None = None
    plan: Plan = Field(description="The plan in effect now.")
    plan_ends_at: Instant | None = None
    plan_source: str | None = Field(
        default=None, description="The store, or `operator`, of the account's own paid plan."
    )
    plan_will_renew: bool
    is_plan_from_provider: bool
    provider_id: UUID | None = None
    provider: UserProvider | None = None
    invitations: list[ReceivedInvitation] = Field(description="Pending invitations to providers.")
    has_shared_clients: bool
    session_count: int = Field(description="Every session except discarded ones.")
    purge_at: Instant | None = Field(default=None, description="Set while a deletion is pending.")
    verification_base_url: str = Field(description="The base of the QR codes in packs.")
    created_at: Instant
