from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base


class AmendmentRow(Base):
    __tablename__ = "amendments"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), primary_key=True
    )
    # Order of arrival, from 0
    position: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    id: Mapped[UUID]
    author_id: Mapped[UUID]
    author_name: Mapped[str]
    at: Mapped[datetime]
    utc_offset_min: Mapped[int] = mapped_column(SmallInteger)
    reason: Mapped[str]
    field: Mapped[str]
    old_value: Mapped[str]
    new_value: Mapped[str]
    hash: Mapped[str]
