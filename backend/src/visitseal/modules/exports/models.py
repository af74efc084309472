from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base
from visitseal.schemas import JsonObject


class ExportJobRow(Base):
    """The source of truth for a job. A broker message only tells a worker to look here."""

    __tablename__ = "export_jobs"
    __table_args__ = (
        Index(None, "user_id", "created_at"),
        Index(None, "status", postgresql_where=text("kind = 'archive'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    kind: Mapped[str]
    session_filter: Mapped[JsonObject] = mapped_column(JSONB)
    status: Mapped[str]
    created_at: Mapped[datetime]
    session_count: Mapped[int | None]

    completed_count: Mapped[int] = mapped_column(server_default="0")
    # Also a fencing token: a worker writes to the row only while its attempt is the latest.
    attempt_number: Mapped[int] = mapped_column(server_default="0")
    heartbeat_at: Mapped[datetime]

    # Set once an archive is ready
    session_ids: Mapped[list[UUID] | None] = mapped_column(ARRAY(Uuid), deferred=True)
    mismatch_count: Mapped[int | None]
    size_bytes: Mapped[int | None] = mapped_column(BigInteger)
    sha256: Mapped[str | None]
    expires_at: Mapped[datetime | None]
