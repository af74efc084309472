import pytest

from tests.support.factories import format_time_from_now
from tests.support.google_play import EXPIRES_AT, build_line_item
from tests.support.plans import get_plan, redeem_receipt
from visitseal.modules.billing.tasks import check_google_subscriptions


@pytest.fixture
def create_subscription(buyer, google_play):
    def add_and_redeem(expires_at=EXPIRES_AT):
        line_items = [build_line_item(expiryTime=expires_at)]
        token = google_play.add_subscription(buyer, lineItems=line_items)
        redeem_receipt(buyer, "google", token)
        return token

    return add_and_redeem


def backdate_last_check(sql, token):
    sql.execute(
        "UPDATE subscriptions SET reported_at = now() - interval '25 hours' WHERE reference = %s",
        [token],
    )


def test_renewal_extends_the_plan(buyer, google_play, create_subscription):
    token = create_subscription(format_time_from_now(minutes=10))
    google_play.subscriptions[token]["lineItems"] = [build_line_item()]

    check_google_subscriptions()

    assert get_plan(buyer) == ("pro", EXPIRES_AT)


def test_refund_ends_the_plan_within_a_day(buyer, google_play, create_subscription, sql):
    token = create_subscription()
    check_google_subscriptions()
    google_play.subscriptions[token]["subscriptionState"] = "SUBSCRIPTION_STATE_EXPIRED"
    backdate_last_check(sql, token)

    check_google_subscriptions()

    assert get_plan(buyer)[0] == "free"


def test_failed_acknowledgement_is_repeated(google_play, create_subscription):
    google_play.failure_statuses["POST"] = 500
    token = create_subscription()
    google_play.failure_statuses.clear()

    check_google_subscriptions()

    assert google_play.is_acknowledged(token)


@pytest.mark.parametrize("status", [400, 500])
def test_failed_check_leaves_the_plan(buyer, google_play, create_subscription, status):
    create_subscription(format_time_from_now(minutes=10))
    google_play.failure_statuses["GET"] = status

    check_google_subscriptions()

    assert get_plan(buyer)[0] == "pro"


def test_recently_checked_token_is_skipped(google_play, create_subscription):
    token = create_subscription()
    check_google_subscriptions()
    google_play.requested_tokens.clear()

    check_google_subscriptions()

    assert token not in google_play.requested_tokens


def test_token_expired_for_60_days_is_skipped(google_play, create_subscription, sql):
    token = create_subscription(format_time_from_now(days=-61))
    backdate_last_check(sql, token)
    google_play.requested_tokens.clear()

    check_google_subscriptions()

    assert token not in google_play.requested_tokens
