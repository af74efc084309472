"""The fields of Google's `SubscriptionPurchaseV2` that decide a plan."""

from datetime import datetime

from pydantic import Field

from visitseal.schemas import ApiModel


class AutoRenewingPlan(ApiModel):
    auto_renew_enabled: bool = False


class LineItem(ApiModel):
    product_id: str
    # Absent on the item that a deferred plan change will start.
    expiry_time: datetime | None = None
    auto_renewing_plan: AutoRenewingPlan = AutoRenewingPlan()


class AccountIdentifiers(ApiModel):
    obfuscated_external_account_id: str | None = None


class SubscriptionPurchase(ApiModel):
    subscription_state: str
    acknowledgement_state: str | None = None
    start_time: datetime | None = None
    line_items: list[LineItem] = Field(default=[])
    linked_purchase_token: str | None = None
    external_account_identifiers: AccountIdentifiers = AccountIdentifiers()
