from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base

OPERATOR_SOURCE = "operator"


class SubscriptionRow(Base):
    """A store subscription or an operator's grant, with the end of its last paid period."""

    __tablename__ = "subscriptions"

    # A store's name, or OPERATOR_SOURCE
    source: Mapped[str] = mapped_column(primary_key=True)
    # Apple's originalTransactionId, Google's purchase token, or the user id of a grant
    reference: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    plan: Mapped[str]
    ends_at: Mapped[datetime]
    will_renew: Mapped[bool] = mapped_column(default=False)
    # A store's report replaces the row only if its (period_started_at, reported_at) is not older.
    period_started_at: Mapped[datetime]
    reported_at: Mapped[datetime]
    needs_acknowledgement: Mapped[bool] = mapped_column(default=False)
    # Replaced by another subscription
    is_retired: Mapped[bool] = mapped_column(default=False)
