import pytest

from tests.support.account import get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_active_session,
    build_finalised_session,
    build_fix,
    build_signature,
    create_id,
    edit_session,
    end_session,
    finalise_session,
    rehash_session,
)


def test_upload_returns_the_session_as_sent(account):
    session = build_active_session(account, notes='Nguyễn 😀 "<b>" \\ \n ', **build_fix("start"))

    assert account.save_session(session) == {**session, "amendments": []}


def test_upload_treats_null_as_absent(account):
    session = build_active_session(account)

    assert "endAt" not in account.save_session({**session, "endAt": None, "photos": None})


def test_upload_ignores_unknown_and_server_owned_fields(account):
    session = build_active_session(account)
    extra_fields = {"providerId": create_id(), "attestation": {}, "syncState": "local"}

    assert account.save_session({**session, **extra_fields}) == {**session, "amendments": []}


def test_higher_revision_replaces_the_stored_session(account):
    session = account.save_session(build_active_session(account, signature=build_signature()))
    edited = edit_session(session, notes="Made lunch.", signature=None)

    stored = account.save_session(edited)

    assert (stored["notes"], stored.get("signature")) == ("Made lunch.", None)


def test_stale_upload_returns_the_newer_stored_copy(account):
    session = build_active_session(account)
    newer = account.save_session(edit_session(session, notes="Made lunch."))

    assert account.save_session(session) == newer


def test_status_never_moves_backwards(account):
    session = build_active_session(account)
    ended = account.save_session(end_session(session))

    assert account.save_session({**session, "revision": 99}) == ended


def test_replay_after_a_lost_response_changes_nothing(account):
    session = build_finalised_session(account)
    first_response = account.save_session(session)
    cursor = account.pull_changes()["nextCursor"]

    assert account.save_session(session) == first_response
    assert account.pull_changes(since=cursor)["items"] == []


def test_simultaneous_replays_store_one_session(account):
    session = build_finalised_session(account)

    responses = run_concurrently(account.save_session, [session] * 6)

    assert responses == account.pull_changes()["items"] * 6


@pytest.mark.parametrize("prepare", [rehash_session, dict], ids=["new hash", "same hash"])
def test_finalised_session_refuses_different_content(account, prepare):
    session = account.save_session(build_finalised_session(account))

    response = account.put_session(prepare(edit_session(session, notes="Changed")))

    assert get_error(response) == (409, "session_locked")


def test_late_autosave_does_not_change_a_finalised_session(account):
    session = build_active_session(account)
    finalised = account.save_session(finalise_session(session))

    assert account.save_session(edit_session(session, notes="Late", revision=99)) == finalised


def test_two_devices_can_finalise_from_the_same_previous_hash(account):
    prev_hash = account.save_session(build_finalised_session(account))["contentHash"]
    forks = [
        build_finalised_session(account, prevHash=prev_hash, deviceId=create_id()) for _ in range(2)
    ]

    run_concurrently(account.save_session, forks)

    assert all(account.get_session(fork["id"])["integrity"]["isIntact"] for fork in forks)


def test_second_active_session_is_refused(account):
    account.save_session(build_active_session(account))

    response = account.put_session(build_active_session(account))

    assert get_error(response) == (409, "active_session_exists")


def test_simultaneous_starts_admit_one_active_session(account):
    sessions = [build_active_session(account) for _ in range(4)]

    responses = run_concurrently(account.put_session, sessions)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_ended_session_is_accepted_while_another_is_active(account):
    account.save_session(build_active_session(account))

    assert account.put_session(end_session(build_active_session(account))).status_code == 200


@pytest.mark.parametrize("change", [edit_session, end_session, finalise_session])
def test_another_device_cannot_edit_an_open_session(account, change):
    session = account.save_session(build_active_session(account))

    response = account.put_session(change(session, deviceId=create_id()))

    assert get_error(response) == (409, "wrong_device")


def test_unknown_client_is_reported_missing(account):
    response = account.put_session(build_active_session(account, clientId=create_id()))

    assert get_error(response) == (409, "client_missing")


def test_more_simultaneous_uploads_than_connections_and_threads_all_succeed(account):
    sessions = [build_finalised_session(account) for _ in range(60)]

    responses = run_concurrently(account.put_session, sessions)

    assert {response.status_code for response in responses} == {200}
