import pytest

from tests.support.deletion import take_snapshot


@pytest.fixture(autouse=True)
def reset_rate_limits(sql):
    """Every test signs in from one IP address."""
    sql.execute("DELETE FROM rate_limits")


@pytest.fixture
def read_snapshot(sql, api):
    return lambda: take_snapshot(sql, api.app.state.settings.storage_directory)
