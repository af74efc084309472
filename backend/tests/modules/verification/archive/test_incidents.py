import json

import pytest
from psycopg.types.json import Jsonb

from tests.support.archives import export_entries
from tests.support.incidents import save_incident
from visitseal.modules.incidents.integrity import build_incident_record, compute_incident_hash


@pytest.fixture
def incident(account, session):
    return save_incident(account, session)


def test_archive_with_an_incident_verifies(account, incident, write_zip, run_command):
    assert run_command(write_zip(export_entries(account))).exit_code == 0


def test_incident_edited_in_the_archive_is_named(account, incident, write_zip, list_failures):
    content = json.dumps({"incidents": [{**incident, "harmLevel": "none"}]})

    failures = list_failures(write_zip({**export_entries(account), "incidents.json": content}))

    assert failures == [
        "incidents.json: is altered",
        f"incident {incident['id']}: the record does not match its content hash",
    ]


def test_incident_rehashed_in_the_database_fails(account, incident, sql, write_zip, list_failures):
    record = {**build_incident_record(incident), "harmLevel": "none"}
    sql.execute(
        "UPDATE incidents SET record = %s, content_hash = %s WHERE id = %s",
        [Jsonb(record), compute_incident_hash(record), incident["id"]],
    )

    failures = list_failures(write_zip(export_entries(account)))

    assert failures == [f"incident {incident['id']}: the attestation is not valid"]


def test_removed_incidents_file_fails(account, incident, write_zip, list_failures):
    entries = export_entries(account)
    del entries["incidents.json"]

    assert "incidents.json: is missing" in list_failures(write_zip(entries))
