import pytest

from tests.support.account import get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_active_session,
    build_client,
    build_finalised_session,
    create_id,
)

LATER = "2027-01-11T21:00:00.001Z"


def list_clients(account):
    return account.get("/clients").json()["items"]


def delete_client(account, client_id):
    return account.send("DELETE", f"/clients/{client_id}")


def test_saved_client_is_listed_with_every_field(account):
    client_id = create_id()
    client = build_client(
        dob="1941-03-02",
        fundingRef="430123456",
        address="1 Hà Nội St",
        notes="Side gate",
        isSelf=True,
        archived=False,
    )

    account.put_client(client_id, client)

    assert {**client, "id": client_id, "ownerId": account.id} in list_clients(account)


def test_later_write_replaces_the_client(account):
    account.put_client(account.client_id, build_client(address="1 Old St"))

    account.put_client(account.client_id, build_client(name="Maggie", updatedAt=LATER))

    [client] = list_clients(account)
    assert (client["name"], client.get("address")) == ("Maggie", None)


def test_stale_write_returns_the_newer_stored_copy(account):
    newer = account.put_client(account.client_id, build_client(name="Maggie", updatedAt=LATER))

    assert account.put_client(account.client_id, build_client()).json() == newer.json()


def test_simultaneous_first_uploads_all_succeed(account):
    responses = run_concurrently(
        lambda client_id: account.put_client(client_id, build_client()), [create_id()] * 4
    )

    assert {response.status_code for response in responses} == {200}


@pytest.mark.parametrize(
    "overrides",
    [{"name": "  "}, {"name": "a" * 121}, {"fundingType": "cash"}, {"dob": "2027-02-30"}],
)
def test_invalid_client_is_refused(account, overrides):
    response = account.put_client(create_id(), build_client(**overrides))

    assert get_error(response) == (422, "invalid_request")


def test_list_omits_other_accounts_clients(account, other_account):
    assert [client["id"] for client in list_clients(account)] == [account.client_id]


def test_another_accounts_client_cannot_be_overwritten(account, other_account):
    response = other_account.put_client(account.client_id, build_client(updatedAt=LATER))

    assert get_error(response) == (403, "forbidden")


def test_another_accounts_client_cannot_be_deleted(account, other_account):
    assert get_error(delete_client(other_account, account.client_id)) == (403, "forbidden")


def test_client_with_only_discarded_sessions_is_deleted(account):
    account.save_session(build_active_session(account, status="discarded"))

    delete_client(account, account.client_id)

    assert list_clients(account) == []


def test_deleting_an_unknown_client_succeeds(account):
    assert delete_client(account, create_id()).status_code == 204


@pytest.fixture
def archived_client(account):
    account.save_session(build_finalised_session(account))
    delete_client(account, account.client_id)
    [client] = list_clients(account)
    return client


def test_client_with_sessions_is_archived(archived_client):
    assert archived_client["archived"]


def test_archived_client_accepts_sessions(account, archived_client):
    assert account.put_session(build_finalised_session(account)).status_code == 200


def test_replayed_edit_does_not_restore_an_archived_client(account, archived_client):
    assert account.put_client(account.client_id, build_client()).json()["archived"]


def test_later_edit_restores_an_archived_client(account, archived_client):
    response = account.put_client(account.client_id, build_client(updatedAt=LATER))

    assert not response.json()["archived"]


def test_session_verifies_once_its_deleted_client_is_sent_again(account):
    session = build_finalised_session(account)
    delete_client(account, account.client_id)
    assert get_error(account.put_session(session)) == (409, "client_missing")

    account.put_client(account.client_id, build_client())
    account.save_session(session)

    assert account.get_session(session["id"])["integrity"]["isIntact"]
