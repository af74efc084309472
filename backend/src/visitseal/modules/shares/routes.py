from uuid import UUID

from fastapi import APIRouter

from visitseal.dependencies import TransactionDep
from visitseal.modules.auth.dependencies import CurrentUser
from visitseal.modules.shares import service
from visitseal.modules.shares.schemas import Share, SharedClientPage, ShareInvitation, SharePage
from visitseal.task_queue import TaskQueueDep

router = APIRouter(tags=["shares"])


@router.get("/clients/{client_id}/shares", response_model_exclude_none=True)
def list_shares(client_id: UUID, user: CurrentUser, db: TransactionDep) -> SharePage:
    """Every share of the client, revoked ones too. For the client's owner only."""
    return service.list_shares(db, user, client_id)


@router.post("/clients/{client_id}/shares", response_model_exclude_none=True)
def invite_viewer(
    client_id: UUID,
    invitation: ShareInvitation,
    user: CurrentUser,
    db: TransactionDep,
    queue: TaskQueueDep,
) -> Share:
    """Invites an address, or invites it again. For an active share, only the role changes.

    402: `plan_required`. 409: `own_email`, `share_limit_reached`. 429: `rate_limited`.
    """
    return service.invite_viewer(db, queue, user, client_id, invitation)


@router.delete("/clients/{client_id}/shares/{share_id}", status_code=204)
def revoke_share(
    client_id: UUID, share_id: UUID, user: CurrentUser, db: TransactionDep, queue: TaskQueueDep
) -> None:
    """Takes effect on the viewer's next request. Idempotent, and needs no paid plan."""
    service.revoke_share(db, queue, user, client_id, share_id)


@router.get("/shared-clients", response_model_exclude_none=True)
def list_shared_clients(user: CurrentUser, db: TransactionDep) -> SharedClientPage:
    """The clients that are shared with the caller, in one page."""
    return service.list_shared_clients(db, user)
