from uuid import UUID

from sqlalchemy import select, tuple_

from visitseal.database import Transaction
from visitseal.errors import NotFoundError
from visitseal.modules.incidents.access import build_filter_condition, build_read_condition
from visitseal.modules.incidents.models import IncidentRow
from visitseal.modules.incidents.schemas import IncidentSearch
from visitseal.modules.sessions.changes import resolve_cursor
from visitseal.modules.sessions.filters import SessionFilter, require_filter_access
from visitseal.modules.users.models import UserRow
from visitseal.schemas import JsonObject


def get_incident(db: Transaction, user: UserRow, incident_id: UUID) -> JsonObject:
    return _get_readable_row(db, user, incident_id).build_document()


def list_changes(db: Transaction, user: UserRow, cursor: str, limit: int) -> JsonObject:
    epoch, last_number = resolve_cursor(db, cursor)
    query = select(IncidentRow).where(
        IncidentRow.worker_id == user.id, IncidentRow.change_number > last_number
    )
    rows = db.scalars(query.order_by(IncidentRow.change_number).limit(limit + 1)).all()
    page = rows[:limit]
    return {
        "items": [row.build_document() for row in page],
        "nextCursor": f"{epoch}.{page[-1].change_number if page else last_number}",
        "hasMore": len(rows) > limit,
        "epoch": epoch,
    }


def search_incidents(db: Transaction, user: UserRow, search: IncidentSearch) -> JsonObject:
    require_filter_access(db, user, search)
    query = select(IncidentRow).where(build_filter_condition(user, search))
    if search.cursor:
        previous = _get_readable_row(db, user, search.cursor)
        position = tuple_(IncidentRow.received_at, IncidentRow.id)
        query = query.where(position < (previous.received_at, previous.id))
    query = query.order_by(IncidentRow.received_at.desc(), IncidentRow.id.desc())
    rows = db.scalars(query.limit(search.limit + 1)).all()
    page = rows[: search.limit]
    has_more = len(rows) > search.limit
    next_cursor = {"nextCursor": str(page[-1].id)} if has_more else {}
    return {"items": [row.build_document() for row in page], "hasMore": has_more, **next_cursor}


def list_incidents(
    db: Transaction, user: UserRow, session_filter: SessionFilter
) -> list[JsonObject]:
    query = select(IncidentRow).where(build_filter_condition(user, session_filter))
    rows = db.scalars(query.order_by(IncidentRow.received_at, IncidentRow.id))
    return [row.build_document() for row in rows]


def _get_readable_row(db: Transaction, user: UserRow, incident_id: UUID) -> IncidentRow:
    query = select(IncidentRow).where(IncidentRow.id == incident_id, build_read_condition(user))
    row = db.scalar(query)
    if row is None:
        # Not 403, which would tell a viewer that the incident exists.
        raise NotFoundError(f"The caller has no incident {incident_id}.")
    return row
