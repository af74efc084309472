from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base


class ProviderRow(Base):
    """Its current members, the admin included, are the users with its id as `provider_id`."""

    __tablename__ = "providers"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    name: Mapped[str]
    abn: Mapped[str | None]
    admin_user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class ProviderInvitationRow(Base):
    """A pending invitation. Accepting, declining or cancelling it deletes the row."""

    __tablename__ = "provider_invitations"
    __table_args__ = (UniqueConstraint("provider_id", "email"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    provider_id: Mapped[UUID] = mapped_column(ForeignKey("providers.id", ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    created_at: Mapped[datetime]
    is_email_due: Mapped[bool]


class FormerMemberRow(Base):
    __tablename__ = "former_members"

    provider_id: Mapped[UUID] = mapped_column(
        ForeignKey("providers.id", ondelete="CASCADE"), primary_key=True
    )
    # No foreign key: the row names the worker of the provider's sessions after the account's purge.
    user_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    # As it was on leaving: the provider does not follow a former member's profile.
    name: Mapped[str | None]
    left_at: Mapped[datetime]
