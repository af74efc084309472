from datetime import datetime

from sqlalchemy import func
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base


class AppleNotificationRow(Base):
    """A `notificationUUID` that has been applied."""

    __tablename__ = "apple_notifications"

    id: Mapped[str] = mapped_column(primary_key=True)
    received_at: Mapped[datetime] = mapped_column(server_default=func.now())
