from uuid import UUID

from sqlalchemy import ColumnElement, Select, or_, select

from visitseal.modules.clients.models import ClientRow
from visitseal.modules.shares.models import ShareRow
from visitseal.modules.shares.schemas import ShareStatus
from visitseal.modules.users.models import UserRow


def build_manage_condition(user: UserRow) -> ColumnElement[bool]:
    """Match the clients that `user` may share, archive and delete. An admin owns the provider's."""
    return ClientRow.owner_id == user.id


def build_record_condition(user: UserRow) -> ColumnElement[bool]:
    """Match the clients that `user` may see in full, edit and record sessions for."""
    if user.provider_id is None:
        return build_manage_condition(user)
    return or_(build_manage_condition(user), ClientRow.provider_id == user.provider_id)


def select_shared_client_ids(viewer_id: UUID | ColumnElement[UUID]) -> Select[tuple[UUID]]:
    return select(ShareRow.client_id).where(
        ShareRow.viewer_user_id == viewer_id, ShareRow.status == ShareStatus.ACTIVE
    )
