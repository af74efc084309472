from datetime import datetime, timedelta
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints, model_validator

from visitseal.modules.amendments.schemas import Amendment
from visitseal.modules.attestations.schemas import Attestation
from visitseal.modules.sessions.claim_schemas import Billing, EnteredLater, NoShow
from visitseal.modules.sessions.evidence_schemas import (
    AccuracyM,
    ClientSnapshot,
    Invoice,
    Latitude,
    LocationError,
    Longitude,
    Notes,
    Photo,
    ServiceType,
    Signature,
    WorkerSnapshot,
)
from visitseal.schemas import (
    ApiModel,
    Instant,
    JsonObject,
    Page,
    PersonName,
    RequestModel,
    Sha256,
    UtcOffsetMin,
    limit_text,
)

MAX_DURATION = timedelta(hours=24)
MAX_PHOTO_COUNT = 20

TOMBSTONE_FIELDS = frozenset(
    {"formatVersion", "id", "clientId", "workerId", "deviceId", "status", "revision", "updatedAt"}
    | {"client", "worker", "serviceType", "timeZone"}
    | {"startAt", "startUtcOffsetMin", "endAt", "endUtcOffsetMin"}
)


class SessionStatus(StrEnum):
    """In order of precedence: a session's status only moves down this list."""

    ACTIVE = "active"
    ENDED = "ended"
    DISCARDED = "discarded"
    FINALISED = "finalised"


class SessionUpload(RequestModel):
    """A session as a device records it; docs/evidence-format.md defines the hashed fields."""

    format_version: Annotated[int, Field(strict=True, ge=1, le=1000)]
    id: UUID
    client_id: UUID
    worker_id: UUID
    device_id: UUID
    status: SessionStatus
    revision: Annotated[int, Field(strict=True, ge=0, le=10**9)]
    updated_at: Instant

    client: ClientSnapshot
    worker: WorkerSnapshot
    visiting_worker_name: PersonName | None = None
    service_type: ServiceType
    time_zone: Annotated[str, limit_text(64)]
    clock_moved_back: StrictBool | None = None

    start_at: Instant
    start_utc_offset_min: UtcOffsetMin
    start_lat: Latitude | None = None
    start_lng: Longitude | None = None
    start_fix_at: Instant | None = None
    start_accuracy_m: AccuracyM | None = None
    start_mocked: StrictBool | None = None
    start_location_error: LocationError | None = None

    end_at: Instant | None = None
    end_utc_offset_min: UtcOffsetMin | None = None
    end_lat: Latitude | None = None
    end_lng: Longitude | None = None
    end_fix_at: Instant | None = None
    end_accuracy_m: AccuracyM | None = None
    end_mocked: StrictBool | None = None
    end_location_error: LocationError | None = None

    notes: Notes = ""
    photos: list[Photo] = Field(default=[], max_length=MAX_PHOTO_COUNT)
    signature: Signature | None = None
    unsigned_reason: Annotated[str, limit_text(500)] | None = None
    invoice: Invoice | None = None
    billing: Billing | None = None
    no_show: NoShow | None = None
    entered_later: EnteredLater | None = None
    proof_score: Annotated[int, Field(strict=True, ge=0, le=100)] = 0

    salt: Annotated[str, StringConstraints(pattern=r"^[0-9a-f]{32}$")] | None = None
    prev_hash: Sha256 | None = None
    finalised_at: Instant | None = None
    content_hash: Sha256 | None = None
    previous_attestation: JsonObject | None = Field(
        default=None,
        exclude=True,
        description="The attestation that the device holds. It exempts the record from the plan's"
        " limits after the server is restored from a backup, and is not stored.",
    )

    @property
    def recorded_at(self) -> datetime:
        """When the device created the session, which is not `start_at` when that was typed."""
        manual_entry = self.no_show or self.entered_later
        return manual_entry.recorded_at if manual_entry else self.start_at

    @model_validator(mode="before")
    @classmethod
    def strip_tombstone(cls, data: object) -> object:
        if isinstance(data, dict) and data.get("status") == SessionStatus.DISCARDED:
            return {key: value for key, value in data.items() if key in TOMBSTONE_FIELDS}
        return data

    @model_validator(mode="after")
    def check_fixes(self) -> Self:
        start_fix = (self.start_lat, self.start_lng, self.start_fix_at)
        end_fix = (self.end_lat, self.end_lng, self.end_fix_at)
        if any(0 < fix.count(None) < len(fix) for fix in (start_fix, end_fix)):
            raise ValueError("a fix needs all of Lat, Lng and FixAt, or none")
        return self

    @model_validator(mode="after")
    def check_end(self) -> Self:
        has_ended = self.status in (SessionStatus.ENDED, SessionStatus.FINALISED)
        if has_ended and None in (self.end_at, self.end_utc_offset_min):
            raise ValueError(f"status {self.status} needs endAt and endUtcOffsetMin")
        if self.end_at and not timedelta(0) <= self.end_at - self.start_at <= MAX_DURATION:
            raise ValueError("endAt must be from 0 to 24 hours after startAt")
        return self

    @model_validator(mode="after")
    def check_no_show(self) -> Self:
        if self.no_show is None:
            return self
        if self.status is SessionStatus.ACTIVE or self.entered_later or self.signature:
            raise ValueError("noShow excludes status active, enteredLater and signature")
        if self.end_lat is not None or (self.start_lat is not None and not self.no_show.is_at_door):
            raise ValueError("noShow allows only a start fix, and only with isAtDoor")
        return self

    @model_validator(mode="after")
    def check_entered_later(self) -> Self:
        if self.entered_later is None:
            return self
        has_ended = self.status is not SessionStatus.ACTIVE
        if not (has_ended and self.end_at and self.end_at <= self.entered_later.recorded_at):
            raise ValueError("enteredLater needs a session that ended by its recordedAt")
        photo_coordinates = [value for photo in self.photos for value in (photo.lat, photo.lng)]
        if any(value is not None for value in (self.start_lat, self.end_lat, *photo_coordinates)):
            raise ValueError("enteredLater excludes coordinates")
        return self

    @model_validator(mode="after")
    def check_finalisation(self) -> Self:
        is_finalised = self.status is SessionStatus.FINALISED
        fields = (self.salt, self.finalised_at, self.content_hash)
        if any((field is not None) != is_finalised for field in fields):
            raise ValueError("salt, finalisedAt and contentHash are set exactly when finalised")
        return self


class Session(SessionUpload):
    provider_id: UUID | None = None
    amendments: list[Amendment]
    attestation: Attestation | None = None


class IntegrityProblem(StrEnum):
    CONTENT_HASH = "content_hash"
    SIGNATURE_DRAWING = "signature_drawing"
    ATTESTATION = "attestation"
    AMENDMENTS = "amendments"
    FILE_ALTERED = "file_altered"
    FILE_MISSING = "file_missing"


class Integrity(ApiModel):
    is_intact: bool
    problems: list[IntegrityProblem]


class SessionDetail(Session):
    integrity: Integrity | None = Field(default=None, description="Set once finalised.")


class SessionChangePage(Page[Session]):
    epoch: UUID
