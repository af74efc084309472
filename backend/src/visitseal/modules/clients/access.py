from sqlalchemy import ColumnElement

from visitseal.modules.clients.models import ClientRow
from visitseal.modules.users.models import UserRow


def build_record_condition(user: UserRow) -> ColumnElement[bool]:
    """Match the clients that `user` may edit and record sessions for."""
    return ClientRow.owner_id == user.id
