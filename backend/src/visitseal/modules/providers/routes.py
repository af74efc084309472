from datetime import date
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from visitseal.dependencies import TransactionDep
from visitseal.modules.auth.dependencies import CurrentUser
from visitseal.modules.providers import dashboard, invitations, service
from visitseal.modules.providers.schemas import (
    Dashboard,
    Provider,
    ProviderDetails,
    SentInvitation,
    WorkerInvitation,
)
from visitseal.task_queue import TaskQueueDep

router = APIRouter(tags=["providers"])


@router.post("/provider", response_model_exclude_none=True)
def create_provider(details: ProviderDetails, user: CurrentUser, db: TransactionDep) -> Provider:
    """Makes the caller the admin. 402: `plan_required`. 409: `already_in_provider`."""
    return service.create_provider(db, user, details)


@router.get("/provider", response_model_exclude_none=True)
def get_provider(user: CurrentUser, db: TransactionDep) -> Provider:
    """The provider that the caller administers, with its workers and pending invitations."""
    return service.get_provider(db, user)


@router.put("/provider", response_model_exclude_none=True)
def update_provider(details: ProviderDetails, user: CurrentUser, db: TransactionDep) -> Provider:
    return service.update_provider(db, user, details)


@router.get("/provider/dashboard", response_model_exclude_none=True)
def get_dashboard(
    from_date: Annotated[date, Query(alias="fromDate")],
    to_date: Annotated[date, Query(alias="toDate")],
    user: CurrentUser,
    db: TransactionDep,
) -> Dashboard:
    """Counts of the provider's sessions by local start date, over at most 92 days."""
    return dashboard.get_dashboard(db, user, from_date, to_date)


@router.post("/provider/invitations")
def invite_worker(
    invitation: WorkerInvitation, user: CurrentUser, db: TransactionDep, queue: TaskQueueDep
) -> SentInvitation:
    """Takes a seat. For an address that is already invited, sends the email again.

    402: `plan_required`. 409: `seat_limit_reached`, `already_member`, `own_email`.
    429: `rate_limited`.
    """
    return invitations.invite_worker(db, queue, user, invitation.email)


@router.delete("/provider/invitations/{invitation_id}", status_code=204)
def cancel_invitation(invitation_id: UUID, user: CurrentUser, db: TransactionDep) -> None:
    invitations.cancel_invitation(db, user, invitation_id)


@router.delete("/provider/workers/{worker_id}", status_code=204)
def remove_worker(worker_id: UUID, user: CurrentUser, db: TransactionDep) -> None:
    """The provider keeps the sessions that the worker recorded for its clients."""
    service.remove_worker(db, user, worker_id)


@router.post("/provider/leave", status_code=204)
def leave_provider(user: CurrentUser, db: TransactionDep) -> None:
    """Idempotent. The admin cannot leave."""
    service.leave_provider(db, user)


@router.post("/invitations/{invitation_id}/accept", status_code=204)
def accept_invitation(invitation_id: UUID, user: CurrentUser, db: TransactionDep) -> None:
    """409: `already_in_provider`."""
    invitations.accept_invitation(db, user, invitation_id)


@router.post("/invitations/{invitation_id}/decline", status_code=204)
def decline_invitation(invitation_id: UUID, user: CurrentUser, db: TransactionDep) -> None:
    invitations.decline_invitation(db, user, invitation_id)
