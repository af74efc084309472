from pathlib import Path
from uuid import UUID

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError
from visitseal.instants import get_current_time
from visitseal.modules.exports import repository
from visitseal.modules.exports.errors import (
    ExportConflictError,
    ExportExpiredError,
    ExportLimitReachedError,
    ExportNotReadyError,
)
from visitseal.modules.exports.models import ExportJobRow
from visitseal.modules.exports.schemas import (
    UNFINISHED_STATUSES,
    ExportFilter,
    ExportJob,
    ExportJobPage,
    ExportKind,
    ExportRequest,
    ExportStatus,
)
from visitseal.modules.exports.storage import ArchiveStorage
from visitseal.modules.rate_limits.service import enforce_rate_limit
from visitseal.modules.sessions.filters import require_filter_access
from visitseal.modules.users.models import UserRow
from visitseal.task_queue import TaskQueue

BUILD_TASK_NAME = "build_export_archive"
MAX_UNFINISHED_JOB_COUNT = 2
MAX_ARCHIVES_PER_HOUR = 20
RECENT_JOB_COUNT = 50


def save_export(
    db: Transaction, task_queue: TaskQueue, user: UserRow, job_id: UUID, request: ExportRequest
) -> ExportJob:
    now = get_current_time()
    is_archive = request.kind is ExportKind.ARCHIVE
    session_filter = ExportFilter(**request.model_dump()).dump_json_object()
    is_new = repository.insert_job_if_absent(
        db,
        id=job_id,
        user_id=user.id,
        kind=request.kind,
        session_filter=session_filter,
        status=ExportStatus.QUEUED if is_archive else ExportStatus.READY,
        created_at=now if is_archive else min(request.created_at or now, now),
        session_count=None if is_archive else request.session_count,
        heartbeat_at=now,
    )
    job = repository.get_own_job(db, user, job_id)
    if (job.kind, job.session_filter) != (request.kind, session_filter):
        raise ExportConflictError(f"Export {job_id} exists with another kind or filter.")
    if is_new:
        require_filter_access(db, user, request)
    if is_new and is_archive:
        _enforce_archive_limits(db, user)
        task_queue.enqueue_task(BUILD_TASK_NAME, str(job_id))
    return _describe_job(job)


def list_exports(db: Transaction, user: UserRow) -> ExportJobPage:
    jobs = repository.list_recent_jobs(db, user, RECENT_JOB_COUNT)
    return ExportJobPage(items=[_describe_job(job) for job in jobs])


def cancel_export(db: Transaction, user: UserRow, job_id: UUID) -> ExportJob:
    job = repository.get_own_job(db, user, job_id, lock=True)
    if job.status in UNFINISHED_STATUSES:
        job.status = ExportStatus.CANCELLED
    return _describe_job(job)


def locate_archive(
    db: Transaction, archives: ArchiveStorage, user: UserRow, job_id: UUID
) -> tuple[Path, str]:
    """Return the path and the download name of a ready archive."""
    job = repository.get_own_job(db, user, job_id)
    if job.expires_at is None:
        raise ExportNotReadyError(f"Export {job_id} has no archive; its status is {job.status}.")
    path = archives.get_path(job)
    if _get_status(job) is ExportStatus.EXPIRED or not path.exists():
        raise ExportExpiredError(f"The archive of export {job_id} is no longer stored.")
    if repository.has_unreadable_session(db, user, job_id):
        raise ForbiddenError(f"The caller may no longer read every session of export {job_id}.")
    return path, _build_file_name(job)


def _enforce_archive_limits(db: Transaction, user: UserRow) -> None:
    # The rate limit comes first: its row lock serialises the account's concurrent requests.
    enforce_rate_limit(db, f"archive:{user.id}", MAX_ARCHIVES_PER_HOUR)
    if repository.count_unfinished_jobs(db, user) > MAX_UNFINISHED_JOB_COUNT:
        raise ExportLimitReachedError(
            f"The account already has {MAX_UNFINISHED_JOB_COUNT} archives in progress."
        )


def _get_status(job: ExportJobRow) -> ExportStatus:
    has_expired = job.expires_at is not None and job.expires_at <= get_current_time()
    return ExportStatus.EXPIRED if has_expired else ExportStatus(job.status)


def _build_file_name(job: ExportJobRow) -> str:
    from_date, to_date = job.session_filter.get("fromDate"), job.session_filter.get("toDate")
    period = (f"-from-{from_date}" if from_date else "") + (f"-to-{to_date}" if to_date else "")
    return f"VisitSeal-archive{period}.zip"


def _describe_job(job: ExportJobRow) -> ExportJob:
    status = _get_status(job)
    has_archive = job.kind == ExportKind.ARCHIVE and status is ExportStatus.READY
    return ExportJob(
        **job.session_filter,
        id=job.id,
        user_id=job.user_id,
        kind=job.kind,
        status=status,
        created_at=job.created_at,
        session_count=job.session_count,
        completed_count=job.completed_count,
        mismatch_count=job.mismatch_count,
        file_uri=f"/exports/{job.id}/archive" if has_archive else None,
        file_name=_build_file_name(job) if has_archive else None,
        size_bytes=job.size_bytes,
        sha256=job.sha256,
        expires_at=job.expires_at,
    )
