import pytest

from tests.support.account import Account, get_error
from tests.support.teams import post
from visitseal.modules.auth.service import issue_token
from visitseal.modules.users.repository import find_user_by_email


@pytest.fixture
def second_device(api, account):
    with api.app.state.database.begin() as db:
        token = issue_token(db, api.app.state.settings, find_user_by_email(db, account.email))
    return Account(api, account.id, account.email, token)


def test_revokes_only_other_tokens_of_account(account, second_device, other_account):
    post(account, "/auth/sign-out-others").raise_for_status()

    devices = (account, second_device, other_account)
    assert [device.get("/me").status_code for device in devices] == [200, 401, 200]


def test_revoked_token_cannot_revoke_others(account, second_device):
    post(account, "/auth/sign-out-others").raise_for_status()

    assert get_error(post(second_device, "/auth/sign-out-others")) == (401, "invalid_token")
    assert account.get("/me").status_code == 200
