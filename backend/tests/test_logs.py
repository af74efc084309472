"""Runs the production commands, and reads everything that they print."""

from contextlib import contextmanager

import httpx2
import pytest

from tests.support.account import Account
from tests.support.archives import get_export, queue_archive
from tests.support.concurrency import wait_until
from tests.support.factories import build_active_session, build_finalised_session, edit_session
from tests.support.ports import find_free_port
from tests.support.processes import START_TIMEOUT_SECONDS, WORKER_ARGUMENTS, run_module

NOTES = "Refused her insulin today"


@pytest.fixture
def log_path(tmp_path):
    return tmp_path / "server.log"


def wait_for_log(log_path, expected_text: str) -> str:
    wait_until(lambda: expected_text in log_path.read_text(), START_TIMEOUT_SECONDS)
    return log_path.read_text()


@contextmanager
def reject_rows(sql, table: str, condition: str):
    """Make writes fail with an error in which PostgreSQL quotes the whole row."""
    sql.execute(f"ALTER TABLE {table} ADD CONSTRAINT test_only CHECK (NOT ({condition})) NOT VALID")
    try:
        yield
    finally:
        sql.execute(f"ALTER TABLE {table} DROP CONSTRAINT test_only")


@pytest.fixture
def live_account(account, log_path):
    """`account`, with its requests sent to uvicorn."""
    port = str(find_free_port())
    with (
        run_module(log_path, "uvicorn", "--factory", "visitseal.app:create_app", "--port", port),
        httpx2.Client(base_url=f"http://127.0.0.1:{port}", trust_env=False) as client,
    ):
        wait_for_log(log_path, "Uvicorn running")
        yield Account(client, account.id, account.email, account.token)


def test_database_error_is_logged_without_the_row(live_account, sql, log_path):
    active = live_account.save_session(build_active_session(live_account))

    with reject_rows(sql, "sessions", "notes LIKE 'Refused%'"):
        live_account.put_session(edit_session(active, notes=NOTES))

    log = wait_for_log(log_path, "psycopg.errors.CheckViolation")
    assert "in update_session" in log
    assert NOTES not in log


def test_access_log_omits_verification_addresses_and_queries(live_account, log_path):
    session = live_account.save_session(build_finalised_session(live_account))

    live_account.get(f"/verify/{session['id']}/{session['contentHash']}")
    live_account.get("/clients", name="Margaret")

    log = wait_for_log(log_path, "GET /clients?")
    assert "GET /verify/[redacted]" in log
    assert [text for text in (session["contentHash"], "Margaret") if text in log] == []


def test_failed_task_is_logged_without_the_row(api, account, sql, log_path):
    api.app.state.celery_app.control.purge()
    export_id = queue_archive(account)

    with (
        reject_rows(sql, "export_jobs", "status = 'ready'"),
        run_module(log_path, *WORKER_ARGUMENTS),
    ):
        log = wait_for_log(log_path, "psycopg.errors.CheckViolation")

    assert get_export(account, export_id)["status"] == "failed"
    assert "Failing row" not in log
