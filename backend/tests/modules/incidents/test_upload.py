import pytest

from tests.support.account import get_error
from tests.support.factories import (
    build_active_session,
    build_finalised_session,
    create_id,
    edit_session,
    format_time_from_now,
)
from tests.support.incidents import build_incident, put_incident, save_incident, search_incidents
from tests.support.vectors import parametrize_vectors
from visitseal.hashing import serialise_canonically
from visitseal.modules.incidents import integrity, upload
from visitseal.modules.incidents.schemas import IncidentRecord


def list_flags(incident):
    return incident["attestation"]["flags"]


@parametrize_vectors("incident-record")
def test_hash_matches_the_vector(case):
    record = IncidentRecord.model_validate(case["incident"]).dump_json_object()

    assert serialise_canonically(record) == case["canonicalText"]
    assert integrity.compute_incident_hash(record) == case["contentHash"]


def test_incident_is_attested(api, account, session):
    incident = save_incident(account, session)

    assert integrity.find_incident_problems(incident, api.app.state.keyring.public_keys) == []


def test_incident_leaves_its_session_unchanged(account, session):
    cursor = account.pull_changes()["nextCursor"]

    save_incident(account, session)

    assert account.pull_changes(since=cursor)["items"] == []


def test_replay_returns_the_first_attestation(account, session):
    incident = build_incident(session)
    first_response = put_incident(account, incident)

    assert put_incident(account, incident).json() == first_response.json()


def test_other_content_under_the_same_id_is_refused(account, session):
    stored = save_incident(account, session)

    response = put_incident(account, build_incident(session, id=stored["id"], description="None"))

    assert get_error(response) == (409, "incident_conflict")


def test_wrong_hash_is_refused(account, session):
    incident = {**build_incident(session), "description": "Changed after hashing"}

    assert get_error(put_incident(account, incident)) == (422, "hash_mismatch")


@pytest.mark.parametrize(
    "overrides",
    [
        {"type": "neglect"},
        {"description": ""},
        {"description": "x" * 10_001},
        {"witnesses": "a\x00b"},
        {"formatVersion": 2},
    ],
    ids=["type of another scheme", "no description", "long description", "NUL", "newer format"],
)
def test_invalid_incident_is_refused(account, session, overrides):
    response = put_incident(account, build_incident(session, **overrides))

    assert get_error(response) == (422, "invalid_request")


def test_incident_on_a_colleagues_session_is_refused(team, worker):
    session = worker.save_session(build_finalised_session(worker, clientId=team.client_id))

    response = put_incident(team.admin, build_incident(session, workerId=team.admin.id))

    assert get_error(response) == (403, "forbidden")


def test_incident_is_accepted_on_the_free_plan_without_its_session(free_account):
    incident = build_incident(build_active_session(free_account))

    assert put_incident(free_account, incident).status_code == 200


def test_incident_needs_its_client_or_its_session(account):
    incident = build_incident(build_active_session(account, clientId=create_id()))

    assert get_error(put_incident(account, incident)) == (409, "client_missing")


def test_incident_is_accepted_after_its_session_and_client_are_removed(account):
    session = account.save_session(build_active_session(account))
    account.save_session(edit_session(session, status="discarded"))
    account.delete_client(account.client_id).raise_for_status()

    assert put_incident(account, build_incident(session)).status_code == 200


def test_admin_keeps_the_incident_of_a_discarded_session(team, worker):
    session = worker.save_session(build_active_session(worker, clientId=team.client_id))
    incident = save_incident(worker, session)

    worker.save_session(edit_session(session, status="discarded"))

    assert search_incidents(team.admin, "provider")["items"] == [incident]


def test_former_members_incident_is_flagged(team, worker):
    session = worker.save_session(build_finalised_session(worker, clientId=team.client_id))
    team.remove_worker(worker)

    assert list_flags(save_incident(worker, session)) == ["former_member"]


def test_wrong_device_clock_is_flagged(account, session):
    headers = {"X-Device-Time": format_time_from_now(hours=-1)}

    response = put_incident(account, build_incident(session), headers)

    assert list_flags(response.json()) == ["clock_skew"]


def test_incident_past_the_limit_is_refused(account, session, monkeypatch):
    monkeypatch.setattr(upload, "MAX_INCIDENTS_PER_SESSION", 1)
    save_incident(account, session)

    response = put_incident(account, build_incident(session))

    assert get_error(response) == (409, "incident_limit_reached")
