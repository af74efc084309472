from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest

from tests.support.account import get_error
from tests.support.concurrency import count_blocked_connections, wait_until
from tests.support.factories import build_active_session, build_finalised_session, edit_session
from tests.support.processes import run_cli
from visitseal.modules.sessions.schemas import SessionChangePage, SessionUpload
from visitseal.modules.sessions.upload import save_session
from visitseal.modules.users.models import UserRow


def list_ids(sessions):
    return [session["id"] for session in sessions]


def test_pull_pages_through_sessions_in_upload_order(account):
    sessions = [account.save_session(build_finalised_session(account)) for _ in range(3)]

    first_page = account.pull_changes(limit=2)
    second_page = account.pull_changes(limit=2, since=first_page["nextCursor"])

    assert (first_page["items"], first_page["hasMore"]) == (sessions[:2], True)
    assert (second_page["items"], second_page["hasMore"]) == (sessions[2:], False)


def test_page_matches_its_declared_schema(account):
    account.save_session(build_finalised_session(account))

    page = account.pull_changes()

    assert SessionChangePage.model_validate(page).dump_json_object() == page


def test_empty_page_keeps_the_cursor(account):
    account.save_session(build_active_session(account))
    cursor = account.pull_changes()["nextCursor"]

    page = account.pull_changes(since=cursor)

    assert (page["items"], page["nextCursor"]) == ([], cursor)


def test_pull_delivers_an_edited_session_again(account):
    session = account.save_session(build_active_session(account))
    cursor = account.pull_changes()["nextCursor"]

    edited = account.save_session(edit_session(session, notes="Made lunch."))

    assert account.pull_changes(since=cursor)["items"] == [edited]


def test_pull_does_not_skip_a_slow_transaction(api, sql, account):
    state = api.app.state
    slow_session, fast_session = (build_finalised_session(account) for _ in range(2))
    upload = SessionUpload.model_validate(slow_session)

    with ThreadPoolExecutor() as executor, state.database.begin() as db:
        user = db.get(UserRow, UUID(account.id))
        save_session(db, state.keyring, state.storage, user, upload.id, upload, None)
        fast_upload = executor.submit(account.save_session, fast_session)
        wait_until(lambda: fast_upload.done() or count_blocked_connections(sql))
        first_page = account.pull_changes()
    second_page = account.pull_changes(since=first_page["nextCursor"])

    pulled = first_page["items"] + second_page["items"]
    assert list_ids(pulled) == list_ids([slow_session, fast_session])


def test_cursor_of_an_earlier_epoch_restarts_from_the_beginning(account):
    session = account.save_session(build_finalised_session(account))
    old_page = account.pull_changes()

    run_cli("rotate-sync-epoch")

    new_page = account.pull_changes(since=old_page["nextCursor"])
    assert new_page["items"] == [session]
    assert new_page["epoch"] != old_page["epoch"]


@pytest.mark.parametrize("params", [{"since": "yesterday"}, {"limit": 0}, {"limit": 1001}])
def test_invalid_query_is_refused(account, params):
    assert get_error(account.get("/sessions", **params)) == (422, "invalid_request")
