import secrets
from datetime import UTC, datetime, timedelta

import jwt

from tests.support.account import get_error, read_json
from visitseal.instants import get_current_time
from visitseal.modules.auth.tasks import delete_expired_credentials
from visitseal.modules.auth.tokens import decode_token, encode_token
from visitseal.settings import Settings

INVALID_TOKEN = (401, "invalid_token")


def test_malformed_token_is_refused(account):
    account.token = "not.a.token"

    assert get_error(account.get("/me")) == INVALID_TOKEN


def test_expired_token_is_refused(account):
    claims = decode_token(Settings(), account.token)
    account.token = encode_token(Settings(), claims, get_current_time() - timedelta(seconds=1))

    assert get_error(account.get("/me")) == INVALID_TOKEN


def test_token_signed_with_another_secret_is_refused(account, start_api):
    account.api = start_api(secret_key=secrets.token_hex(32))

    assert get_error(account.get("/me")) == INVALID_TOKEN


def test_sign_out_revokes_the_token(account):
    account.post("/auth/sign-out").raise_for_status()

    assert get_error(account.get("/me")) == INVALID_TOKEN


def test_sign_out_leaves_other_devices_signed_in(account, second_device):
    second_device.post("/auth/sign-out").raise_for_status()

    assert account.get("/me").status_code == 200


def test_clean_up_deletes_only_expired_tokens(sql, account, other_account):
    sql.execute(
        "UPDATE access_tokens SET expires_at = '2020-01-01' WHERE user_id = %s", [account.id]
    )

    delete_expired_credentials()

    assert [user.get("/me").status_code for user in (account, other_account)] == [401, 200]


def renew_token(account) -> str:
    return read_json(account.post("/auth/renew"))["token"]


def test_renewed_token_lasts_90_days(account):
    claims = decode_token(Settings(), account.token)
    account.token = encode_token(Settings(), claims, get_current_time() + timedelta(days=1))

    payload = jwt.decode(renew_token(account), options={"verify_signature": False})

    lifetime = datetime.fromtimestamp(payload["exp"], UTC) - get_current_time()
    assert abs(lifetime - timedelta(days=90)) < timedelta(minutes=1)


def test_clean_up_keeps_a_renewed_token(sql, account):
    sql.execute("UPDATE access_tokens SET expires_at = now() WHERE user_id = %s", [account.id])
    account.token = renew_token(account)

    delete_expired_credentials()

    assert account.get("/me").status_code == 200


def test_device_that_loses_the_renewed_token_stays_signed_in(account):
    renew_token(account)

    assert account.get("/me").status_code == 200


def test_sign_out_also_revokes_the_renewed_token(account):
    renewed_token = renew_token(account)
    account.post("/auth/sign-out")

    account.token = renewed_token

    assert get_error(account.get("/me")) == INVALID_TOKEN


def test_revoked_token_cannot_be_renewed(account, second_device):
    second_device.post("/auth/sign-out-others")

    assert get_error(account.post("/auth/renew")) == INVALID_TOKEN
