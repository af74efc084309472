from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import exists, select, true, update

from visitseal.database import Transaction
from visitseal.modules.clients.access import select_shared_client_ids
from visitseal.modules.clients.models import ClientRow
from visitseal.modules.providers.models import ProviderRow
from visitseal.modules.sessions.categories import (
    IS_COUNTED,
    IS_ENTERED_LATER,
    STATUS_CONDITIONS,
    ListedStatus,
)
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.shares.models import ShareRow
from visitseal.modules.shares.schemas import SharedClient, ShareStatus
from visitseal.modules.users.models import UserRow


def list_client_shares(db: Transaction, client_id: UUID) -> Sequence[ShareRow]:
    query = select(ShareRow).where(ShareRow.client_id == client_id)
    return db.scalars(query.order_by(ShareRow.created_at, ShareRow.id)).all()


def activate_pending_shares(db: Transaction, viewer: UserRow) -> Sequence[UUID]:
    """Return the ids of the clients whose shares became active."""
    statement = (
        update(ShareRow)
        .where(ShareRow.viewer_email == viewer.email, ShareRow.status == ShareStatus.PENDING)
        .values(status=ShareStatus.ACTIVE, viewer_user_id=viewer.id)
        .returning(ShareRow.client_id)
    )
    return db.scalars(statement).all()


def has_shared_clients(db: Transaction, viewer: UserRow) -> bool:
    return db.execute(select(exists(select_shared_client_ids(viewer.id)))).scalar_one()


def list_shared_clients(db: Transaction, viewer: UserRow) -> list[SharedClient]:
    last_session = (
        select(SessionRow.local_start_date, IS_ENTERED_LATER.label("is_entered_later"))
        .where(SessionRow.client_id == ClientRow.id)
        .where(IS_COUNTED | STATUS_CONDITIONS[ListedStatus.ACTIVE])
        .order_by(SessionRow.local_start_date.desc(), SessionRow.start_at.desc())
        .limit(1)
        .lateral()
    )
    query = (
        select_shared_client_ids(viewer.id)
        .with_only_columns(
            ClientRow.id,
            ClientRow.name,
            ClientRow.funding_type,
            ClientRow.archived,
            ShareRow.role,
            ShareRow.created_at.label("shared_at"),
            UserRow.name.label("shared_by_name"),
            ProviderRow.name.label("provider_name"),
            last_session.c.local_start_date.label("last_session_date"),
            last_session.c.is_entered_later.label("is_last_session_entered_later"),
        )
        .join_from(ShareRow, ClientRow)
        .join(UserRow, UserRow.id == ClientRow.owner_id)
        .outerjoin(ProviderRow, ProviderRow.id == ClientRow.provider_id)
        .outerjoin(last_session, true())
        .order_by(ClientRow.name, ClientRow.id)
    )
    return [SharedClient.model_validate(row) for row in db.execute(query)]
