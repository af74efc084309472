import logging
from contextlib import suppress

from celery import shared_task
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from visitseal.database import begin_standalone_transaction
from visitseal.instants import get_current_time
from visitseal.mail import EmailUnavailableError
from visitseal.modules.deletion.notices import list_notice_keys, send_due_notice
from visitseal.modules.deletion.purge import purge_account
from visitseal.modules.deletion.service import NOTICE_TASK_NAME
from visitseal.modules.exports.storage import ArchiveStorage
from visitseal.modules.files.storage import FileStorage
from visitseal.modules.users.models import UserRow
from visitseal.settings import Settings

logger = logging.getLogger(__name__)


@shared_task(name=NOTICE_TASK_NAME)
def send_deletion_notices() -> None:
    settings = Settings()
    with begin_standalone_transaction(settings.database_url) as db:
        notice_keys = list_notice_keys(db)
    for account_id, recipient_id in notice_keys:
        # `send_email` logs the failure, and the rollback leaves the email due.
        with (
            suppress(EmailUnavailableError),
            begin_standalone_transaction(settings.database_url) as db,
        ):
            send_due_notice(db, settings, account_id, recipient_id)


@shared_task(name="purge_due_accounts")
def purge_due_accounts() -> None:
    """Retry the unsent emails first. One that still fails does not delay the purge."""
    send_deletion_notices()
    settings = Settings()
    storage = FileStorage(settings.storage_directory)
    archives = ArchiveStorage(settings.storage_directory)
    with begin_standalone_transaction(settings.database_url) as db:
        user_ids = list(
            db.scalars(select(UserRow.id).where(UserRow.purge_at <= get_current_time()))
        )
    for user_id in user_ids:
        try:
            with begin_standalone_transaction(settings.database_url) as db:
                purge_account(db, storage, archives, user_id)
        except (DBAPIError, OSError) as error:
            # The other accounts must not wait for this one, which the next run tries again.
            logger.error("Purge of account %s failed: %s", user_id, type(error).__name__)
