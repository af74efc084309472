from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, or_, select, update

from visitseal.database import Transaction
from visitseal.errors import ApiError
from visitseal.hashing import hash_text
from visitseal.instants import get_current_time
from visitseal.modules.auth import repository as auth
from visitseal.modules.clients.models import ClientRow
from visitseal.modules.deletion.models import DeletionNoticeRow, PurgedAccountRow
from visitseal.modules.deletion.schemas import AccountDeletion, DeletionStatus
from visitseal.modules.exports.maintenance import CLEAN_UP_TASK_NAME
from visitseal.modules.notifications.publishing import Topic, notify_email, notify_users
from visitseal.modules.providers.models import ProviderInvitationRow, ProviderRow
from visitseal.modules.shares.models import ShareRow
from visitseal.modules.shares.schemas import ShareStatus
from visitseal.modules.shares.service import mark_share_revoked
from visitseal.modules.users import repository as users
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.schemas import User
from visitseal.modules.users.service import get_profile
from visitseal.settings import Settings
from visitseal.task_queue import TaskQueue

PURGE_DELAY = timedelta(days=14)
# Backups are kept for 7 days. So one that holds a pending deletion is restored by day 21, and
# those made before a purge on day 22 expire within the 30 days that the app promises.
PURGE_DELAY_AFTER_RESTORE = timedelta(days=22)
# A second restore can come after day 21. The owner must still have time to cancel again.
MIN_NOTICE_AFTER_RESTORE = timedelta(days=1)
NOTICE_TASK_NAME = "send_deletion_notices"


class DeletionStartedError(ApiError):
    status, code = 409, "deletion_started"


def request_deletion(db: Transaction, queue: TaskQueue, user: UserRow) -> AccountDeletion:
    users.lock_user(db, user.id)
    if user.purge_at is None:
        user.deletion_requested_at = get_current_time()
        user.purge_at = user.deletion_requested_at + PURGE_DELAY
    auth.delete_user_tokens(db, user.id)
    revoke_shares(db, user)
    _cancel_sent_invitations(db, user)
    queue.enqueue_task(NOTICE_TASK_NAME)
    queue.enqueue_task(CLEAN_UP_TASK_NAME)
    return AccountDeletion(status=DeletionStatus.PENDING, purge_at=user.purge_at)


def cancel_deletion(db: Transaction, queue: TaskQueue, settings: Settings, user: UserRow) -> User:
    # Refused once due: an interrupted purge rolls its rows back, but not its files.
    if users.lock_user(db, user.id) is None or is_purge_due(user):
        raise DeletionStartedError("purgeAt has passed.")
    if user.purge_at is not None:
        user.deletion_requested_at = user.purge_at = None
        queue.enqueue_task(NOTICE_TASK_NAME)
    return get_profile(db, settings, user)


def get_deletion(db: Transaction, user_id: UUID) -> AccountDeletion:
    if purge_at := db.scalar(select(UserRow.purge_at).where(UserRow.id == user_id)):
        return AccountDeletion(status=DeletionStatus.PENDING, purge_at=purge_at)
    is_purged = is_account_purged(db, user_id)
    return AccountDeletion(status=DeletionStatus.PURGED if is_purged else DeletionStatus.NONE)


def is_account_purged(db: Transaction, user_id: UUID) -> bool:
    return db.get(PurgedAccountRow, hash_text(str(user_id))) is not None


def reschedule_pending_deletions(db: Transaction) -> None:
    """A restored backup lacks later cancellations. Give each owner time to repeat theirs."""
    is_pending = UserRow.purge_at.is_not(None)
    purge_at = func.greatest(
        UserRow.deletion_requested_at + PURGE_DELAY_AFTER_RESTORE,
        get_current_time() + MIN_NOTICE_AFTER_RESTORE,
    )
    db.execute(update(UserRow).where(is_pending).values(purge_at=purge_at))
    # Makes every email due again, also when a second restore leaves `purge_at` unchanged.
    pending_ids = select(UserRow.id).where(is_pending)
    db.execute(delete(DeletionNoticeRow).where(DeletionNoticeRow.account_id.in_(pending_ids)))


def is_purge_due(user: UserRow) -> bool:
    return user.purge_at is not None and user.purge_at <= get_current_time()


def revoke_shares(db: Transaction, user: UserRow) -> None:
    """Revoke the shares of the clients that `user` owns, and those that `user` received."""
    query = (
        select(ShareRow)
        .join(ClientRow)
        .where(or_(ClientRow.owner_id == user.id, ShareRow.viewer_email == user.email))
        .where(ShareRow.status != ShareStatus.REVOKED)
    )
    for share in db.scalars(query).all():
        mark_share_revoked(db, share)
        notify_users(db, Topic.ACCESS, select(ClientRow.owner_id).filter_by(id=share.client_id))


def _cancel_sent_invitations(db: Transaction, admin: UserRow) -> None:
    provider_ids = select(ProviderRow.id).where(ProviderRow.admin_user_id == admin.id)
    statement = delete(ProviderInvitationRow).where(
        ProviderInvitationRow.provider_id.in_(provider_ids)
    )
    for email in db.scalars(statement.returning(ProviderInvitationRow.email)).all():
        notify_email(db, Topic.ACCESS, email)
