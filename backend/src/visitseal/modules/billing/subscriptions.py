"""Applies verified purchases to the `subscriptions` table."""

from dataclasses import asdict, replace
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from visitseal.database import Transaction
from visitseal.instants import get_current_time
from visitseal.modules.billing.errors import ForeignReceiptError
from visitseal.modules.billing.purchases import Purchase
from visitseal.modules.deletion.service import is_account_purged
from visitseal.modules.plans.models import SubscriptionRow
from visitseal.modules.plans.repository import refresh_account_plan
from visitseal.modules.users.repository import lock_user


def redeem_purchase(db: Transaction, purchase: Purchase, user_id: UUID) -> SubscriptionRow:
    """A store keeps charging after a purge, so that account's subscription moves to `user_id`."""
    if purchase.user_id != user_id and not is_account_purged(db, purchase.user_id):
        raise ForeignReceiptError("The purchase was made for another account.")
    return _save_purchase(db, replace(purchase, user_id=user_id))


def apply_store_report(db: Transaction, purchase: Purchase) -> None:
    """A store still names the purged account of a subscription that has moved."""
    key = {"source": purchase.source, "reference": purchase.reference}
    owner_id = db.scalar(select(SubscriptionRow.user_id).filter_by(**key))
    if owner_id is not None and is_account_purged(db, purchase.user_id):
        purchase = replace(purchase, user_id=owner_id)
    _save_purchase(db, purchase)


def _save_purchase(db: Transaction, purchase: Purchase) -> SubscriptionRow:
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
