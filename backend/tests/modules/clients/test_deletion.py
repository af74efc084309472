from functools import partial
from operator import call

import pytest

from tests.support.account import get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_active_session,
    build_client,
    build_finalised_session,
    create_id,
)
from tests.support.snapshots import find_mentions, take_snapshot

BEFORE_DELETION = "2027-01-11T21:30:00.000Z"
DELETED_AT = "2027-01-11T22:00:00.000Z"
AFTER_DELETION = "2027-01-11T22:00:00.001Z"


def list_client_ids(account) -> list[str]:
    return [client["id"] for client in account.list_clients()]


def test_another_accounts_client_cannot_be_deleted(account, other_account):
    assert get_error(other_account.delete_client(account.client_id)) == (403, "forbidden")


def test_client_with_only_discarded_sessions_is_deleted(account):
    account.save_session(build_active_session(account, status="discarded"))

    account.delete_client(account.client_id)

    assert account.list_clients() == []


def test_deletion_yields_to_a_later_edit(account):
    account.put_client(account.client_id, build_client(updatedAt=AFTER_DELETION))

    account.delete_client(account.client_id, DELETED_AT)

    assert list_client_ids(account) == [account.client_id]


@pytest.mark.parametrize("updated_at", [BEFORE_DELETION, DELETED_AT])
def test_delayed_upload_does_not_recreate_a_deleted_client(account, updated_at):
    account.delete_client(account.client_id, DELETED_AT)

    response = account.put_client(account.client_id, build_client(updatedAt=updated_at))

    assert get_error(response) == (410, "client_deleted")
    assert account.list_clients() == []


def test_replayed_older_deletion_keeps_the_later_tombstone(account):
    account.delete_client(account.client_id, DELETED_AT)
    account.delete_client(account.client_id, BEFORE_DELETION)

    response = account.put_client(account.client_id, build_client(updatedAt=DELETED_AT))

    assert get_error(response) == (410, "client_deleted")


def test_first_upload_that_arrives_after_the_deletion_is_refused(account):
    client_id = create_id()
    account.delete_client(client_id).raise_for_status()

    assert get_error(account.put_client(client_id, build_client())) == (410, "client_deleted")


def test_simultaneous_first_upload_and_deletion_leave_no_client(account):
    for _ in range(10):
        client_id = create_id()
        upload = partial(account.put_client, client_id, build_client())
        deletion = partial(account.delete_client, client_id)

        run_concurrently(call, [upload, deletion])

    assert list_client_ids(account) == [account.client_id]


def test_members_delayed_upload_does_not_recreate_a_providers_client(team, worker):
    team.admin.delete_client(team.client_id)

    response = worker.put_client(team.client_id, build_client(providerId=team.id))

    assert get_error(response) == (410, "client_deleted")


def test_tombstone_does_not_block_another_account(account, other_account):
    client_id = create_id()
    other_account.delete_client(client_id)

    assert account.put_client(client_id, build_client()).status_code == 200


def test_deleted_client_leaves_no_details(api, sql, account):
    secret = create_id()
    details = dict.fromkeys(["name", "fundingRef", "address", "notes"], secret)
    account.put_client(account.client_id, build_client(**details)).raise_for_status()

    account.delete_client(account.client_id)

    snapshot = take_snapshot(sql, api.app.state.settings.storage_directory)
    assert find_mentions(snapshot, secret) == set()


def test_session_verifies_once_its_deleted_client_is_sent_with_a_later_time(account):
    session = build_finalised_session(account)
    account.delete_client(account.client_id, DELETED_AT)
    assert get_error(account.put_session(session)) == (409, "client_missing")

    account.put_client(account.client_id, build_client(updatedAt=AFTER_DELETION))
    account.save_session(session)

    assert account.get_session(session["id"])["integrity"]["isIntact"]


@pytest.fixture
def archived_client(account):
    account.save_session(build_finalised_session(account))
    account.delete_client(account.client_id, DELETED_AT)
    [client] = account.list_clients()
    return client


def test_client_with_sessions_is_archived(archived_client):
    assert archived_client["archived"]


def test_archived_client_accepts_sessions(account, archived_client):
    assert account.put_session(build_finalised_session(account)).status_code == 200


@pytest.mark.parametrize(
    ("updated_at", "is_archived"), [(BEFORE_DELETION, True), (AFTER_DELETION, False)]
)
def test_only_a_later_edit_restores_an_archived_client(
    account, archived_client, updated_at, is_archived
):
    response = account.put_client(account.client_id, build_client(updatedAt=updated_at))

    assert response.json()["archived"] is is_archived
