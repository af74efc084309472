from zipfile import ZIP_DEFLATED, ZipFile

import pytest

from tests.support.archives import export_entries
from tests.support.processes import run_cli_without_settings


@pytest.fixture
def entries(account, session):
    return export_entries(account)


@pytest.fixture
def public_key(api):
    return api.get("/attestation-keys").json()["items"][0]["publicKey"]


@pytest.fixture
def write_zip(tmp_path):
    def write(entries, compression=ZIP_DEFLATED):
        path = tmp_path / "archive.zip"
        with ZipFile(path, "w", compression) as archive:
            for name, content in entries.items():
                archive.writestr(name, content)
        return path

    return write


@pytest.fixture
def run_command(public_key):
    """Run `visitseal verify-archive` with no settings."""

    def run(path, public_keys=(public_key,)):
        options = [f"--public-key={key}" for key in public_keys]
        return run_cli_without_settings("verify-archive", path, *options)

    return run


@pytest.fixture
def list_failures(run_command):
    def list_reported_failures(path):
        result = run_command(path)
        assert result.exit_code == 1, result.output
        return [line.removeprefix("FAILED ") for line in result.output.splitlines()[:-1]]

    return list_reported_failures
