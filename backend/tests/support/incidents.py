import secrets

from tests.support.account import read_json
from tests.support.factories import create_id
from visitseal.modules.incidents.integrity import compute_incident_hash

INCIDENT_DESCRIPTION = "Found on the bathroom floor"


def build_incident(session, **overrides):
    record = {
        "formatVersion": 1,
        "id": create_id(),
        "salt": secrets.token_hex(16),
        "sessionId": session["id"],
        "sessionStartAt": session["startAt"],
        "clientId": session["clientId"],
        "clientName": session["client"]["name"],
        "fundingType": session["client"]["fundingType"],
        "workerId": session["workerId"],
        "workerName": session["worker"]["name"],
        "scheme": "ndis",
        "type": "serious_injury",
        "occurredAt": "2027-01-11T22:30:00.000Z",
        "occurredUtcOffsetMin": 660,
        "recordedAt": "2027-01-11T22:45:00.000Z",
        "recordedUtcOffsetMin": 660,
        "description": INCIDENT_DESCRIPTION,
        "harmLevel": "needs_treatment",
        "hasPoliceGrounds": False,
        **overrides,
    }
    return {**record, "contentHash": compute_incident_hash(record)}


def put_incident(account, incident, headers=None):
    return account.send("PUT", f"/incidents/{incident['id']}", headers, json=incident)


def save_incident(account, session, **overrides):
    return read_json(put_incident(account, build_incident(session, **overrides)))


def search_incidents(account, scope="own", **search):
    return read_json(account.post("/incidents/search", scope=scope, **search))
