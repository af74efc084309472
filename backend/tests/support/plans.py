from datetime import datetime

from tests.support.factories import format_time_from_now
from visitseal.modules.plans import service as plans
from visitseal.modules.plans.rules import Plan

GRANT_ENDS_AT = "2099-01-01T00:00:00.000Z"
LAPSED_AT = format_time_from_now(days=-1)


def grant_plan(account, plan: str, ends_at: str = GRANT_ENDS_AT) -> None:
    with account.api.app.state.database.begin() as db:
        plans.grant_plan(db, account.email, Plan(plan), datetime.fromisoformat(ends_at))


def get_plan(account) -> tuple[str, str | None]:
    profile = account.get("/me").json()
    return profile["plan"], profile.get("planEndsAt")


def redeem_receipt(account, store: str, token: str):
    return account.post("/billing/receipts", store=store, token=token)
