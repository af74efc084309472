import pytest

from tests.support.account import get_error, read_json
from tests.support.claims import ENTERED_LATER, NO_SHOW
from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_finalised_session,
    edit_session,
)
from tests.support.plans import LAPSED_AT, grant_plan
from tests.support.teams import add_client, revoke_share, search_ids, share_client


def list_shared_clients(viewer):
    return read_json(viewer.get("/shared-clients"))["items"]


def save_year_of_sessions(owner) -> list[str]:
    times = [f"2026-{month:02}-15T01:00:00.000Z" for month in range(12, 0, -1)]
    sessions = [build_finalised_session(owner, startAt=time, endAt=time) for time in times]
    return [owner.save_session(session)["id"] for session in sessions]


def test_viewer_sees_the_sessions_from_before_the_invitation(owner, viewer):
    session_ids = save_year_of_sessions(owner)

    share_client(owner, viewer)

    assert search_ids(viewer, "shared") == session_ids


def test_revoked_viewer_is_refused_on_the_next_fetch(owner, viewer):
    session_id = save_year_of_sessions(owner)[0]
    share = share_client(owner, viewer)

    revoke_share(owner, share)

    search = viewer.post("/sessions/search", scope="shared", clientIds=[owner.client_id])
    assert (
        get_error(search) == get_error(viewer.get(f"/sessions/{session_id}")) == (403, "forbidden")
    )
    assert search_ids(viewer, "shared") == list_shared_clients(viewer) == []


def test_shared_client_omits_birth_date_address_and_notes(owner, viewer):
    owner.send("PATCH", "/me", json={"name": "Priya Sharma"})
    client_id = add_client(owner, dob="1941-03-02", address="1 Gum St", notes="Key safe 1234")
    owner.save_session(build_finalised_session(owner, clientId=client_id))

    share = share_client(owner, viewer, client_id)

    assert list_shared_clients(viewer) == [
        {
            "id": client_id,
            "name": "Margaret Wilson",
            "fundingType": "ndis",
            "archived": False,
            "role": "family",
            "sharedByName": "Priya Sharma",
            "sharedAt": share["createdAt"],
            "lastSessionDate": "2027-01-12",
            "isLastSessionEnteredLater": False,
        }
    ]


def test_last_session_date_ignores_no_shows_and_voided_sessions(owner, viewer):
    owner.save_session(build_finalised_session(owner, noShow=NO_SHOW))
    voided = owner.save_session(build_finalised_session(owner))
    owner.save_amendment(build_amendment(voided, field="void", newValue="true"))

    share_client(owner, viewer)

    assert "lastSessionDate" not in list_shared_clients(viewer)[0]


@pytest.mark.parametrize(
    ("start_at", "expected"),
    [("2027-01-11T21:00:00.000Z", False), ("2027-01-11T23:00:00.000Z", True)],
)
def test_entered_later_describes_the_session_that_started_last(owner, viewer, start_at, expected):
    owner.save_session(build_finalised_session(owner, startAt="2027-01-11T22:00:00.000Z"))
    owner.save_session(build_finalised_session(owner, startAt=start_at, enteredLater=ENTERED_LATER))

    share_client(owner, viewer)

    assert list_shared_clients(viewer)[0]["isLastSessionEnteredLater"] is expected


def test_viewer_lists_clients_across_owners_and_providers(owner, team, viewer):
    share_client(owner, viewer)
    share_client(team.admin, viewer, team.client_id)

    provider_names = {item["id"]: item.get("providerName") for item in list_shared_clients(viewer)}

    assert provider_names == {owner.client_id: None, team.client_id: "Banksia Supports"}


def test_totals_leave_out_the_workers_other_clients(owner, viewer):
    share_client(owner, viewer)
    owner.save_session(build_finalised_session(owner, clientId=add_client(owner)))

    totals = read_json(viewer.post("/sessions/totals", scope="shared", workerIds=[owner.id]))

    assert totals["matchCount"] == 0


def test_viewer_cannot_record_for_the_client(owner, viewer):
    share_client(owner, viewer)

    response = viewer.put_session(build_active_session(viewer, clientId=owner.client_id))

    assert get_error(response) == (403, "forbidden")


def test_viewer_cannot_read_a_discarded_session(owner, viewer):
    share_client(owner, viewer)
    session = owner.save_session(build_active_session(owner))

    owner.save_session(edit_session(session, status="discarded"))

    assert get_error(viewer.get(f"/sessions/{session['id']}")) == (403, "forbidden")


def test_viewer_is_told_that_a_session_was_discarded(owner, viewer):
    share_client(owner, viewer)

    session = owner.save_session(build_active_session(owner, status="discarded"))

    assert viewer.get(f"/sessions/{session['id']}").json()["details"] == {"isDiscarded": True}


def test_revoked_viewer_is_not_told_that_a_session_was_discarded(owner, viewer):
    revoke_share(owner, share_client(owner, viewer))

    session = owner.save_session(build_active_session(owner, status="discarded"))

    assert "details" not in viewer.get(f"/sessions/{session['id']}").json()


def test_viewer_keeps_reading_after_the_owners_plan_lapses(owner, viewer):
    share_client(owner, viewer)
    session = owner.save_session(build_finalised_session(owner))

    grant_plan(owner, "pro", LAPSED_AT)

    assert search_ids(viewer, "shared") == [session["id"]]


def test_share_does_not_pass_to_a_new_client_with_a_deleted_clients_id(
    owner, viewer, other_account
):
    share_client(owner, viewer)
    client = read_json(owner.get("/clients"))["items"][0]
    owner.delete_client(client["id"])

    read_json(other_account.put_client(client["id"], client))

    assert list_shared_clients(viewer) == []
