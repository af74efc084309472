from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base


class ShareRow(Base):
    __tablename__ = "shares"
    __table_args__ = (UniqueConstraint("client_id", "viewer_email"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    client_id: Mapped[UUID] = mapped_column(ForeignKey("clients.id", ondelete="CASCADE"))
    viewer_email: Mapped[str] = mapped_column(index=True)
    # Set when the share first becomes active
    viewer_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    role: Mapped[str]
    status: Mapped[str]
    created_at: Mapped[datetime]
    revoked_at: Mapped[datetime | None]
    is_email_due: Mapped[bool]
