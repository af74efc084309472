from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from visitseal.dependencies import TransactionDep
from visitseal.modules.auth.dependencies import CurrentUser
from visitseal.modules.clients import service
from visitseal.modules.clients.schemas import Client, ClientPage, ClientUpload
from visitseal.schemas import Instant

router = APIRouter(prefix="/clients", tags=["clients"])


@router.get("", response_model_exclude_none=True)
def list_clients(user: CurrentUser, db: TransactionDep) -> ClientPage:
    """Every client that the caller records for, archived ones too, in one page."""
    return service.list_clients(db, user)


@router.put("/{client_id}", response_model_exclude_none=True)
def save_client(
    client_id: UUID, upload: ClientUpload, user: CurrentUser, db: TransactionDep
) -> Client:
    """The latest `updatedAt` wins; a stale upload gets the newer stored copy back.

    410: `client_deleted`, with `details.deletedAt`, which a later `updatedAt` overrides.
    """
    return service.save_client(db, user, client_id, upload)


@router.delete("/{client_id}", status_code=204)
def delete_client(
    client_id: UUID,
    updated_at: Annotated[Instant, Query(alias="updatedAt")],
    user: CurrentUser,
    db: TransactionDep,
) -> None:
    """Deletes the client, or archives it if it has sessions. Idempotent.

    `updatedAt` is the device's time of the deletion. A client with a later one is left unchanged.
    """
    service.delete_client(db, user, client_id, updated_at)
