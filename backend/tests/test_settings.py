import pytest
from pydantic import ValidationError

from visitseal.app import create_app
from visitseal.modules.attestations.keyring import generate_private_key
from visitseal.settings import Settings


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", ""),
        ("DATABASE_URL", "sqlite:///visitseal.db"),
        ("SECRET_KEY", ""),
        ("SECRET_KEY", "change-me"),
        ("SECRET_KEY", "please-CHANGE-ME-before-going-to-production"),
        ("SECRET_KEY", "x" * 64),
        ("SECRET_KEY", "0123456789abcdef"),
        ("ATTESTATION_SIGNING_KEY", ""),
        ("ATTESTATION_SIGNING_KEY", "0123456789abcdef" * 4),
        ("ATTESTATION_SIGNING_KEY", "AQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQEBAQE="),
        ("ATTESTATION_RETIRED_PUBLIC_KEYS", "not base64"),
        ("PUBLIC_BASE_URL", "api.example.com"),
    ],
)
def test_start_up_refuses_a_missing_or_unsafe_setting(monkeypatch, name, value):
    monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=name.lower()):
        create_app()


def test_refusal_does_not_print_the_secret(monkeypatch):
    monkeypatch.setenv("SECRET_KEY", "correct-horse")

    with pytest.raises(ValidationError) as error:
        Settings()

    assert "correct-horse" not in str(error.value)


def test_retired_keys_are_separated_by_commas(monkeypatch):
    keys = [generate_private_key(), generate_private_key()]
    monkeypatch.setenv("ATTESTATION_RETIRED_PUBLIC_KEYS", ", ".join(keys))

    assert Settings().attestation_retired_public_keys == keys
