from datetime import timedelta
from pathlib import Path
from typing import BinaryIO
from uuid import UUID

from fastapi.concurrency import run_in_threadpool

from visitseal.database import Database, Transaction
from visitseal.errors import NotFoundError
from visitseal.instants import get_current_time
from visitseal.modules.files import repository
from visitseal.modules.files.inspection import inspect_file
from visitseal.modules.files.schemas import MEDIA_TYPES, StoredFile
from visitseal.modules.files.storage import FileStorage
from visitseal.modules.sessions.access import get_readable_session
from visitseal.modules.users.models import UserRow

RETENTION_PERIOD = timedelta(days=30)
DELETION_BATCH_SIZE = 1000


async def store_file(
    database: Database, storage: FileStorage, user: UserRow, storage_key: str, content: BinaryIO
) -> StoredFile:
    file = await run_in_threadpool(inspect_file, storage_key, content)
    # The row comes first. After a crash, a row without bytes is reported missing and uploaded
    # again, whereas bytes without a row would never be cleaned up.
    await database.run_transaction(repository.upsert_file, user.id, file)
    await run_in_threadpool(storage.write_file, user.id, storage_key, content)
    return file


def locate_session_file(
    db: Transaction, storage: FileStorage, user: UserRow, session_id: UUID, storage_key: str
) -> tuple[Path, str]:
    """Return the path and media type of a file that a readable session references."""
    get_readable_session(db, user, session_id)
    file = repository.find_session_file(db, session_id, storage_key)
    if file is None or not (path := storage.get_path(file.owner_id, storage_key)).exists():
        raise NotFoundError(f"Session {session_id} has no stored file {storage_key}.")
    return path, MEDIA_TYPES[file.mime]


def delete_unreferenced_batch(db: Transaction, storage: FileStorage) -> int:
    """Delete files that no session has referenced for the retention period; return how many."""
    used_before = get_current_time() - RETENTION_PERIOD
    files = repository.lock_unreferenced_files(db, used_before, DELETION_BATCH_SIZE)
    for file in files:
        # Unlinked under the row lock, so that it cannot remove the bytes of a concurrent upload.
        storage.get_path(file.owner_id, file.storage_key).unlink(missing_ok=True)
        db.delete(file)
    return len(files)
