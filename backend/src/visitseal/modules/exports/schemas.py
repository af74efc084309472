from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field, StrictBool

from visitseal.modules.sessions.filters import SessionFilter
from visitseal.schemas import Instant, Page, Sha256


class ExportKind(StrEnum):
    PDF = "pdf"
    ARCHIVE = "archive"


class ExportStatus(StrEnum):
    QUEUED = "queued"
    RUNNING = "running"
    READY = "ready"
    FAILED = "failed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


UNFINISHED_STATUSES = (ExportStatus.QUEUED, ExportStatus.RUNNING)


class ExportFilter(SessionFilter):
    includes_incidents: StrictBool | None = Field(
        default=None, description="When absent, only an archive without any filter has incidents."
    )


class ExportRequest(ExportFilter):
    """The device makes a `pdf`, possibly offline, and reports its time and size afterwards."""

    kind: ExportKind
    created_at: Instant | None = Field(default=None, description="Only for a `pdf`.")
    session_count: Annotated[int, Field(strict=True, ge=0, le=10**9)] | None = Field(
        default=None, description="Only for a `pdf`."
    )


class ExportJob(ExportFilter):
    id: UUID
    user_id: UUID
    kind: ExportKind
    status: ExportStatus = Field(description="A `pdf` is always `ready`.")
    created_at: Instant
    session_count: int | None = Field(default=None, description="Absent until a job starts.")
    completed_count: int = Field(description="The sessions written to the archive so far.")
    mismatch_count: int | None = Field(default=None, description="Sessions that fail the checks.")
    file_uri: str | None = Field(default=None, description="The path of a ready archive.")
    file_name: str | None = None
    size_bytes: int | None = None
    sha256: Sha256 | None = None
    expires_at: Instant | None = None


class ExportJobPage(Page[ExportJob]):
    pass
