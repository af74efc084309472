import logging
from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, or_, select

from visitseal.database import Transaction, begin_standalone_transaction
from visitseal.errors import ApiError
from visitseal.instants import get_current_time
from visitseal.modules.billing.google import GOOGLE
from visitseal.modules.billing.models import AppleNotificationRow
from visitseal.modules.billing.purchases import ReceiptVerifier
from visitseal.modules.billing.subscriptions import apply_store_report
from visitseal.modules.billing.verifiers import create_verifiers
from visitseal.modules.plans.models import SubscriptionRow
from visitseal.settings import DatabaseSettings, Settings

CHECK_INTERVAL = timedelta(days=1)
RENEWAL_MARGIN = timedelta(hours=1)
# Google answers for a token until 60 days after its expiry.
TOKEN_LIFETIME = timedelta(days=60)
NOTIFICATION_RETENTION = timedelta(days=30)

logger = logging.getLogger(__name__)


@shared_task(name="check_google_subscriptions")
def check_google_subscriptions() -> None:
    settings = Settings()
    verifier = create_verifiers(settings).get(GOOGLE)
    if verifier is None:
        return
    with begin_standalone_transaction(settings.database_url) as db:
        tokens = _list_due_tokens(db)
    for token in tokens:
        try:
            _check_subscription(settings.database_url, verifier, token)
        except ApiError as error:
            logger.warning("Google subscription check failed: %s", error.detail)


@shared_task(name="delete_old_apple_notifications")
def delete_old_apple_notifications() -> None:
    cutoff = get_current_time() - NOTIFICATION_RETENTION
    with begin_standalone_transaction(DatabaseSettings().database_url) as db:
        db.execute(delete(AppleNotificationRow).where(AppleNotificationRow.received_at < cutoff))


def _list_due_tokens(db: Transaction) -> list[str]:
    """Each token is due daily, and on every run around its renewal or while unacknowledged."""
    now = get_current_time()
    is_due = or_(
        SubscriptionRow.reported_at < now - CHECK_INTERVAL,
        SubscriptionRow.ends_at.between(now - RENEWAL_MARGIN, now + RENEWAL_MARGIN),
        SubscriptionRow.needs_acknowledgement,
    )
    query = select(SubscriptionRow.reference).where(
        SubscriptionRow.source == GOOGLE,
        ~SubscriptionRow.is_retired,
        SubscriptionRow.ends_at > now - TOKEN_LIFETIME,
        is_due,
    )
    return list(db.scalars(query.order_by(SubscriptionRow.ends_at)))


def _check_subscription(database_url: str, verifier: ReceiptVerifier, token: str) -> None:
    purchase = verifier.verify_receipt(token)
    with begin_standalone_transaction(database_url) as db:
        apply_store_report(db, purchase)
    verifier.acknowledge_purchase(purchase)
