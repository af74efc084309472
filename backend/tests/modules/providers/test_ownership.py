from tests.support.account import get_error, read_json
from tests.support.factories import build_client, build_finalised_session, create_id
from tests.support.teams import add_client, search_ids

LATER = "2027-02-01T00:00:00.000Z"


def list_client_ids(account) -> set[str]:
    return {client["id"] for client in read_json(account.get("/clients"))["items"]}


def test_client_that_a_worker_adds_reaches_the_admin(team, worker):
    client_id = add_client(worker, providerId=team.id)

    assert list_client_ids(team.admin) == {team.admin.client_id, team.client_id, client_id}


def test_worker_lists_the_providers_clients_but_not_the_admins_private_ones(team, worker):
    assert list_client_ids(worker) == {worker.client_id, team.client_id}


def test_outsider_cannot_add_a_client_to_the_provider(team, account):
    response = account.put_client(create_id(), build_client(providerId=team.id))

    assert get_error(response) == (403, "forbidden")


def test_recipients_own_profile_cannot_be_a_providers_client(team, worker):
    response = worker.put_client(create_id(), build_client(providerId=team.id, isSelf=True))

    assert get_error(response) == (422, "invalid_request")


def test_edit_cannot_make_a_private_client_the_providers(team, worker):
    edit = build_client(providerId=team.id, updatedAt=LATER)

    assert "providerId" not in read_json(worker.put_client(worker.client_id, edit))


def test_edit_cannot_make_a_providers_client_private(team, worker):
    client = read_json(worker.put_client(team.client_id, build_client(updatedAt=LATER)))

    assert client["providerId"] == team.id


def test_workers_edit_does_not_archive_a_providers_client(team, worker):
    edit = build_client(name="Peggy Wilson", archived=True, updatedAt=LATER)

    client = read_json(worker.put_client(team.client_id, edit))

    assert (client["name"], client["archived"]) == ("Peggy Wilson", False)


def test_admin_lists_the_providers_sessions_and_no_private_one(team, worker):
    session = worker.save_session(build_finalised_session(worker, clientId=team.client_id))
    worker.save_session(build_finalised_session(worker))

    assert search_ids(team.admin, "provider", workerIds=[worker.id]) == [session["id"]]


def test_upload_cannot_choose_its_provider(team, account):
    account.save_session({**build_finalised_session(account), "providerId": team.id})

    assert search_ids(team.admin, "provider") == []
