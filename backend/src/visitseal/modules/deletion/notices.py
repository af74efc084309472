"""An email is due while an account's `purge_at` differs from what its recipient was last told."""

import asyncio
from uuid import UUID

from sqlalchemy import select, union

from visitseal.database import Transaction
from visitseal.mail import send_email
from visitseal.modules.deletion.messages import build_owner_message, build_worker_message
from visitseal.modules.deletion.models import DeletionNoticeRow
from visitseal.modules.providers.models import FormerMemberRow, ProviderRow
from visitseal.modules.users import repository as users
from visitseal.modules.users.models import UserRow
from visitseal.settings import Settings


def list_notice_keys(db: Transaction) -> list[tuple[UUID, UUID]]:
    """List the account and recipient of each email that may be due."""
    pending_ids = select(UserRow.id).where(UserRow.purge_at.is_not(None))
    admin_id = ProviderRow.admin_user_id
    query = union(
        select(DeletionNoticeRow.account_id, DeletionNoticeRow.recipient_id),
        pending_ids.add_columns(UserRow.id.label("recipient_id")),
        select(admin_id, UserRow.id)
        .join_from(ProviderRow, UserRow, UserRow.provider_id == ProviderRow.id)
        .where(admin_id.in_(pending_ids.correlate(None))),
        select(admin_id, FormerMemberRow.user_id)
        .join_from(ProviderRow, FormerMemberRow)
        .where(admin_id.in_(pending_ids)),
    )
    return [(account_id, recipient_id) for account_id, recipient_id in db.execute(query)]


def send_due_notice(
    db: Transaction, settings: Settings, account_id: UUID, recipient_id: UUID
) -> None:
    # The lock keeps a concurrent run from sending the same email.
    account = users.lock_user(db, account_id)
    recipient = db.get(UserRow, recipient_id)
    notice = db.get(DeletionNoticeRow, (account_id, recipient_id))
    notified_purge_at = notice.purge_at if notice else None
    if account is None or recipient is None or notified_purge_at == account.purge_at:
        return

    if recipient is account:
        subject, body = build_owner_message(account.purge_at)
    else:
        provider_name = db.get_one(ProviderRow, account.provider_id).name
        subject, body = build_worker_message(provider_name, account.purge_at)
    asyncio.run(send_email(settings, recipient=recipient.email, subject=subject, body=body))

    if account.purge_at is None:
        db.delete(notice)
    else:
        key = {"account_id": account_id, "recipient_id": recipient_id}
        db.merge(DeletionNoticeRow(**key, purge_at=account.purge_at))
