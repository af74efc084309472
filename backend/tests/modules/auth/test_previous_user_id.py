import pytest

from tests.support.deletion import delete_account
from tests.support.factories import create_email, create_id
from visitseal.modules.users.user_ids import create_user_id


@pytest.fixture
def sign_in(api, receive_code):
    """Return the id of the account that opens."""

    def send(email, previous_user_id):
        body = {"email": email, "code": receive_code(email), "previousUserId": previous_user_id}
        return api.post("/auth/verify", json=body).json()["user"]["id"]

    return send


def test_account_that_a_restore_lost_gets_its_id_back(sign_in, email):
    lost_id = str(create_user_id(email))

    assert sign_in(email, lost_id) == lost_id


def test_lost_id_of_another_email_is_ignored(sign_in, email):
    lost_id = str(create_user_id(create_email()))

    assert sign_in(email, lost_id) != lost_id


def test_id_of_another_account_is_ignored(sign_in, email, account):
    assert sign_in(email, account.id) != account.id


def test_existing_account_keeps_its_id(sign_in, account):
    assert sign_in(account.email, create_id()) == account.id


def test_id_of_a_purged_account_is_not_reused(sign_in, account, sql):
    delete_account(sql, account)

    assert sign_in(account.email, account.id) != account.id
