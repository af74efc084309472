import json

import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from tests.support.app_store import APP_ID
from tests.support.apple_certificates import FakeAppleAuthority
from tests.support.google_play import FakeGooglePlay
from tests.support.loopback_server import serve_on_loopback


@pytest.fixture
def apple_authority(tmp_path, monkeypatch):
    authority = FakeAppleAuthority()
    root_path = tmp_path / "root.cer"
    root_path.write_bytes(authority.root.certificate.public_bytes(Encoding.DER))
    monkeypatch.setenv("APPLE_APP_ID", str(APP_ID))
    monkeypatch.setenv("APPLE_ROOT_CERTIFICATE_PATH", str(root_path))
    with serve_on_loopback(authority.respond_to_ocsp) as authority.ocsp_url:
        yield authority


@pytest.fixture
def chain(apple_authority):
    return apple_authority.create_chain()


@pytest.fixture
def google_play(tmp_path, monkeypatch):
    fake = FakeGooglePlay()
    with serve_on_loopback(fake.respond) as url:
        key_path = tmp_path / "service-account.json"
        key_path.write_text(json.dumps(fake.build_service_account(url)))
        monkeypatch.setenv("GOOGLE_SERVICE_ACCOUNT_PATH", str(key_path))
        monkeypatch.setenv("GOOGLE_PLAY_API_URL", url)
        yield fake


@pytest.fixture
def create_buyer(create_account, start_api, apple_authority, google_play):
    """Create Free accounts on a server that has both stores configured."""
    api = start_api()

    def create():
        account = create_account()
        account.api = api
        return account

    return create


@pytest.fixture
def buyer(create_buyer):
    return create_buyer()
