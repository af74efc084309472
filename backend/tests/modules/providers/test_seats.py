from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

import pytest
from sqlalchemy import text

from tests.support.account import get_error, read_json
from tests.support.concurrency import count_blocked_connections, run_concurrently, wait_until
from tests.support.factories import create_email
from tests.support.teams import Team
from visitseal.modules.providers.invitations import accept_invitation
from visitseal.modules.users.repository import find_user_by_email

SEAT_LIMIT_ERROR = (409, "seat_limit_reached")


def invite_workers(team, count: int):
    return [read_json(team.invite_worker(create_email())) for _ in range(count)]


def answer_invitation(account, invitation, answer: str):
    return account.post(f"/invitations/{invitation['id']}/{answer}")


def cancel_invitation(team, invitation):
    return team.admin.send("DELETE", f"/provider/invitations/{invitation['id']}")


@pytest.fixture
def account(free_account):
    return free_account


@pytest.fixture
def invitation(team, account):
    return read_json(team.invite_worker(account.email))


def test_sixth_worker_is_refused(team, create_account):
    for _ in range(5):
        team.add_worker(create_account())

    assert get_error(team.invite_worker(create_email())) == SEAT_LIMIT_ERROR


def test_pending_invitations_take_seats(team, worker):
    invite_workers(team, 4)

    assert get_error(team.invite_worker(create_email())) == SEAT_LIMIT_ERROR


def test_simultaneous_invitations_for_the_fifth_seat_admit_one(api, sql, team):
    invite_workers(team, 4)

    with ThreadPoolExecutor() as executor, api.app.state.database.begin() as db:
        # Lets both requests count the seats, and neither insert, until both have started.
        db.execute(text("LOCK provider_invitations IN SHARE MODE"))
        responses = executor.map(team.invite_worker, [create_email(), create_email()])
        wait_until(lambda: count_blocked_connections(sql) == 2)

    assert sorted(map(get_error, responses)) == [(200, None), SEAT_LIMIT_ERROR]


def test_acceptance_during_an_invitation_frees_no_seat(api, sql, team, account, invitation):
    invite_workers(team, 4)

    with ThreadPoolExecutor() as executor, api.app.state.database.begin() as db:
        accept_invitation(db, find_user_by_email(db, account.email), UUID(invitation["id"]))
        # Makes the acceptance commit between a count of the workers and one of the invitations.
        db.execute(text("LOCK provider_invitations"))
        response = executor.submit(team.invite_worker, create_email())
        wait_until(lambda: count_blocked_connections(sql) == 1)

    assert get_error(response.result()) == SEAT_LIMIT_ERROR


def test_resending_an_invitation_takes_no_second_seat(team):
    first, *_ = invite_workers(team, 5)

    assert read_json(team.invite_worker(first["email"]))["id"] == first["id"]


def test_declining_frees_the_seat(team, account, invitation):
    answer_invitation(account, invitation, "decline")

    details = team.get_details()
    assert details["workers"] == details["invitations"] == []


def test_invitation_alone_makes_nobody_a_member(account, invitation):
    profile = read_json(account.get("/me"))

    assert [item["id"] for item in profile["invitations"]] == [invitation["id"]]
    assert (profile.get("provider"), profile["plan"]) == (None, "free")


def test_cancelled_invitation_cannot_be_accepted(team, account, invitation):
    cancel_invitation(team, invitation)

    assert get_error(answer_invitation(account, invitation, "accept")) == (404, "not_found")


def test_current_worker_cannot_be_invited(team, worker):
    assert get_error(team.invite_worker(worker.email)) == (409, "already_member")


def test_invitation_does_not_reveal_another_providers_worker(worker, create_account):
    other_team = Team(create_account())

    assert other_team.invite_worker(worker.email).status_code == 200


def test_simultaneous_acceptances_join_one_provider(account, invitation, create_account):
    invitations = [invitation, read_json(Team(create_account()).invite_worker(account.email))]

    responses = run_concurrently(
        lambda item: answer_invitation(account, item, "accept"), invitations
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(read_json(account.get("/me"))["invitations"]) == 1
