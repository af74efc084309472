from visitseal.database import Transaction
from visitseal.modules.plans.repository import find_subscription
from visitseal.modules.plans.service import get_entitlement
from visitseal.modules.providers import repository as providers
from visitseal.modules.sessions import repository as sessions
from visitseal.modules.shares.repository import has_shared_clients
from visitseal.modules.shares.service import activate_shares
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.schemas import ProfileUpdate, User, UserProvider
from visitseal.settings import Settings

CLEARABLE_FIELDS = ("business_name", "abn")


def get_profile(db: Transaction, settings: Settings, user: UserRow) -> User:
    activate_shares(db, user)
    entitlement = get_entitlement(db, user)
    subscription = find_subscription(db, user.id, entitlement.plan, entitlement.ends_at)
    return User(
        id=user.id,
        email=user.email,
        name=user.name,
        sector=user.sector,
        role=user.role,
        business_name=user.business_name,
        abn=user.abn,
        plan=entitlement.plan,
        plan_ends_at=entitlement.ends_at,
        plan_source=subscription.source if subscription else None,
        plan_will_renew=subscription is not None and subscription.will_renew,
        is_plan_from_provider=entitlement.is_from_provider,
        provider_id=user.provider_id,
        provider=_describe_provider(db, user),
        invitations=providers.list_received_invitations(db, user),
        has_shared_clients=has_shared_clients(db, user),
        session_count=sessions.count_worker_sessions(db, user.id),
        verification_base_url=str(settings.public_base_url).rstrip("/"),
        purge_at=user.purge_at,
        created_at=user.created_at,
    )


def update_profile(
    db: Transaction, settings: Settings, user: UserRow, changes: ProfileUpdate
) -> User:
    for field, value in changes.model_dump(exclude_unset=True).items():
        if value or field in CLEARABLE_FIELDS:
            setattr(user, field, value or None)
    return get_profile(db, settings, user)


def _describe_provider(db: Transaction, user: UserRow) -> UserProvider | None:
    provider = providers.find_user_provider(db, user)
    if provider is None:
        return None
    is_admin = provider.admin_user_id == user.id
    return UserProvider(id=provider.id, name=provider.name, abn=provider.abn, is_admin=is_admin)
