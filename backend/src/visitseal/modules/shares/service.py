from uuid import UUID

from sqlalchemy import select

from visitseal.database import Transaction
from visitseal.errors import NotFoundError
from visitseal.instants import get_current_time
from visitseal.modules.clients import repository as clients
from visitseal.modules.clients.access import build_manage_condition
from visitseal.modules.clients.models import ClientRow
from visitseal.modules.exports.maintenance import CLEAN_UP_TASK_NAME, delete_shared_client_jobs
from visitseal.modules.invitation_emails.service import queue_invitation_email
from visitseal.modules.notifications.publishing import Topic, notify_email, notify_users
from visitseal.modules.plans.rules import Plan
from visitseal.modules.plans.service import require_plan
from visitseal.modules.shares import repository
from visitseal.modules.shares.errors import ShareLimitError
from visitseal.modules.shares.models import ShareRow
from visitseal.modules.shares.schemas import (
    Share,
    SharedClientPage,
    ShareInvitation,
    SharePage,
    ShareStatus,
)
from visitseal.modules.users.models import UserRow
from visitseal.task_queue import TaskQueue

MAX_SHARES_PER_CLIENT = 20


def list_shares(db: Transaction, user: UserRow, client_id: UUID) -> SharePage:
    shares = _lock_shares(db, user, client_id)
    return SharePage(items=[Share.model_validate(share) for share in shares])


def invite_viewer(
    db: Transaction, queue: TaskQueue, user: UserRow, client_id: UUID, invitation: ShareInvitation
) -> Share:
    """The result does not depend on whether `viewer_email` has an account."""
    shares = _lock_shares(db, user, client_id)
    require_plan(db, user, Plan.PRO)
    email = invitation.viewer_email
    other_shares = [share for share in shares if share.viewer_email != email]
    if sum(share.status != ShareStatus.REVOKED for share in other_shares) >= MAX_SHARES_PER_CLIENT:
        raise ShareLimitError(f"A client has at most {MAX_SHARES_PER_CLIENT} viewers.")

    share = next((share for share in shares if share.viewer_email == email), None)
    share = share or ShareRow(client_id=client_id, viewer_email=email)
    if share.status != ShareStatus.ACTIVE:
        queue_invitation_email(db, queue, user, email)
        share.status = ShareStatus.PENDING
        share.created_at = get_current_time()
        share.revoked_at = None
        share.is_email_due = True
    share.role = invitation.role
    db.add(share)
    db.flush()
    notify_email(db, Topic.ACCESS, email)
    return Share.model_validate(share)


def revoke_share(
    db: Transaction, queue: TaskQueue, user: UserRow, client_id: UUID, share_id: UUID
) -> None:
    shares = _lock_shares(db, user, client_id)
    share = next((share for share in shares if share.id == share_id), None)
    if share is None:
        raise NotFoundError(f"Client {client_id} has no share {share_id}.")
    mark_share_revoked(db, share)
    queue.enqueue_task(CLEAN_UP_TASK_NAME)


def mark_share_revoked(db: Transaction, share: ShareRow) -> None:
    if share.status == ShareStatus.ACTIVE and share.viewer_user_id:
        delete_shared_client_jobs(db, share.viewer_user_id, share.client_id)
    share.status = ShareStatus.REVOKED
    share.revoked_at = share.revoked_at or get_current_time()
    share.is_email_due = False
    notify_email(db, Topic.ACCESS, share.viewer_email)


def activate_shares(db: Transaction, viewer: UserRow) -> None:
    """Activate the shares that wait for `viewer`, who has proved that they hold the address."""
    if client_ids := repository.activate_pending_shares(db, viewer):
        notify_users(
            db, Topic.ACCESS, select(ClientRow.owner_id).where(ClientRow.id.in_(client_ids))
        )


def list_shared_clients(db: Transaction, viewer: UserRow) -> SharedClientPage:
    activate_shares(db, viewer)
    return SharedClientPage(items=repository.list_shared_clients(db, viewer))


def _lock_shares(db: Transaction, user: UserRow, client_id: UUID) -> list[ShareRow]:
    """Return the client's shares. The lock on the client serialises changes to them."""
    if clients.lock_client(db, client_id, build_manage_condition(user)) is None:
        raise NotFoundError(f"Client {client_id} does not exist.")
    return list(repository.list_client_shares(db, client_id))
