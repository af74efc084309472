"""These tests walk the schema and the storage directory, so they also cover a new table."""

import secrets

import pytest

from tests.support.account import read_json
from tests.support.archives import build_archive
from tests.support.complete_session import build_complete_session
from tests.support.deletion import (
    backdate_request,
    delete_account,
    get_deletion_status,
    request_deletion,
    sign_in_again,
)
from tests.support.factories import (
    build_active_session,
    build_amendment,
    build_finalised_session,
    build_image,
    build_pdf,
    build_photo,
    create_email,
    hash_bytes,
)
from tests.support.incidents import save_incident, search_incidents
from tests.support.plans import grant_plan
from tests.support.snapshots import find_mentions, read_tables
from tests.support.teams import Team, add_client, invite_viewer, share_client
from visitseal.modules.deletion.tasks import purge_due_accounts, send_deletion_notices
from visitseal.modules.exports.storage import ArchiveStorage

# Any other table must get a row from `populate_account`, and lose it in the purge.
TABLES_WITHOUT_ACCOUNT_DATA = {
    "alembic_version",
    "apple_notifications",
    "sync_epoch",
    # Only hashes
    "purged_accounts",
    "rate_limits",
}


def create_image() -> bytes:
    return build_image(comment=secrets.token_hex())


def record_photo_session(account, client_id=None, image=None):
    photo = build_photo(account.save_file(image or create_image()))
    client_id = client_id or account.client_id
    return account.save_session(
        build_finalised_session(account, clientId=client_id, photos=[photo])
    )


def record_private_work(account) -> None:
    image, pdf = account.save_file(create_image()), account.save_file(build_pdf())
    session = account.save_session(build_complete_session(account, image, pdf))
    account.save_amendment(build_amendment(session))
    save_incident(account, session)
    account.save_session(build_active_session(account))
    account.delete_client(add_client(account))
    account.save_file(create_image())
    build_archive(account)


def populate_account(team, former_worker, viewer, owner, mailbox) -> None:
    """Give the admin, whose deletion is then pending, a row in every table."""
    admin = team.admin
    record_private_work(admin)
    save_incident(admin, record_photo_session(admin, team.client_id))
    team.remove_worker(team.add_worker(former_worker))
    request_deletion(admin)
    send_deletion_notices()
    sign_in_again(admin, mailbox)
    share_client(admin, viewer)
    invite_viewer(owner, admin.email).raise_for_status()
    team.invite_worker(create_email()).raise_for_status()
    admin.api.post("/auth/request-code", json={"email": admin.email}).raise_for_status()


def test_purge_restores_server_to_its_state_before_account(
    sql, create_account, owner, viewer, mailbox, read_snapshot
):
    purge_due_accounts()
    record_private_work(owner)
    former_worker = create_account()
    initial = read_snapshot()
    team = Team(create_account())
    populate_account(team, former_worker, viewer, owner, mailbox)
    populated_tables = {name for name, _ in read_snapshot() - initial}
    backdate_request(sql, team.admin, days=14)

    purge_due_accounts()

    assert set(read_tables(sql)) - populated_tables <= TABLES_WITHOUT_ACCOUNT_DATA
    final = read_snapshot()
    assert {
        entry for entry in final ^ initial if entry[0] not in TABLES_WITHOUT_ACCOUNT_DATA
    } == set()
    assert find_mentions(final, team.admin.id, team.admin.email, team.id) == set()


def test_purge_of_worker_keeps_only_records_of_provider(sql, team, worker, read_snapshot):
    session = record_photo_session(worker, team.client_id)
    worker.save_amendment(build_amendment(session))
    provider_records = find_mentions(
        read_snapshot(), session["id"], session["photos"][0]["storageKey"]
    )
    record_private_work(worker)

    delete_account(sql, worker)

    snapshot = read_snapshot()
    remainder = find_mentions(snapshot, worker.id, worker.email) - provider_records
    assert provider_records <= snapshot
    # The name on the dashboard, and the directory of the photo
    assert sorted(name for name, _ in remainder) == ["former_members", "storage"]


def test_session_of_provider_verifies_after_purge_of_its_worker(api, sql, team, worker):
    image = create_image()
    session = record_photo_session(worker, team.client_id, image)
    record_photo_session(worker, image=image)

    delete_account(sql, worker)

    assert team.admin.get_problems(session) == []
    assert team.admin.get(f"/sessions/{session['id']}/files/{hash_bytes(image)}").content == image
    assert "<h1>Verified</h1>" in api.get("/verify/{id}/{contentHash}".format_map(session)).text


def test_incident_of_provider_remains_after_purge_of_its_worker(sql, team, worker):
    incident = save_incident(worker, record_photo_session(worker, team.client_id))

    delete_account(sql, worker)

    assert search_incidents(team.admin, "provider")["items"] == [incident]


def test_purge_of_worker_without_provider_sessions_leaves_nothing(sql, worker, read_snapshot):
    record_private_work(worker)

    delete_account(sql, worker)

    assert find_mentions(read_snapshot(), worker.id, worker.email, worker.client_id) == set()


def test_purge_removes_invitations_to_address(sql, team, viewer):
    team.invite_worker(viewer.email).raise_for_status()

    delete_account(sql, viewer)

    assert team.get_details()["invitations"] == []


def test_purge_of_admin_removes_sessions_and_files_of_workers(sql, team, worker, read_snapshot):
    session = record_photo_session(worker, team.client_id)

    delete_account(sql, team.admin)

    storage_key = session["photos"][0]["storageKey"]
    assert find_mentions(read_snapshot(), team.id, session["id"], storage_key) == set()


def test_purge_of_admin_keeps_private_work_of_workers(sql, team, worker):
    grant_plan(worker, "pro")
    image = create_image()
    record_photo_session(worker, team.client_id, image)
    private_session = record_photo_session(worker, image=image)

    delete_account(sql, team.admin)

    assert worker.get_problems(private_session) == []


def test_purge_of_admin_ends_membership_of_workers(sql, team, worker):
    delete_account(sql, team.admin)

    assert "provider" not in read_json(worker.get("/me"))


def test_purge_of_admin_removes_remainder_of_purged_worker(sql, team, worker, read_snapshot):
    record_photo_session(worker, team.client_id)
    delete_account(sql, worker)

    delete_account(sql, team.admin)

    assert find_mentions(read_snapshot(), worker.id) == set()


@pytest.fixture
def interrupt_purge(monkeypatch):
    """Make the last step of an account's purge fail, until `monkeypatch.undo()`."""
    delete_user_archives = ArchiveStorage.delete_user_archives

    def interrupt(account):
        def delete_or_fail(archives, user_id):
            if str(user_id) == account.id:
                raise OSError("Input/output error")
            delete_user_archives(archives, user_id)

        monkeypatch.setattr(ArchiveStorage, "delete_user_archives", delete_or_fail)

    return interrupt


def test_interrupted_purge_completes_in_next_run(
    sql, owner, interrupt_purge, monkeypatch, read_snapshot
):
    record_private_work(owner)
    interrupt_purge(owner)
    delete_account(sql, owner)
    monkeypatch.undo()

    purge_due_accounts()

    assert find_mentions(read_snapshot(), owner.id) == set()


def test_failed_purge_does_not_delay_other_accounts(sql, owner, viewer, interrupt_purge):
    interrupt_purge(owner)
    delete_account(sql, owner)

    delete_account(sql, viewer)

    assert (get_deletion_status(owner), get_deletion_status(viewer)) == ("pending", "purged")
