"""Checks one session of a manifest against its own attestation. The entry can have any shape."""

from visitseal.hashing import hash_text, serialise_canonically
from visitseal.modules.amendments.rules import has_attested_amendments
from visitseal.modules.attestations.service import has_valid_attestation
from visitseal.modules.sessions.evidence_record import has_matching_signature_drawing
from visitseal.modules.sessions.integrity import (
    MALFORMED_DOCUMENT_ERRORS,
    list_session_storage_keys,
)
from visitseal.schemas import JsonObject


def find_session_problems(entry: JsonObject, public_keys: dict[str, str]) -> list[str]:
    try:
        return _list_problems(entry, public_keys)
    except (*MALFORMED_DOCUMENT_ERRORS, RecursionError):
        return ["the record is malformed"]


def _list_problems(entry: JsonObject, public_keys: dict[str, str]) -> list[str]:
    session = _rebuild_session(entry)
    attestation = session["attestation"]
    problems = []
    if hash_text(serialise_canonically(entry["record"])) != session["contentHash"]:
        problems.append("the record does not match its content hash")
    if attestation["contentHash"] != session["contentHash"]:
        problems.append("the content hash is not the one that the server attested")
    elif attestation["keyId"] not in public_keys:
        problems.append(f"the attestation is signed with unknown key {attestation['keyId']}")
    elif session["id"] != entry["sessionId"] or not has_valid_attestation(session, public_keys):
        problems.append("the attestation is not valid")
    if not has_attested_amendments(session):
        problems.append("the amendments are not the ones that the server attested")
    if not has_matching_signature_drawing(session):
        problems.append("the signature drawing does not match its hash")
    for storage_key in sorted(list_session_storage_keys(session) - set(entry["files"].values())):
        problems.append(f"the file with hash {storage_key} is not in the archive")
    if entry["serverProblems"]:
        problems.append(f"the server reported a mismatch: {', '.join(entry['serverProblems'])}")
    return problems


def _rebuild_session(entry: JsonObject) -> JsonObject:
    session = {
        **entry["record"],
        "contentHash": entry["contentHash"],
        "amendments": entry["amendments"],
        "attestation": entry["attestation"],
    }
    if "signature" in session:
        session["signature"] = {**session["signature"], "svgPath": entry["svgPath"]}
    return session
