from datetime import date, datetime
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Index, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base
from visitseal.schemas import JsonObject


class IncidentRow(Base):
    """Never updated. `record` is the evidence; the other columns serve access and filters."""

    __tablename__ = "incidents"
    __table_args__ = (
        CheckConstraint("jsonb_typeof(record) = 'object'", name="record_is_object"),
        Index(None, "worker_id", "change_number", unique=True),
        Index(None, "worker_id", "session_id"),
        Index(None, "provider_id", "received_at", postgresql_where=text("provider_id IS NOT NULL")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # No foreign key: a provider's incident outlives its worker's account.
    worker_id: Mapped[UUID]
    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("providers.id", ondelete="CASCADE"))
    # No foreign keys: an incident outlives a discarded session and its deleted client.
    session_id: Mapped[UUID]
    client_id: Mapped[UUID]
    session_start_at: Mapped[datetime]
    local_date: Mapped[date]
    received_at: Mapped[datetime]
    change_number: Mapped[int] = mapped_column(BigInteger)

    record: Mapped[JsonObject] = mapped_column(JSONB)
    content_hash: Mapped[str]
    attestation: Mapped[JsonObject] = mapped_column(JSONB)

    def build_document(self) -> JsonObject:
        """Return what the row holds, unvalidated, so that a tampered one can still be reported."""
        return {**self.record, "contentHash": self.content_hash, "attestation": self.attestation}
