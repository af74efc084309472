import pytest

from tests.support.account import get_error
from tests.support.app_store import (
    EXPIRES_AT,
    EXPIRES_AT_MS,
    build_transaction,
    get_epoch_ms,
    sign_notification,
)
from tests.support.apple_certificates import issue_certificate, sign_payload
from tests.support.factories import create_id
from tests.support.plans import get_plan, redeem_receipt
from visitseal.modules.billing.tasks import delete_old_apple_notifications


@pytest.fixture
def send_notification(buyer, chain):
    def send(transaction, renewal_info=None, signing_chain=chain, **overrides):
        payload = sign_notification(signing_chain, transaction, renewal_info, **overrides)
        return buyer.api.post("/billing/apple-notifications", json={"signedPayload": payload})

    return send


@pytest.fixture
def transaction(buyer, chain):
    transaction = build_transaction(buyer, expiresDate=get_epoch_ms(1))
    redeem_receipt(buyer, "apple", sign_payload(chain, transaction)).raise_for_status()
    return transaction


def refund_transaction(transaction):
    return {**transaction, "revocationDate": get_epoch_ms(-1)}


def test_renewal_extends_the_plan(buyer, send_notification, transaction):
    send_notification({**transaction, "purchaseDate": get_epoch_ms(), "expiresDate": EXPIRES_AT_MS})

    assert get_plan(buyer) == ("pro", EXPIRES_AT)


@pytest.mark.parametrize("environment_name", ["Production", "Sandbox"])
def test_notification_grants_a_plan_whose_receipt_never_arrived(
    buyer, send_notification, environment_name
):
    send_notification(
        build_transaction(buyer, environment=environment_name), notificationType="SUBSCRIBED"
    )

    assert get_plan(buyer) == ("pro", EXPIRES_AT)


def test_refund_ends_the_plan(buyer, send_notification, transaction):
    send_notification(refund_transaction(transaction), notificationType="REFUND")

    assert get_plan(buyer)[0] == "free"


def test_receipt_from_before_a_refund_grants_nothing(buyer, chain, send_notification, transaction):
    send_notification(refund_transaction(transaction), notificationType="REFUND")

    response = redeem_receipt(buyer, "apple", sign_payload(chain, transaction))

    assert get_error(response) == (422, "subscription_ended")


def test_delayed_notification_does_not_undo_a_refund(buyer, send_notification, transaction):
    send_notification(refund_transaction(transaction), notificationType="REFUND")

    send_notification(transaction, signedDate=get_epoch_ms(-2))

    assert get_plan(buyer)[0] == "free"


def test_cancellation_keeps_the_plan_and_stops_renewal(buyer, send_notification, transaction):
    send_notification(
        transaction, {"autoRenewStatus": 0}, notificationType="DID_CHANGE_RENEWAL_STATUS"
    )

    profile = buyer.get("/me").json()

    assert (profile["plan"], profile["planWillRenew"]) == ("pro", False)


def test_grace_period_keeps_an_expired_plan(buyer, send_notification):
    expired = build_transaction(buyer, expiresDate=get_epoch_ms(-1))

    send_notification(
        expired, {"gracePeriodExpiresDate": EXPIRES_AT_MS}, notificationType="DID_FAIL_TO_RENEW"
    )

    assert get_plan(buyer) == ("pro", EXPIRES_AT)


def test_notification_uuid_is_applied_once(buyer, send_notification, transaction):
    notification_id = create_id()
    send_notification(transaction, notificationUUID=notification_id)

    response = send_notification(refund_transaction(transaction), notificationUUID=notification_id)

    assert (response.status_code, get_plan(buyer)[0]) == (204, "pro")


def test_notification_from_another_root_is_refused(
    buyer, apple_authority, send_notification, transaction
):
    other_chain = apple_authority.create_chain(root=issue_certificate("X", is_authority=True))

    response = send_notification(refund_transaction(transaction), signing_chain=other_chain)

    assert (response.status_code, get_plan(buyer)[0]) == (422, "pro")


@pytest.mark.parametrize("overrides", [{"appAccountToken": create_id()}, {"productId": "other"}])
def test_notification_about_no_account_or_plan_is_acknowledged(buyer, send_notification, overrides):
    assert send_notification(build_transaction(buyer, **overrides)).status_code == 204


def test_only_old_notification_ids_are_deleted(sql):
    insert = "INSERT INTO apple_notifications VALUES (%s, now() - %s::interval)"
    sql.execute(insert, ["old", "31 days"])
    sql.execute(insert, ["recent", "29 days"])

    delete_old_apple_notifications()

    query = "SELECT id FROM apple_notifications WHERE id IN ('old', 'recent')"
    assert sql.execute(query).fetchall() == [("recent",)]
