import pytest

from tests.support.account import get_error, read_json
from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_client,
    build_finalised_session,
    build_fix,
    build_signature,
    edit_session,
    end_session,
)
from tests.support.teams import add_client, search_ids, share_client

LONG_NOTES = "Helped with breakfast, then walked to the shops."
FIXES = {**build_fix("start"), **build_fix("end")}


@pytest.fixture(autouse=True)
def share(owner, viewer):
    return share_client(owner, viewer)


def save_on_day(account, day: int, **overrides):
    times = {
        "startAt": f"2027-01-{day:02}T00:00:00.000Z",
        "endAt": f"2027-01-{day:02}T00:50:00.000Z",
    }
    return account.save_session(build_finalised_session(account, **times, **overrides))


def list_all_pages(account, **search):
    ids, cursor = [], None
    while True:
        page = read_json(account.post("/sessions/search", cursor=cursor, **search))
        ids += [session["id"] for session in page["items"]]
        if not page["hasMore"]:
            return ids
        cursor = page["nextCursor"]


def test_search_returns_whole_documents(owner, viewer):
    session = save_on_day(owner, 1)

    page = read_json(viewer.post("/sessions/search", scope="shared"))

    assert page == {"items": [session], "hasMore": False}


def test_pages_merge_several_clients_newest_first(owner, viewer):
    client_ids = [owner.client_id, add_client(owner)]
    share_client(owner, viewer, client_ids[1])
    ids = [save_on_day(owner, day, clientId=client_ids[day % 3 % 2])["id"] for day in range(1, 8)]

    assert list_all_pages(viewer, scope="shared", limit=2) == ids[::-1]


def test_pages_return_sessions_with_equal_start_once_each(team, worker):
    ids = [save_on_day(worker, 1, clientId=team.client_id)["id"] for _ in range(5)]

    assert list_all_pages(team.admin, scope="provider", limit=2) == sorted(ids, reverse=True)


@pytest.mark.parametrize("cursor", ["x", "2027-01-01_x_y", "2027-01-01_2027-01-01T00:00:00_1_2"])
def test_malformed_cursor_is_refused(viewer, cursor):
    response = viewer.post("/sessions/search", scope="shared", cursor=cursor)

    assert get_error(response) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("search", "matching", "other"),
    [
        ({"fundingTypes": ["hcp"]}, {"client": {"name": "Ada", "fundingType": "hcp"}}, {}),
        (
            {"bands": ["fair"]},
            {**FIXES, "notes": LONG_NOTES, "signature": build_signature()},
            FIXES,
        ),
        ({"query": "nguyen"}, {"client": {"name": "Thanh Nguyễn", "fundingType": "ndis"}}, {}),
        ({"query": "o'connell"}, {"notes": "Rang Dr O’Connell"}, {}),
        ({"query": "SHOPS breakfast"}, {"notes": LONG_NOTES}, {"notes": "Shops only"}),
        ({"query": "50%"}, {"notes": "Ate 50% of lunch"}, {"notes": "Walked 500 m"}),
        ({"compliance": "unsigned"}, {}, {"signature": build_signature()}),
        ({"compliance": "no_location"}, build_fix("start"), FIXES),
        ({"compliance": "no_location"}, {**FIXES, "endMocked": True}, FIXES),
        ({"compliance": "flagged"}, {"clockMovedBack": True}, {}),
    ],
)
def test_filter_keeps_only_matching_sessions(owner, viewer, search, matching, other):
    expected = save_on_day(owner, 1, **matching)
    save_on_day(owner, 2, **other)

    assert search_ids(viewer, "shared", **search) == [expected["id"]]


def test_date_range_includes_both_ends(owner, viewer):
    ids = [save_on_day(owner, day)["id"] for day in (1, 2, 3, 4)]

    found_ids = search_ids(viewer, "shared", fromDate="2027-01-02", toDate="2027-01-03")

    assert found_ids == [ids[2], ids[1]]


@pytest.mark.parametrize("status", ["active", "ended", "finalised", "voided"])
def test_status_filter_matches_only_that_status(owner, viewer, status):
    sessions = {
        "ended": owner.save_session(end_session(build_active_session(owner))),
        "active": owner.save_session(build_active_session(owner)),
        "finalised": save_on_day(owner, 1),
        "voided": save_on_day(owner, 2),
    }
    owner.save_amendment(build_amendment(sessions["voided"], field="void", newValue="true"))

    assert search_ids(viewer, "shared", statuses=[status]) == [sessions[status]["id"]]


def test_query_matches_the_amended_notes(owner, viewer):
    session = save_on_day(owner, 1, notes="Gardening")
    owner.save_amendment(build_amendment(session, newValue="Shopping"))

    matches = {query: search_ids(viewer, "shared", query=query) for query in ("garden", "shop")}

    assert matches == {"garden": [], "shop": [session["id"]]}


@pytest.mark.parametrize("query", ["nguyen", "margaret", "Nguyen garden"])
def test_query_matches_the_current_and_the_recorded_client_name(owner, viewer, query):
    client = {"name": "Margaret Wilson", "fundingType": "ndis"}
    session = save_on_day(owner, 1, client=client, notes="Gardening")
    read_json(owner.put_client(owner.client_id, build_client(name="Peggy Nguyễn")))

    assert search_ids(viewer, "shared", query=query) == [session["id"]]


def test_current_client_name_matches_only_that_clients_sessions(team, worker):
    renamed_id = add_client(team.admin, providerId=team.id, name="Peggy Nguyen")
    expected = save_on_day(worker, 1, clientId=renamed_id)
    save_on_day(worker, 2, clientId=team.client_id)

    assert search_ids(team.admin, "provider", query="peggy") == [expected["id"]]


def test_former_member_cannot_search_by_a_clients_current_name(team, worker):
    save_on_day(worker, 1, clientId=team.client_id)
    team.remove_worker(worker)
    read_json(team.admin.put_client(team.client_id, build_client(name="Peggy Nguyen")))

    assert search_ids(worker, "own", query="peggy") == []


def test_discarded_session_is_not_listed(owner):
    session = owner.save_session(build_active_session(owner))
    owner.save_session(edit_session(session, status="discarded"))

    assert search_ids(owner, "own") == []


def test_totals_use_amended_times_and_leave_out_voided_and_active_sessions(owner, viewer):
    save_on_day(owner, 1, **build_fix("end"))
    amended, voided = save_on_day(owner, 2), save_on_day(owner, 3)
    owner.save_session(build_active_session(owner))
    owner.save_amendment(
        build_amendment(amended, field="endAt", newValue="2027-01-02T12:40:00.000+11:00")
    )
    owner.save_amendment(build_amendment(voided, field="void", newValue="true"))

    assert read_json(viewer.post("/sessions/totals", scope="shared")) == {
        "matchCount": 4,
        "finalisedCount": 3,
        "sessionCount": 2,
        "durationMs": 150 * 60_000,
        "averageScore": 8,
    }
