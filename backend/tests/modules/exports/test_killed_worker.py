import os
import subprocess
import sys
from contextlib import contextmanager

from tests.support.archives import backdate_heartbeat, get_export, queue_archive
from tests.support.concurrency import wait_until
from tests.support.factories import build_finalised_session, build_image, build_photo, hash_bytes
from visitseal.modules.verification.archive import verify_archive

WORKER_COMMAND = [sys.executable, "-m", "celery", "-A", "visitseal.worker", "worker", "-P", "solo"]
TIMEOUT_SECONDS = 60


@contextmanager
def run_worker_until_killed():
    with subprocess.Popen(WORKER_COMMAND, stdout=subprocess.DEVNULL) as worker:
        try:
            yield
        finally:
            worker.kill()


def test_job_of_a_killed_worker_ends_in_one_complete_archive(
    api, account, sql, storage, list_archive_files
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
    with run_worker_until_killed():
        wait_until(list_archive_files, TIMEOUT_SECONDS)
    photo_path.unlink()
    photo_path.write_bytes(image)
    assert get_export(account, export_id)["status"] == "running"

    backdate_heartbeat(sql, export_id)
    api.app.state.celery_app.send_task("requeue_stalled_exports")
    with run_worker_until_killed():
        wait_until(lambda: get_export(account, export_id)["status"] == "ready", TIMEOUT_SECONDS)

    [path] = list_archive_files()
    report = verify_archive(path, list(api.app.state.keyring.public_keys.values()))
    assert (report.problems, len(report.signature.session_ids)) == ([], 2)
