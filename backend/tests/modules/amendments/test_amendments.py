from datetime import date
from uuid import UUID

import pytest

from tests.support.account import get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_finalised_session,
    build_invoice,
    build_invoice_amendment,
    build_pdf,
    create_id,
    hash_bytes,
)
from visitseal.modules.amendments import rules


@pytest.fixture
def session(account):
    return account.save_session(build_finalised_session(account, notes="Made lunch."))


def test_amendment_is_appended_and_attested_and_changes_nothing_else(account, session):
    amendment = build_amendment(session)

    amended = account.save_amendment(amendment)

    attestation = {
        **session["attestation"],
        "amendmentHashes": [amendment["hash"]],
        "signature": amended["attestation"]["signature"],
    }
    assert amended == {**session, "amendments": [amendment], "attestation": attestation}


def test_amendments_are_ordered_by_arrival(account, session):
    later = build_amendment(session, at="2027-01-14T00:00:00.000Z")
    earlier = build_amendment(session, at="2027-01-13T00:00:00.000Z")
    account.save_amendment(later)

    assert account.save_amendment(earlier)["amendments"] == [later, earlier]


def test_simultaneous_amendments_are_all_attested(account, session):
    run_concurrently(account.save_amendment, [build_amendment(session) for _ in range(5)])

    detail = account.get_session(session["id"])

    assert (len(detail["amendments"]), detail["integrity"]["isIntact"]) == (5, True)


def test_pull_delivers_an_amended_session_again(account, session):
    cursor = account.pull_changes()["nextCursor"]

    amended = account.save_amendment(build_amendment(session))

    assert account.pull_changes(since=cursor)["items"] == [amended]


def test_replay_changes_nothing(account, session):
    amendment = build_amendment(session)

    assert account.save_amendment(amendment) == account.save_amendment(amendment)


def test_replay_of_the_session_keeps_its_amendments(account, session):
    amended = account.save_amendment(build_amendment(session))

    assert account.save_session(session) == amended


def test_different_content_under_the_same_id_is_refused(account, session):
    amendment = build_amendment(session)
    account.save_amendment(amendment)

    response = account.put_amendment(build_amendment(session, id=amendment["id"], newValue="Other"))

    assert get_error(response) == (409, "amendment_conflict")


def test_hash_of_another_record_is_refused(account, session):
    amendment = build_amendment({**session, "contentHash": "0" * 64})

    assert get_error(account.put_amendment(amendment)) == (422, "hash_mismatch")


def test_open_session_cannot_be_amended(account):
    open_session = account.save_session(build_active_session(account))

    response = account.put_amendment(build_amendment(open_session))

    assert get_error(response) == (409, "session_not_finalised")


def test_another_account_cannot_amend(other_account, session):
    response = other_account.put_amendment(build_amendment(session, authorId=other_account.id))

    assert get_error(response) == (403, "forbidden")


def test_amendment_cannot_name_another_author(account, session):
    response = account.put_amendment(build_amendment(session, authorId=create_id()))

    assert get_error(response) == (403, "forbidden")


@pytest.mark.parametrize(
    "overrides",
    [
        {"reason": ""},
        {"field": "proofScore", "newValue": "100"},
        {"field": "endAt", "newValue": "2027-01-12T00:00:00.000Z"},
        {"field": "endAt", "newValue": "2027-02-30T00:00:00.000+11:00"},
        {"field": "startAt", "newValue": "0001-01-01T00:00:00.000+11:00"},
        {"field": "serviceType", "newValue": "a" * 81},
        {"field": "invoice", "newValue": "{"},
        {"field": "invoice", "newValue": '{"storageKey":"../secret"}'},
        {"field": "void", "newValue": "false"},
    ],
)
def test_invalid_amendment_is_refused(account, session, overrides):
    response = account.put_amendment(build_amendment(session, **overrides))

    assert get_error(response) == (422, "invalid_request")


def test_amendment_beyond_the_limit_is_refused(monkeypatch, account, session):
    monkeypatch.setattr(rules, "MAX_AMENDMENT_COUNT", 1)
    account.save_amendment(build_amendment(session))

    response = account.put_amendment(build_amendment(session))

    assert get_error(response) == (409, "amendment_limit_reached")


def test_filter_columns_follow_the_amendments(sql, account, session):
    new_start = "2027-01-11T23:30:00.000+11:00"
    account.save_amendment(build_amendment(session, field="startAt", newValue=new_start))
    account.save_amendment(build_amendment(session, field="void", newValue="true"))

    row = sql.execute(
        "SELECT local_start_date, is_voided FROM sessions WHERE id = %s", [session["id"]]
    ).fetchone()

    assert row == (date(2027, 1, 11), True)


def test_late_invoice_needs_its_file(account, session):
    response = account.put_amendment(build_invoice_amendment(session, build_invoice(build_pdf())))

    assert get_error(response) == (409, "files_missing")


def test_one_stored_invoice_serves_many_sessions(account, storage):
    sessions = [account.save_session(build_finalised_session(account)) for _ in range(3)]
    pdf = account.save_file(build_pdf())
    storage_key = hash_bytes(pdf)

    for session in sessions:
        account.save_amendment(build_invoice_amendment(session, build_invoice(pdf)))

    downloads = [account.get(f"/sessions/{item['id']}/files/{storage_key}") for item in sessions]
    path = storage.get_path(UUID(account.id), storage_key)
    assert [download.content for download in downloads] == [pdf] * 3
    assert list(path.parent.iterdir()) == [path]
