from datetime import datetime
from typing import NamedTuple

from visitseal.database import Transaction
from visitseal.errors import ApiError, NotFoundError
from visitseal.instants import get_current_time
from visitseal.modules.plans.rules import Plan, get_effective_plan, includes_plan
from visitseal.modules.providers import repository as providers
from visitseal.modules.users import repository as users
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.schemas import normalise_email


class PlanRequiredError(ApiError):
    status, code = 402, "plan_required"


class Entitlement(NamedTuple):
    plan: Plan
    ends_at: datetime | None
    is_from_provider: bool = False


def get_entitlement(db: Transaction, user: UserRow) -> Entitlement:
    """Return the account's own plan, or else Pro while its admin's Provider plan lasts."""
    now = get_current_time()
    own_plan = get_effective_plan(user.plan, user.plan_ends_at, now)
    if own_plan is Plan.FREE and (provider := providers.find_user_provider(db, user)):
        admin = db.get_one(UserRow, provider.admin_user_id)
        if get_effective_plan(admin.plan, admin.plan_ends_at, now) is Plan.PROVIDER:
            return Entitlement(Plan.PRO, admin.plan_ends_at, is_from_provider=True)
    return Entitlement(own_plan, user.plan_ends_at)


def require_plan(db: Transaction, user: UserRow, plan: Plan) -> None:
    if not includes_plan(get_entitlement(db, user).plan, plan):
        raise PlanRequiredError(f"This needs the plan {plan}.", details={"plan": plan})


def grant_plan(db: Transaction, email: str, plan: Plan, ends_at: datetime) -> None:
    user = users.find_user_by_email(db, normalise_email(email))
    if user is None:
        raise NotFoundError("No account has this email; the user must sign in once first.")
    user.plan = plan
    user.plan_ends_at = None if plan is Plan.FREE else ends_at
