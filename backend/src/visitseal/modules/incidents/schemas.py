from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints, model_validator

from visitseal.modules.attestations.schemas import Flag
from visitseal.modules.clients.schemas import FundingType
from visitseal.modules.sessions.filters import SessionFilter
from visitseal.schemas import (
    ApiModel,
    Instant,
    Page,
    PersonName,
    RequestModel,
    Sha256,
    UtcOffsetMin,
    limit_text,
)

TYPES_BY_SCHEME = {
    "sirs": (
        "unreasonable_force",
        "sexual_conduct",
        "emotional_abuse",
        "unexpected_death",
        "stealing",
        "neglect",
        "inappropriate_restriction",
        "unexplained_absence",
        "other",
    ),
    "ndis": (
        "death",
        "serious_injury",
        "abuse_or_neglect",
        "unlawful_contact",
        "sexual_misconduct",
        "unauthorised_restriction",
        "other",
    ),
}

Detail = Annotated[str, limit_text(2000)]


class IncidentRecord(RequestModel):
    """The hashed fields, which docs/incidents.md defines."""

    format_version: Literal[1]
    id: UUID
    parent_id: UUID | None = Field(default=None, description="The incident that this updates.")
    salt: Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")]
    session_id: UUID
    session_start_at: Instant
    client_id: UUID
    client_name: PersonName
    funding_type: FundingType
    worker_id: UUID
    worker_name: PersonName
    scheme: Literal["sirs", "ndis"]
    type: str
    occurred_at: Instant
    occurred_utc_offset_min: UtcOffsetMin
    recorded_at: Instant
    recorded_utc_offset_min: UtcOffsetMin
    description: Annotated[str, limit_text(10_000, min_length=1)]
    harm_level: Literal["none", "minor", "needs_treatment"]
    has_police_grounds: StrictBool
    harm_details: Detail | None = None
    place: Detail | None = None
    people_involved: Detail | None = None
    witnesses: Detail | None = None
    action_taken: Detail | None = None
    people_told: Detail | None = None

    @model_validator(mode="after")
    def check_type(self) -> Self:
        if self.type not in TYPES_BY_SCHEME[self.scheme]:
            raise ValueError(f"type must be one of {', '.join(TYPES_BY_SCHEME[self.scheme])}")
        return self


class IncidentUpload(IncidentRecord):
    content_hash: Sha256


class IncidentAttestation(ApiModel):
    type: Literal["incident"]
    incident_id: UUID
    session_id: UUID
    worker_id: UUID
    content_hash: Sha256
    received_at: Instant
    flags: list[Flag]
    key_id: str
    signature: str


class Incident(IncidentUpload):
    attestation: IncidentAttestation


class IncidentPage(Page[Incident]):
    pass


class IncidentChangePage(Page[Incident]):
    epoch: UUID


class IncidentSearch(SessionFilter):
    cursor: UUID | None = Field(default=None, description="The previous page's `nextCursor`.")
    limit: Annotated[int, Field(strict=True, ge=1, le=200)] = 30
