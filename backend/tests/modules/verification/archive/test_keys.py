import pytest

from tests.support.archives import export_entries
from visitseal.modules.attestations.keyring import Keyring, compute_key_id, generate_private_key


@pytest.fixture
def new_public_key(session, public_key, monkeypatch):
    """Rotate the worker's key after `session` was attested."""
    private_key = generate_private_key()
    monkeypatch.setenv("ATTESTATION_SIGNING_KEY", private_key)
    monkeypatch.setenv("ATTESTATION_RETIRED_PUBLIC_KEYS", public_key)
    [new_key] = Keyring(private_key).public_keys.values()
    return new_key


def test_archive_verifies_with_the_current_and_the_retired_key(
    account, public_key, new_public_key, write_zip, run_command
):
    path = write_zip(export_entries(account))

    assert run_command(path, [public_key, new_public_key]).exit_code == 0


def test_omitted_retired_key_is_named(account, public_key, new_public_key, write_zip, run_command):
    result = run_command(write_zip(export_entries(account)), [new_public_key])

    assert f"signed with unknown key {compute_key_id(public_key)}" in result.output


def test_key_pasted_with_its_quotes_is_accepted(entries, public_key, write_zip, run_command):
    assert run_command(write_zip(entries), [f' "{public_key}"\n']).exit_code == 0


@pytest.mark.parametrize("public_keys", [[], ["not base64"], ["c2hvcnQ="], ["é"]])
def test_missing_or_malformed_key_is_a_usage_error(write_zip, run_command, public_keys):
    assert run_command(write_zip({}), public_keys).exit_code == 2
