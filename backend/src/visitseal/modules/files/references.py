"""Tracks which sessions use which files. Downloads and the clean-up both depend on it."""

from uuid import UUID

from sqlalchemy import any_, bindparam, delete, func, text, update

from visitseal.database import Transaction
from visitseal.modules.files.errors import FilesMissingError
from visitseal.modules.files.models import FileReferenceRow, FileRow
from visitseal.modules.files.storage import FileStorage

# Every upload with files runs these statements, so they are built once.
# The insert is text, because SQLAlchemy compiles its own ON CONFLICT again for each execution.
_INSERT_REFERENCES = text("""
    INSERT INTO file_references (session_id, owner_id, storage_key)
    VALUES (:session_id, :owner_id, unnest(CAST(:keys AS text[])))
    ON CONFLICT DO NOTHING
""")
_MARK_USED = (
    update(FileRow)
    .where(FileRow.owner_id == bindparam("user_id"), FileRow.storage_key == any_(bindparam("keys")))
    .values(last_used_at=func.now())
    .returning(FileRow.storage_key)
)


def require_files(
    db: Transaction, storage: FileStorage, owner_id: UUID, storage_keys: set[str]
) -> None:
    """Raise unless every file is stored. The files stay locked against the clean-up."""
    present_keys = {
        storage_key
        for storage_key in _mark_files_used(db, owner_id, storage_keys)
        if storage.get_path(owner_id, storage_key).exists()
    }
    if missing_keys := sorted(storage_keys - present_keys):
        raise FilesMissingError(
            "Upload the files in details.storageKeys first.", details={"storageKeys": missing_keys}
        )


def add_references(
    db: Transaction, session_id: UUID, owner_id: UUID, storage_keys: set[str]
) -> None:
    if storage_keys:
        parameters = {"session_id": session_id, "owner_id": owner_id, "keys": list(storage_keys)}
        db.connection().execute(_INSERT_REFERENCES, parameters)


def remove_references(db: Transaction, session_id: UUID, owner_id: UUID) -> None:
    storage_keys = db.scalars(
        delete(FileReferenceRow)
        .where(FileReferenceRow.session_id == session_id)
        .returning(FileReferenceRow.storage_key)
    )
    _mark_files_used(db, owner_id, set(storage_keys))


def _mark_files_used(db: Transaction, owner_id: UUID, storage_keys: set[str]) -> set[str]:
    """Restart the retention period of each file, and return the keys that have a row."""
    if not storage_keys:
        return set()
    parameters = {"user_id": owner_id, "keys": list(storage_keys)}
    return set(db.connection().scalars(_MARK_USED, parameters))
