import json

import pytest


@pytest.fixture(params=["photo", "invoice", "amended invoice"])
def stored_file(request, storage, account, amended_session):
    references = {
        "photo": amended_session["photos"][0],
        "invoice": amended_session["invoice"],
        "amended invoice": json.loads(amended_session["amendments"][-1]["newValue"]),
    }
    return storage.get_path(account.id, references[request.param]["storageKey"])


def test_altered_file_is_a_mismatch(account, session, stored_file):
    stored_file.write_bytes(stored_file.read_bytes()[:-1] + b"\0")

    assert account.get_problems(session) == ["file_altered"]


def test_deleted_file_is_a_mismatch(account, session, stored_file):
    stored_file.unlink()

    assert account.get_problems(session) == ["file_missing"]
