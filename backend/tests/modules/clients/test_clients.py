import pytest

from tests.support.account import get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_client,
    create_id,
)

LATER = "2027-01-11T21:00:00.001Z"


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

    assert {**client, "id": client_id, "ownerId": account.id} in account.list_clients()


def test_later_write_replaces_the_client(account):
    account.put_client(account.client_id, build_client(address="1 Old St"))

    account.put_client(account.client_id, build_client(name="Maggie", updatedAt=LATER))

    [client] = account.list_clients()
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
    assert [client["id"] for client in account.list_clients()] == [account.client_id]


def test_another_accounts_client_cannot_be_overwritten(account, other_account):
    response = other_account.put_client(account.client_id, build_client(updatedAt=LATER))

    assert get_error(response) == (403, "forbidden")
