"""Steps of an account's deletion, and a snapshot of all that the server stores."""

import json
from pathlib import Path

from psycopg.sql import SQL, Identifier

from tests.support.teams import post, read_json
from visitseal.modules.deletion.tasks import purge_due_accounts


def request_deletion(account):
    return read_json(post(account, "/me/deletion"))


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
        "UPDATE users SET purge_at = purge_at - make_interval(days => %s) WHERE id = %s",
        [days, account.id],
    )


def delete_account(sql, account) -> None:
    request_deletion(account)
    backdate_request(sql, account, days=14)
    purge_due_accounts()


def read_tables(sql) -> dict[str, set[str]]:
    """Map each table but the broker's to its rows as JSON."""
    names = sql.execute(
        "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename !~ '^kombu_'"
    )
    query = SQL("SELECT to_jsonb(walked.*)::text FROM {} walked")
    return {
        name: {row for (row,) in sql.execute(query.format(Identifier(name)))}
        for (name,) in names.fetchall()
    }


def take_snapshot(sql, storage_directory: Path) -> set[tuple[str, str]]:
    """Return each row with its table's name, and each path with the name `storage`."""
    rows = {(name, row) for name, table in read_tables(sql).items() for row in table}
    paths = {("storage", json.dumps(str(path))) for path in storage_directory.glob("*/**/*")}
    return rows | paths


def find_mentions(snapshot, *values: str) -> set[tuple[str, str]]:
    return {entry for entry in snapshot if any(value in entry[1] for value in values)}
