"""Who reads an incident. A share never grants access, because a viewer may be its subject."""

from sqlalchemy import ColumnElement, and_, exists, false, or_, select, true

from visitseal.modules.incidents.models import IncidentRow
from visitseal.modules.providers.models import ProviderRow
from visitseal.modules.sessions import filters as session_filters
from visitseal.modules.sessions.filters import SessionFilter, SessionScope
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.users.models import UserRow

# A session continued on another device is a copy with a new id, and the same client and start.
IS_SESSION_OF_INCIDENT = (SessionRow.worker_id == IncidentRow.worker_id) & or_(
    SessionRow.id == IncidentRow.session_id,
    (SessionRow.client_id == IncidentRow.client_id)
    & (SessionRow.start_at == IncidentRow.session_start_at),
)


def build_read_condition(user: UserRow) -> ColumnElement[bool]:
    return or_(*(_build_scope_condition(user, scope) for scope in SessionScope))


def build_filter_condition(user: UserRow, session_filter: SessionFilter) -> ColumnElement[bool]:
    """Match the readable incidents that pass `session_filter`, or whose session does.

    An incident is also matched by itself, because its session may be discarded or refused.
    """
    has_matching_session = exists().where(
        IS_SESSION_OF_INCIDENT, session_filters.build_filter_condition(user, session_filter)
    )
    return _build_scope_condition(user, session_filter.scope) & or_(
        _build_field_condition(session_filter), has_matching_session
    )


def _build_scope_condition(user: UserRow, scope: SessionScope) -> ColumnElement[bool]:
    match scope:
        case SessionScope.OWN:
            return IncidentRow.worker_id == user.id
        case SessionScope.PROVIDER:
            administered_ids = select(ProviderRow.id).where(ProviderRow.admin_user_id == user.id)
            return IncidentRow.provider_id.in_(administered_ids)
        case SessionScope.SHARED:
            return false()


def _build_field_condition(session_filter: SessionFilter) -> ColumnElement[bool]:
    id_filters = (
        (IncidentRow.client_id, session_filter.client_ids),
        (IncidentRow.worker_id, session_filter.worker_ids),
        (IncidentRow.session_id, session_filter.session_ids),
    )
    conditions: list[ColumnElement[bool]] = [column.in_(ids) for column, ids in id_filters if ids]
    if session_filter.from_date:
        conditions.append(IncidentRow.local_date >= session_filter.from_date)
    if session_filter.to_date:
        conditions.append(IncidentRow.local_date <= session_filter.to_date)
    if session_filter.funding_type:
        funding_type = IncidentRow.record["fundingType"].as_string()
        conditions.append(funding_type == session_filter.funding_type)
    return and_(true(), *conditions)
