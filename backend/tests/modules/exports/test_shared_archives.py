import json

from tests.support.archives import export_entries, list_manifest_entries
from tests.support.factories import build_finalised_session, build_image, build_photo
from tests.support.plans import grant_plan
from tests.support.teams import Team, add_client, share_client


def test_viewer_gets_only_the_shared_clients_sessions_and_files(account, other_account):
    share_client(account, other_account)
    image = account.save_file(build_image())
    shared = account.save_session(build_finalised_session(account, photos=[build_photo(image)]))
    account.save_session(build_finalised_session(account, clientId=add_client(account)))

    entries = export_entries(other_account, scope="shared")

    assert [entry["sessionId"] for entry in list_manifest_entries(entries)] == [shared["id"]]
    assert image in entries.values()


def test_admin_gets_no_private_session_of_a_worker(account, other_account):
    team = Team(other_account)
    team.add_worker(account)
    session = account.save_session(build_finalised_session(account, clientId=team.client_id))
    account.save_session(build_finalised_session(account))

    manifest_entries = list_manifest_entries(export_entries(team.admin, scope="provider"))

    assert [entry["sessionId"] for entry in manifest_entries] == [session["id"]]


def test_archive_of_chosen_workers_holds_only_their_sessions(account, other_account):
    team = Team(other_account)
    team.add_worker(account)
    session = account.save_session(build_finalised_session(account, clientId=team.client_id))
    team.admin.save_session(build_finalised_session(team.admin, clientId=team.client_id))

    entries = export_entries(team.admin, scope="provider", workerIds=[session["workerId"]])

    assert [entry["sessionId"] for entry in list_manifest_entries(entries)] == [session["id"]]


def test_admin_whose_plan_ended_still_gets_the_providers_archive(account, other_account):
    team = Team(other_account)
    team.add_worker(account)
    session = account.save_session(build_finalised_session(account, clientId=team.client_id))
    grant_plan(team.admin, "free")

    entries = export_entries(team.admin, scope="provider")

    assert [entry["sessionId"] for entry in list_manifest_entries(entries)] == [session["id"]]


def test_workers_account_data_leaves_out_the_providers_clients(account, other_account):
    Team(other_account).add_worker(account)

    clients = json.loads(export_entries(account)["account.json"])["clients"]

    assert [client["id"] for client in clients] == [account.client_id]
