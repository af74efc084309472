from datetime import datetime

from visitseal.database import Transaction
from visitseal.errors import NotFoundError
from visitseal.modules.plans.rules import Plan
from visitseal.modules.users import repository as users
from visitseal.modules.users.schemas import normalise_email


def grant_plan(db: Transaction, email: str, plan: Plan, ends_at: datetime) -> None:
    user = users.find_user_by_email(db, normalise_email(email))
    if user is None:
        raise NotFoundError("No account has this email; the user must sign in once first.")
    user.plan = plan
    user.plan_ends_at = None if plan is Plan.FREE else ends_at
