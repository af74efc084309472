import json

import pytest

from tests.support.archives import export_entries, list_manifest_entries
from tests.support.factories import build_finalised_session, rehash_session
from visitseal.hashing import hash_text, serialise_canonically
from visitseal.modules.attestations.keyring import Keyring, generate_private_key

MANIFEST_FAILURE = "manifest.json: is altered"


def replace_manifest(entries, manifest_entries):
    return {**entries, "manifest.json": json.dumps({"sessions": manifest_entries})}


def edit_signature(entries, edit):
    signature = edit(json.loads(entries["manifest-signature.json"]))
    return {**entries, "manifest-signature.json": json.dumps(signature)}


def test_untouched_archive_verifies(entries, write_zip, run_command):
    result = run_command(write_zip(entries))

    assert result.exit_code == 0
    assert result.output.startswith("Verified. Sessions: 1. Files: 7.")


def test_changed_byte_names_the_photo(session, entries, write_zip, list_failures):
    name = f"files/{session['photos'][0]['storageKey']}.jpeg"
    entries[name] = entries[name][:-1] + b"\x00"

    assert list_failures(write_zip(entries)) == [f"session {session['id']}: {name} is altered"]


def test_removed_invoice_is_named(session, entries, write_zip, list_failures):
    name = f"files/{session['invoice']['storageKey']}.pdf"
    del entries[name]

    assert list_failures(write_zip(entries)) == [f"session {session['id']}: {name} is missing"]


def test_edited_note_names_the_session(session, entries, write_zip, list_failures):
    [entry] = list_manifest_entries(entries)
    entry["record"]["notes"] = "Edited"

    assert list_failures(write_zip(replace_manifest(entries, [entry]))) == [
        MANIFEST_FAILURE,
        f"session {session['id']}: the record does not match its content hash",
    ]


def test_edited_note_with_a_recomputed_hash_is_not_attested(
    session, entries, write_zip, list_failures
):
    [entry] = list_manifest_entries(entries)
    entry["record"]["notes"] = "Edited"
    entry["contentHash"] = hash_text(serialise_canonically(entry["record"]))

    failures = list_failures(write_zip(replace_manifest(entries, [entry])))

    problem = "the content hash is not the one that the server attested"
    assert f"session {session['id']}: {problem}" in failures


@pytest.mark.parametrize(
    ("changes", "problem"),
    [
        ({"amendments": []}, "the amendments are not the ones that the server attested"),
        ({"svgPath": "M0 0M1 1"}, "the signature drawing does not match its hash"),
        ({"record": []}, "the record is malformed"),
    ],
)
def test_edited_evidence_names_the_session(
    session, entries, write_zip, list_failures, changes, problem
):
    [entry] = list_manifest_entries(entries)

    failures = list_failures(write_zip(replace_manifest(entries, [entry | changes])))

    assert failures == [MANIFEST_FAILURE, f"session {session['id']}: {problem}"]


def test_removed_session_is_named(session, entries, write_zip, list_failures):
    failures = list_failures(write_zip(replace_manifest(entries, [])))

    assert f"session {session['id']}: was removed from the manifest" in failures


def test_genuine_session_from_another_archive_is_named(
    other_account, entries, write_zip, list_failures
):
    added = other_account.save_session(build_finalised_session(other_account))
    merged = list_manifest_entries(entries) + list_manifest_entries(export_entries(other_account))

    assert list_failures(write_zip(replace_manifest(entries, merged))) == [
        MANIFEST_FAILURE,
        f"session {added['id']}: was added to the manifest",
    ]


def test_edited_session_list_breaks_the_signature(entries, write_zip, list_failures):
    path = write_zip(edit_signature(entries, lambda signature: signature | {"sessionIds": []}))

    assert list_failures(path) == ["manifest-signature.json: the signature is not valid"]


def test_signature_by_another_key_names_that_key(entries, write_zip, list_failures):
    keyring = Keyring(generate_private_key())

    assert list_failures(write_zip(edit_signature(entries, keyring.sign_document))) == [
        f"manifest-signature.json: is signed with key {keyring.key_id},"
        " which is not among the given public keys"
    ]


@pytest.mark.parametrize("name", ["sessions.csv", "account.json"])
def test_edited_top_level_file_is_named(entries, write_zip, list_failures, name):
    entries[name] += b" "

    assert list_failures(write_zip(entries)) == [f"{name}: is altered"]


def test_row_rehashed_in_the_database_fails_in_a_signed_archive(
    account, sql, write_zip, list_failures
):
    session = account.save_session(build_finalised_session(account))
    content_hash = rehash_session({**session, "notes": "Edited"})["contentHash"]
    sql.execute(
        "UPDATE sessions SET notes = 'Edited', content_hash = %s WHERE id = %s",
        [content_hash, session["id"]],
    )

    assert list_failures(write_zip(export_entries(account))) == [
        f"session {session['id']}: the content hash is not the one that the server attested",
        f"session {session['id']}: the server reported a mismatch: attestation",
    ]
