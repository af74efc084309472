"""The one filter behind every list and export of sessions."""

from datetime import date
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator
from sqlalchemy import ColumnElement, and_, false

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError
from visitseal.modules.clients.access import select_shared_client_ids
from visitseal.modules.clients.schemas import FundingType
from visitseal.modules.providers.access import get_administered_provider
from visitseal.modules.sessions.access import build_read_condition
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.users.models import UserRow
from visitseal.schemas import RequestModel

MAX_FILTER_ID_COUNT = 500
FUNDING_TYPE = SessionRow.details["client"]["fundingType"].as_string()


class SessionScope(StrEnum):
    OWN = "own"
    SHARED = "shared"
    PROVIDER = "provider"


class SessionFilter(RequestModel):
    """An absent field or an empty list matches everything."""

    scope: SessionScope = SessionScope.OWN
    from_date: date | None = Field(default=None, description="The earliest local start date.")
    to_date: date | None = Field(default=None, description="The latest local start date.")
    client_ids: list[UUID] = Field(default=[], max_length=MAX_FILTER_ID_COUNT)
    worker_ids: list[UUID] = Field(default=[], max_length=MAX_FILTER_ID_COUNT)
    session_ids: list[UUID] = Field(default=[], max_length=MAX_FILTER_ID_COUNT)
    funding_type: FundingType | None = Field(default=None, description="As the session records it.")

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.from_date and self.to_date and self.from_date > self.to_date:
            raise ValueError("fromDate must not be after toDate")
        return self


def require_filter_access(db: Transaction, user: UserRow, session_filter: SessionFilter) -> None:
    """Refuse a filter that names what `user` cannot read: a device must learn of a revocation."""
    if session_filter.scope is SessionScope.PROVIDER:
        get_administered_provider(db, user)
    if session_filter.scope is SessionScope.SHARED and session_filter.client_ids:
        shared_ids = set(db.scalars(select_shared_client_ids(user.id)))
        if not shared_ids.issuperset(session_filter.client_ids):
            raise ForbiddenError("clientIds names a client that is not shared with the caller.")


def build_filter_condition(user: UserRow, session_filter: SessionFilter) -> ColumnElement[bool]:
    """Match the sessions, in any status, that pass `session_filter` and that `user` may read."""
    conditions = [build_read_condition(user), _build_scope_condition(user, session_filter.scope)]
    if session_filter.from_date:
        conditions.append(SessionRow.local_start_date >= session_filter.from_date)
    if session_filter.to_date:
        conditions.append(SessionRow.local_start_date <= session_filter.to_date)
    if session_filter.client_ids:
        conditions.append(SessionRow.client_id.in_(session_filter.client_ids))
    if session_filter.worker_ids:
        conditions.append(SessionRow.worker_id.in_(session_filter.worker_ids))
    if session_filter.session_ids:
        conditions.append(SessionRow.id.in_(session_filter.session_ids))
    if session_filter.funding_type:
        conditions.append(FUNDING_TYPE.in_([session_filter.funding_type]))
    return and_(*conditions)


def _build_scope_condition(user: UserRow, scope: SessionScope) -> ColumnElement[bool]:
    match scope:
        case SessionScope.OWN:
            return SessionRow.worker_id == user.id
        case SessionScope.SHARED:
            return SessionRow.client_id.in_(select_shared_client_ids(user.id))
        case SessionScope.PROVIDER:
            return SessionRow.provider_id == user.provider_id if user.provider_id else false()
