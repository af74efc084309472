"""A worker's hold on a job, which it keeps by writing a heartbeat to the job's row."""

import time
from typing import Any
from uuid import UUID

from sqlalchemy import update

from visitseal.database import Database
from visitseal.instants import get_current_time
from visitseal.modules.exports.models import ExportJobRow
from visitseal.modules.exports.schemas import ExportStatus

HEARTBEAT_INTERVAL_SECONDS = 0.5


class AttemptRevokedError(Exception):
    """The job was cancelled, deleted, or queued again as stalled."""


class Attempt:
    def __init__(self, database: Database, job: ExportJobRow) -> None:
        self.job = job
        self._database = database
        self._last_heartbeat = time.monotonic()

    def update_job(self, **values: Any) -> None:
        """Write `values` and a heartbeat, or raise if this attempt no longer holds the job."""
        statement = update(ExportJobRow).where(
            ExportJobRow.id == self.job.id,
            ExportJobRow.status == ExportStatus.RUNNING,
            ExportJobRow.attempt_number == self.job.attempt_number,
        )
        with self._database.begin() as db:
            values["heartbeat_at"] = get_current_time()
            if db.scalar(statement.values(values).returning(ExportJobRow.id)) is None:
                raise AttemptRevokedError
        self._last_heartbeat = time.monotonic()

    def send_heartbeat(self, **values: Any) -> None:
        """Like `update_job`, but at most once per interval, so it can be called in a loop."""
        if time.monotonic() - self._last_heartbeat >= HEARTBEAT_INTERVAL_SECONDS:
            self.update_job(**values)


def start_attempt(database: Database, job_id: UUID) -> Attempt | None:
    """Return None unless the job is queued, so that a duplicate message does nothing."""
    statement = (
        update(ExportJobRow)
        .where(ExportJobRow.id == job_id, ExportJobRow.status == ExportStatus.QUEUED)
        .values(
            status=ExportStatus.RUNNING,
            attempt_number=ExportJobRow.attempt_number + 1,
            completed_count=0,
            heartbeat_at=get_current_time(),
        )
        .returning(ExportJobRow)
    )
    with database.begin() as db:
        job = db.scalar(statement)
    return Attempt(database, job) if job else None
