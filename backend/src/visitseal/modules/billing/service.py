import logging
from contextlib import suppress
from typing import cast

from fastapi.concurrency import run_in_threadpool
from sqlalchemy.dialects.postgresql import insert

from visitseal.database import Database, Transaction
from visitseal.instants import get_current_time
from visitseal.modules.billing.apple import APPLE, AppleNotification, AppleVerifier
from visitseal.modules.billing.errors import (
    ForeignReceiptError,
    StoreUnavailableError,
    SubscriptionEndedError,
)
from visitseal.modules.billing.models import AppleNotificationRow
from visitseal.modules.billing.schemas import Receipt
from visitseal.modules.billing.subscriptions import apply_store_report, redeem_purchase
from visitseal.modules.billing.verifiers import Verifiers, get_verifier
from visitseal.modules.rate_limits.service import enforce_rate_limit
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.schemas import User
from visitseal.modules.users.service import get_profile
from visitseal.settings import Settings

RECEIPTS_PER_ACCOUNT_PER_HOUR = 120

logger = logging.getLogger(__name__)


async def redeem_receipt(
    database: Database, settings: Settings, verifiers: Verifiers, user: UserRow, receipt: Receipt
) -> User:
    """Verify `receipt` and record its plan. No connection is held while the store answers."""
    await database.run_transaction(
        enforce_rate_limit, f"receipts:{user.id}", RECEIPTS_PER_ACCOUNT_PER_HOUR
    )
    verifier = get_verifier(verifiers, receipt.store)
    purchase = await run_in_threadpool(verifier.verify_receipt, receipt.token)

    # An ended subscription is stored too: it covers the sessions that started before its end.
    subscription = await database.run_transaction(redeem_purchase, purchase, user.id)
    if subscription.ends_at <= get_current_time():
        raise SubscriptionEndedError("The subscription has expired, or was refunded or replaced.")
    # The scheduled check acknowledges it if this fails.
    with suppress(StoreUnavailableError):
        await run_in_threadpool(verifier.acknowledge_purchase, purchase)
    return await database.run_transaction(
        lambda db: get_profile(db, settings, db.get_one(UserRow, user.id))
    )


async def receive_apple_notification(
    database: Database, verifiers: Verifiers, signed_payload: str
) -> None:
    verifier = cast(AppleVerifier, get_verifier(verifiers, APPLE))
    notification = await run_in_threadpool(verifier.verify_notification, signed_payload)
    await database.run_transaction(_apply_notification, notification)


def _apply_notification(db: Transaction, notification: AppleNotification) -> None:
    statement = insert(AppleNotificationRow).values(id=notification.id).on_conflict_do_nothing()
    is_duplicate = db.scalar(statement.returning(AppleNotificationRow.id)) is None
    if is_duplicate or notification.purchase is None:
        return
    try:
        apply_store_report(db, notification.purchase)
    except ForeignReceiptError as error:
        # Apple resends a notification that is refused, and a retry cannot succeed.
        logger.warning("Ignored Apple notification %s: %s", notification.id, error.detail)
