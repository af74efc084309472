import pytest

from tests.support.complete_session import save_complete_session
from tests.support.factories import build_amendment


@pytest.fixture
def session(account):
    stored = save_complete_session(account)
    return account.save_amendment(build_amendment(stored))
