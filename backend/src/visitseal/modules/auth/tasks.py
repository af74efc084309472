from celery import shared_task

from visitseal.database import begin_standalone_transaction
from visitseal.instants import get_current_time
from visitseal.modules.auth import repository
from visitseal.modules.rate_limits.service import delete_expired_windows
from visitseal.settings import DatabaseSettings


@shared_task(name="delete_expired_credentials")
def delete_expired_credentials() -> None:
    with begin_standalone_transaction(DatabaseSettings().database_url) as db:
        repository.delete_expired_credentials(db, get_current_time())
        delete_expired_windows(db)
