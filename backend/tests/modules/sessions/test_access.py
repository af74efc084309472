from tests.support.account import get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import build_active_session, build_finalised_session, create_id


def test_unknown_session_is_not_found(account):
    assert get_error(account.get(f"/sessions/{create_id()}")) == (404, "not_found")


def test_another_accounts_session_cannot_be_read(account, other_account):
    session = account.save_session(build_finalised_session(account))

    assert get_error(other_account.get(f"/sessions/{session['id']}")) == (403, "forbidden")


def test_pull_omits_other_accounts_sessions(account, other_account):
    account.save_session(build_finalised_session(account))

    assert other_account.pull_changes()["items"] == []


def test_another_accounts_session_cannot_be_overwritten(account, other_account):
    session = account.save_session(build_active_session(account))

    response = other_account.put_session(build_finalised_session(other_account, id=session["id"]))

    assert get_error(response) == (403, "forbidden")


def test_simultaneous_uploads_of_one_id_admit_one_account(account, other_account):
    session_id = create_id()

    responses = run_concurrently(
        lambda sender: sender.put_session(build_active_session(sender, id=session_id)),
        [account, other_account],
    )

    assert sorted(response.status_code for response in responses) == [200, 403]


def test_session_cannot_name_another_account_as_worker(account, other_account):
    session = build_active_session(account, workerId=other_account.id)

    assert get_error(account.put_session(session)) == (403, "forbidden")


def test_session_cannot_use_another_accounts_client(account, other_account):
    session = build_active_session(account, clientId=other_account.client_id)

    assert get_error(account.put_session(session)) == (403, "forbidden")
