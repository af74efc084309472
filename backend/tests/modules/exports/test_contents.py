import json

import pytest

from tests.support.archives import (
    build_archive,
    export_entries,
    get_export,
    list_manifest_entries,
    read_csv_rows,
)
from tests.support.complete_session import build_complete_session
from tests.support.factories import (
    build_active_session,
    build_finalised_session,
    build_image,
    build_invoice,
    build_invoice_amendment,
    build_pdf,
    build_photo,
    hash_bytes,
)
from visitseal.modules.exports import archive_job


def list_session_ids(entries):
    return [entry["sessionId"] for entry in list_manifest_entries(entries)]


def test_archive_holds_the_original_files(account):
    image, pdf = account.save_file(build_image()), account.save_file(build_pdf())
    account.save_session(build_complete_session(account, image, pdf))

    entries = export_entries(account)

    assert entries[f"files/{hash_bytes(image)}.jpeg"] == image
    assert entries[f"files/{hash_bytes(pdf)}.pdf"] == pdf


def test_invoice_linked_to_two_sessions_is_listed_for_both(account):
    invoice = build_invoice(account.save_file(build_pdf()))
    for _ in range(2):
        session = account.save_session(build_finalised_session(account))
        account.save_amendment(build_invoice_amendment(session, invoice))

    manifest_entries = list_manifest_entries(export_entries(account))

    expected_files = {f"files/{invoice['storageKey']}.pdf": invoice["storageKey"]}
    assert [entry["files"] for entry in manifest_entries] == [expected_files] * 2


def test_manifest_lists_finalised_sessions_in_start_order_across_batches(account, monkeypatch):
    monkeypatch.setattr(archive_job, "BATCH_SIZE", 2)
    account.save_session(build_active_session(account))
    sessions = [
        account.save_session(
            build_finalised_session(account, startAt=f"2027-01-11T{hour}:00:00.000Z")
        )
        for hour in (23, 22, 21)
    ]

    assert list_session_ids(export_entries(account)) == [item["id"] for item in sessions[::-1]]


def test_filter_selects_the_sessions(account):
    account.save_session(build_finalised_session(account))

    assert list_session_ids(export_entries(account, fundingType="hcp")) == []


def test_unfiltered_archive_holds_the_profile_clients_and_open_sessions(account):
    image = account.save_file(build_image())
    session = account.save_session(build_active_session(account, photos=[build_photo(image)]))

    entries = export_entries(account)

    document = json.loads(entries["account.json"])
    assert document["profile"]["email"] == account.email
    assert [client["id"] for client in document["clients"]] == [account.client_id]
    assert document["openSessions"] == [session]
    assert image in entries.values()


@pytest.mark.parametrize("session_filter", [{"fromDate": "2020-01-01"}, {"scope": "shared"}])
def test_filtered_archive_holds_no_account_data(account, session_filter):
    assert "account.json" not in export_entries(account, **session_filter)


@pytest.mark.parametrize(
    "assignment",
    [
        "notes = 'Edited'",
        "status = 'ended'",
        "attestation = NULL",
        "details = '{}'",
        """details = details || '{"photos": [{"storageKey": "../../secret"}]}'""",
        """details = details || '{"signature": 1, "startUtcOffsetMin": 99999}'""",
    ],
)
def test_tampered_row_is_exported_as_a_mismatch(account, sql, assignment):
    session = account.save_session(build_finalised_session(account))
    sql.execute(f"UPDATE sessions SET {assignment} WHERE id = %s", [session["id"]])

    entries = export_entries(account)

    assert list_manifest_entries(entries)[0]["serverProblems"] != []
    assert [row["Hash status"] for row in read_csv_rows(entries)] == ["Mismatch"]


def test_stored_null_is_exported_as_an_absent_field(account, sql):
    session = account.save_session(build_finalised_session(account))
    nulls = '{"signature": null, "invoice": null}'
    sql.execute("UPDATE sessions SET details = details || %s WHERE id = %s", [nulls, session["id"]])

    assert [row["Hash status"] for row in read_csv_rows(export_entries(account))] == ["Verified"]


def test_job_counts_the_mismatches(account, sql):
    account.save_session(build_finalised_session(account))
    session = account.save_session(build_finalised_session(account))
    sql.execute("UPDATE sessions SET notes = 'Edited' WHERE id = %s", [session["id"]])

    assert get_export(account, build_archive(account))["mismatchCount"] == 1


def test_altered_file_is_left_out_and_reported(account, storage):
    image = account.save_file(build_image())
    account.save_session(build_finalised_session(account, photos=[build_photo(image)]))
    storage.get_path(account.id, hash_bytes(image)).write_bytes(b"altered")

    [entry] = list_manifest_entries(export_entries(account))

    assert (entry["files"], entry["serverProblems"]) == ({}, ["file_altered"])
