import pytest

from tests.support.account import get_error, read_json
from tests.support.claims import BILLING, ENTERED_LATER, NO_SHOW
from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_finalised_session,
    build_fix,
    build_photo,
    build_signature,
)
from visitseal.hashing import serialise_canonically


@pytest.mark.parametrize(
    "fields",
    [
        {"billing": BILLING},
        {"noShow": NO_SHOW, "billing": BILLING, **build_fix("start")},
        {"enteredLater": ENTERED_LATER},
    ],
)
def test_optional_fields_are_stored_intact(account, fields):
    session = account.save_session(build_finalised_session(account, **fields))

    assert session.items() >= fields.items()
    assert account.get_problems(session) == []


@pytest.mark.parametrize(
    "fields",
    [
        {"billing": {**BILLING, "rateCents": 70.23}},
        {"billing": {**BILLING, "rateCents": -1}},
        {"billing": {**BILLING, "claimType": "cancellation"}},
        {"billing": {"rateCents": 7023}},
        {"noShow": NO_SHOW, "signature": build_signature()},
        {"noShow": NO_SHOW, "enteredLater": ENTERED_LATER},
        {"noShow": NO_SHOW, **build_fix("end")},
        {"noShow": {**NO_SHOW, "isAtDoor": False}, **build_fix("start")},
        {"enteredLater": {**ENTERED_LATER, "reason": ""}},
        {"enteredLater": {**ENTERED_LATER, "recordedAt": "2027-01-11T23:59:00.000Z"}},
        {"enteredLater": ENTERED_LATER, **build_fix("start")},
        {"enteredLater": ENTERED_LATER, **build_fix("end")},
        {"enteredLater": ENTERED_LATER, "photos": [build_photo(b"photo", lat=0.0, lng=0.0)]},
    ],
)
def test_contradictory_or_invalid_fields_are_refused(account, fields):
    response = account.put_session(build_finalised_session(account, **fields))

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize("fields", [{"noShow": NO_SHOW}, {"enteredLater": ENTERED_LATER}])
def test_manual_entry_cannot_be_active(account, fields):
    assert account.put_session(build_active_session(account, **fields)).status_code == 422


@pytest.mark.parametrize(
    ("value", "expected_status"),
    [(serialise_canonically(BILLING), 200), ("", 200), ('{"unit": "hour"}', 422), ("{}", 422)],
)
def test_billing_amendment_is_canonical_or_empty(account, value, expected_status):
    session = account.save_session(build_finalised_session(account, billing={"unit": "each"}))

    response = account.put_amendment(build_amendment(session, field="billing", newValue=value))

    assert response.status_code == expected_status


@pytest.mark.parametrize("no_shows", [(NO_SHOW, None), (None, NO_SHOW)])
def test_no_show_overlaps_nothing(account, no_shows):
    sessions = [
        account.save_session(build_finalised_session(account, noShow=no_show))
        for no_show in no_shows
    ]

    assert sessions[1]["attestation"]["flags"] == []


def test_dashboard_counts_a_no_show_only_as_excluded(team, worker):
    worker.save_session(build_finalised_session(worker, clientId=team.client_id, noShow=NO_SHOW))

    response = team.admin.get("/provider/dashboard", fromDate="2027-01-11", toDate="2027-01-17")

    totals = read_json(response)["totals"]
    assert {name: count for name, count in totals.items() if count} == {"excludedCount": 1}
