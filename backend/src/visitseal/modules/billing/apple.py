"""Verifies StoreKit 2 transactions and App Store Server Notifications V2."""

from collections.abc import Callable
from dataclasses import replace
from datetime import UTC, datetime
from typing import NamedTuple, TypeVar

from appstoreserverlibrary.models.AutoRenewStatus import AutoRenewStatus
from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)

from visitseal.modules.billing.errors import (
    ForeignReceiptError,
    InvalidReceiptError,
    StoreUnavailableError,
)
from visitseal.modules.billing.purchases import Purchase, get_product_plan, parse_account_token

APPLE = "apple"
# App Review buys in Sandbox. Xcode and LocalTesting are absent: the library skips their signatures.
ENVIRONMENTS = (Environment.PRODUCTION, Environment.SANDBOX)
# A Sandbox notification has no appAppleId, which the Production verifier checks first.
OTHER_ENVIRONMENT_STATUSES = (
    VerificationStatus.INVALID_ENVIRONMENT,
    VerificationStatus.INVALID_APP_IDENTIFIER,
)

Payload = TypeVar("Payload")


class AppleNotification(NamedTuple):
    id: str
    purchase: Purchase | None


class AppleVerifier:
    def __init__(self, root_certificate: bytes, bundle_id: str, app_id: int) -> None:
        self._verifiers = [
            SignedDataVerifier(
                [root_certificate],
                enable_online_checks=True,
                environment=environment,
                bundle_id=bundle_id,
                app_apple_id=app_id,
            )
            for environment in ENVIRONMENTS
        ]

    def verify_receipt(self, token: str) -> Purchase:
        transaction = self._decode(SignedDataVerifier.verify_and_decode_signed_transaction, token)
        plan = get_product_plan(transaction.productId)
        purchased_at = _parse_time(transaction.purchaseDate)
        ends_at = _parse_time(transaction.expiresDate)
        purchase = Purchase(
            source=APPLE,
            reference=str(transaction.originalTransactionId),
            user_id=parse_account_token(transaction.appAccountToken),
            plan=plan,
            ends_at=ends_at,
            will_renew=True,
            period_started_at=purchased_at,
            # A transaction has no renewal status, so any notification about it takes precedence.
            reported_at=purchased_at,
        )
        if transaction.revocationDate is None:
            return purchase
        return replace(
            purchase,
            ends_at=min(ends_at, _parse_time(transaction.revocationDate)),
            will_renew=False,
            reported_at=_parse_time(transaction.signedDate),
        )

    def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Apple needs no acknowledgement from the server."""

    def verify_notification(self, signed_payload: str) -> AppleNotification:
        """`purchase` is None when the notification is not about an account's plan."""
        payload = self._decode(SignedDataVerifier.verify_and_decode_notification, signed_payload)
        notification_id, data = str(payload.notificationUUID), payload.data
        if data is None or data.signedTransactionInfo is None:
            return AppleNotification(notification_id, None)
        try:
            purchase = self.verify_receipt(data.signedTransactionInfo)
        except (ForeignReceiptError, InvalidReceiptError):
            return AppleNotification(notification_id, None)
        is_revoked = not purchase.will_renew
        if data.signedRenewalInfo and not is_revoked:
            purchase = self._apply_renewal_info(purchase, data.signedRenewalInfo)
        return AppleNotification(
            notification_id, replace(purchase, reported_at=_parse_time(payload.signedDate))
        )

    def _apply_renewal_info(self, purchase: Purchase, signed_info: str) -> Purchase:
        info = self._decode(SignedDataVerifier.verify_and_decode_renewal_info, signed_info)
        return replace(
            purchase,
            ends_at=max(purchase.ends_at, _parse_time(info.gracePeriodExpiresDate or 0)),
            will_renew=info.autoRenewStatus is AutoRenewStatus.ON,
        )

    def _decode(self, decode: Callable[[SignedDataVerifier, str], Payload], text: str) -> Payload:
        for verifier in self._verifiers:
            try:
                return decode(verifier, text)
            except VerificationException as error:
                status = error.status
            if status is VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                raise StoreUnavailableError("Apple's OCSP responder is unreachable.")
            if status not in OTHER_ENVIRONMENT_STATUSES:
                break
        raise InvalidReceiptError(f"Apple's signed data is not valid: {status.name}.")


def _parse_time(epoch_ms: int | None) -> datetime:
    if epoch_ms is None:
        raise InvalidReceiptError("The signed data lacks a date that a subscription has.")
    return datetime.fromtimestamp(epoch_ms / 1000, UTC)
