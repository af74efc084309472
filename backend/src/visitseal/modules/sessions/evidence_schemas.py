from enum import StrEnum
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from visitseal.modules.clients.schemas import FundingRef, FundingType
from visitseal.modules.files.schemas import MAX_FILE_BYTES, FileType
from visitseal.schemas import Instant, PersonName, RequestModel, Sha256, UtcOffsetMin, limit_text

MIN_SIGNATURE_STROKE_COUNT = 2

Latitude = Annotated[float, Field(strict=True, ge=-90, le=90)]
Longitude = Annotated[float, Field(strict=True, ge=-180, le=180)]
AccuracyM = Annotated[int, Field(strict=True, ge=0, le=2**31 - 1)]
FileSize = Annotated[int, Field(strict=True, ge=1, le=MAX_FILE_BYTES)]
CanvasLength = Annotated[int, Field(strict=True, ge=1, le=100_000)]
Notes = Annotated[str, limit_text(10_000)]
ServiceType = Annotated[str, limit_text(80)]


class LocationError(StrEnum):
    DENIED = "denied"
    SERVICES_OFF = "services_off"
    TIMEOUT = "timeout"
    UNAVAILABLE = "unavailable"


class ClientSnapshot(RequestModel):
    name: PersonName
    funding_type: FundingType
    funding_ref: FundingRef | None = None


class WorkerSnapshot(RequestModel):
    name: PersonName
    business_name: Annotated[str, limit_text(120)] | None = None
    abn: Annotated[str, StringConstraints(pattern=r"^([0-9]{11})?$")] | None = None


class Photo(RequestModel):
    id: UUID
    taken_at: Instant
    utc_offset_min: UtcOffsetMin | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    size_bytes: FileSize
    storage_key: Sha256
    sha256: Sha256

    @model_validator(mode="after")
    def check_storage_key(self) -> Self:
        if self.storage_key != self.sha256:
            raise ValueError("storageKey must equal sha256")
        return self


class Signature(RequestModel):
    id: UUID
    signer_name: Annotated[str, limit_text(120, min_length=1)]
    signer_role: Literal["client", "representative"]
    signed_at: Instant
    utc_offset_min: UtcOffsetMin | None = None
    width: CanvasLength
    height: CanvasLength
    svg_path: Annotated[str, StringConstraints(max_length=50_000, pattern=r"^[ML0-9 ,.e-]*$")]
    sha256: Sha256

    @model_validator(mode="after")
    def check_stroke_count(self) -> Self:
        if self.svg_path.count("M") < MIN_SIGNATURE_STROKE_COUNT:
            raise ValueError(f"svgPath must have at least {MIN_SIGNATURE_STROKE_COUNT} strokes")
        return self


class Invoice(RequestModel):
    id: UUID
    file_name: Annotated[str, limit_text(255)]
    mime: FileType
    size_bytes: FileSize
    invoice_number: Annotated[str, limit_text(60)] | None = None
    amount_cents: Annotated[int, Field(strict=True, ge=0, le=999_999_999)] | None = None
    storage_key: Sha256
