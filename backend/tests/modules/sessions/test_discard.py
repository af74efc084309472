from tests.support.factories import (
    build_active_session,
    build_fix,
    build_signature,
    create_id,
    edit_session,
    finalise_session,
)


def discard_session(session, **overrides):
    return edit_session(session, status="discarded", **overrides)


def test_tombstone_keeps_no_notes_evidence_or_coordinates(account):
    evidence = {"notes": "Made lunch.", "signature": build_signature(), **build_fix("start")}
    session = account.save_session(build_active_session(account, **evidence))

    account.save_session(discard_session(session))

    [tombstone] = account.pull_changes()["items"]
    assert (tombstone["status"], tombstone["notes"]) == ("discarded", "")
    assert tombstone.keys() & evidence.keys() == {"notes"}


def test_another_device_can_discard_from_an_older_copy(account):
    session = build_active_session(account)
    account.save_session(edit_session(session, revision=7))

    tombstone = account.save_session(discard_session(session, deviceId=create_id()))

    assert (tombstone["status"], tombstone["revision"]) == ("discarded", 2)


def test_discard_allows_a_new_active_session(account):
    session = account.save_session(build_active_session(account))
    account.save_session(discard_session(session))

    assert account.put_session(build_active_session(account)).status_code == 200


def test_discard_needs_no_client(account):
    session = build_active_session(account, clientId=create_id())

    assert account.put_session(discard_session(session)).status_code == 200


def test_edit_does_not_revive_a_discarded_session(account):
    session = build_active_session(account)
    tombstone = account.save_session(discard_session(session))

    assert account.save_session(edit_session(session, revision=99)) == tombstone


def test_finalised_upload_overrides_a_discard_by_another_device(account):
    session = account.save_session(build_active_session(account))
    account.save_session(discard_session(session, deviceId=create_id(), revision=99))

    account.save_session(finalise_session(session))

    assert account.get_session(session["id"])["integrity"]["isIntact"]


def test_discard_does_not_remove_a_finalised_session(account):
    session = build_active_session(account)
    finalised = account.save_session(finalise_session(session))

    assert account.save_session(discard_session(session, revision=99)) == finalised
