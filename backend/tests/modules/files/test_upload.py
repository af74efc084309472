from uuid import UUID

import pytest

from tests.support.account import get_error
from tests.support.concurrency import run_concurrently
from tests.support.factories import (
    build_active_session,
    build_finalised_session,
    build_image,
    build_invoice,
    build_pdf,
    build_photo,
    hash_bytes,
)
from visitseal.modules.files.schemas import MAX_FILE_BYTES

FORM_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
UPLOAD_PATH = f"/files/{'0' * 64}"


@pytest.mark.parametrize(
    ("content", "expected_mime"),
    [(build_pdf(), "pdf"), (build_image("JPEG"), "jpeg"), (build_image("PNG"), "png")],
    ids=["pdf", "jpeg", "png"],
)
def test_type_is_read_from_the_bytes(account, content, expected_mime):
    response = account.put_file(content, name="INVOICE.TXT", media_type="text/plain")

    expected = {"storageKey": hash_bytes(content), "mime": expected_mime, "sizeBytes": len(content)}
    assert response.json() == expected


@pytest.mark.parametrize(
    "content", [b"", b"\0\0\0\x18ftypheic", b"<html>%PDF-"], ids=["empty", "heic", "html"]
)
def test_other_types_are_refused(account, content):
    response = account.put_file(content, name="photo.jpg")

    assert get_error(response) == (415, "unsupported_file_type")


def test_file_at_the_size_limit_is_accepted(account):
    assert account.put_file(build_pdf(MAX_FILE_BYTES)).json()["sizeBytes"] == 15 * 1024 * 1024


@pytest.mark.parametrize("size_bytes", [MAX_FILE_BYTES + 1, 20 * 1024 * 1024])
def test_file_over_the_size_limit_is_refused(account, size_bytes):
    assert get_error(account.put_file(build_pdf(size_bytes))) == (413, "file_too_large")


def test_revoked_token_is_refused_before_the_body_is_read(account):
    account.post("/auth/sign-out")
    body = iter([b"--boundary"])

    response = account.send("PUT", UPLOAD_PATH, FORM_HEADERS, content=body)

    assert (get_error(response), list(body)) == ((401, "invalid_token"), [b"--boundary"])


def test_declared_oversize_is_refused_before_the_body_is_read(account):
    headers = {**FORM_HEADERS, "Content-Length": str(2 * MAX_FILE_BYTES)}
    body = iter([b"--boundary"])

    response = account.send("PUT", UPLOAD_PATH, headers, content=body)

    assert (get_error(response), list(body)) == ((413, "file_too_large"), [b"--boundary"])


@pytest.mark.parametrize(
    "options",
    [
        {"json": {}},
        {"files": {"photo": ("photo.jpg", b"photo")}},
        {"headers": FORM_HEADERS, "content": b"not a form"},
        {"headers": {"Content-Type": "multipart/form-data"}, "content": b"no boundary"},
    ],
)
def test_malformed_form_is_refused(account, options):
    assert account.send("PUT", UPLOAD_PATH, **options).status_code in (400, 422)


def test_bytes_that_differ_from_the_key_are_refused(account):
    response = account.put_file(build_pdf(), storage_key=hash_bytes(b"other"))

    assert get_error(response) == (422, "hash_mismatch")


def test_simultaneous_uploads_store_one_whole_file(account, storage):
    pdf = build_pdf(2_000_000)

    run_concurrently(account.save_file, [pdf] * 4)

    assert storage.get_path(UUID(account.id), hash_bytes(pdf)).read_bytes() == pdf


@pytest.mark.parametrize("build_session", [build_active_session, build_finalised_session])
def test_session_names_the_files_that_are_missing(account, build_session):
    photo = build_photo(account.save_file(build_image()))
    invoice = build_invoice(build_pdf())

    response = account.put_session(build_session(account, photos=[photo], invoice=invoice))

    assert get_error(response) == (409, "files_missing")
    assert response.json()["details"] == {"storageKeys": [invoice["storageKey"]]}


def test_session_cannot_reference_another_accounts_file(account, other_account):
    photo = build_photo(other_account.save_file(build_image()))

    response = account.put_session(build_finalised_session(account, photos=[photo]))

    assert get_error(response) == (409, "files_missing")


def test_lost_file_is_reported_on_replay_and_can_be_uploaded_again(account, storage):
    image = account.save_file(build_image())
    session = account.save_session(build_finalised_session(account, photos=[build_photo(image)]))
    storage.get_path(UUID(account.id), hash_bytes(image)).unlink()
    assert get_error(account.put_session(session)) == (409, "files_missing")

    account.save_file(image)

    assert account.get_session(session["id"])["integrity"]["isIntact"]
