from datetime import timedelta

from celery import shared_task

from visitseal.database import begin_standalone_transaction
from visitseal.instants import get_current_time
from visitseal.modules.files.service import delete_unreferenced_batch
from visitseal.modules.files.storage import FileStorage
from visitseal.settings import Settings

MAX_STAGING_AGE = timedelta(days=1)


@shared_task(name="delete_unreferenced_files")
def delete_unreferenced_files() -> None:
    settings = Settings()
    storage = FileStorage(settings.storage_directory)
    storage.delete_staged_files(modified_before=get_current_time() - MAX_STAGING_AGE)
    while True:
        with begin_standalone_transaction(settings.database_url) as db:
            if delete_unreferenced_batch(db, storage) == 0:
                return
