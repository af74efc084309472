from tests.support.account import get_error
from tests.support.factories import (
    build_finalised_session,
    build_image,
    build_invoice,
    build_pdf,
    hash_bytes,
)


def attach_file(account, content) -> str:
    """Return the download path of `content` as the invoice of a new session."""
    invoice = build_invoice(account.save_file(content))
    session = account.save_session(build_finalised_session(account, invoice=invoice))
    return f"/sessions/{session['id']}/files/{hash_bytes(content)}"


def test_download_returns_the_uploaded_bytes_and_their_type(account):
    pdf = build_pdf()

    response = account.get(attach_file(account, pdf))

    assert (response.content, response.headers["Content-Type"]) == (pdf, "application/pdf")


def test_another_account_cannot_download(account, other_account):
    path = attach_file(account, build_image())

    assert get_error(other_account.get(path)) == (403, "forbidden")


def test_session_gives_no_access_to_another_sessions_file(account):
    image = build_image()
    attach_file(account, image)
    other_session = account.save_session(build_finalised_session(account))

    response = account.get(f"/sessions/{other_session['id']}/files/{hash_bytes(image)}")

    assert get_error(response) == (404, "not_found")
