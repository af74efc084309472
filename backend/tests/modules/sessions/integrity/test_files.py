from uuid import UUID

import pytest


@pytest.fixture(params=range(3), ids=["first", "second", "third"])
def stored_file(request, storage, account, amended_session):
    """In turn the photo, the invoice and the invoice that an amendment linked."""
    photo_path = storage.get_path(UUID(account.id), amended_session["photos"][0]["storageKey"])
    return sorted(photo_path.parent.iterdir())[request.param]


def test_altered_file_is_a_mismatch(account, session, stored_file):
    stored_file.write_bytes(stored_file.read_bytes()[:-1] + b"\0")

    assert account.get_problems(session) == ["file_altered"]


def test_deleted_file_is_a_mismatch(account, session, stored_file):
    stored_file.unlink()

    assert account.get_problems(session) == ["file_missing"]
