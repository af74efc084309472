"""What every store's verifier reports, in the same terms."""

from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from visitseal.modules.billing.errors import ForeignReceiptError, InvalidReceiptError
from visitseal.modules.plans.rules import Plan

PLANS_BY_PRODUCT_ID = {
    "visitseal.pro.monthly": Plan.PRO,
    "visitseal.provider.monthly": Plan.PROVIDER,
}


@dataclass(frozen=True, kw_only=True)
class Purchase:
    """The verified state of a subscription. `SubscriptionRow` describes the shared fields."""

    source: str
    reference: str
    user_id: UUID
    plan: Plan
    ends_at: datetime
    will_renew: bool
    period_started_at: datetime
    reported_at: datetime
    needs_acknowledgement: bool = False
    replaced_reference: str | None = None


class ReceiptVerifier(Protocol):
    def verify_receipt(self, token: str) -> Purchase: ...

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Tell the store that the plan is recorded, if it needs to know."""


def get_product_plan(product_id: str | None) -> Plan:
    if product_id not in PLANS_BY_PRODUCT_ID:
        raise InvalidReceiptError("The productId is not a VisitSeal plan.")
    return PLANS_BY_PRODUCT_ID[product_id]


def parse_account_token(account_token: str | None) -> UUID:
    """Return the user id that the app gave the store with the purchase."""
    try:
        return UUID(account_token or "")
    except ValueError:
        raise ForeignReceiptError("The purchase names no VisitSeal account.") from None
