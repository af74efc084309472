from uuid import UUID

from sqlalchemy import select

from visitseal.database import Transaction
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.user_ids import create_user_id


def find_user_by_email(db: Transaction, email: str) -> UserRow | None:
    return db.scalar(select(UserRow).where(UserRow.email == email))


def create_user(db: Transaction, email: str, user_id: UUID | None = None) -> UserRow:
    user = UserRow(id=user_id or create_user_id(email), email=email)
    db.add(user)
    db.flush()
    return user


def lock_user(db: Transaction, user_id: UUID) -> UserRow | None:
    """Lock the row until the commit, and refresh any copy of it that `db` has loaded."""
    return db.get(UserRow, user_id, with_for_update={"key_share": True}, populate_existing=True)
