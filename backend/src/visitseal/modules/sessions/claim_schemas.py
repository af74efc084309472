from enum import StrEnum
from typing import Annotated, Literal

from pydantic import Field, StrictBool

from visitseal.schemas import Instant, RequestModel, limit_text


class Billing(RequestModel):
    item_number: Annotated[str, limit_text(40, min_length=1)] | None = None
    claim_type: Literal["direct_service", "travel", "non_face_to_face", "telehealth"] | None = None
    unit: Literal["hour", "each"]
    rate_cents: Annotated[int, Field(strict=True, ge=0, le=9_999_999)] | None = None
    distance_m: Annotated[int, Field(strict=True, ge=0, le=5_000_000)] | None = None


class NoShowKind(StrEnum):
    NO_SHOW = "no_show"
    LATE_CANCELLATION = "late_cancellation"


class NoShow(RequestModel):
    """Marks a booking that was not delivered. The session's times are the booked ones."""

    kind: NoShowKind
    reason: Literal["health", "family", "transport", "other"]
    is_at_door: StrictBool
    recorded_at: Instant


class EnteredLater(RequestModel):
    """Marks a visit whose times were typed afterwards."""

    reason: Annotated[str, limit_text(500, min_length=1)]
    recorded_at: Instant
