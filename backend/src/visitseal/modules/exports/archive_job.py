"""Builds the archive of one job. Every transaction is short, however long the job takes."""

import hashlib
import os
from datetime import timedelta
from pathlib import Path
from uuid import UUID

from visitseal.database import Database
from visitseal.instants import format_instant, get_current_time
from visitseal.modules.attestations.keyring import create_keyring
from visitseal.modules.exports import contents
from visitseal.modules.exports.archive_writer import ArchiveWriter, open_archive_writer
from visitseal.modules.exports.attempts import Attempt, AttemptRevokedError, start_attempt
from visitseal.modules.exports.schemas import ExportFilter, ExportStatus
from visitseal.modules.exports.storage import ArchiveStorage
from visitseal.modules.files.storage import READ_CHUNK_BYTES, FileStorage
from visitseal.modules.incidents.service import list_incidents
from visitseal.modules.sessions.filters import SessionFilter
from visitseal.modules.users.models import UserRow
from visitseal.settings import Settings

ARCHIVE_LIFETIME = timedelta(days=7)
BATCH_SIZE = 50


def run_archive_job(database: Database, settings: Settings, job_id: UUID) -> None:
    attempt = start_attempt(database, job_id)
    if attempt is None:
        return
    path = ArchiveStorage(settings.storage_directory).prepare_path(attempt.job)
    try:
        writer = _write_archive(database, settings, attempt, path)
        attempt.update_job(
            status=ExportStatus.READY,
            session_ids=writer.session_ids,
            session_count=len(writer.session_ids),
            completed_count=len(writer.session_ids),
            mismatch_count=writer.mismatch_count,
            size_bytes=path.stat().st_size,
            sha256=_sync_and_hash_archive(attempt, path),
            expires_at=get_current_time() + ARCHIVE_LIFETIME,
        )
    except AttemptRevokedError:
        path.unlink(missing_ok=True)
    except Exception:
        path.unlink(missing_ok=True)
        attempt.update_job(status=ExportStatus.FAILED)
        raise


def _write_archive(
    database: Database, settings: Settings, attempt: Attempt, path: Path
) -> ArchiveWriter:
    job = attempt.job
    session_filter = SessionFilter.model_validate(job.session_filter)
    with database.begin() as db:
        # One snapshot, so that a session finalised meanwhile is in exactly one of the two lists.
        db.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        user = db.get_one(UserRow, job.user_id)
        session_ids = contents.list_session_ids(db, user, session_filter)
        is_unfiltered = session_filter == SessionFilter()
        account = contents.build_account_document(db, settings, user) if is_unfiltered else None
        choice = ExportFilter.model_validate(job.session_filter).includes_incidents
        includes_incidents = is_unfiltered if choice is None else choice
        incidents = list_incidents(db, user, session_filter) if includes_incidents else []
    attempt.update_job(session_count=len(session_ids))

    keyring, storage = create_keyring(settings), FileStorage(settings.storage_directory)
    with open_archive_writer(path, keyring, storage, user.sector) as writer:
        for offset in range(0, len(session_ids), BATCH_SIZE):
            with database.begin() as db:
                batch = contents.list_sessions(db, user, session_ids[offset : offset + BATCH_SIZE])
            for session in batch:
                writer.add_session(session)
                attempt.send_heartbeat(completed_count=len(writer.session_ids))
        if account:
            writer.add_account(account)
        if incidents:
            writer.add_incidents(incidents)
        writer.finish(
            {
                "exportId": str(job.id),
                "createdAt": format_instant(get_current_time()),
                "filter": job.session_filter,
            }
        )
    return writer


def _sync_and_hash_archive(attempt: Attempt, path: Path) -> str:
    digest = hashlib.sha256()
    with path.open("rb") as file:
        os.fsync(file.fileno())
        while chunk := file.read(READ_CHUNK_BYTES):
            digest.update(chunk)
            attempt.send_heartbeat()
    return digest.hexdigest()
