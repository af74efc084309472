import csv
import json
from io import BytesIO, StringIO
from zipfile import ZipFile

from tests.support.factories import create_id
from visitseal.modules.exports.tasks import build_export_archive


def put_export(account, export_id=None, **fields):
    body = {"kind": "archive", **fields}
    return account.send("PUT", f"/exports/{export_id or create_id()}", json=body)


def queue_archive(account, **session_filter) -> str:
    return put_export(account, **session_filter).raise_for_status().json()["id"]


def build_archive(account, **session_filter) -> str:
    """Run the worker's task in this process, and return the job's id."""
    export_id = queue_archive(account, **session_filter)
    build_export_archive(export_id)
    return export_id


def list_exports(account):
    return account.get("/exports").json()["items"]


def get_export(account, export_id):
    return next(job for job in list_exports(account) if job["id"] == export_id)


def download_archive(account, export_id):
    return account.get(f"/exports/{export_id}/archive")


def export_entries(account, **session_filter) -> dict[str, bytes]:
    """Build and download an archive, and return its contents by name."""
    response = download_archive(account, build_archive(account, **session_filter))
    with ZipFile(BytesIO(response.raise_for_status().content)) as archive:
        return {name: archive.read(name) for name in archive.namelist()}


def list_manifest_entries(entries):
    return json.loads(entries["manifest.json"])["sessions"]


def read_csv_rows(entries) -> list[dict[str, str]]:
    return list(csv.DictReader(StringIO(entries["sessions.csv"].decode("utf-8-sig"), newline="")))


def backdate_heartbeat(sql, export_id) -> None:
    sql.execute(
        "UPDATE export_jobs SET heartbeat_at = heartbeat_at - interval '3 minutes' WHERE id = %s",
        [export_id],
    )
