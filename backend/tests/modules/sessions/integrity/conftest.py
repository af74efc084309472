"""Someone with write access to the database or the storage directory edits a finalised session."""

import pytest
from psycopg.types.json import Jsonb
from pydantic.alias_generators import to_snake

from tests.support.complete_session import save_complete_session
from tests.support.factories import (
    build_amendment,
    build_invoice,
    build_invoice_amendment,
    build_pdf,
)
from visitseal.modules.sessions.document import COLUMN_FIELDS


@pytest.fixture
def session(account):
    return save_complete_session(account)


@pytest.fixture
def amended_session(account, session):
    late_invoice = build_invoice(account.save_file(build_pdf()))
    account.save_amendment(build_amendment(session))
    return account.save_amendment(build_invoice_amendment(session, late_invoice))


@pytest.fixture
def set_field(sql, session):
    def set_stored_field(path, value):
        if to_snake(path) in COLUMN_FIELDS:
            assignment, parameters = f"{to_snake(path)} = %s", [value]
        else:
            assignment = "details = jsonb_set(details, %s, %s)"
            parameters = [path.split("."), Jsonb(value)]
        sql.execute(f"UPDATE sessions SET {assignment} WHERE id = %s", [*parameters, session["id"]])

    return set_stored_field


@pytest.fixture
def set_attestation(sql, session):
    return lambda value: sql.execute(
        "UPDATE sessions SET attestation = %s WHERE id = %s", [Jsonb(value), session["id"]]
    )
