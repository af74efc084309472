from uuid import UUID

from celery import shared_task
from sqlalchemy import text

from visitseal.database import Database, begin_standalone_transaction
from visitseal.modules.exports import maintenance
from visitseal.modules.exports.archive_job import run_archive_job
from visitseal.modules.exports.service import BUILD_TASK_NAME
from visitseal.modules.exports.storage import ArchiveStorage
from visitseal.settings import Settings


@shared_task(name=BUILD_TASK_NAME)
def build_export_archive(job_id: str) -> None:
    settings = Settings()
    database = Database(settings.database_url)
    try:
        run_archive_job(database, settings, UUID(job_id))
    finally:
        database.engine.dispose()


@shared_task(name="requeue_stalled_exports")
def requeue_stalled_exports() -> None:
    with begin_standalone_transaction(Settings().database_url) as db:
        job_ids = maintenance.reset_stalled_jobs(db)
    for job_id in job_ids:
        build_export_archive.delay(str(job_id))


@shared_task(name=maintenance.CLEAN_UP_TASK_NAME)
def delete_obsolete_archives() -> None:
    settings = Settings()
    with begin_standalone_transaction(settings.database_url) as db:
        maintenance.delete_obsolete_archives(db, ArchiveStorage(settings.storage_directory))


@shared_task(name="delete_consumed_messages")
def delete_consumed_messages() -> None:
    """Celery's database broker only hides a message once it is consumed."""
    settings = Settings()
    if settings.celery_broker_url is None:
        with begin_standalone_transaction(settings.database_url) as db:
            db.execute(text("DELETE FROM kombu_message WHERE NOT visible"))
