import pytest

from tests.support.processes import run_cli_without_settings
from visitseal.modules.attestations.keyring import Keyring


@pytest.mark.parametrize(("suffix", "expected_exit_code"), [("", 0), (" ", 1)])
def test_openapi_check_detects_drift(tmp_path, suffix, expected_exit_code):
    path = tmp_path / "openapi.json"
    run_cli_without_settings("write-openapi", path)
    path.write_text(path.read_text() + suffix)

    assert (
        run_cli_without_settings("write-openapi", "--check", path).exit_code == expected_exit_code
    )


def test_generated_signing_key_is_printed_with_its_public_key():
    result = run_cli_without_settings("generate-signing-key")

    private_key = result.stdout.strip().removeprefix("ATTESTATION_SIGNING_KEY=")
    [public_key] = Keyring(private_key).public_keys.values()
    assert result.stderr == f"Public key: {public_key}\n"
