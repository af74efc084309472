from sqlalchemy import select

from visitseal.database import Transaction
from visitseal.modules.users.models import UserRow


def find_user_by_email(db: Transaction, email: str) -> UserRow | None:
    return db.scalar(select(UserRow).where(UserRow.email == email))


def create_user(db: Transaction, email: str) -> UserRow:
    user = UserRow(email=email)
    db.add(user)
    db.flush()
    return user
