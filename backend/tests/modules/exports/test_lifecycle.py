import errno
from datetime import datetime, timedelta

import pytest

from tests.support.account import get_error
from tests.support.archives import (
    backdate_heartbeat,
    build_archive,
    download_archive,
    get_export,
    queue_archive,
)
from tests.support.factories import build_finalised_session
from visitseal.modules.exports import attempts, tasks
from visitseal.modules.exports.archive_writer import ArchiveWriter
from visitseal.modules.exports.maintenance import MAX_ATTEMPT_COUNT, reset_stalled_jobs


@pytest.fixture
def run_with_hook(account, monkeypatch):
    """Run a job of two sessions, calling `hook(export_id)` before each one is written."""
    for _ in range(2):
        account.save_session(build_finalised_session(account))
    export_id = queue_archive(account)
    add_session = ArchiveWriter.add_session
    monkeypatch.setattr(attempts, "HEARTBEAT_INTERVAL_SECONDS", 0)

    def run(hook):
        def add_session_after_hook(writer, session):
            hook(export_id)
            add_session(writer, session)

        monkeypatch.setattr(ArchiveWriter, "add_session", add_session_after_hook)
        tasks.build_export_archive(export_id)
        return get_export(account, export_id)

    return run


@pytest.fixture
def list_reset_ids(api):
    def reset_jobs():
        with api.app.state.database.begin() as db:
            return [str(job_id) for job_id in reset_stalled_jobs(db)]

    return reset_jobs


@pytest.fixture
def expired_id(account, sql):
    export_id = build_archive(account)
    sql.execute(
        "UPDATE export_jobs SET expires_at = expires_at - interval '169 hours' WHERE id = %s",
        [export_id],
    )
    return export_id


def test_running_job_reports_its_progress(account, run_with_hook):
    jobs = []

    run_with_hook(lambda export_id: jobs.append(get_export(account, export_id)))

    progress = [(job["status"], job["completedCount"], job["sessionCount"]) for job in jobs]
    assert progress == [("running", 0, 2), ("running", 1, 2)]


def test_cancelling_a_running_job_deletes_its_file(account, run_with_hook, list_archive_files):
    job = run_with_hook(lambda export_id: account.post(f"/exports/{export_id}/cancel"))

    assert (job["status"], list_archive_files()) == ("cancelled", [])


def test_superseded_attempt_cannot_complete_the_job(sql, run_with_hook, list_archive_files):
    statement = "UPDATE export_jobs SET attempt_number = 2 WHERE id = %s"

    job = run_with_hook(lambda export_id: sql.execute(statement, [export_id]))

    assert (job["status"], list_archive_files()) == ("running", [])


def test_full_disk_fails_the_job_and_leaves_no_file(account, run_with_hook, list_archive_files):
    def raise_disk_full(_export_id):
        raise OSError(errno.ENOSPC, "No space left on device")

    with pytest.raises(OSError, match="No space"):
        run_with_hook(raise_disk_full)

    [job] = account.get("/exports").json()["items"]
    assert (job["status"], list_archive_files()) == ("failed", [])


def test_duplicate_message_does_not_change_a_ready_job(account):
    export_id = build_archive(account)
    job = get_export(account, export_id)

    tasks.build_export_archive(export_id)

    assert get_export(account, export_id) == job


def test_only_a_job_without_a_recent_heartbeat_is_sent_again(account, sql, list_reset_ids):
    ready_id, stalled_id, recent_id = (
        create(account) for create in (build_archive, queue_archive, queue_archive)
    )
    backdate_heartbeat(sql, ready_id)
    backdate_heartbeat(sql, stalled_id)

    assert {ready_id, stalled_id, recent_id} & set(list_reset_ids()) == {stalled_id}


def test_job_that_keeps_stalling_fails(api, account, sql, list_reset_ids):
    export_id = queue_archive(account)
    statuses = []

    for _ in range(MAX_ATTEMPT_COUNT):
        attempts.start_attempt(api.app.state.database, export_id)
        backdate_heartbeat(sql, export_id)
        list_reset_ids()
        statuses.append(get_export(account, export_id)["status"])

    assert statuses == ["queued", "queued", "failed"]


def test_archive_expires_after_seven_days(account):
    job = get_export(account, build_archive(account))

    lifetime = datetime.fromisoformat(job["expiresAt"]) - datetime.fromisoformat(job["createdAt"])

    assert timedelta(days=7) <= lifetime < timedelta(days=7, minutes=1)


def test_expired_archive_is_refused_before_it_is_deleted(account, expired_id):
    assert get_export(account, expired_id)["status"] == "expired"
    assert get_error(download_archive(account, expired_id)) == (410, "export_expired")


@pytest.mark.usefixtures("expired_id")
def test_clean_up_deletes_only_expired_archives(account, list_archive_files):
    current_id = build_archive(account)

    tasks.delete_obsolete_archives()

    assert [path.name for path in list_archive_files()] == [f"{current_id}.1.zip"]


def test_clean_up_keeps_the_file_of_a_running_job(account, run_with_hook):
    job = run_with_hook(lambda _export_id: tasks.delete_obsolete_archives())

    assert download_archive(account, job["id"]).status_code == 200


def test_clean_up_deletes_only_consumed_messages(account, sql):
    consumed_id, pending_id = queue_archive(account), queue_archive(account)
    sql.execute("UPDATE kombu_message SET visible = false WHERE payload ~ %s", [consumed_id])

    tasks.delete_consumed_messages()

    [payloads] = sql.execute("SELECT string_agg(payload, '') FROM kombu_message").fetchone()
    assert (consumed_id in payloads, pending_id in payloads) == (False, True)
