"""`is_email_due` is the source of truth, so the scheduled run sends what a lost task did not."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select

from visitseal.database import Transaction, begin_standalone_transaction
from visitseal.instants import get_current_time
from visitseal.mail import EmailUnavailableError, Message, send_email
from visitseal.modules.clients.models import ClientRow
from visitseal.modules.invitation_emails.messages import (
    build_share_message,
    build_team_message,
)
from visitseal.modules.invitation_emails.service import SEND_TASK_NAME
from visitseal.modules.providers.models import ProviderInvitationRow, ProviderRow
from visitseal.modules.shares.models import ShareRow
from visitseal.modules.users.models import UserRow
from visitseal.settings import Settings

RETRY_PERIOD = timedelta(days=1)

InvitationTable = type[ShareRow] | type[ProviderInvitationRow]


@shared_task(name=SEND_TASK_NAME)
def send_invitation_emails() -> None:
    settings = Settings()
    for table in (ShareRow, ProviderInvitationRow):
        for row_id in _list_due_ids(settings, table):
            # `send_email` logs the failure, and the rollback leaves the email due.
            with suppress(EmailUnavailableError):
                _send_due_email(settings, table, row_id)


def _list_due_ids(settings: Settings, table: InvitationTable) -> list[UUID]:
    is_recent = table.created_at > get_current_time() - RETRY_PERIOD
    query = select(table.id).where(table.is_email_due, is_recent).order_by(table.created_at.desc())
    with begin_standalone_transaction(settings.database_url) as db:
        return list(db.scalars(query))


def _send_due_email(settings: Settings, table: InvitationTable, row_id: UUID) -> None:
    query = select(table).where(table.id == row_id, table.is_email_due)
    with begin_standalone_transaction(settings.database_url) as db:
        # The lock keeps a concurrent run from sending the same email.
        row = db.scalar(query.with_for_update(skip_locked=True))
        if isinstance(row, ShareRow | ProviderInvitationRow):
            recipient, (subject, body) = _build_email(db, row)
            asyncio.run(send_email(settings, recipient=recipient, subject=subject, body=body))
            row.is_email_due = False


def _build_email(db: Transaction, row: ShareRow | ProviderInvitationRow) -> tuple[str, Message]:
    if isinstance(row, ShareRow):
        owner_id = db.get_one(ClientRow, row.client_id).owner_id
        return row.viewer_email, build_share_message(db.get_one(UserRow, owner_id))
    provider = db.get_one(ProviderRow, row.provider_id)
    return row.email, build_team_message(db.get_one(UserRow, provider.admin_user_id), provider)
