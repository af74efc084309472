"""Reads what goes into an archive."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, select

from visitseal.database import Transaction
from visitseal.modules.clients.models import ClientRow
from visitseal.modules.clients.schemas import Client
from visitseal.modules.sessions.access import build_read_condition
from visitseal.modules.sessions.document import DOCUMENT_TEXT, parse_document
from visitseal.modules.sessions.filters import SessionFilter, build_filter_condition
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.sessions.schemas import SessionStatus
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.service import get_profile
from visitseal.schemas import JsonObject
from visitseal.settings import Settings

# The SQL form of `integrity.was_finalised`: editing `status` does not hide a session.
WAS_FINALISED: ColumnElement[bool] = (
    (SessionRow.status == SessionStatus.FINALISED)
    | SessionRow.content_hash.is_not(None)
    | SessionRow.attestation.is_not(None)
)
ORDER = (SessionRow.local_start_date, SessionRow.start_at, SessionRow.id)


def list_session_ids(
    db: Transaction, user: UserRow, session_filter: SessionFilter
) -> Sequence[UUID]:
    query = select(SessionRow.id).where(build_filter_condition(user, session_filter), WAS_FINALISED)
    return db.scalars(query.order_by(*ORDER)).all()


def list_sessions(
    db: Transaction, user: UserRow, session_ids: Sequence[UUID]
) -> Sequence[JsonObject]:
    query = select(DOCUMENT_TEXT).where(SessionRow.id.in_(session_ids), build_read_condition(user))
    return [parse_document(text) for text in db.scalars(query.order_by(*ORDER))]


def build_account_document(db: Transaction, settings: Settings, user: UserRow) -> JsonObject:
    """Return what the account owns besides its finalised sessions."""
    clients = select(ClientRow).where(
        ClientRow.owner_id == user.id, ClientRow.provider_id.is_(None)
    )
    open_sessions = select(DOCUMENT_TEXT).where(
        build_filter_condition(user, SessionFilter()),
        SessionRow.status != SessionStatus.DISCARDED,
        ~WAS_FINALISED,
    )
    return {
        "profile": get_profile(db, settings, user).dump_json_object(),
        "clients": [
            Client.model_validate(client).dump_json_object()
            for client in db.scalars(clients.order_by(ClientRow.name))
        ],
        "openSessions": [
            parse_document(text) for text in db.scalars(open_sessions.order_by(*ORDER))
        ],
    }
