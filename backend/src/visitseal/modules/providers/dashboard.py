from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement, func, select

from visitseal.database import Transaction
from visitseal.errors import InvalidRequestError
from visitseal.modules.providers import repository
from visitseal.modules.providers.access import get_administered_provider
from visitseal.modules.providers.schemas import Dashboard, Membership, SessionCounts, WorkerCounts
from visitseal.modules.sessions.categories import (
    BAND_CONDITIONS,
    COMPLIANCE_CONDITIONS,
    IS_COUNTED,
    IS_VISIT,
    STATUS_CONDITIONS,
    TOTAL_COLUMNS,
    Compliance,
    ListedStatus,
)
from visitseal.modules.sessions.filters import SessionFilter, SessionScope, build_filter_condition
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.users.models import UserRow

MAX_RANGE_DAYS = 92

_COUNT_CONDITIONS: dict[str, ColumnElement[bool]] = {
    "active": STATUS_CONDITIONS[ListedStatus.ACTIVE],
    "excluded": ~IS_VISIT | STATUS_CONDITIONS[ListedStatus.VOIDED],
    **{band: IS_COUNTED & condition for band, condition in BAND_CONDITIONS.items()},
    **{name: COMPLIANCE_CONDITIONS[name] for name in Compliance if name != Compliance.LOW_SCORE},
}
_COUNT_COLUMNS = [
    func.count().filter(condition).label(f"{name}_count")
    for name, condition in _COUNT_CONDITIONS.items()
]


def get_dashboard(db: Transaction, user: UserRow, from_date: date, to_date: date) -> Dashboard:
    provider = get_administered_provider(db, user)
    if not 0 <= (to_date - from_date).days < MAX_RANGE_DAYS:
        raise InvalidRequestError(f"fromDate to toDate must span 1 to {MAX_RANGE_DAYS} days.")
    counts = _count_sessions(db, user, from_date, to_date)

    members = {
        **{
            worker.id: (worker.name, Membership.FORMER)
            for worker in repository.list_former_workers(db, provider.id)
        },
        **{
            worker.id: (worker.name or worker.email, Membership.CURRENT)
            for worker in repository.list_workers(db, provider)
        },
        user.id: (user.name, Membership.ADMIN),
    }
    workers = [
        WorkerCounts(
            id=worker_id,
            name=name,
            membership=membership,
            **counts.get(worker_id, SessionCounts()).model_dump(),
        )
        for worker_id, (name, membership) in members.items()
        if worker_id in counts or membership is Membership.CURRENT
    ]
    workers.sort(key=lambda worker: -worker.session_count)
    return Dashboard(totals=counts[None], workers=workers)


def _count_sessions(
    db: Transaction, admin: UserRow, from_date: date, to_date: date
) -> dict[UUID | None, SessionCounts]:
    """Return the counts by worker id, and the provider's totals under None."""
    session_filter = SessionFilter(
        scope=SessionScope.PROVIDER, from_date=from_date, to_date=to_date
    )
    query = (
        select(SessionRow.worker_id, *TOTAL_COLUMNS, *_COUNT_COLUMNS)
        .where(build_filter_condition(admin, session_filter))
        .group_by(func.rollup(SessionRow.worker_id))
    )
    return {row.worker_id: SessionCounts.model_validate(row) for row in db.execute(query)}
