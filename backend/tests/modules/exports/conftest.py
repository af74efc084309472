import pytest

from visitseal.modules.exports.storage import ArchiveStorage


@pytest.fixture
def list_archive_files(api, account):
    archives = ArchiveStorage(api.app.state.settings.storage_directory)
    return lambda: list(archives.get_user_directory(account.id).glob("*"))
