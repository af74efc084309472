from datetime import timedelta
from uuid import UUID

from visitseal.database import Transaction
from visitseal.errors import InvalidRequestError
from visitseal.modules.clients import repository
from visitseal.modules.clients.access import build_manage_condition, build_record_condition
from visitseal.modules.clients.models import ClientRow
from visitseal.modules.clients.schemas import Client, ClientPage, ClientUpload
from visitseal.modules.notifications.publishing import Topic, notify_members, notify_viewers
from visitseal.modules.providers.access import require_upload_access
from visitseal.modules.providers.models import ProviderRow
from visitseal.modules.sessions import repository as sessions
from visitseal.modules.users.models import UserRow

OWNER_FIELDS = {"archived", "is_self"}


def list_clients(db: Transaction, user: UserRow) -> ClientPage:
    rows = repository.list_clients(db, user)
    return ClientPage(items=[Client.model_validate(row) for row in rows])


def save_client(db: Transaction, user: UserRow, client_id: UUID, upload: ClientUpload) -> Client:
    client = repository.lock_client(db, client_id, build_record_condition(user))
    if client is None:
        client = _create_client(db, user, client_id, upload)
        if client is None:
            # A concurrent request created it first.
            return save_client(db, user, client_id, upload)
    elif upload.updated_at >= client.updated_at:
        # Moving a client would move its history into, or out of, a provider's sight.
        fixed_fields = {"provider_id"}
        if client.owner_id != user.id:
            fixed_fields |= OWNER_FIELDS
        for field, value in upload.model_dump(exclude=fixed_fields).items():
            setattr(client, field, value)
    _notify_change(db, client)
    return Client.model_validate(client)


def delete_client(db: Transaction, user: UserRow, client_id: UUID) -> None:
    client = repository.lock_client(db, client_id, build_manage_condition(user))
    if client is None:
        return
    _notify_change(db, client)
    if not sessions.has_client_sessions(db, client_id):
        db.delete(client)
    elif not client.archived:
        client.archived = True
        # `updated_at` is in device time. The smallest step outranks a replay of the last edit
        # and yields to every later one, whatever the server's clock says.
        client.updated_at += timedelta(milliseconds=1)


def _create_client(
    db: Transaction, user: UserRow, client_id: UUID, upload: ClientUpload
) -> ClientRow | None:
    owner_id = user.id
    if upload.provider_id:
        if upload.is_self:
            raise InvalidRequestError("A client with isSelf cannot have a providerId.")
        require_upload_access(db, user, upload.provider_id)
        owner_id = db.get_one(ProviderRow, upload.provider_id).admin_user_id
    values = {**upload.model_dump(), "id": client_id, "owner_id": owner_id}
    return repository.insert_client_if_absent(db, values)


def _notify_change(db: Transaction, client: ClientRow) -> None:
    notify_viewers(db, Topic.ACCESS, client.id)
    if client.provider_id:
        notify_members(db, Topic.CLIENTS, client.provider_id)
