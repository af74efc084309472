from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base


class DeletionNoticeRow(Base):
    """The `purge_at` of `account_id` that was last emailed to `recipient_id`."""

    __tablename__ = "deletion_notices"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    recipient_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    purge_at: Mapped[datetime]


class PurgedAccountRow(Base):
    """Tells a device to erase its copy. A missing user could also mean a restored backup."""

    __tablename__ = "purged_accounts"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)
