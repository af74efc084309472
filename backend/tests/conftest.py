"""One database serves the whole run; tests commit for real and are isolated by new accounts."""

import secrets
from contextlib import ExitStack
from copy import copy

import psycopg
import pytest
from aiosmtpd.controller import Controller
from fastapi.testclient import TestClient

from tests.support.account import Account
from tests.support.database import create_temporary_database
from tests.support.factories import create_email
from tests.support.mailbox import Mailbox
from tests.support.plans import grant_plan
from tests.support.ports import find_free_port
from visitseal.app import create_app
from visitseal.database import begin_standalone_transaction
from visitseal.migrations import upgrade_database
from visitseal.modules.attestations.keyring import generate_private_key
from visitseal.modules.auth.service import issue_token
from visitseal.modules.users.repository import create_user, find_user_by_email
from visitseal.settings import Settings


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        with begin_standalone_transaction(url) as db:
            upgrade_database(db.connection())
        yield url


@pytest.fixture(scope="session")
def sql(database_url):
    """Direct write access to the database, as an operator or an intruder would have."""
    with psycopg.connect(database_url, autocommit=True) as connection:
        yield connection


@pytest.fixture(autouse=True)
def reset_rate_limits(sql):
    """Every test client has the same IP address."""
    sql.execute("DELETE FROM rate_limits")


@pytest.fixture(scope="session")
def smtp_server():
    controller = Controller(Mailbox(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


@pytest.fixture
def mailbox(smtp_server):
    return smtp_server.handler


@pytest.fixture(scope="session", autouse=True)
def environment(database_url, smtp_server, tmp_path_factory):
    variables = {
        "DATABASE_URL": database_url,
        "SECRET_KEY": secrets.token_hex(32),
        "ATTESTATION_SIGNING_KEY": generate_private_key(),
        "PUBLIC_BASE_URL": "https://api.example.com",
        "STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("storage")),
        "SMTP_HOST": smtp_server.hostname,
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_SECURITY": "none",
        "MAIL_FROM": "VisitSeal <no-reply@example.com>",
    }
    with pytest.MonkeyPatch.context() as patch:
        for name in Settings.model_fields:
            patch.delenv(name.upper(), raising=False)
        for name, value in variables.items():
            patch.setenv(name, value)
        yield


@pytest.fixture(scope="session")
def api(environment):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture
def start_api():
    """Start another server on the same database, with some settings replaced."""
    with ExitStack() as stack:
        yield lambda **overrides: stack.enter_context(TestClient(create_app(Settings(**overrides))))


@pytest.fixture
def storage(api):
    return api.app.state.storage


@pytest.fixture
def create_account(api):
    def create(plan="free"):
        with api.app.state.database.begin() as db:
            user = create_user(db, create_email())
            token = issue_token(db, api.app.state.settings, user)
        account = Account(api, str(user.id), user.email, token)
        grant_plan(account, plan)
        return account

    return create


@pytest.fixture
def account(create_account):
    return create_account(plan="pro")


@pytest.fixture
def second_device(api, account):
    """`account`, signed in with another token."""
    device = copy(account)
    with api.app.state.database.begin() as db:
        user = find_user_by_email(db, account.email)
        device.token = issue_token(db, api.app.state.settings, user)
    return device


@pytest.fixture
def free_account(create_account):
    return create_account()


@pytest.fixture
def other_account(create_account):
    return create_account(plan="pro")
