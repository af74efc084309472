"""Hashes, attests and checks an incident document. It needs no database."""

from datetime import datetime

from visitseal.hashing import hash_text, serialise_canonically
from visitseal.instants import format_instant
from visitseal.modules.attestations.keyring import Keyring, has_valid_signature
from visitseal.modules.attestations.schemas import Flag
from visitseal.modules.sessions.integrity import MALFORMED_DOCUMENT_ERRORS
from visitseal.schemas import JsonObject

UNHASHED_FIELDS = ("contentHash", "attestation")


def build_incident_record(incident: JsonObject) -> JsonObject:
    return {name: value for name, value in incident.items() if name not in UNHASHED_FIELDS}


def compute_incident_hash(incident: JsonObject) -> str:
    return hash_text(serialise_canonically(build_incident_record(incident)))


def create_incident_attestation(
    keyring: Keyring, incident: JsonObject, received_at: datetime, flags: list[Flag]
) -> JsonObject:
    return keyring.sign_document(
        {**_build_subject(incident), "receivedAt": format_instant(received_at), "flags": flags}
    )


def find_incident_problems(incident: JsonObject, public_keys: dict[str, str]) -> list[str]:
    """`incident` can have any shape."""
    problems = []
    try:
        if compute_incident_hash(incident) != incident["contentHash"]:
            problems.append("the record does not match its content hash")
        attestation = incident["attestation"]
        is_for_incident = _build_subject(incident).items() <= attestation.items()
        if not (is_for_incident and has_valid_signature(attestation, public_keys)):
            problems.append("the attestation is not valid")
    except (*MALFORMED_DOCUMENT_ERRORS, RecursionError):
        return ["the record is malformed"]
    return problems


def _build_subject(incident: JsonObject) -> JsonObject:
    return {
        "type": "incident",
        "incidentId": incident["id"],
        "sessionId": incident["sessionId"],
        "workerId": incident["workerId"],
        "contentHash": incident["contentHash"],
    }
