import pytest

from tests.support.complete_session import build_complete_session
from tests.support.factories import build_amendment, build_image, build_pdf


@pytest.fixture
def session(account):
    image, pdf = account.save_file(build_image()), account.save_file(build_pdf())
    stored = account.save_session(build_complete_session(account, image, pdf))
    return account.save_amendment(build_amendment(stored))
