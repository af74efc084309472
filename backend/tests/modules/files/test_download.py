from io import BytesIO

import pytest
from PIL import ExifTags, Image

from tests.support.account import get_error
from tests.support.factories import (
    build_finalised_session,
    build_image,
    build_invoice,
    build_pdf,
    hash_bytes,
)

ROTATED_90_DEGREES = 6
# An orientation, then XResolution as text in place of a rational number
DAMAGED_EXIF = b"Exif\0\0" + bytes.fromhex(
    "4d4d002a 00000008 0002 0112 0003 00000001 00060000 011a 0002 00000002 41000000 00000000"
)


def attach_file(account, content) -> str:
    """Return the download path of `content` as the invoice of a new session."""
    invoice = build_invoice(account.save_file(content))
    session = account.save_session(build_finalised_session(account, invoice=invoice))
    return f"/sessions/{session['id']}/files/{hash_bytes(content)}"


def download_thumbnail(account, content):
    return account.get(f"{attach_file(account, content)}/thumbnail")


def encode_png(image) -> bytes:
    output = BytesIO()
    image.save(output, "PNG")
    return output.getvalue()


def test_download_returns_the_uploaded_bytes_and_their_type(account):
    pdf = build_pdf()

    response = account.get(attach_file(account, pdf))

    assert (response.content, response.headers["Content-Type"]) == (pdf, "application/pdf")


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_another_account_cannot_download(account, other_account, suffix):
    path = attach_file(account, build_image())

    assert get_error(other_account.get(path + suffix)) == (403, "forbidden")


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_session_gives_no_access_to_another_sessions_file(account, suffix):
    image = build_image()
    attach_file(account, image)
    other_session = account.save_session(build_finalised_session(account))

    response = account.get(f"/sessions/{other_session['id']}/files/{hash_bytes(image)}{suffix}")

    assert get_error(response) == (404, "not_found")


def test_thumbnail_is_a_small_upright_jpeg_without_metadata(account):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATED_90_DEGREES

    response = download_thumbnail(account, build_image(size=(2048, 1536), exif=exif))

    thumbnail = Image.open(BytesIO(response.content))
    assert (thumbnail.format, thumbnail.size, dict(thumbnail.getexif())) == ("JPEG", (480, 640), {})


@pytest.mark.parametrize(
    ("content", "expected_size"),
    [
        (build_image(size=(1, 5000)), (1, 640)),
        (build_image(size=(8, 8), exif=DAMAGED_EXIF), (8, 8)),
    ],
    ids=["narrow", "damaged EXIF"],
)
def test_unusual_image_gets_a_thumbnail(account, content, expected_size):
    response = download_thumbnail(account, content)

    assert Image.open(BytesIO(response.content)).size == expected_size


def test_transparent_png_gets_a_white_background(account):
    response = download_thumbnail(account, encode_png(Image.new("RGBA", (8, 8))))

    assert Image.open(BytesIO(response.content)).getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    "content",
    [build_pdf(), build_image()[:200], encode_png(Image.new("1", (6000, 6000)))],
    ids=["pdf", "truncated", "too many pixels"],
)
def test_thumbnail_of_an_unreadable_image_is_refused(account, content):
    assert get_error(download_thumbnail(account, content)) == (415, "unsupported_file_type")
