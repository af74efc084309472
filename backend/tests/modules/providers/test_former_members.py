import pytest

from tests.support.account import get_error, read_json
from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_finalised_session,
    build_image,
    build_photo,
    edit_session,
    hash_bytes,
)
from tests.support.teams import add_client, search_ids


@pytest.fixture
def build_session(team, worker):
    return lambda **overrides: build_finalised_session(
        worker, **{"clientId": team.client_id, **overrides}
    )


@pytest.fixture
def remove_worker(team, worker, sql):
    def remove(days_ago=0):
        team.remove_worker(worker)
        sql.execute(
            "UPDATE former_members SET left_at = now() - %s * interval '1 day' WHERE user_id = %s",
            (days_ago, worker.id),
        )

    return remove


def test_leaving_takes_away_the_providers_clients_even_those_the_worker_added(team, worker):
    add_client(worker, providerId=team.id)

    worker.post("/provider/leave")

    assert [item["id"] for item in read_json(worker.get("/clients"))["items"]] == [worker.client_id]


def test_provider_keeps_the_sessions_and_files(team, worker, build_session, remove_worker):
    image = worker.save_file(build_image())
    session = worker.save_session(build_session(photos=[build_photo(image)]))

    remove_worker()

    assert team.admin.get(f"/sessions/{session['id']}/files/{hash_bytes(image)}").content == image


def test_former_member_still_reads_what_they_recorded(worker, build_session, remove_worker):
    session = worker.save_session(build_session())

    remove_worker(days_ago=400)

    assert worker.get_problems(session) == []


def test_queued_session_is_accepted_and_flagged(team, worker, build_session, remove_worker):
    remove_worker(days_ago=29)

    session = worker.save_session(build_session())

    assert session["attestation"]["flags"] == ["former_member"]
    assert search_ids(team.admin, "provider", compliance="flagged") == [session["id"]]


def test_queued_client_is_accepted_as_the_providers(team, worker, build_session, remove_worker):
    remove_worker()

    session = worker.save_session(build_session(clientId=add_client(worker, providerId=team.id)))

    assert session["providerId"] == team.id


def test_teammate_records_for_a_client_that_a_former_member_recreated(
    team, worker, remove_worker, create_account
):
    teammate = team.add_worker(create_account())
    remove_worker()
    client_id = add_client(worker, providerId=team.id, archived=True)

    session = teammate.save_session(build_finalised_session(teammate, clientId=client_id))

    assert session["providerId"] == team.id


def test_private_session_is_not_flagged(worker, remove_worker):
    remove_worker()

    assert worker.save_session(build_finalised_session(worker))["attestation"]["flags"] == []


def test_queued_amendment_is_accepted_and_flagged(worker, build_session, remove_worker):
    session = worker.save_session(build_session())
    remove_worker(days_ago=29)

    amended = worker.save_amendment(build_amendment(session))

    assert amended["attestation"]["flags"] == ["former_member"]
    assert worker.get_problems(session) == []


def test_session_is_refused_after_30_days(worker, build_session, remove_worker):
    remove_worker(days_ago=31)

    assert get_error(worker.put_session(build_session())) == (403, "membership_ended")


def test_amendment_is_refused_after_30_days(worker, build_session, remove_worker):
    session = worker.save_session(build_session())
    remove_worker(days_ago=31)

    assert get_error(worker.put_amendment(build_amendment(session))) == (403, "membership_ended")


def test_replays_still_succeed_after_30_days(worker, build_session, remove_worker):
    session = worker.save_session(build_session())
    amendment = build_amendment(session)
    stored = worker.save_amendment(amendment)

    remove_worker(days_ago=31)

    assert worker.save_session(session) == worker.save_amendment(amendment) == stored


def test_active_session_can_be_discarded_after_30_days(team, worker, remove_worker):
    session = worker.save_session(build_active_session(worker, clientId=team.client_id))
    remove_worker(days_ago=31)

    assert worker.save_session(edit_session(session, status="discarded"))["status"] == "discarded"


def test_rejoined_worker_is_not_flagged(team, worker, build_session, remove_worker):
    remove_worker(days_ago=31)

    team.add_worker(worker)

    assert worker.save_session(build_session())["attestation"]["flags"] == []


def test_provider_does_not_follow_a_former_members_name(team, worker, remove_worker):
    worker.send("PATCH", "/me", json={"name": "Priya Sharma"})
    remove_worker()

    worker.send("PATCH", "/me", json={"name": "Priya Raman"})

    assert [item["name"] for item in team.get_details()["formerWorkers"]] == ["Priya Sharma"]
