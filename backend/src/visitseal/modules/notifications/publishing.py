"""Notifications are `NOTIFY` payloads `USER_ID TOPIC`. PostgreSQL delivers them at the commit."""

from enum import StrEnum
from uuid import UUID

from sqlalchemy import Select, bindparam, func, select

from visitseal.database import Transaction
from visitseal.modules.sessions.access import select_other_reader_ids
from visitseal.modules.shares.models import ShareRow
from visitseal.modules.shares.schemas import ShareStatus
from visitseal.modules.users.models import UserRow

CHANNEL = "notifications"


class Topic(StrEnum):
    SESSIONS = "sessions"
    CLIENTS = "clients"
    # Shares, memberships and invitations
    ACCESS = "access"
    # Sent by a trigger on `access_tokens`, whatever deletes the row. It never reaches a device.
    TOKENS = "tokens"


def _build_statement(topic: Topic, user_ids: Select[tuple[UUID]]) -> Select[tuple[None]]:
    (user_id,) = user_ids.subquery().columns
    return select(func.pg_notify(CHANNEL, func.concat(user_id, f" {topic}")))


# Built once: every upload runs it.
_NOTIFY_READERS = _build_statement(Topic.SESSIONS, select_other_reader_ids(bindparam("session_id")))


def notify_session_readers(db: Transaction, session_id: UUID) -> None:
    """Notify those who read the session, as now stored, as a viewer or as the provider's admin."""
    db.connection().execute(_NOTIFY_READERS, {"session_id": session_id})


def notify_users(db: Transaction, topic: Topic, user_ids: Select[tuple[UUID]]) -> None:
    db.execute(_build_statement(topic, user_ids))


def notify_email(db: Transaction, topic: Topic, email: str) -> None:
    notify_users(db, topic, select(UserRow.id).where(UserRow.email == email))


def notify_members(db: Transaction, topic: Topic, provider_id: UUID) -> None:
    notify_users(db, topic, select(UserRow.id).where(UserRow.provider_id == provider_id))


def notify_viewers(db: Transaction, topic: Topic, client_id: UUID) -> None:
    is_viewer = UserRow.id == ShareRow.viewer_user_id
    viewer_ids = select(UserRow.id).join(ShareRow, is_viewer)
    notify_users(db, topic, viewer_ids.filter_by(client_id=client_id, status=ShareStatus.ACTIVE))
