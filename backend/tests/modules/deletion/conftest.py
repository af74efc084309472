import pytest

from tests.support.snapshots import take_snapshot


@pytest.fixture
def read_snapshot(sql, api):
    return lambda: take_snapshot(sql, api.app.state.settings.storage_directory)
