from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError
from visitseal.modules.clients.access import build_record_condition
from visitseal.modules.clients.models import ClientRow
from visitseal.modules.clients.schemas import ClientUpload
from visitseal.modules.users.models import UserRow


def list_clients(db: Transaction, user: UserRow) -> Sequence[ClientRow]:
    query = select(ClientRow).where(build_record_condition(user))
    return db.scalars(query.order_by(ClientRow.name, ClientRow.id)).all()


def lock_client(
    db: Transaction, user: UserRow, client_id: UUID, *, shared: bool = False
) -> ClientRow | None:
    """Return the client, or None if `client_id` is unused. Raise if it is another account's."""
    row = (
        db.execute(
            select(ClientRow, build_record_condition(user))
            .where(ClientRow.id == client_id)
            .with_for_update(read=shared, of=ClientRow)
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


def insert_client_if_absent(
    db: Transaction, user: UserRow, client_id: UUID, upload: ClientUpload
) -> None:
    db.execute(
        insert(ClientRow)
        .values(id=client_id, owner_id=user.id, **upload.model_dump())
        # The no-op update locks an existing row, so that it cannot be deleted before it is read.
        .on_conflict_do_update(index_elements=[ClientRow.id], set_={"name": ClientRow.name})
    )
