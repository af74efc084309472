import os

from tests.support.archives import backdate_heartbeat, get_export, queue_archive
from tests.support.concurrency import wait_until
from tests.support.factories import build_finalised_session, build_image, build_photo, hash_bytes
from tests.support.processes import START_TIMEOUT_SECONDS, WORKER_ARGUMENTS, run_module
from visitseal.modules.verification.archive import verify_archive


def test_job_of_a_killed_worker_ends_in_one_complete_archive(
    api, account, sql, storage, list_archive_files, tmp_path
):
    image = account.save_file(build_image())
    account.save_session(build_finalised_session(account, startAt="2027-01-11T21:00:00.000Z"))
    account.save_session(build_finalised_session(account, photos=[build_photo(image)]))
    # Reading a named pipe blocks, which holds the worker at the second session.
    photo_path = storage.get_path(account.id, hash_bytes(image))
    photo_path.unlink()
    os.mkfifo(photo_path)
    api.app.state.celery_app.control.purge()
    export_id = queue_archive(account)
    with run_module(tmp_path / "worker.log", *WORKER_ARGUMENTS):
        wait_until(list_archive_files, START_TIMEOUT_SECONDS)
    photo_path.unlink()
    photo_path.write_bytes(image)
    assert get_export(account, export_id)["status"] == "running"

    backdate_heartbeat(sql, export_id)
    api.app.state.celery_app.send_task("requeue_stalled_exports")
    with run_module(tmp_path / "worker.log", *WORKER_ARGUMENTS):
        wait_until(
            lambda: get_export(account, export_id)["status"] == "ready", START_TIMEOUT_SECONDS
        )

    [path] = list_archive_files()
    report = verify_archive(path, list(api.app.state.keyring.public_keys.values()))
    assert (report.problems, len(report.signature.session_ids)) == ([], 2)
