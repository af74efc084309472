import pytest

from tests.support.account import get_error
from tests.support.app_store import EXPIRES_AT, build_transaction, get_epoch_ms, sign_notification
from tests.support.apple_certificates import sign_payload
from tests.support.deletion import delete_account, request_deletion
from tests.support.plans import get_plan, redeem_receipt


@pytest.fixture
def transaction(create_buyer, chain, sql):
    """A subscription that is still paid, of an account that has been purged."""
    purged_buyer = create_buyer()
    transaction = build_transaction(purged_buyer)
    redeem_receipt(purged_buyer, "apple", sign_payload(chain, transaction)).raise_for_status()
    delete_account(sql, purged_buyer)
    return transaction


def test_subscription_moves_to_the_account_that_restores_it(buyer, chain, transaction):
    redeem_receipt(buyer, "apple", sign_payload(chain, transaction))

    assert get_plan(buyer) == ("pro", EXPIRES_AT)


def test_subscription_moves_to_only_one_account(buyer, create_buyer, chain, transaction):
    redeem_receipt(buyer, "apple", sign_payload(chain, transaction))

    response = redeem_receipt(create_buyer(), "apple", sign_payload(chain, transaction))

    assert get_error(response) == (409, "receipt_other_account")


def test_refund_ends_the_plan_of_the_new_account(buyer, chain, transaction):
    redeem_receipt(buyer, "apple", sign_payload(chain, transaction)).raise_for_status()
    refund = {**transaction, "revocationDate": get_epoch_ms(-1)}
    payload = sign_notification(chain, refund, None, notificationType="REFUND")

    buyer.api.post("/billing/apple-notifications", json={"signedPayload": payload})

    assert get_plan(buyer)[0] == "free"


def test_subscription_stays_while_the_deletion_is_pending(buyer, create_buyer, chain):
    token = sign_payload(chain, build_transaction(buyer))
    request_deletion(buyer)

    response = redeem_receipt(create_buyer(), "apple", token)

    assert get_error(response) == (409, "receipt_other_account")
