"""Filtered lists and totals, above all of the sessions that others recorded."""

from datetime import date, datetime
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import ColumnElement, Select, any_, func, literal, or_, select, true, tuple_
from sqlalchemy.types import ARRAY, Uuid

from visitseal.database import Transaction
from visitseal.errors import InvalidRequestError
from visitseal.instants import format_instant
from visitseal.modules.clients import repository as clients
from visitseal.modules.clients.access import select_shared_client_ids
from visitseal.modules.sessions import categories
from visitseal.modules.sessions.document import DOCUMENT_TEXT, build_page_json
from visitseal.modules.sessions.filters import (
    FUNDING_TYPE,
    SessionScope,
    build_filter_condition,
    require_filter_access,
)
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.sessions.schemas import SessionStatus
from visitseal.modules.sessions.search_schemas import (
    SessionPageRequest,
    SessionSearch,
    SessionTotals,
)
from visitseal.modules.sessions.search_text import fold_for_search
from visitseal.modules.shares.models import ShareRow
from visitseal.modules.users.models import UserRow
from visitseal.schemas import Instant

SORT_KEY = (SessionRow.local_start_date, SessionRow.start_at, SessionRow.id)
CURSOR_SEPARATOR = "_"

_CURSOR_ADAPTER: TypeAdapter[tuple[date, datetime, UUID]] = TypeAdapter(tuple[date, Instant, UUID])


def search_sessions(db: Transaction, user: UserRow, request: SessionPageRequest) -> bytes:
    """Return a `SessionPage` as JSON, newest first."""
    require_filter_access(db, user, request)
    keys = _select_page_keys(db, user, request).subquery()
    query = select(*SORT_KEY, DOCUMENT_TEXT).join(keys, keys.c.id == SessionRow.id)
    rows = db.connection().execute(query.order_by(*(column.desc() for column in SORT_KEY))).all()
    page = rows[: request.limit]

    has_more = len(rows) > request.limit
    next_cursor = {"nextCursor": _format_cursor(*page[-1][:-1])} if has_more else {}
    return build_page_json((row[-1] for row in page), {**next_cursor, "hasMore": has_more})


def calculate_totals(db: Transaction, user: UserRow, search: SessionSearch) -> SessionTotals:
    require_filter_access(db, user, search)
    query = select(
        func.count().label("match_count"),
        func.count().filter(SessionRow.status == SessionStatus.FINALISED).label("finalised_count"),
        *categories.TOTAL_COLUMNS,
    ).where(*_list_conditions(db, user, search))
    return SessionTotals.model_validate(db.execute(query).one())


def _select_page_keys(db: Transaction, user: UserRow, request: SessionPageRequest) -> Select[Any]:
    """Select the sort keys of the page, and of one more session if there is one."""
    row_count = request.limit + 1
    query = select(*SORT_KEY).where(*_list_conditions(db, user, request))
    if request.cursor:
        query = query.where(
            tuple_(*SORT_KEY) < tuple_(*map(literal, _parse_cursor(request.cursor)))
        )
    query = query.order_by(*(column.desc() for column in SORT_KEY)).limit(row_count)
    if request.scope is not SessionScope.SHARED:
        return query

    # No index orders several clients' sessions together. Merging a page from each client costs
    # the same however long their histories are.
    shared_ids = select_shared_client_ids(user.id)
    if request.client_ids:
        shared_ids = shared_ids.where(ShareRow.client_id.in_(request.client_ids))
    shares = shared_ids.subquery()
    page = query.where(SessionRow.client_id == shares.c.client_id).lateral()
    merged = select(page).select_from(shares.join(page, true()))
    return merged.order_by(*(column.desc() for column in page.columns)).limit(row_count)


def _list_conditions(
    db: Transaction, user: UserRow, search: SessionSearch
) -> list[ColumnElement[bool]]:
    conditions = [
        build_filter_condition(user, search),
        SessionRow.status != SessionStatus.DISCARDED,
    ]
    if words := fold_for_search(search.query).split():
        names = clients.list_visible_names(db, user)
        name_by_client_id = {client_id: fold_for_search(name) for client_id, name in names}
        conditions += [_build_word_condition(word, name_by_client_id) for word in words]
    if search.funding_types:
        conditions.append(FUNDING_TYPE.in_(search.funding_types))
    if search.statuses:
        conditions.append(or_(*(categories.STATUS_CONDITIONS[item] for item in search.statuses)))
    if search.bands:
        conditions.append(or_(*(categories.BAND_CONDITIONS[item] for item in search.bands)))
    if search.compliance:
        conditions.append(categories.COMPLIANCE_CONDITIONS[search.compliance])
    return conditions


def _build_word_condition(word: str, name_by_client_id: dict[UUID, str]) -> ColumnElement[bool]:
    """`search_text` holds the client's name as it was recorded, so match the current one too."""
    client_ids = [client_id for client_id, name in name_by_client_id.items() if word in name]
    return or_(
        SessionRow.search_text.contains(word, autoescape=True),
        SessionRow.client_id == any_(literal(client_ids, ARRAY(Uuid))),
    )


def _format_cursor(local_start_date: date, start_at: datetime, session_id: UUID) -> str:
    return CURSOR_SEPARATOR.join(map(str, (local_start_date, format_instant(start_at), session_id)))


def _parse_cursor(cursor: str) -> tuple[date, datetime, UUID]:
    try:
        return _CURSOR_ADAPTER.validate_python(cursor.split(CURSOR_SEPARATOR))
    except ValidationError:
        raise InvalidRequestError("cursor is not a nextCursor of this route.") from None
