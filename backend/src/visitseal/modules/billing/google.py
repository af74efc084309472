"""Verifies purchase tokens with the Google Play Developer API."""

import re
from functools import partial
from http import HTTPStatus
from pathlib import Path

import requests
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import Request
from google.oauth2.service_account import Credentials

from visitseal.instants import get_current_time
from visitseal.modules.billing.errors import (
    InvalidReceiptError,
    PurchasePendingError,
    StoreUnavailableError,
)
from visitseal.modules.billing.google_schemas import SubscriptionPurchase
from visitseal.modules.billing.purchases import (
    PLANS_BY_PRODUCT_ID,
    Purchase,
    get_product_plan,
    parse_account_token,
)

GOOGLE = "google"
SCOPE = "https://www.googleapis.com/auth/androidpublisher"
TIMEOUT_SECONDS = 10
# The token becomes a path segment and a primary key.
TOKEN_PATTERN = re.compile(r"[\w-][\w.-]{0,1999}", re.ASCII)
PAID_STATES = (
    "SUBSCRIPTION_STATE_ACTIVE",
    "SUBSCRIPTION_STATE_IN_GRACE_PERIOD",
    "SUBSCRIPTION_STATE_CANCELED",
)
UNKNOWN_TOKEN_STATUSES = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
PRODUCT_IDS_BY_PLAN = {plan: product_id for product_id, plan in PLANS_BY_PRODUCT_ID.items()}


class GoogleVerifier:
    def __init__(self, service_account_path: Path, package_name: str, api_url: str) -> None:
        self._credentials = Credentials.from_service_account_file(  # type: ignore[no-untyped-call]
            service_account_path, scopes=[SCOPE]
        )
        self._purchases_url = (
            f"{api_url.rstrip('/')}/androidpublisher/v3/applications/{package_name}/purchases"
        )

    def verify_receipt(self, token: str) -> Purchase:
        if not TOKEN_PATTERN.fullmatch(token):
            raise InvalidReceiptError("token is not in the form of a purchase token.")
        response = self._send_request("GET", f"subscriptionsv2/tokens/{token}")
        if response.status_code in UNKNOWN_TOKEN_STATUSES:
            raise InvalidReceiptError("Google does not know this purchase token.")
        _require_success(response)
        return _build_purchase(token, SubscriptionPurchase.model_validate_json(response.content))

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Google refunds a purchase that is not acknowledged within three days."""
        if purchase.needs_acknowledgement:
            product_id = PRODUCT_IDS_BY_PLAN[purchase.plan]
            path = f"subscriptions/{product_id}/tokens/{purchase.reference}:acknowledge"
            _require_success(self._send_request("POST", path, body={}))

    def _send_request(
        self, method: str, path: str, body: dict[str, str] | None = None
    ) -> requests.Response:
        try:
            if not self._credentials.valid:
                self._credentials.refresh(partial(Request(), timeout=TIMEOUT_SECONDS))
            return requests.request(
                method,
                f"{self._purchases_url}/{path}",
                headers={"Authorization": f"Bearer {self._credentials.token}"},
                json=body,
                timeout=TIMEOUT_SECONDS,
            )
        except (GoogleAuthError, requests.RequestException) as error:
            # The cause is dropped: its message holds the URL, and so the token.
            raise StoreUnavailableError(f"Google request failed: {type(error).__name__}.") from None


def _require_success(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"Google answered with status {response.status_code}.")


def _build_purchase(token: str, subscription: SubscriptionPurchase) -> Purchase:
    if subscription.subscription_state == "SUBSCRIPTION_STATE_PENDING":
        raise PurchasePendingError("Google has not received the payment yet.")
    items = {item.expiry_time: item for item in subscription.line_items if item.expiry_time}
    if not items or subscription.start_time is None:
        raise InvalidReceiptError("The subscription never started.")

    now = get_current_time()
    expires_at = max(items)
    is_paid = subscription.subscription_state in PAID_STATES and now < expires_at
    is_acknowledged = subscription.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
    account_token = subscription.external_account_identifiers.obfuscated_external_account_id
    return Purchase(
        source=GOOGLE,
        reference=token,
        user_id=parse_account_token(account_token),
        plan=get_product_plan(items[expires_at].product_id),
        ends_at=expires_at if is_paid else min(expires_at, now),
        will_renew=is_paid and items[expires_at].auto_renewing_plan.auto_renew_enabled,
        period_started_at=subscription.start_time,
        reported_at=now,
        needs_acknowledgement=is_paid and not is_acknowledged,
        replaced_reference=subscription.linked_purchase_token,
    )
