from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base


class UserRow(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str | None]
    sector: Mapped[str | None]
    role: Mapped[str | None]
    business_name: Mapped[str | None]
    abn: Mapped[str | None]
    # Copied from `subscriptions`: the highest paid plan, its end, and the end of a Pro period
    # that outlasts it. `get_entitlement` gives the current plan.
    plan: Mapped[str] = mapped_column(server_default="free")
    plan_ends_at: Mapped[datetime | None]
    pro_fallback_ends_at: Mapped[datetime | None]
    provider_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("providers.id", ondelete="SET NULL", use_alter=True), index=True
    )
    last_change_number: Mapped[int] = mapped_column(BigInteger, server_default="0")
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # Set while the account's deletion is pending
    deletion_requested_at: Mapped[datetime | None]
    purge_at: Mapped[datetime | None]
