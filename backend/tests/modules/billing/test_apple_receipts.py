import jwt
import pytest
from cryptography.x509.ocsp import OCSPCertStatus

from tests.support.account import get_error
from tests.support.app_store import EXPIRES_AT, build_transaction, get_epoch_ms
from tests.support.apple_certificates import issue_certificate, sign_payload
from tests.support.plans import get_plan, redeem_receipt

INVALID_RECEIPT = (422, "invalid_receipt")
ENDED = (422, "subscription_ended")
OTHER_ACCOUNT = (409, "receipt_other_account")
OTHER_OID = "1.2.3.4"


def redeem_transaction(account, chain, transaction):
    return redeem_receipt(account, "apple", sign_payload(chain, transaction))


@pytest.mark.parametrize("environment_name", ["Production", "Sandbox"])
@pytest.mark.parametrize("plan", ["pro", "provider"])
def test_transaction_grants_its_plan_until_it_expires(buyer, chain, environment_name, plan):
    product_id = f"visitseal.{plan}.monthly"
    transaction = build_transaction(buyer, environment=environment_name, productId=product_id)

    profile = redeem_transaction(buyer, chain, transaction).json()

    assert (profile["plan"], profile["planEndsAt"]) == (plan, EXPIRES_AT)
    assert (profile["planSource"], profile["planWillRenew"]) == ("apple", True)


def test_same_transaction_can_be_sent_again(buyer, chain):
    transaction = build_transaction(buyer)
    redeem_transaction(buyer, chain, transaction)

    assert redeem_transaction(buyer, chain, transaction).json()["plan"] == "pro"


@pytest.mark.parametrize(
    ("overrides", "expected_error"),
    [
        ({"environment": "Xcode"}, INVALID_RECEIPT),
        ({"environment": "LocalTesting"}, INVALID_RECEIPT),
        ({"bundleId": "com.example.other"}, INVALID_RECEIPT),
        ({"productId": "visitseal.unknown"}, INVALID_RECEIPT),
        ({"expiresDate": None}, INVALID_RECEIPT),
        ({"expiresDate": get_epoch_ms(-1)}, ENDED),
        ({"revocationDate": get_epoch_ms(-1)}, ENDED),
        ({"appAccountToken": None}, OTHER_ACCOUNT),
    ],
)
def test_validly_signed_transaction_is_refused(buyer, chain, overrides, expected_error):
    response = redeem_transaction(buyer, chain, build_transaction(buyer, **overrides))

    assert get_error(response) == expected_error
    assert get_plan(buyer)[0] == "free"


@pytest.mark.parametrize(
    "create_chain",
    [
        lambda authority: authority.create_chain(leaf_oid=OTHER_OID),
        lambda authority: authority.create_chain(intermediate_oid=OTHER_OID),
        lambda authority: authority.create_chain()[:2],
        lambda authority: authority.create_chain(root=issue_certificate("X", is_authority=True)),
    ],
    ids=["leaf OID", "intermediate OID", "two certificates", "unknown root"],
)
def test_chain_that_is_not_apples_is_refused(buyer, apple_authority, create_chain):
    response = redeem_transaction(buyer, create_chain(apple_authority), build_transaction(buyer))

    assert get_error(response) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "sign",
    [
        lambda chain, transaction: sign_payload(chain, transaction, key=chain[1].key),
        lambda _chain, transaction: jwt.encode(transaction, None, "none"),
        lambda _chain, _transaction: "not a JWS",
    ],
    ids=["another key", "unsigned", "malformed"],
)
def test_token_without_the_leafs_signature_is_refused(buyer, chain, sign):
    response = redeem_receipt(buyer, "apple", sign(chain, build_transaction(buyer)))

    assert get_error(response) == INVALID_RECEIPT


def test_revoked_certificate_is_refused(buyer, apple_authority, chain):
    apple_authority.certificate_status = OCSPCertStatus.REVOKED

    assert get_error(redeem_transaction(buyer, chain, build_transaction(buyer))) == INVALID_RECEIPT


def test_ocsp_outage_asks_for_a_retry(buyer, apple_authority, chain):
    apple_authority.is_reachable = False

    response = redeem_transaction(buyer, chain, build_transaction(buyer))

    assert get_error(response) == (503, "store_unavailable")


def test_transaction_of_another_account_is_refused(buyer, create_buyer, chain):
    response = redeem_transaction(buyer, chain, build_transaction(create_buyer()))

    assert get_error(response) == OTHER_ACCOUNT


def test_original_transaction_belongs_to_one_account(buyer, create_buyer, chain):
    transaction = build_transaction(buyer)
    redeem_transaction(buyer, chain, transaction)
    other = create_buyer()

    response = redeem_transaction(other, chain, {**transaction, "appAccountToken": other.id})

    assert get_error(response) == OTHER_ACCOUNT
    assert (get_plan(buyer)[0], get_plan(other)[0]) == ("pro", "free")


def test_transaction_of_an_earlier_period_does_not_shorten_the_plan(buyer, chain):
    transaction = build_transaction(buyer)
    redeem_transaction(buyer, chain, transaction)
    earlier = {"purchaseDate": get_epoch_ms(-40), "expiresDate": get_epoch_ms(-10)}

    redeem_transaction(buyer, chain, {**transaction, **earlier})

    assert get_plan(buyer) == ("pro", EXPIRES_AT)
