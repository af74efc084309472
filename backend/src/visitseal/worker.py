"""The Celery app: `celery -A visitseal.worker worker` and `celery -A visitseal.worker beat`."""

from celery import Celery
from celery.schedules import crontab

from visitseal.database import build_driver_url
from visitseal.settings import Settings

# 03:00 in Brisbane
NIGHTLY = crontab(hour=17, minute=0)


def create_celery_app(settings: Settings) -> Celery:
    database_url = build_driver_url(settings.database_url).render_as_string(hide_password=False)
    celery_app = Celery(
        "visitseal",
        broker=settings.celery_broker_url or f"sqla+{database_url}",
        include=["visitseal.modules.auth.tasks", "visitseal.modules.files.tasks"],
    )
    celery_app.conf.update(
        task_ignore_result=True,
        beat_schedule={
            name: {"task": name, "schedule": NIGHTLY}
            for name in ("delete_expired_credentials", "delete_unreferenced_files")
        },
    )
    return celery_app


app = create_celery_app(Settings())
