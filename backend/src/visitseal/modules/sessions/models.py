from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, Computed, ForeignKey, Index, SmallInteger, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base
from visitseal.schemas import JsonObject


class SessionRow(Base):
    """Each field is written once: to its own column if queries need it, otherwise to `details`."""

    __tablename__ = "sessions"
    __table_args__ = (
        CheckConstraint("jsonb_typeof(details) = 'object'", name="details_is_object"),
        Index(None, "worker_id", "change_number", unique=True),
        # With `status`, the profile counts sessions without reading their rows.
        Index(None, "worker_id", "start_at", postgresql_include=["status"]),
        Index(None, "client_id", "local_start_date", "start_at"),
        Index(
            None,
            "provider_id",
            "local_start_date",
            "start_at",
            postgresql_include=["worker_id", "status", "proof_score", "is_voided"],
            postgresql_where=text("provider_id IS NOT NULL"),
        ),
        Index(
            "ix_sessions_one_active",
            "worker_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # No foreign key: a provider's session outlives its worker's account.
    worker_id: Mapped[UUID]
    # No foreign key: a tombstone outlives its client.
    client_id: Mapped[UUID]
    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("providers.id"))
    device_id: Mapped[UUID]
    status: Mapped[str]
    revision: Mapped[int]
    start_at: Mapped[datetime]
    end_at: Mapped[datetime | None]
    proof_score: Mapped[int] = mapped_column(SmallInteger)
    notes: Mapped[str]
    content_hash: Mapped[str | None]
    details: Mapped[JsonObject] = mapped_column(JSONB)
    attestation: Mapped[JsonObject | None] = mapped_column(JSONB(none_as_null=True))

    # Derived, with amendments applied. They serve filters and are never returned as evidence.
    local_start_date: Mapped[date]
    is_voided: Mapped[bool] = mapped_column(server_default="false")
    duration_ms: Mapped[int] = mapped_column(BigInteger)
    search_text: Mapped[str]

    change_number: Mapped[int] = mapped_column(BigInteger)
    first_seen_at: Mapped[datetime]
    has_clock_skew: Mapped[bool]

    # The document without its braces and amendments, so that a pull formats nothing. PostgreSQL
    # regenerates it on every write and refuses a direct one, so it cannot hide an edited column.
    json_members: Mapped[str] = mapped_column(
        Computed(
            "build_session_json_members(id, worker_id, client_id, provider_id, device_id, status,"
            " revision, start_at, end_at, proof_score, notes, content_hash, details, attestation)"
        ),
        deferred=True,
    )


class SyncEpochRow(Base):
    """One row. Its id is part of every cursor and changes when a backup is restored."""

    __tablename__ = "sync_epoch"

    id: Mapped[UUID] = mapped_column(primary_key=True)
