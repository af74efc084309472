from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base


class RateLimitRow(Base):
    __tablename__ = "rate_limits"

    # A hash, so that the table lists no email or IP addresses.
    key_hash: Mapped[str] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime]
