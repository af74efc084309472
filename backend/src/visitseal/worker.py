"""The Celery app: `celery -A visitseal.worker worker` and `celery -A visitseal.worker beat`."""

from datetime import timedelta

from celery.schedules import crontab

from visitseal.log_redaction import install_log_redaction
from visitseal.settings import Settings
from visitseal.task_queue import create_celery_app

HOURLY = crontab(minute=30)
# 03:00 in Brisbane
NIGHTLY = crontab(hour=17, minute=0)

TASK_MODULES = (
    "visitseal.modules.auth.tasks",
    "visitseal.modules.billing.tasks",
    "visitseal.modules.deletion.tasks",
    "visitseal.modules.exports.tasks",
    "visitseal.modules.files.tasks",
    "visitseal.modules.invitation_emails.tasks",
)
SCHEDULES = {
    "check_google_subscriptions": crontab(minute="*/5"),
    "delete_old_apple_notifications": NIGHTLY,
    "requeue_stalled_exports": timedelta(seconds=30),
    "delete_consumed_messages": HOURLY,
    "delete_obsolete_archives": HOURLY,
    "purge_due_accounts": HOURLY,
    "delete_expired_credentials": NIGHTLY,
    "delete_unreferenced_files": NIGHTLY,
    "send_invitation_emails": crontab(minute="*/10"),
}

install_log_redaction()
app = create_celery_app(Settings())
app.conf.update(
    imports=TASK_MODULES,
    beat_schedule={
        name: {"task": name, "schedule": schedule} for name, schedule in SCHEDULES.items()
    },
)
