import pytest
from psycopg.errors import GeneratedAlways

from tests.support.complete_session import RECORD_PATHS
from tests.support.factories import build_active_session, build_finalised_session, rehash_session
from tests.support.json_values import build_different_value, get_value

# Editing these moves the session away from its reader, so they have tests of their own.
IDENTITY_PATHS = ("id", "workerId")
CONTENT_PATHS = [path for path in RECORD_PATHS if path not in IDENTITY_PATHS]


def test_untouched_session_is_intact(account, amended_session):
    integrity = account.get_session(amended_session["id"])["integrity"]

    assert integrity == {"isIntact": True, "problems": []}


def test_open_session_has_no_integrity_result(account):
    open_session = account.save_session(build_active_session(account))

    assert "integrity" not in account.get_session(open_session["id"])


@pytest.mark.parametrize("path", CONTENT_PATHS)
def test_edited_field_is_a_mismatch(account, session, set_field, path):
    set_field(path, build_different_value(get_value(session, path)))

    assert "content_hash" in account.get_problems(session)


@pytest.mark.parametrize("path", CONTENT_PATHS)
def test_edited_field_with_a_recomputed_hash_is_a_mismatch(account, session, set_field, path):
    set_field(path, build_different_value(get_value(session, path)))
    set_field("contentHash", rehash_session(account.get_session(session["id"]))["contentHash"])

    problems = account.get_problems(session)

    assert "attestation" in problems
    assert "content_hash" not in problems


def test_session_moved_to_another_worker_is_a_mismatch(other_account, session, set_field):
    set_field("workerId", other_account.id)

    assert {"content_hash", "attestation"} <= set(other_account.get_problems(session))


def test_session_moved_to_another_id_is_a_mismatch(sql, account):
    stored_id = account.save_session(build_finalised_session(account))["id"]
    new_id = build_different_value(stored_id)
    sql.execute("UPDATE sessions SET id = %s WHERE id = %s", [new_id, stored_id])

    assert account.get_problems({"id": new_id}) == ["content_hash", "attestation"]


def test_generated_json_cannot_be_set_to_hide_an_edit(sql, session):
    with pytest.raises(GeneratedAlways):
        sql.execute(
            "UPDATE sessions SET notes = 'Edited', json_members = json_members WHERE id = %s",
            [session["id"]],
        )


def test_row_rewritten_in_another_time_zone_is_intact(sql, account, session):
    with sql.transaction():
        sql.execute("SET LOCAL TimeZone = 'Australia/Perth'")
        sql.execute("UPDATE sessions SET start_at = start_at WHERE id = %s", [session["id"]])

    assert account.get_problems(session) == []


def test_original_notes_in_the_details_do_not_hide_an_edit(sql, account, session):
    sql.execute(
        "UPDATE sessions SET details = details || jsonb_build_object('notes', notes),"
        " notes = 'Edited' WHERE id = %s",
        [session["id"]],
    )

    assert account.get_problems(session) == ["content_hash"]


@pytest.mark.parametrize(
    ("path", "value"),
    [
        ("photos", None),
        ("photos", "text"),
        ("photos.0.storageKey", "../../staging"),
        ("signature", []),
        ("invoice", 7),
        ("startLat", "-33.883"),
        ("startLat", 10**400),
        ("startAt", "infinity"),
        ("contentHash", None),
    ],
    ids=lambda value: str(value)[:20],
)
def test_malformed_row_is_returned_as_a_mismatch(account, session, set_field, path, value):
    set_field(path, value)

    assert "content_hash" in account.get_problems(session)


@pytest.mark.parametrize("status", ["ended", "discarded", "unknown"])
def test_edited_status_is_a_mismatch(account, session, set_field, status):
    set_field("status", status)

    assert account.get_problems(session) == ["attestation"]


def test_redrawn_signature_is_a_mismatch(account, session, set_field):
    set_field("signature.svgPath", "M0 0L1 1M2 2L3 3")

    assert account.get_problems(session) == ["signature_drawing"]


def test_emptied_details_are_returned_as_a_mismatch(sql, account, session):
    sql.execute("UPDATE sessions SET details = '{}' WHERE id = %s", [session["id"]])

    assert account.get_problems(session) == ["content_hash"]
