import pytest

from tests.support.account import get_error, read_json
from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_finalised_session,
    build_fix,
    build_image,
    build_photo,
    build_signature,
    end_session,
)
from tests.support.teams import search_ids

WEEK = {"fromDate": "2027-01-11", "toDate": "2027-01-17"}
FIXES = {**build_fix("start"), **build_fix("end")}
NOTES = "Helped with breakfast, then walked to the shops."


def get_dashboard(team):
    return read_json(team.admin.get("/provider/dashboard", **WEEK))


def save_session(team, worker, day: int, **overrides):
    times = {"startAt": f"2027-01-{day}T00:00:00.000Z", "endAt": f"2027-01-{day}T01:00:00.000Z"}
    session = build_finalised_session(worker, clientId=team.client_id, **{**times, **overrides})
    return worker.save_session(session)


@pytest.fixture
def recorded_week(team, worker):
    """Scores of 90, 75, 55 and 0, then a voided, an active and a private session."""
    signed = {**FIXES, "notes": NOTES, "signature": build_signature()}
    save_session(team, worker, 13, **signed, photos=[build_photo(worker.save_file(build_image()))])
    save_session(team, worker, 14, **signed)
    save_session(team, worker, 15, **FIXES, notes=NOTES, clockMovedBack=True)
    worker.save_session(end_session(build_active_session(worker, clientId=team.client_id)))
    voided = save_session(team, worker, 16)
    worker.save_amendment(build_amendment(voided, field="void", newValue="true"))
    worker.save_session(build_active_session(worker, clientId=team.client_id))
    worker.save_session(build_finalised_session(worker))


@pytest.mark.usefixtures("recorded_week")
def test_dashboard_counts_the_week(team):
    assert get_dashboard(team)["totals"] == {
        "sessionCount": 4,
        "activeCount": 1,
        "excludedCount": 1,
        "durationMs": 5 * 3_600_000,
        "averageScore": 55,
        "strongCount": 1,
        "fairCount": 1,
        "weakCount": 2,
        "unsignedCount": 2,
        "noLocationCount": 1,
        "notFinalisedCount": 2,
        "flaggedCount": 1,
    }


@pytest.mark.usefixtures("recorded_week")
def test_each_compliance_count_equals_its_list(team):
    categories = {
        "weakCount": "low_score",
        "unsignedCount": "unsigned",
        "noLocationCount": "no_location",
        "notFinalisedCount": "not_finalised",
        "flaggedCount": "flagged",
    }

    list_lengths = {
        field: len(search_ids(team.admin, "provider", compliance=category, **WEEK))
        for field, category in categories.items()
    }

    assert list_lengths.items() <= get_dashboard(team)["totals"].items()


def test_week_follows_the_sessions_local_date(team, worker):
    # Monday 08:00 in Sydney, at both ends of the week
    save_session(team, worker, 11, startAt="2027-01-10T21:00:00.000Z")
    save_session(team, worker, 18, startAt="2027-01-17T21:00:00.000Z", **FIXES)

    totals = get_dashboard(team)["totals"]

    assert (totals["sessionCount"], totals["averageScore"]) == (1, 0)


def test_rows_are_current_workers_and_anyone_who_recorded(team, worker, create_account):
    former_worker, idle_former_worker = (team.add_worker(create_account()) for _ in range(2))
    save_session(team, former_worker, 12)
    save_session(team, team.admin, 12)
    team.remove_worker(former_worker)
    team.remove_worker(idle_former_worker)

    rows = get_dashboard(team)["workers"]

    assert {row["id"]: (row["membership"], row["sessionCount"]) for row in rows} == {
        worker.id: ("current", 0),
        former_worker.id: ("former", 1),
        team.admin.id: ("admin", 1),
    }


def test_empty_week_has_no_average(team):
    assert "averageScore" not in get_dashboard(team)["totals"]


@pytest.mark.parametrize("to_date", ["2027-01-10", "2027-12-31"])
def test_reversed_or_overlong_range_is_refused(team, to_date):
    response = team.admin.get("/provider/dashboard", fromDate="2027-01-11", toDate=to_date)

    assert get_error(response) == (422, "invalid_request")
