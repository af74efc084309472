from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select

from visitseal.database import Transaction
from visitseal.modules.plans.models import SubscriptionRow
from visitseal.modules.plans.rules import Plan
from visitseal.modules.providers.models import ProviderRow
from visitseal.modules.users.models import UserRow


def refresh_account_plan(db: Transaction, user_id: UUID) -> None:
    """Copy the latest end of each plan to the user's row, which the caller has locked."""
    query = (
        select(SubscriptionRow.plan, func.max(SubscriptionRow.ends_at))
        .where(SubscriptionRow.user_id == user_id)
        .group_by(SubscriptionRow.plan)
    )
    ends = dict(db.execute(query).tuples().all())
    user = db.get_one(UserRow, user_id)
    user.plan = next((plan for plan in (Plan.PROVIDER, Plan.PRO) if plan in ends), Plan.FREE)
    user.plan_ends_at = ends.get(user.plan)
    is_outlasted = bool(ends) and max(ends.values()) > ends[user.plan]
    user.pro_fallback_ends_at = ends[Plan.PRO] if is_outlasted else None


def find_subscription(
    db: Transaction, user_id: UUID, plan: Plan, ends_at: datetime | None
) -> SubscriptionRow | None:
    query = select(SubscriptionRow).filter_by(user_id=user_id, plan=plan, ends_at=ends_at)
    return db.scalars(query).first()


def find_provider_plan_end(db: Transaction, provider_id: UUID | None) -> datetime | None:
    """Return the end of the last Provider period that the provider's admin paid for."""
    if provider_id is None:
        return None
    return db.scalar(
        select(UserRow.plan_ends_at)
        .join(ProviderRow, ProviderRow.admin_user_id == UserRow.id)
        .where(ProviderRow.id == provider_id, UserRow.plan == Plan.PROVIDER)
    )
