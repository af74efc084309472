"""Tracks which sessions use which files. Downloads and the clean-up both depend on it."""

from uuid import UUID

from sqlalchemy import delete, func, text, update

from visitseal.database import Transaction
from visitseal.modules.files.errors import FilesMissingError
from visitseal.modules.files.models import FileReferenceRow, FileRow
from visitseal.modules.files.storage import FileStorage

# Every upload with files runs this. It is text, because SQLAlchemy compiles its own ON CONFLICT
# again for each execution.
_ADD_REFERENCES = text("""
    WITH used AS (
        UPDATE files SET last_used_at = now()
        WHERE owner_id = :owner_id AND storage_key = ANY(:storage_keys)
        RETURNING owner_id, storage_key
    ), inserted AS (
        INSERT INTO file_references (session_id, owner_id, storage_key)
        SELECT :session_id, owner_id, storage_key FROM used
        ON CONFLICT DO NOTHING
    )
    SELECT storage_key FROM used
""")


def add_references(
    db: Transaction, storage: FileStorage, session_id: UUID, owner_id: UUID, storage_keys: set[str]
) -> None:
    """Raise unless every file is stored. The files stay locked against the clean-up."""
    if not storage_keys:
        return
    values = {"session_id": session_id, "owner_id": owner_id, "storage_keys": list(storage_keys)}
    present_keys = {
        storage_key
        for storage_key in db.connection().scalars(_ADD_REFERENCES, values)
        if storage.get_path(owner_id, storage_key).exists()
    }
    if missing_keys := sorted(storage_keys - present_keys):
        raise FilesMissingError(
            "Upload the files in details.storageKeys first.", details={"storageKeys": missing_keys}
        )


def remove_references(db: Transaction, session_id: UUID, owner_id: UUID) -> None:
    """Each file's retention period restarts."""
    storage_keys = db.scalars(
        delete(FileReferenceRow)
        .where(FileReferenceRow.session_id == session_id)
        .returning(FileReferenceRow.storage_key)
    ).all()
    if storage_keys:
        is_released = (FileRow.owner_id == owner_id) & FileRow.storage_key.in_(storage_keys)
        db.execute(update(FileRow).where(is_released).values(last_used_at=func.now()))
