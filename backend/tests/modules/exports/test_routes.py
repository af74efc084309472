import pytest

from tests.support.account import get_error
from tests.support.archives import (
    build_archive,
    download_archive,
    get_export,
    list_exports,
    put_export,
    queue_archive,
)
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_finalised_session,
    create_id,
    format_time_from_now,
    hash_bytes,
)
from visitseal.modules.exports.service import MAX_ARCHIVES_PER_HOUR
from visitseal.modules.exports.tasks import build_export_archive


def cancel_export(account, export_id):
    return account.post(f"/exports/{export_id}/cancel")


def count_messages(sql, export_id) -> int:
    query = "SELECT count(*) FROM kombu_message WHERE strpos(payload, %s) > 0"
    return sql.execute(query, [export_id]).fetchone()[0]


def test_pdf_is_recorded_as_the_device_reports_it(account):
    report = {"kind": "pdf", "createdAt": format_time_from_now(days=-2), "sessionCount": 12}

    job = put_export(account, **report).json()

    assert job.items() >= {**report, "status": "ready"}.items()


def test_exports_are_listed_newest_first_for_their_account_only(account, other_account):
    older = put_export(account, kind="pdf", createdAt=format_time_from_now(days=-1)).json()
    newer = put_export(account).json()
    put_export(other_account)

    assert list_exports(account) == [newer, older]


def test_replayed_request_queues_one_task(account, sql):
    export_id = queue_archive(account)

    replay = put_export(account, export_id)

    assert (replay.status_code, count_messages(sql, export_id)) == (200, 1)


def test_other_filter_under_the_same_id_is_refused(account):
    response = put_export(account, queue_archive(account), fundingType="hcp")

    assert get_error(response) == (409, "export_conflict")


@pytest.mark.parametrize(
    "fields",
    [
        {"fromDate": "2027-02-01", "toDate": "2027-01-31"},
        {"fromDate": "31/01/2027"},
        {"clientIds": [create_id()] * 501},
        {"kind": "csv"},
    ],
    ids=["reversed dates", "local date format", "too many ids", "unknown kind"],
)
def test_invalid_request_is_refused(account, fields):
    assert get_error(put_export(account, **fields)) == (422, "invalid_request")


@pytest.mark.parametrize(
    ("method", "suffix"), [("PUT", ""), ("POST", "/cancel"), ("GET", "/archive")]
)
def test_another_accounts_export_is_forbidden(account, other_account, method, suffix):
    path = f"/exports/{build_archive(account)}{suffix}"

    response = other_account.send(method, path, json={"kind": "archive"})

    assert get_error(response) == (403, "forbidden")


def test_archive_of_a_client_that_is_not_shared_is_forbidden(account, other_account):
    response = put_export(account, scope="shared", clientIds=[other_account.client_id])

    assert get_error(response) == (403, "forbidden")


def test_simultaneous_requests_admit_two_archives(account):
    responses = run_concurrently(lambda _: put_export(account), range(5))

    assert sorted(map(get_error, responses)) == [
        *[(200, None)] * 2,
        *[(409, "export_limit_reached")] * 3,
    ]


def test_archives_are_limited_per_hour(account):
    for _ in range(MAX_ARCHIVES_PER_HOUR):
        cancel_export(account, queue_archive(account))

    assert get_error(put_export(account)) == (429, "rate_limited")


def test_cancelled_job_never_runs(account):
    export_id = queue_archive(account)
    cancel_export(account, export_id)

    build_export_archive(export_id)

    assert get_export(account, export_id)["status"] == "cancelled"


def test_cancelling_a_ready_job_keeps_its_archive(account):
    assert cancel_export(account, build_archive(account)).json()["status"] == "ready"


def test_queued_archive_cannot_be_downloaded(account):
    assert get_error(download_archive(account, queue_archive(account))) == (409, "export_not_ready")


def test_ready_job_describes_its_download(account):
    account.save_session(build_finalised_session(account))
    job = get_export(account, build_archive(account, fromDate="2027-01-01", toDate="2027-01-31"))

    content = account.get(job["fileUri"]).content

    expected_fields = {
        "sessionCount": 1,
        "completedCount": 1,
        "mismatchCount": 0,
        "sizeBytes": len(content),
        "sha256": hash_bytes(content),
        "fileName": "VisitSeal-archive-from-2027-01-01-to-2027-01-31.zip",
    }
    assert job.items() >= expected_fields.items()


def test_download_is_refused_once_a_session_is_no_longer_readable(account, other_account, sql):
    session = account.save_session(build_finalised_session(account))
    export_id = build_archive(account)

    sql.execute(
        "UPDATE sessions SET worker_id = %s WHERE id = %s", [other_account.id, session["id"]]
    )

    assert get_error(download_archive(account, export_id)) == (403, "forbidden")
