"""Steps of an account's deletion."""

from datetime import timedelta

from tests.support.account import read_json
from visitseal.modules.deletion.tasks import purge_due_accounts


def request_deletion(account):
    return read_json(account.post("/me/deletion"))


def cancel_deletion(account):
    return account.send("DELETE", "/me/deletion")


def get_deletion_status(account) -> str:
    return read_json(account.api.get(f"/account-deletions/{account.id}"))["status"]


def sign_in_again(account, mailbox):
    """Replace the account's token, and return its profile."""
    account.api.post("/auth/request-code", json={"email": account.email}).raise_for_status()
    attempt = {"email": account.email, "code": mailbox.get_latest_code(account.email)}
    sign_in = read_json(account.api.post("/auth/verify", json=attempt))
    account.token = sign_in["token"]
    return sign_in["user"]


def backdate_request(sql, account, days: int) -> None:
    sql.execute(
        """UPDATE users
        SET deletion_requested_at = deletion_requested_at - %(age)s, purge_at = purge_at - %(age)s
        WHERE id = %(id)s""",
        {"age": timedelta(days=days), "id": account.id},
    )


def delete_account(sql, account) -> None:
    request_deletion(account)
    backdate_request(sql, account, days=14)
    purge_due_accounts()
