from uuid import UUID

from sqlalchemy import delete

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError, NotFoundError
from visitseal.instants import get_current_time
from visitseal.modules.notifications.publishing import Topic, notify_members
from visitseal.modules.plans.rules import Plan
from visitseal.modules.plans.service import require_plan
from visitseal.modules.providers import repository
from visitseal.modules.providers.access import get_administered_provider
from visitseal.modules.providers.errors import AlreadyInProviderError
from visitseal.modules.providers.models import FormerMemberRow, ProviderRow
from visitseal.modules.providers.schemas import (
    SEAT_LIMIT,
    Provider,
    ProviderDetails,
    SentInvitation,
    Worker,
)
from visitseal.modules.users import repository as users
from visitseal.modules.users.models import UserRow


def create_provider(db: Transaction, user: UserRow, details: ProviderDetails) -> Provider:
    require_plan(db, user, Plan.PROVIDER)
    _lock_unaffiliated_user(db, user)
    provider = ProviderRow(admin_user_id=user.id, **details.model_dump())
    db.add(provider)
    db.flush()
    user.provider_id = provider.id
    return get_provider(db, user)


def update_provider(db: Transaction, user: UserRow, details: ProviderDetails) -> Provider:
    provider = get_administered_provider(db, user)
    provider.name = details.name
    provider.abn = details.abn
    notify_members(db, Topic.ACCESS, provider.id)
    return get_provider(db, user)


def get_provider(db: Transaction, user: UserRow) -> Provider:
    provider = get_administered_provider(db, user)
    invitations = repository.list_sent_invitations(db, provider.id)
    return Provider(
        id=provider.id,
        name=provider.name,
        abn=provider.abn,
        seat_limit=SEAT_LIMIT,
        workers=[Worker.model_validate(row) for row in repository.list_workers(db, provider)],
        former_workers=repository.list_former_workers(db, provider.id),
        invitations=[SentInvitation.model_validate(row) for row in invitations],
    )


def join_provider(db: Transaction, user: UserRow, provider_id: UUID) -> None:
    _lock_unaffiliated_user(db, user)
    user.provider_id = provider_id
    db.execute(delete(FormerMemberRow).filter_by(provider_id=provider_id, user_id=user.id))
    notify_members(db, Topic.ACCESS, provider_id)


def remove_worker(db: Transaction, user: UserRow, worker_id: UUID) -> None:
    provider = get_administered_provider(db, user)
    worker = users.lock_user(db, worker_id)
    if worker is None or worker.provider_id != provider.id:
        raise NotFoundError(f"The provider has no worker {worker_id}.")
    _end_membership(db, provider, worker)


def leave_provider(db: Transaction, user: UserRow) -> None:
    users.lock_user(db, user.id)
    if provider := repository.find_user_provider(db, user):
        _end_membership(db, provider, user)


def _end_membership(db: Transaction, provider: ProviderRow, worker: UserRow) -> None:
    if worker.id == provider.admin_user_id:
        raise ForbiddenError("The admin cannot leave the provider.")
    notify_members(db, Topic.ACCESS, provider.id)
    worker.provider_id = None
    db.add(
        FormerMemberRow(
            provider_id=provider.id, user_id=worker.id, name=worker.name, left_at=get_current_time()
        )
    )


def _lock_unaffiliated_user(db: Transaction, user: UserRow) -> None:
    users.lock_user(db, user.id)
    if user.provider_id is not None:
        raise AlreadyInProviderError("An account belongs to at most one provider.")
