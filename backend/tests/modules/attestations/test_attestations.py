import pytest

from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_finalised_session,
    finalise_session,
)
from tests.support.vectors import parametrize_vectors
from visitseal.modules.attestations.keyring import (
    Keyring,
    generate_private_key,
    has_valid_signature,
)


def fetch_public_keys(api):
    return {key["keyId"]: key["publicKey"] for key in api.get("/attestation-keys").json()["items"]}


@parametrize_vectors("attestation")
def test_key_id_and_signature_match_vector(case):
    assert Keyring(case["privateKeySeed"]).sign_document(case["attestation"]) == case["attestation"]


def test_attestation_verifies_with_the_published_key(api, account):
    attestation = account.save_session(build_finalised_session(account))["attestation"]

    assert has_valid_signature(attestation, fetch_public_keys(api))


def test_attestation_records_when_the_session_was_first_seen(sql, account):
    session = account.save_session(build_active_session(account))
    first_seen_at = "2026-01-01T00:00:00.000Z"
    sql.execute(
        "UPDATE sessions SET first_seen_at = %s WHERE id = %s", [first_seen_at, session["id"]]
    )

    attestation = account.save_session(finalise_session(session))["attestation"]

    assert attestation["firstSeenAt"] == first_seen_at < attestation["receivedAt"]


@pytest.fixture
def session_of_retired_key(api, account, start_api):
    session = account.save_session(build_finalised_session(account))
    account.api = start_api(
        attestation_signing_key=generate_private_key(),
        attestation_retired_public_keys=list(fetch_public_keys(api).values()),
    )
    return session


def test_retired_key_stays_published(account, session_of_retired_key):
    assert session_of_retired_key["attestation"]["keyId"] in fetch_public_keys(account.api)


def test_session_signed_with_a_retired_key_verifies(account, session_of_retired_key):
    assert account.get_session(session_of_retired_key["id"])["integrity"]["isIntact"]


def test_page_verifies_a_session_signed_with_a_retired_key(account, session_of_retired_key):
    path = "/verify/{id}/{contentHash}".format_map(session_of_retired_key)

    assert "<h1>Verified</h1>" in account.api.get(path).text


def test_amendment_is_signed_with_the_current_key(account, session_of_retired_key):
    amended = account.save_amendment(build_amendment(session_of_retired_key))

    assert amended["attestation"]["keyId"] == account.api.app.state.keyring.key_id
