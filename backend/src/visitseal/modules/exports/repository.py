from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.dialects.postgresql import insert

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError, NotFoundError
from visitseal.modules.exports.models import ExportJobRow
from visitseal.modules.exports.schemas import UNFINISHED_STATUSES
from visitseal.modules.sessions.access import build_read_condition
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.users.models import UserRow


def insert_job_if_absent(db: Transaction, **values: Any) -> bool:
    """Return whether a row was inserted."""
    statement = insert(ExportJobRow).values(values).on_conflict_do_nothing()
    return db.scalar(statement.returning(ExportJobRow.id)) is not None


def get_own_job(
    db: Transaction, user: UserRow, job_id: UUID, *, lock: bool = False
) -> ExportJobRow:
    job = db.get(ExportJobRow, job_id, with_for_update=lock)
    if job is None:
        raise NotFoundError(f"Export {job_id} does not exist.")
    if job.user_id != user.id:
        raise ForbiddenError(f"Export {job_id} belongs to another account.")
    return job


def list_recent_jobs(db: Transaction, user: UserRow, limit: int) -> Sequence[ExportJobRow]:
    query = select(ExportJobRow).where(ExportJobRow.user_id == user.id)
    return db.scalars(query.order_by(ExportJobRow.created_at.desc()).limit(limit)).all()


def count_unfinished_jobs(db: Transaction, user: UserRow) -> int:
    query = select(func.count()).where(
        ExportJobRow.user_id == user.id, ExportJobRow.status.in_(UNFINISHED_STATUSES)
    )
    return db.execute(query).scalar_one()


def has_unreadable_session(db: Transaction, user: UserRow, job_id: UUID) -> bool:
    """Return whether the archive holds a session that `user` can no longer read."""
    archived = (
        select(func.unnest(ExportJobRow.session_ids).label("session_id"))
        .where(ExportJobRow.id == job_id)
        .subquery()
    )
    is_readable = exists().where(SessionRow.id == archived.c.session_id, build_read_condition(user))
    return db.scalar(select(archived.c.session_id).where(~is_readable).limit(1)) is not None
