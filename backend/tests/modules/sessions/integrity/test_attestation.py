import pytest

from tests.support.factories import build_finalised_session
from tests.support.json_values import build_different_value
from visitseal.modules.attestations.keyring import Keyring, generate_private_key
from visitseal.modules.attestations.schemas import Attestation


@pytest.mark.parametrize("field", Attestation.model_json_schema()["properties"])
def test_edited_attestation_is_a_mismatch(account, session, set_attestation, field):
    attestation = session["attestation"]
    set_attestation({**attestation, field: build_different_value(attestation[field])})

    assert "attestation" in account.get_problems(session)


@pytest.mark.parametrize("value", [None, "text", [], {}])
def test_missing_or_malformed_attestation_is_a_mismatch(account, session, set_attestation, value):
    set_attestation(value)

    assert "attestation" in account.get_problems(session)


def test_attestation_signed_with_another_key_is_a_mismatch(account, session, set_attestation):
    set_attestation(Keyring(generate_private_key()).sign_document(session["attestation"]))

    assert account.get_problems(session) == ["attestation"]


def test_attestation_of_another_session_is_a_mismatch(account, session, set_attestation):
    set_attestation(account.save_session(build_finalised_session(account))["attestation"])

    assert account.get_problems(session) == ["attestation"]
