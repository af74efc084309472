from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, bindparam, func, select

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError
from visitseal.modules.clients.access import build_record_condition, select_shared_client_ids
from visitseal.modules.clients.models import ClientRow
from visitseal.modules.users.models import UserRow


class Ownership(NamedTuple):
    owner_id: UUID
    provider_id: UUID | None


# Built once: every upload runs it.
_LOCK_OWNERSHIP = (
    select(ClientRow.owner_id, ClientRow.provider_id)
    .where(ClientRow.id == bindparam("client_id"))
    .with_for_update(read=True)
)


def list_clients(db: Transaction, user: UserRow) -> Sequence[ClientRow]:
    query = select(ClientRow).where(build_record_condition(user))
    return db.scalars(query.order_by(ClientRow.name, ClientRow.id)).all()


def list_visible_names(db: Transaction, user: UserRow) -> Sequence[tuple[UUID, str]]:
    """List the id and name of each client that `user` records for or views."""
    names = select(ClientRow.id, ClientRow.name)
    # A union, because an OR with a subquery would scan every account's clients.
    query = names.where(build_record_condition(user)).union(
        names.where(ClientRow.id.in_(select_shared_client_ids(user.id)))
    )
    return db.execute(query).tuples().all()


def lock_client(
    db: Transaction, client_id: UUID, access_condition: ColumnElement[bool]
) -> ClientRow | None:
    """Return the client, or None if `client_id` is unused. Raise if it fails the condition."""
    row = (
        db.execute(
            select(ClientRow, access_condition)
            .where(ClientRow.id == client_id)
            .with_for_update(of=ClientRow)
        )
        .tuples()
        .first()
    )
    if row is None:
        return None
    client, is_permitted = row
    if not is_permitted:
        raise ForbiddenError(f"Client {client_id} belongs to another account.")
    return client


def lock_ownership(db: Transaction, client_id: UUID) -> Ownership | None:
    """Take a shared lock, so that the client cannot be deleted before the commit."""
    row = db.connection().execute(_LOCK_OWNERSHIP, {"client_id": client_id}).first()
    return Ownership(*row) if row else None


def lock_client_id(db: Transaction, client_id: UUID) -> None:
    """Serialise the uploads and deletions of `client_id`, also while it has no row to lock."""
    db.execute(select(func.pg_advisory_xact_lock(func.hashtextextended(str(client_id), 0))))
