import json

import pytest
from fastapi.testclient import TestClient

from dev.app import create_dev_app
from tests.support.account import get_error
from tests.support.factories import format_time_from_now
from tests.support.google_play import EXPIRES_AT, build_line_item
from tests.support.plans import GRANT_ENDS_AT, get_plan, grant_plan, redeem_receipt


def build_fake_token(account):
    fields = {"accountId": account.id, "planId": "pro", "purchasedAt": format_time_from_now()}
    return json.dumps(fields)


@pytest.mark.parametrize("store", ["fake", "apple", "google"])
def test_production_server_refuses_the_fake_stores_token(buyer, store):
    response = redeem_receipt(buyer, store, build_fake_token(buyer))

    assert get_error(response) == (422, "invalid_receipt")


def test_dev_server_accepts_the_fake_stores_token(free_account):
    with TestClient(create_dev_app()) as free_account.api:
        response = redeem_receipt(free_account, "fake", build_fake_token(free_account))

    assert response.json()["plan"] == "pro"


@pytest.mark.parametrize("store", ["apple", "google"])
def test_unconfigured_store_asks_for_a_retry(free_account, store):
    assert get_error(redeem_receipt(free_account, store, "token")) == (503, "store_unavailable")


def test_receipts_are_rate_limited(free_account):
    responses = [redeem_receipt(free_account, "other", "token") for _ in range(121)]

    assert [response.status_code for response in responses[-2:]] == [422, 429]


@pytest.mark.parametrize("state", ["ACTIVE", "EXPIRED"])
@pytest.mark.parametrize("granted_plan", ["pro", "provider"])
def test_purchase_never_shortens_or_lowers_a_grant(buyer, google_play, granted_plan, state):
    grant_plan(buyer, granted_plan, GRANT_ENDS_AT)

    redeem_receipt(buyer, "google", google_play.add_subscription(buyer, state))

    assert get_plan(buyer) == (granted_plan, GRANT_ENDS_AT)


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [("ACTIVE", ("provider", EXPIRES_AT)), ("EXPIRED", ("pro", GRANT_ENDS_AT))],
)
def test_pro_grant_applies_once_a_provider_purchase_ends(buyer, google_play, state, expected_plan):
    grant_plan(buyer, "pro", GRANT_ENDS_AT)
    line_items = [build_line_item(productId="visitseal.provider.monthly")]
    token = google_play.add_subscription(buyer, state, lineItems=line_items)

    redeem_receipt(buyer, "google", token)

    assert get_plan(buyer) == expected_plan


def test_ending_a_grant_leaves_a_purchase(buyer, google_play):
    grant_plan(buyer, "provider", GRANT_ENDS_AT)
    redeem_receipt(buyer, "google", google_play.add_subscription(buyer))

    grant_plan(buyer, "free")

    assert get_plan(buyer) == ("pro", EXPIRES_AT)
