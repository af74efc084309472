import pytest

from tests.support.factories import build_finalised_session


@pytest.fixture
def session(account):
    return account.save_session(build_finalised_session(account))
