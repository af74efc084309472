import pytest

from tests.support.account import get_error
from tests.support.factories import build_amendment
from tests.support.json_values import build_different_value
from visitseal.modules.amendments.schemas import Amendment


@pytest.mark.parametrize(
    "column", [name for name in Amendment.model_fields if name != "session_id"]
)
def test_edited_amendment_is_a_mismatch(sql, account, amended_session, column):
    amendment = Amendment.model_validate(amended_session["amendments"][0]).model_dump(mode="json")
    sql.execute(
        f"UPDATE amendments SET {column} = %s WHERE id = %s",
        [build_different_value(amendment[column]), amendment["id"]],
    )

    assert account.get_problems(amended_session) == ["amendments"]


AMENDMENT_LOG_EDITS = {
    "last deleted": "DELETE FROM amendments WHERE session_id = %s AND position = 1",
    "all deleted": "DELETE FROM amendments WHERE session_id = %s",
    "reordered": "UPDATE amendments SET position = 5 WHERE session_id = %s AND position = 0",
    "duplicated": (
        "INSERT INTO amendments SELECT (jsonb_populate_record(amendments, '{\"position\": 5}')).*"
        " FROM amendments WHERE session_id = %s AND position = 0"
    ),
}


@pytest.mark.parametrize("statement", AMENDMENT_LOG_EDITS.values(), ids=AMENDMENT_LOG_EDITS)
def test_edited_amendment_log_is_a_mismatch(sql, account, amended_session, statement):
    sql.execute(statement, [amended_session["id"]])

    assert account.get_problems(amended_session) == ["amendments"]


@pytest.mark.parametrize(
    "statement",
    [*AMENDMENT_LOG_EDITS.values(), "UPDATE sessions SET notes = 'Edited' WHERE id = %s"],
    ids=[*AMENDMENT_LOG_EDITS, "notes edited"],
)
def test_server_does_not_attest_an_edited_session_again(sql, account, amended_session, statement):
    sql.execute(statement, [amended_session["id"]])

    response = account.put_amendment(build_amendment(amended_session))

    assert get_error(response) == (409, "record_mismatch")
