import random
from zipfile import ZIP_BZIP2, ZipFile

import pytest

from visitseal.modules.files.schemas import MAX_FILE_BYTES
from visitseal.modules.verification.archive import MAX_UNTRUSTED_JSON_BYTES, verify_archive

SIGNATURE_NAME = "manifest-signature.json"


def test_truncated_download_is_not_a_zip_file(entries, write_zip, list_failures):
    path = write_zip(entries)
    path.write_bytes(path.read_bytes()[:1000])

    assert list_failures(path) == ["archive.zip: is not a readable ZIP file"]


def test_unrelated_zip_file_has_no_signature(write_zip, list_failures):
    assert list_failures(write_zip({"notes.txt": ""})) == [f"{SIGNATURE_NAME}: is missing"]


@pytest.mark.parametrize("name", [SIGNATURE_NAME, "manifest.json"])
@pytest.mark.parametrize(
    ("content", "problem"),
    [
        (b"\xff", "is not readable as JSON"),
        (b"[" * 100_000, "is not readable as JSON"),
        (b'{"sessions": [1]}', "is malformed"),
        (b" " * (MAX_UNTRUSTED_JSON_BYTES + 1), "is larger than"),
    ],
    ids=["binary", "deeply nested", "wrong shape", "oversized"],
)
def test_unusable_json_is_reported(entries, write_zip, list_failures, name, content, problem):
    failures = list_failures(write_zip({**entries, name: content}))

    assert failures[-1].startswith(f"{name}: {problem}")


def test_oversized_photo_is_not_inflated(session, entries, write_zip, list_failures):
    entries[f"files/{session['photos'][0]['storageKey']}.jpeg"] = bytes(MAX_FILE_BYTES + 1)

    [failure] = list_failures(write_zip(entries))

    assert failure.endswith(f"is larger than {MAX_FILE_BYTES} bytes")


def test_unbounded_compression_method_is_refused(entries, write_zip, list_failures):
    assert list_failures(write_zip(entries, ZIP_BZIP2)) == [
        f"{SIGNATURE_NAME}: uses an unsupported compression method"
    ]


def test_added_file_is_reported_with_its_name_escaped(entries, write_zip, list_failures):
    entries["../\x1b[2J\nVerified."] = b""

    assert list_failures(write_zip(entries)) == [
        r"../\x1b[2J\nVerified.: is not listed in the manifest"
    ]


def test_second_entry_with_the_same_name_is_reported(entries, write_zip, list_failures):
    path = write_zip({**entries, "sessions.csv": "Forged"})
    with ZipFile(path, "a") as archive, pytest.warns(UserWarning, match="Duplicate name"):
        archive.writestr("sessions.csv", entries["sessions.csv"])

    assert list_failures(path) == ["sessions.csv: occurs 2 times"]


def test_corrupted_bytes_are_reported_and_never_raise(entries, write_zip, public_key):
    path = write_zip(entries)
    original = path.read_bytes()
    generator = random.Random(1)
    reports = []

    for _ in range(300):
        corrupted = bytearray(original)
        corrupted[generator.randrange(len(original))] ^= generator.randrange(1, 256)
        path.write_bytes(corrupted)
        reports.append(verify_archive(path, [public_key]))

    # The rest hit fields without content, such as timestamps.
    assert sum(bool(report.problems) for report in reports) > 200
