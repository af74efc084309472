"""Applies verified purchases to the `subscriptions` table."""

from dataclasses import asdict, replace

from sqlalchemy.dialects.postgresql import insert

from visitseal.database import Transaction
from visitseal.instants import get_current_time
from visitseal.modules.billing.errors import ForeignReceiptError
from visitseal.modules.billing.purchases import Purchase
from visitseal.modules.plans.models import SubscriptionRow
from visitseal.modules.plans.repository import refresh_account_plan
from visitseal.modules.users.repository import lock_user


def save_purchase(db: Transaction, purchase: Purchase) -> SubscriptionRow:
    """Store `purchase` unless a newer report is stored, and update its account's plan."""
    if lock_user(db, purchase.user_id) is None:
        raise ForeignReceiptError("The purchase's account does not exist.")
    row = _get_or_insert_row(db, purchase)
    if row.user_id != purchase.user_id:
        raise ForeignReceiptError("The subscription belongs to another account.")
    stored_version = (row.period_started_at, row.reported_at)
    if not row.is_retired and (purchase.period_started_at, purchase.reported_at) >= stored_version:
        for column, value in _build_row_values(purchase).items():
            setattr(row, column, value)
    if purchase.replaced_reference:
        # Inserted if it is unknown, so that the replaced token cannot be redeemed later.
        replaced = replace(purchase, reference=purchase.replaced_reference)
        _retire_subscription(db, _get_or_insert_row(db, replaced))
    refresh_account_plan(db, purchase.user_id)
    return row


def _retire_subscription(db: Transaction, row: SubscriptionRow) -> None:
    lock_user(db, row.user_id)
    row.ends_at = min(row.ends_at, get_current_time())
    row.will_renew = row.needs_acknowledgement = False
    row.is_retired = True
    refresh_account_plan(db, row.user_id)


def _get_or_insert_row(db: Transaction, purchase: Purchase) -> SubscriptionRow:
    values = _build_row_values(purchase)
    db.execute(insert(SubscriptionRow).values(values).on_conflict_do_nothing())
    return db.get_one(SubscriptionRow, (purchase.source, purchase.reference))


def _build_row_values(purchase: Purchase) -> dict[str, object]:
    return {name: value for name, value in asdict(purchase).items() if name != "replaced_reference"}
