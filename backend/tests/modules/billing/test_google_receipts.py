import pytest

from tests.support.account import get_error
from tests.support.google_play import EXPIRES_AT, build_line_item
from tests.support.plans import get_plan, redeem_receipt

ENDED = (422, "subscription_ended")
INVALID_RECEIPT = (422, "invalid_receipt")
PAID_STATES = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"]
PROVIDER_ITEM = build_line_item(productId="visitseal.provider.monthly")


@pytest.mark.parametrize("state", PAID_STATES)
def test_paid_state_grants_the_plan(buyer, google_play, state):
    redeem_receipt(buyer, "google", google_play.add_subscription(buyer, state))

    assert get_plan(buyer) == ("pro", EXPIRES_AT)


@pytest.mark.parametrize("state", PAID_STATES)
def test_paid_state_is_acknowledged(buyer, google_play, state):
    token = google_play.add_subscription(buyer, state)

    redeem_receipt(buyer, "google", token)

    assert google_play.is_acknowledged(token)


@pytest.mark.parametrize(
    ("state", "overrides", "expected_error"),
    [
        ("CANCELED", {"lineItems": [build_line_item(expiryTime="2020-02-01T00:00:00Z")]}, ENDED),
        ("ON_HOLD", {}, ENDED),
        ("PAUSED", {}, ENDED),
        ("EXPIRED", {}, ENDED),
        ("UNSPECIFIED", {}, ENDED),
        ("PENDING", {"startTime": None}, (409, "purchase_pending")),
        ("PENDING_PURCHASE_CANCELED", {"startTime": None}, INVALID_RECEIPT),
        ("ACTIVE", {"lineItems": [build_line_item(productId="other")]}, INVALID_RECEIPT),
        ("ACTIVE", {"externalAccountIdentifiers": {}}, (409, "receipt_other_account")),
    ],
)
def test_other_subscription_is_refused(buyer, google_play, state, overrides, expected_error):
    token = google_play.add_subscription(buyer, state, **overrides)

    response = redeem_receipt(buyer, "google", token)

    assert get_error(response) == expected_error
    assert (get_plan(buyer)[0], google_play.is_acknowledged(token)) == ("free", False)


def test_token_of_another_account_is_refused(buyer, create_buyer, google_play):
    response = redeem_receipt(buyer, "google", google_play.add_subscription(create_buyer()))

    assert get_error(response) == (409, "receipt_other_account")


@pytest.mark.parametrize("token", ["unknown", "a/b", "..", "x" * 3000], ids=len)
def test_unknown_or_malformed_token_is_refused(buyer, token):
    assert get_error(redeem_receipt(buyer, "google", token)) == INVALID_RECEIPT


@pytest.mark.parametrize("status", [401, 403, 429, 500])
def test_google_failure_asks_for_a_retry(buyer, google_play, status):
    google_play.failure_statuses["GET"] = status

    response = redeem_receipt(buyer, "google", google_play.add_subscription(buyer))

    assert get_error(response) == (503, "store_unavailable")


@pytest.mark.parametrize("was_redeemed", [True, False])
def test_linked_token_is_retired(buyer, google_play, was_redeemed):
    old_token = google_play.add_subscription(buyer, lineItems=[PROVIDER_ITEM])
    if was_redeemed:
        redeem_receipt(buyer, "google", old_token)
    new_token = google_play.add_subscription(buyer, linkedPurchaseToken=old_token)

    redeem_receipt(buyer, "google", new_token)

    assert get_error(redeem_receipt(buyer, "google", old_token)) == ENDED
    assert get_plan(buyer) == ("pro", EXPIRES_AT)


def test_deferred_downgrade_keeps_the_current_plan(buyer, google_play):
    line_items = [PROVIDER_ITEM, {"productId": "visitseal.pro.monthly"}]

    redeem_receipt(buyer, "google", google_play.add_subscription(buyer, lineItems=line_items))

    assert get_plan(buyer) == ("provider", EXPIRES_AT)
