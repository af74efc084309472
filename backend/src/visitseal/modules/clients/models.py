from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from visitseal.database import Base


class ClientRow(Base):
    __tablename__ = "clients"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # For a provider's client, the admin, whichever member added it
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("providers.id"), index=True)
    name: Mapped[str]
    dob: Mapped[date | None]
    funding_type: Mapped[str]
    funding_ref: Mapped[str | None]
    address: Mapped[str | None]
    notes: Mapped[str | None]
    is_self: Mapped[bool]
    archived: Mapped[bool]
    updated_at: Mapped[datetime]


class DeletedClientRow(Base):
    """A tombstone: it refuses every upload of the client that is not newer than its deletion."""

    __tablename__ = "deleted_clients"

    # Part of the key, because any account can delete an id that the server has not seen
    owner_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    client_id: Mapped[UUID] = mapped_column(primary_key=True)
    updated_at: Mapped[datetime]
