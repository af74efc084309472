from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint, Index
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base


class FileRow(Base):
    __tablename__ = "files"

    # No foreign key: a file of a provider's session outlives its uploader's account.
    owner_id: Mapped[UUID] = mapped_column(primary_key=True)
    storage_key: Mapped[str] = mapped_column(primary_key=True)
    mime: Mapped[str]
    size_bytes: Mapped[int]
    # The last upload, or the last time that a session gained or lost a reference to the file
    last_used_at: Mapped[datetime]


class FileReferenceRow(Base):
    """A session's use of a file, in its record or in an amendment."""

    __tablename__ = "file_references"
    __table_args__ = (
        ForeignKeyConstraint(["owner_id", "storage_key"], ["files.owner_id", "files.storage_key"]),
        Index(None, "owner_id", "storage_key"),
    )

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    storage_key: Mapped[str] = mapped_column(primary_key=True)
    owner_id: Mapped[UUID]
