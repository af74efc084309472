from visitseal.database import Transaction
from visitseal.instants import get_current_time
from visitseal.modules.plans.rules import get_effective_plan
from visitseal.modules.sessions import repository as sessions
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.schemas import ProfileUpdate, User
from visitseal.settings import Settings

CLEARABLE_FIELDS = ("business_name", "abn")


def get_profile(db: Transaction, settings: Settings, user: UserRow) -> User:
    return User(
        id=user.id,
        email=user.email,
        name=user.name,
        sector=user.sector,
        role=user.role,
        business_name=user.business_name,
        abn=user.abn,
        plan=get_effective_plan(user.plan, user.plan_ends_at, get_current_time()),
        plan_ends_at=user.plan_ends_at,
        provider_id=user.provider_id,
        session_count=sessions.count_worker_sessions(db, user.id),
        verification_base_url=str(settings.public_base_url).rstrip("/"),
        created_at=user.created_at,
    )


def update_profile(
    db: Transaction, settings: Settings, user: UserRow, changes: ProfileUpdate
) -> User:
    for field, value in changes.model_dump(exclude_unset=True).items():
        if value or field in CLEARABLE_FIELDS:
            setattr(user, field, value or None)
    return get_profile(db, settings, user)
