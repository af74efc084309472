from datetime import datetime, timedelta
from uuid import UUID

from pydantic import ValidationError

from visitseal.modules.billing.errors import InvalidReceiptError
from visitseal.modules.billing.purchases import Purchase
from visitseal.modules.plans.rules import Plan
from visitseal.schemas import ApiModel

FAKE_STORE = "fake"
PERIOD_LENGTH = timedelta(days=30)


class FakeToken(ApiModel):
    """The JSON that the app's fake store issues as a receipt's `token`."""

    account_id: UUID
    plan_id: Plan
    purchased_at: datetime


class FakeVerifier:
    """Trusts any well-formed token. An account has one subscription, as in a store's group."""

    def verify_receipt(self, token: str) -> Purchase:
        try:
            fields = FakeToken.model_validate_json(token)
        except ValidationError:
            raise InvalidReceiptError("token is not a FakeToken in JSON.") from None
        return Purchase(
            source=FAKE_STORE,
            reference=str(fields.account_id),
            user_id=fields.account_id,
            plan=fields.plan_id,
            ends_at=fields.purchased_at + PERIOD_LENGTH,
            will_renew=True,
            period_started_at=fields.purchased_at,
            reported_at=fields.purchased_at,
        )

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """The fake store needs no acknowledgement."""
