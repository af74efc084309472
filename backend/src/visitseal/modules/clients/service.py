from datetime import timedelta
from uuid import UUID

from visitseal.database import Transaction
from visitseal.modules.clients import repository
from visitseal.modules.clients.schemas import Client, ClientPage, ClientUpload
from visitseal.modules.sessions import repository as sessions
from visitseal.modules.users.models import UserRow


def list_clients(db: Transaction, user: UserRow) -> ClientPage:
    rows = repository.list_clients(db, user)
    return ClientPage(items=[Client.model_validate(row) for row in rows])


def save_client(db: Transaction, user: UserRow, client_id: UUID, upload: ClientUpload) -> Client:
    repository.insert_client_if_absent(db, user, client_id, upload)
    client = repository.lock_client(db, user, client_id)
    assert client is not None
    if upload.updated_at >= client.updated_at:
        for field, value in upload.model_dump().items():
            setattr(client, field, value)
    return Client.model_validate(client)


def delete_client(db: Transaction, user: UserRow, client_id: UUID) -> None:
    client = repository.lock_client(db, user, client_id)
    if client is None:
        return
    if not sessions.has_client_sessions(db, client_id):
        db.delete(client)
    elif not client.archived:
        client.archived = True
        # `updated_at` is in device time. The smallest step outranks a replay of the last edit
        # and yields to every later one, whatever the server's clock says.
        client.updated_at += timedelta(milliseconds=1)
