from datetime import datetime
from typing import NamedTuple

from visitseal.database import Transaction
from visitseal.errors import NotFoundError
from visitseal.instants import get_current_time
from visitseal.modules.plans import repository
from visitseal.modules.plans.errors import PlanRequiredError
from visitseal.modules.plans.models import OPERATOR_SOURCE, SubscriptionRow
from visitseal.modules.plans.rules import Plan, get_effective_plan, includes_plan, is_paid_at
from visitseal.modules.users import repository as users
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.schemas import normalise_email


class Entitlement(NamedTuple):
    """The plan in effect now and its end. On Free, `ends_at` ends the last paid period, if any."""

    plan: Plan
    ends_at: datetime | None
    is_from_provider: bool = False


def get_entitlement(db: Transaction, user: UserRow) -> Entitlement:
    """Return the account's own plan, or else Pro while its admin's Provider plan lasts."""
    now = get_current_time()
    if get_effective_plan(user.plan, user.plan_ends_at, now) is Plan.PROVIDER:
        return Entitlement(Plan.PROVIDER, user.plan_ends_at)
    own_ends_at = get_own_paid_until(user)
    if is_paid_at(own_ends_at, now):
        return Entitlement(Plan.PRO, own_ends_at)
    provider_ends_at = repository.find_provider_plan_end(db, user.provider_id)
    if is_paid_at(provider_ends_at, now):
        return Entitlement(Plan.PRO, provider_ends_at, is_from_provider=True)
    return Entitlement(Plan.FREE, max(filter(None, (own_ends_at, provider_ends_at)), default=None))


def get_own_paid_until(user: UserRow) -> datetime | None:
    return user.pro_fallback_ends_at or user.plan_ends_at


def require_plan(db: Transaction, user: UserRow, plan: Plan) -> None:
    if not includes_plan(get_entitlement(db, user).plan, plan):
        raise PlanRequiredError(f"This needs the plan {plan}.", details={"plan": plan})


def grant_plan(db: Transaction, email: str, plan: Plan, ends_at: datetime) -> None:
    """Replace the account's grant; `Plan.FREE` ends it now. Purchases are not affected."""
    user = users.find_user_by_email(db, normalise_email(email))
    if user is None:
        raise NotFoundError("No account has this email; the user must sign in once first.")
    users.lock_user(db, user.id)
    now = get_current_time()
    key = {"source": OPERATOR_SOURCE, "reference": str(user.id)}
    if plan is not Plan.FREE:
        times = {"ends_at": ends_at, "period_started_at": now, "reported_at": now}
        db.merge(SubscriptionRow(**key, **times, user_id=user.id, plan=plan))
    elif grant := db.get(SubscriptionRow, key):
        grant.ends_at = min(grant.ends_at, now)
    repository.refresh_account_plan(db, user.id)
