import pytest
from sqlalchemy import select

from tests.support.factories import (
    build_amendment,
    build_client,
    build_finalised_session,
    create_id,
)
from visitseal.modules.sessions.filters import SessionFilter, build_filter_condition
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.users.models import UserRow


@pytest.fixture
def list_matches(api, account):
    def list_matching_ids(**fields):
        with api.app.state.database.begin() as db:
            user = db.get_one(UserRow, account.id)
            condition = build_filter_condition(user, SessionFilter(**fields))
            return [str(match) for match in db.scalars(select(SessionRow.id).where(condition))]

    return list_matching_ids


@pytest.mark.parametrize(
    ("dates", "is_match"),
    [
        ({"fromDate": "2027-01-12", "toDate": "2027-01-12"}, True),
        ({"toDate": "2027-01-11"}, False),
        ({"fromDate": "2027-01-13"}, False),
    ],
)
def test_dates_are_inclusive_and_local(account, list_matches, dates, is_match):
    account.save_session(build_finalised_session(account, startAt="2027-01-11T22:00:00.000Z"))

    assert bool(list_matches(**dates)) is is_match


def test_dates_follow_an_amended_start(account, list_matches):
    session = account.save_session(build_finalised_session(account))
    start_at = "2027-01-11T23:00:00.000+11:00"
    account.save_amendment(build_amendment(session, field="startAt", newValue=start_at))

    assert list_matches(toDate="2027-01-11") == [session["id"]]


def test_client_ids_select_only_their_sessions(account, list_matches):
    client_id = create_id()
    account.put_client(client_id, build_client())
    account.save_session(build_finalised_session(account))
    session = account.save_session(build_finalised_session(account, clientId=client_id))

    assert list_matches(clientIds=[client_id]) == [session["id"]]


def test_session_ids_select_only_those_sessions(account, list_matches):
    account.save_session(build_finalised_session(account))
    session = account.save_session(build_finalised_session(account))

    assert list_matches(sessionIds=[session["id"]]) == [session["id"]]


def test_worker_ids_leave_out_other_workers(account, list_matches):
    account.save_session(build_finalised_session(account))

    assert list_matches(workerIds=[create_id()]) == []


def test_funding_type_is_the_one_that_the_session_records(account, list_matches):
    client = {"name": "Margaret Wilson", "fundingType": "private"}
    account.save_session(build_finalised_session(account))
    session = account.save_session(build_finalised_session(account, client=client))

    assert list_matches(fundingType="private") == [session["id"]]


@pytest.mark.parametrize("scope", ["own", "shared", "provider"])
def test_no_scope_reaches_another_account(other_account, list_matches, scope):
    other_account.save_session(build_finalised_session(other_account))

    assert list_matches(scope=scope, workerIds=[other_account.id]) == []


@pytest.mark.parametrize("scope", ["shared", "provider"])
def test_private_sessions_are_only_in_the_own_scope(account, list_matches, scope):
    account.save_session(build_finalised_session(account))

    assert list_matches(scope=scope) == []
