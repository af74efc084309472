from tests.support.account import get_error


def test_revokes_only_other_tokens_of_account(account, second_device, other_account):
    account.post("/auth/sign-out-others").raise_for_status()

    devices = (account, second_device, other_account)
    assert [device.get("/me").status_code for device in devices] == [200, 401, 200]


def test_revoked_token_cannot_revoke_others(account, second_device):
    account.post("/auth/sign-out-others").raise_for_status()

    assert get_error(second_device.post("/auth/sign-out-others")) == (401, "invalid_token")
    assert account.get("/me").status_code == 200
