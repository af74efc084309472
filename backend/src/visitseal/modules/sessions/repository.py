from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, func, insert, select, update

from visitseal.database import Transaction
from visitseal.modules.sessions.categories import IS_VISIT
from visitseal.modules.sessions.document import DOCUMENT_TEXT
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.sessions.schemas import MAX_DURATION, SessionStatus, SessionUpload


class SyncState(NamedTuple):
    """The columns that decide whether an upload replaces a stored session."""

    worker_id: UUID
    provider_id: UUID | None
    device_id: UUID
    status: str
    revision: int
    content_hash: str | None
    first_seen_at: datetime
    has_clock_skew: bool


# Every upload runs these statements, so they are built once.
_HAS_ID = SessionRow.id == bindparam("session_id")
_SELECT_SYNC_STATE = select(*(getattr(SessionRow, name) for name in SyncState._fields)).where(
    _HAS_ID
)
_SELECT_DOCUMENT = select(DOCUMENT_TEXT).where(_HAS_ID)
_INSERT = insert(SessionRow).returning(DOCUMENT_TEXT)
_UPDATE = update(SessionRow).where(_HAS_ID).returning(DOCUMENT_TEXT)
_SELECT_HAS_OVERLAP = select(
    exists().where(
        SessionRow.worker_id == bindparam("worker_id"),
        SessionRow.status == SessionStatus.FINALISED,
        IS_VISIT,
        SessionRow.start_at > bindparam("earliest_start_at"),
        SessionRow.start_at < bindparam("end_at"),
        SessionRow.end_at > bindparam("start_at"),
    )
)


def find_sync_state(db: Transaction, session_id: UUID) -> SyncState | None:
    row = db.connection().execute(_SELECT_SYNC_STATE, {"session_id": session_id}).first()
    return SyncState(*row) if row else None


def get_document_text(db: Transaction, session_id: UUID) -> str:
    return db.connection().execute(_SELECT_DOCUMENT, {"session_id": session_id}).scalar_one()


def insert_session(db: Transaction, values: dict[str, Any]) -> str:
    """Insert a row and return its document as JSON text."""
    return db.connection().execute(_INSERT, values).scalar_one()


def update_session(db: Transaction, session_id: UUID, values: dict[str, Any]) -> str:
    """Update a row and return its document as JSON text."""
    return db.connection().execute(_UPDATE, {"session_id": session_id, **values}).scalar_one()


def has_overlapping_session(db: Transaction, upload: SessionUpload) -> bool:
    """A no-show overlaps nothing: the worker was free during its booked times."""
    if upload.no_show:
        return False
    parameters = {
        "worker_id": upload.worker_id,
        # The duration cap bounds the index scan, however long the worker's history is.
        "earliest_start_at": upload.start_at - MAX_DURATION,
        "start_at": upload.start_at,
        "end_at": upload.end_at,
    }
    return db.connection().execute(_SELECT_HAS_OVERLAP, parameters).scalar_one()


def find_active_session_id(db: Transaction, worker_id: UUID) -> UUID | None:
    # A literal, because a prepared statement with a parameter cannot use the partial index.
    is_active = SessionRow.status == bindparam(None, SessionStatus.ACTIVE, literal_execute=True)
    return db.scalar(select(SessionRow.id).where(SessionRow.worker_id == worker_id, is_active))


def count_worker_sessions(db: Transaction, worker_id: UUID) -> int:
    query = select(func.count()).where(
        SessionRow.worker_id == worker_id, SessionRow.status != SessionStatus.DISCARDED
    )
    return db.execute(query).scalar_one()


def has_client_sessions(db: Transaction, client_id: UUID) -> bool:
    condition = exists().where(
        SessionRow.client_id == client_id, SessionRow.status != SessionStatus.DISCARDED
    )
    return db.execute(select(condition)).scalar_one()
