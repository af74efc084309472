import json
from uuid import UUID

from sqlalchemy import ColumnElement, select

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError, NotFoundError
from visitseal.modules.sessions import repository
from visitseal.modules.sessions.document import DOCUMENT_TEXT
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.users.models import UserRow
from visitseal.schemas import JsonObject


def build_read_condition(user: UserRow) -> ColumnElement[bool]:
    """Match the sessions that `user` may read. Every read of a session or its files uses this."""
    return SessionRow.worker_id == user.id


def get_readable_session(db: Transaction, user: UserRow, session_id: UUID) -> JsonObject:
    document_text = db.scalar(
        select(DOCUMENT_TEXT).where(SessionRow.id == session_id, build_read_condition(user))
    )
    if document_text is not None:
        session: JsonObject = json.loads(document_text)
        return session
    if repository.find_sync_state(db, session_id) is None:
        raise NotFoundError(f"Session {session_id} does not exist.")
    raise ForbiddenError(f"The caller may not read session {session_id}.")
