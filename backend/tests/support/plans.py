from datetime import datetime

from visitseal.modules.plans import service as plans
from visitseal.modules.plans.rules import Plan


def grant_plan(account, plan: str, ends_at: str = "2099-01-01T00:00:00Z") -> None:
    with account.api.app.state.database.begin() as db:
        plans.grant_plan(db, account.email, Plan(plan), datetime.fromisoformat(ends_at))


def get_plan(account) -> tuple[str, str | None]:
    profile = account.get("/me").json()
    return profile["plan"], profile.get("planEndsAt")


def redeem_receipt(account, store: str, token: str):
    return account.send("POST", "/billing/receipts", json={"store": store, "token": token})
