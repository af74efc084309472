import json
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, or_, select, true, union

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError, NotFoundError
from visitseal.modules.clients.access import select_shared_client_ids
from visitseal.modules.providers.models import ProviderRow
from visitseal.modules.sessions import repository
from visitseal.modules.sessions.document import DOCUMENT_TEXT
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.sessions.schemas import SessionStatus
from visitseal.modules.shares.models import ShareRow
from visitseal.modules.users.models import UserRow
from visitseal.schemas import JsonObject

IS_DISCARDED = SessionRow.status == SessionStatus.DISCARDED


def build_read_condition(user: UserRow) -> ColumnElement[bool]:
    """Match the sessions that `user` may read. Every read of a session or its files uses this."""
    return _build_reader_condition(user.id)


def select_other_reader_ids(session_id: ColumnElement[UUID]) -> Select[tuple[UUID]]:
    """Select the users who may read a session as a viewer or as its provider's admin."""
    candidates = union(
        select(ProviderRow.admin_user_id.label("user_id"))
        .where(ProviderRow.id == SessionRow.provider_id)
        .correlate(SessionRow),
        select(ShareRow.viewer_user_id)
        .where(ShareRow.client_id == SessionRow.client_id)
        .correlate(SessionRow),
    ).lateral()
    return (
        select(candidates.c.user_id)
        .join_from(SessionRow, candidates, true())
        .where(SessionRow.id == session_id, _build_reader_condition(candidates.c.user_id))
    )


def _build_grant_condition(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    administered_ids = select(ProviderRow.id).where(ProviderRow.admin_user_id == user_id)
    return or_(
        SessionRow.provider_id.in_(administered_ids),
        SessionRow.client_id.in_(select_shared_client_ids(user_id)),
    )


def _build_reader_condition(user_id: UUID | ColumnElement[UUID]) -> ColumnElement[bool]:
    # A tombstone is its worker's alone: nothing checks the `client_id` that it names.
    return or_(SessionRow.worker_id == user_id, ~IS_DISCARDED & _build_grant_condition(user_id))


def get_readable_session(db: Transaction, user: UserRow, session_id: UUID) -> JsonObject:
    document_text = db.scalar(
        select(DOCUMENT_TEXT).where(SessionRow.id == session_id, build_read_condition(user))
    )
    if document_text is not None:
        session: JsonObject = json.loads(document_text)
        return session
    if repository.find_sync_state(db, session_id) is None:
        raise NotFoundError(f"Session {session_id} does not exist.")
    # A viewer or an admin who keeps their access must not be told that it has ended.
    is_discarded = exists().where(
        SessionRow.id == session_id, IS_DISCARDED, _build_grant_condition(user.id)
    )
    if db.scalar(select(is_discarded)):
        raise ForbiddenError(f"Session {session_id} was discarded.", details={"isDiscarded": True})
    raise ForbiddenError(f"The caller may not read session {session_id}.")
