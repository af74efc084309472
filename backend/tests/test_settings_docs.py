"""Keeps `.env.example` and docs/deployment.md in step with `Settings`."""

import re
import shlex
from pathlib import Path

import pytest
from pydantic import ValidationError

from visitseal.settings import Settings

ROOT_DIRECTORY = Path(__file__).parents[2]
APP_HEADING_PATTERN = r"\n#+ (?:App|The app)"
SETTING_NAMES = sorted(name.upper() for name in Settings.model_fields)


def read_server_section(path: str) -> str:
    return re.split(APP_HEADING_PATTERN, (ROOT_DIRECTORY / path).read_text())[0]


def read_example_values() -> dict[str, str]:
    assignments = shlex.split(read_server_section(".env.example"), comments=True)
    return dict(assignment.split("=", 1) for assignment in assignments)


def test_example_lists_exactly_the_settings():
    assert sorted(read_example_values()) == SETTING_NAMES


def test_deployment_page_lists_exactly_the_settings():
    names = re.findall(r"^\| `([A-Z_]+)`", read_server_section("docs/deployment.md"), re.MULTILINE)

    assert sorted(names) == SETTING_NAMES


def test_example_shows_the_default_of_each_optional_setting(monkeypatch):
    fields = Settings.model_fields
    defaults = {name: field.default for name, field in fields.items() if not field.is_required()}
    for name in defaults:
        monkeypatch.setenv(name.upper(), read_example_values()[name.upper()])

    settings = Settings()

    assert {name: getattr(settings, name) for name in defaults} == defaults


def test_unedited_example_is_refused_for_both_secrets(monkeypatch):
    for name, value in read_example_values().items():
        monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError) as error:
        Settings()

    refused_names = [item["loc"][0] for item in error.value.errors()]
    assert refused_names == ["secret_key", "attestation_signing_key"]
