import json

import pytest

from tests.support.account import get_error
from tests.support.factories import (
    build_active_session,
    build_finalised_session,
    build_photo,
    build_signature,
    create_id,
    rehash_session,
)

INVALID_CHANGES = {
    "notes over 10,000 characters": {"notes": "a" * 10_001},
    "NUL in notes": {"notes": "a\x00b"},
    "lone surrogate in notes": {"notes": "a\ud800"},
    "end before start": {"endAt": "2027-01-11T21:59:59.999Z"},
    "over 24 hours": {"endAt": "2027-01-12T22:00:00.001Z"},
    "no end": {"endAt": None},
    "no salt": {"salt": None},
    "content hash while open": {"status": "ended"},
    "instant without a zone": {"startAt": "2027-01-11T22:00:00"},
    "instant in year 1": {"startAt": "0001-01-01T00:00:00.000+14:00"},
    "numeric instant": {"startAt": 1799704800},
    "half a fix": {"startLat": -33.883},
    "latitude out of range": {"startLat": 91, "startLng": 0, "startFixAt": "2027-01-11T22:00:00Z"},
    "NaN latitude": {"startLat": float("nan"), "startLng": 0, "startFixAt": "2027-01-11T22:00:00Z"},
    "fractional accuracy": {"startAccuracyM": 8.5},
    "revision out of range": {"revision": 2**40},
    "21 photos": {"photos": [build_photo(b"photo")] * 21},
    "photo with two hashes": {"photos": [build_photo(b"photo", sha256="0" * 64)]},
    "one signature stroke": {"signature": build_signature("M1 1L2 2")},
    "markup in the signature": {"signature": build_signature('M1 1M2 2"/><b>')},
    "no signer name": {"signature": build_signature(signerName="")},
    "unhashable status": {"status": []},
    "id that differs from the path": {"id": create_id()},
}


@pytest.mark.parametrize("changes", INVALID_CHANGES.values(), ids=INVALID_CHANGES)
def test_invalid_session_is_refused(account, changes):
    session = build_finalised_session(account)

    response = account.send(
        "PUT",
        f"/sessions/{session['id']}",
        {"Content-Type": "application/json"},
        content=json.dumps({**session, **changes}),
    )

    assert get_error(response) == (422, "invalid_request")


def test_notes_limit_counts_code_points(account):
    notes = "😀" * 10_000

    assert account.save_session(build_finalised_session(account, notes=notes))["notes"] == notes


def test_refusal_does_not_repeat_the_notes(account):
    response = account.put_session(build_active_session(account, notes="diagnosis " * 1001))

    assert "body.notes" in response.text
    assert "diagnosis" not in response.text


def test_wrong_content_hash_is_refused(account):
    session = {**build_finalised_session(account), "notes": "Changed"}

    assert get_error(account.put_session(session)) == (422, "hash_mismatch")


def test_wrong_signature_hash_is_refused(account):
    session = build_finalised_session(account, signature=build_signature(sha256="0" * 64))

    assert get_error(account.put_session(session)) == (422, "hash_mismatch")


def test_inflated_score_is_refused(account):
    session = rehash_session({**build_finalised_session(account), "proofScore": 100})

    assert get_error(account.put_session(session)) == (422, "score_mismatch")


def test_open_session_gets_the_computed_score(account):
    assert account.save_session(build_active_session(account, proofScore=100))["proofScore"] == 0


def test_unknown_format_version_is_refused(account):
    session = build_finalised_session(account, formatVersion=2)

    assert get_error(account.put_session(session)) == (422, "unsupported_format")
