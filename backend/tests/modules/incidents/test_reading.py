import json

import pytest

from tests.support.account import read_json
from tests.support.archives import export_entries
from tests.support.factories import build_active_session, build_finalised_session, create_id
from tests.support.incidents import save_incident, search_incidents


def pull_incidents(account, **params):
    return read_json(account.get("/incidents", **params))


def test_pull_continues_from_its_cursor(account, session):
    first, second = save_incident(account, session), save_incident(account, session)

    page = pull_incidents(account, limit=1)

    assert (page["items"], page["hasMore"]) == ([first], True)
    assert pull_incidents(account, since=page["nextCursor"])["items"] == [second]


def test_cursor_of_another_epoch_restarts_the_pull(account, session):
    incident = save_incident(account, session)

    assert pull_incidents(account, since=f"{create_id()}.999")["items"] == [incident]


def test_search_pages_through_every_incident(account, session):
    incidents = [save_incident(account, session) for _ in range(3)]

    first_page = search_incidents(account, limit=2)
    last_page = search_incidents(account, limit=2, cursor=first_page["nextCursor"])

    assert first_page["items"] + last_page["items"] == incidents[::-1]
    assert not last_page["hasMore"]


@pytest.mark.parametrize(
    ("search", "expected_count"),
    [
        ({"fromDate": "2027-01-12", "toDate": "2027-01-12"}, 1),
        ({"fromDate": "2027-01-13", "toDate": "2027-01-13"}, 1),
        ({"fromDate": "2027-01-14"}, 0),
        ({"toDate": "2027-01-11"}, 0),
        ({"fundingType": "hcp"}, 0),
        ({"clientIds": [create_id()]}, 0),
        ({"workerIds": [create_id()]}, 0),
        ({"sessionIds": [create_id()]}, 0),
    ],
)
def test_overnight_incident_matches_its_own_or_its_sessions_fields(
    account, session, search, expected_count
):
    save_incident(account, session, occurredAt="2027-01-12T15:00:00.000Z")

    assert len(search_incidents(account, **search)["items"]) == expected_count


def test_incident_follows_a_session_continued_on_another_device(account):
    incident = save_incident(account, build_active_session(account))

    copy = account.save_session(build_finalised_session(account))

    assert search_incidents(account, sessionIds=[copy["id"]])["items"] == [incident]


@pytest.mark.parametrize(
    ("options", "is_included"),
    [
        ({}, True),
        ({"includesIncidents": False}, False),
        ({"fundingType": "ndis"}, False),
        ({"fundingType": "ndis", "includesIncidents": True}, True),
        ({"fundingType": "hcp", "includesIncidents": True}, False),
    ],
)
def test_archive_has_incidents_only_by_choice_or_as_the_accounts_data(
    account, session, options, is_included
):
    incident = save_incident(account, session)

    document = json.loads(export_entries(account, **options).get("incidents.json", "{}"))

    assert document == ({"incidents": [incident]} if is_included else {})
