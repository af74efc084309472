from enum import StrEnum
from typing import Literal
from uuid import UUID

from visitseal.schemas import ApiModel, Instant, Page, Sha256


class Flag(StrEnum):
    CLOCK_MOVED_BACK = "clock_moved_back"
    CLOCK_SKEW = "clock_skew"
    DURATION_CAPPED = "duration_capped"
    FORMER_MEMBER = "former_member"
    MOCK_LOCATION = "mock_location"
    OVERLAP = "overlap"


class Attestation(ApiModel):
    type: Literal["session"]
    session_id: UUID
    worker_id: UUID
    content_hash: Sha256
    amendment_hashes: list[Sha256]
    first_seen_at: Instant
    received_at: Instant
    flags: list[Flag]
    key_id: str
    signature: str


class AttestationKey(ApiModel):
    key_id: str
    public_key: str


class AttestationKeyPage(Page[AttestationKey]):
    pass
