from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select, update

from visitseal.database import Transaction
from visitseal.instants import get_current_time
from visitseal.modules.exports.models import ExportJobRow
from visitseal.modules.exports.schemas import UNFINISHED_STATUSES, ExportKind, ExportStatus
from visitseal.modules.exports.storage import ArchiveStorage
from visitseal.modules.sessions.filters import SessionScope

CLEAN_UP_TASK_NAME = "delete_obsolete_archives"
STALL_TIMEOUT = timedelta(minutes=2)
MAX_ATTEMPT_COUNT = 3

IS_ARCHIVE = ExportJobRow.kind == ExportKind.ARCHIVE


def reset_stalled_jobs(db: Transaction) -> Sequence[UUID]:
    """Return the jobs to send again, because their worker died or their message was lost."""
    now = get_current_time()
    update_stalled_jobs = update(ExportJobRow).where(
        IS_ARCHIVE,
        ExportJobRow.status.in_(UNFINISHED_STATUSES),
        ExportJobRow.heartbeat_at < now - STALL_TIMEOUT,
    )
    has_no_attempts_left = ExportJobRow.attempt_number >= MAX_ATTEMPT_COUNT
    db.execute(update_stalled_jobs.where(has_no_attempts_left).values(status=ExportStatus.FAILED))
    reset = update_stalled_jobs.values(status=ExportStatus.QUEUED, heartbeat_at=now)
    return db.scalars(reset.returning(ExportJobRow.id)).all()


def delete_shared_client_jobs(db: Transaction, viewer_id: UUID, client_id: UUID) -> None:
    """Delete the viewer's jobs that cover the client. Their files are then obsolete."""
    client_ids = ExportJobRow.session_filter["clientIds"]
    db.execute(
        delete(ExportJobRow).where(
            ExportJobRow.user_id == viewer_id,
            ExportJobRow.session_filter.contains({"scope": SessionScope.SHARED}),
            client_ids.contains([str(client_id)]) | client_ids.contained_by([]),
        )
    )


def delete_obsolete_archives(db: Transaction, archives: ArchiveStorage) -> None:
    """Expire old archives, then delete every file that no running or ready job names."""
    # Listed before the rows are read, so that a job that starts in between keeps its file.
    paths = archives.list_paths()
    db.execute(
        update(ExportJobRow)
        .where(
            IS_ARCHIVE,
            ExportJobRow.status == ExportStatus.READY,
            ExportJobRow.expires_at <= get_current_time(),
        )
        .values(status=ExportStatus.EXPIRED, session_ids=None)
    )
    is_live = ExportJobRow.status.in_([ExportStatus.RUNNING, ExportStatus.READY])
    live_jobs = db.scalars(select(ExportJobRow).where(IS_ARCHIVE, is_live))
    for path in paths - {archives.get_path(job) for job in live_jobs}:
        path.unlink(missing_ok=True)
