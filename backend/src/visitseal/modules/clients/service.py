from datetime import datetime
from uuid import UUID

from visitseal.database import Transaction
from visitseal.errors import InvalidRequestError
from visitseal.instants import format_instant
from visitseal.modules.clients import repository
from visitseal.modules.clients.access import build_manage_condition, build_record_condition
from visitseal.modules.clients.errors import ClientDeletedError
from visitseal.modules.clients.models import ClientRow, DeletedClientRow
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
    repository.lock_client_id(db, client_id)
    client = repository.lock_client(db, client_id, build_record_condition(user))
    if client is None:
        client = _create_client(db, user, client_id, upload)
    elif upload.updated_at >= client.updated_at:
        # Moving a client would move its history into, or out of, a provider's sight.
        fixed_fields = {"provider_id"}
        if client.owner_id != user.id:
            fixed_fields |= OWNER_FIELDS
        for field, value in upload.model_dump(exclude=fixed_fields).items():
            setattr(client, field, value)
    _notify_change(db, client)
    return Client.model_validate(client)


def delete_client(db: Transaction, user: UserRow, client_id: UUID, updated_at: datetime) -> None:
    repository.lock_client_id(db, client_id)
    client = repository.lock_client(db, client_id, build_manage_condition(user))
    if client is None:
        # The client's first upload can still be in flight.
        _save_tombstone(db, user, client_id, updated_at)
        return
    if updated_at < client.updated_at:
        return
    _notify_change(db, client)
    if sessions.has_client_sessions(db, client_id):
        client.archived = True
        client.updated_at = updated_at
    else:
        db.delete(client)
        _save_tombstone(db, user, client_id, updated_at)


def _create_client(
    db: Transaction, user: UserRow, client_id: UUID, upload: ClientUpload
) -> ClientRow:
    owner_id = user.id
    if upload.provider_id:
        if upload.is_self:
            raise InvalidRequestError("A client with isSelf cannot have a providerId.")
        require_upload_access(db, user, upload.provider_id)
        owner_id = db.get_one(ProviderRow, upload.provider_id).admin_user_id
    tombstone = db.get(DeletedClientRow, (owner_id, client_id))
    if tombstone and upload.updated_at <= tombstone.updated_at:
        raise ClientDeletedError(
            f"updatedAt is not after the deletion of client {client_id}.",
            details={"deletedAt": format_instant(tombstone.updated_at)},
        )
    client = ClientRow(**upload.model_dump(), id=client_id, owner_id=owner_id)
    db.add(client)
    return client


def _save_tombstone(db: Transaction, user: UserRow, client_id: UUID, updated_at: datetime) -> None:
    tombstone = db.get(DeletedClientRow, (user.id, client_id))
    if tombstone is None or tombstone.updated_at < updated_at:
        db.merge(DeletedClientRow(owner_id=user.id, client_id=client_id, updated_at=updated_at))


def _notify_change(db: Transaction, client: ClientRow) -> None:
    notify_viewers(db, Topic.ACCESS, client.id)
    if client.provider_id:
        notify_members(db, Topic.CLIENTS, client.provider_id)
