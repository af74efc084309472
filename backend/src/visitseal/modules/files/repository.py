from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert

from visitseal.database import Transaction
from visitseal.modules.files.models import FileReferenceRow, FileRow
from visitseal.modules.files.schemas import StoredFile

IS_REFERENCED = exists().where(
    FileReferenceRow.owner_id == FileRow.owner_id,
    FileReferenceRow.storage_key == FileRow.storage_key,
)


def upsert_file(db: Transaction, owner_id: UUID, file: StoredFile) -> None:
    values = {"mime": file.mime, "size_bytes": file.size_bytes, "last_used_at": func.now()}
    db.execute(
        insert(FileRow)
        .values(owner_id=owner_id, storage_key=file.storage_key, **values)
        .on_conflict_do_update(index_elements=[FileRow.owner_id, FileRow.storage_key], set_=values)
    )


def find_session_file(db: Transaction, session_id: UUID, storage_key: str) -> FileRow | None:
    return db.scalar(
        select(FileRow)
        .join(FileReferenceRow)
        .where(FileReferenceRow.session_id == session_id, FileRow.storage_key == storage_key)
    )


def lock_unreferenced_files(
    db: Transaction, used_before: datetime, limit: int
) -> Sequence[FileRow]:
    query = select(FileRow).where(FileRow.last_used_at < used_before, ~IS_REFERENCED)
    return db.scalars(query.limit(limit).with_for_update(skip_locked=True)).all()
