import pytest

from tests.support.account import get_error
from tests.support.factories import build_finalised_session, build_signature, format_time_from_now
from tests.support.plans import grant_plan


def put_signed_session(worker, client_id, start_offset_hours):
    session = build_finalised_session(
        worker,
        clientId=client_id,
        startAt=format_time_from_now(hours=start_offset_hours),
        endAt=format_time_from_now(hours=start_offset_hours, minutes=30),
        signature=build_signature(),
    )
    return worker.put_session(session)


def test_member_records_paid_evidence_for_a_private_client(worker):
    assert put_signed_session(worker, worker.client_id, 0).status_code == 200


@pytest.mark.parametrize(("start_offset_hours", "expected_status"), [(-2, 200), (0, 402)])
def test_admins_lapse_covers_earlier_sessions(team, worker, start_offset_hours, expected_status):
    grant_plan(team.admin, "provider", format_time_from_now(hours=-1))

    response = put_signed_session(worker, team.client_id, start_offset_hours)

    assert response.status_code == expected_status


def test_admins_pro_plan_does_not_cover_members(team, worker):
    grant_plan(team.admin, "pro")

    assert get_error(put_signed_session(worker, team.client_id, 1)) == (402, "plan_required")


def test_providers_session_recorded_after_removal_is_accepted(team, worker):
    team.remove_worker(worker)

    assert put_signed_session(worker, team.client_id, 1).status_code == 200


@pytest.mark.parametrize(("start_offset_hours", "expected_status"), [(-1, 200), (1, 402)])
def test_removal_ends_private_coverage(team, worker, start_offset_hours, expected_status):
    team.remove_worker(worker)

    response = put_signed_session(worker, worker.client_id, start_offset_hours)

    assert response.status_code == expected_status
