from visitseal.database import Transaction
from visitseal.instants import get_current_time
from visitseal.modules.plans.rules import get_effective_plan
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.schemas import ProfileUpdate, User

CLEARABLE_FIELDS = ("business_name", "abn")


def get_profile(db: Transaction, user: UserRow) -> User:
    profile = User.model_validate(user)
    profile.plan = get_effective_plan(user.plan, user.plan_ends_at, get_current_time())
    return profile


def update_profile(db: Transaction, user: UserRow, changes: ProfileUpdate) -> User:
    for field, value in changes.model_dump(exclude_unset=True).items():
        if value or field in CLEARABLE_FIELDS:
            setattr(user, field, value or None)
    return get_profile(db, user)
