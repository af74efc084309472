"""Builds the signed transactions and notifications that the App Store sends."""

import secrets
import time

from tests.support.apple_certificates import sign_payload
from tests.support.factories import create_id

APP_ID = 1234567890
BUNDLE_ID = "au.com.visitseal.app"
DAY_MS = 86_400_000
EXPIRES_AT = "2090-01-01T00:00:00.000Z"
EXPIRES_AT_MS = 3_786_912_000_000


def get_epoch_ms(days_from_now=0) -> int:
    return int(time.time() * 1000) + days_from_now * DAY_MS


def build_transaction(account, **overrides):
    return {
        "originalTransactionId": str(secrets.randbelow(10**16)),
        "bundleId": BUNDLE_ID,
        "environment": "Production",
        "productId": "visitseal.pro.monthly",
        "type": "Auto-Renewable Subscription",
        "appAccountToken": account.id,
        "purchaseDate": get_epoch_ms(-10),
        "expiresDate": EXPIRES_AT_MS,
        "signedDate": get_epoch_ms(),
        **overrides,
    }


def sign_notification(chain, transaction, renewal_info=None, **overrides) -> str:
    environment = transaction["environment"]
    renewal_info = {"environment": environment, "autoRenewStatus": 1, **(renewal_info or {})}
    data = {
        "bundleId": BUNDLE_ID,
        "environment": environment,
        "appAppleId": APP_ID if environment == "Production" else None,
        "signedTransactionInfo": sign_payload(chain, transaction),
        "signedRenewalInfo": sign_payload(chain, renewal_info),
    }
    notification = {
        "notificationType": "DID_RENEW",
        "notificationUUID": create_id(),
        "version": "2.0",
        "signedDate": get_epoch_ms(),
        "data": data,
        **overrides,
    }
    return sign_payload(chain, notification)
