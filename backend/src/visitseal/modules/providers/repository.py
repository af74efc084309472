from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from visitseal.database import Transaction
from visitseal.modules.providers.models import FormerMemberRow, ProviderInvitationRow, ProviderRow
from visitseal.modules.providers.schemas import FormerWorker
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.schemas import ReceivedInvitation


def find_user_provider(db: Transaction, user: UserRow) -> ProviderRow | None:
    return db.get(ProviderRow, user.provider_id) if user.provider_id else None


def list_workers(db: Transaction, provider: ProviderRow) -> Sequence[UserRow]:
    query = select(UserRow).where(
        UserRow.provider_id == provider.id, UserRow.id != provider.admin_user_id
    )
    return db.scalars(query.order_by(UserRow.name, UserRow.email)).all()


def list_former_workers(db: Transaction, provider_id: UUID) -> list[FormerWorker]:
    query = select(FormerMemberRow).where(FormerMemberRow.provider_id == provider_id)
    rows = db.scalars(query.order_by(FormerMemberRow.left_at.desc()))
    return [FormerWorker(id=row.user_id, name=row.name, left_at=row.left_at) for row in rows]


def list_sent_invitations(db: Transaction, provider_id: UUID) -> Sequence[ProviderInvitationRow]:
    query = select(ProviderInvitationRow).where(ProviderInvitationRow.provider_id == provider_id)
    return db.scalars(query.order_by(ProviderInvitationRow.created_at)).all()


def list_received_invitations(db: Transaction, user: UserRow) -> list[ReceivedInvitation]:
    query = (
        select(
            ProviderInvitationRow.id,
            ProviderInvitationRow.created_at,
            ProviderRow.name.label("provider_name"),
            UserRow.name.label("invited_by_name"),
            UserRow.email.label("invited_by_email"),
        )
        .join_from(ProviderInvitationRow, ProviderRow)
        .join(UserRow, UserRow.id == ProviderRow.admin_user_id)
        .where(ProviderInvitationRow.email == user.email)
        .order_by(ProviderInvitationRow.created_at)
    )
    return [ReceivedInvitation.model_validate(row) for row in db.execute(query)]
