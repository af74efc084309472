import json
from datetime import datetime, timedelta

from visitseal.hashing import hash_text, pick_present_fields, serialise_canonically
from visitseal.instants import format_instant
from visitseal.modules.amendments.schemas import AmendedField
from visitseal.schemas import JsonObject

MAX_AMENDMENT_COUNT = 100
HASHED_FIELDS = (
    "id",
    "sessionId",
    "authorId",
    "authorName",
    "at",
    "utcOffsetMin",
    "reason",
    "field",
    "oldValue",
    "newValue",
)


def compute_amendment_hash(amendment: JsonObject, content_hash: str) -> str:
    fields = pick_present_fields(amendment, HASHED_FIELDS)
    return hash_text(serialise_canonically({**fields, "contentHash": content_hash}))


def has_attested_amendments(session: JsonObject) -> bool:
    amendments = session["amendments"]
    computed_hashes = [compute_amendment_hash(item, session["contentHash"]) for item in amendments]
    stored_hashes = [item["hash"] for item in amendments]
    attested_hashes = session.get("attestation", {}).get("amendmentHashes", [])
    return bool(computed_hashes == stored_hashes == attested_hashes)


def list_amendment_storage_keys(amendments: list[JsonObject]) -> set[str]:
    return {
        json.loads(amendment["newValue"])["storageKey"]
        for amendment in amendments
        if amendment["field"] == AmendedField.INVOICE
    }


def apply_amendments(session: JsonObject, amendments: list[JsonObject]) -> JsonObject:
    """Return `session` with its amended values and `isVoided`. Never hash or score the result."""
    amended = {**session, "isVoided": False}
    for amendment in amendments:
        amended |= _parse_new_value(amendment["field"], amendment["newValue"])
    return amended


def _parse_new_value(field: str, value: str) -> JsonObject:
    match field:
        case AmendedField.START_AT | AmendedField.END_AT:
            local_time = datetime.fromisoformat(value)
            utc_offset_min = (local_time.utcoffset() or timedelta()) // timedelta(minutes=1)
            edge = field.removesuffix("At")
            return {field: format_instant(local_time), f"{edge}UtcOffsetMin": utc_offset_min}
        case AmendedField.INVOICE:
            return {field: json.loads(value)}
        case AmendedField.BILLING:
            return {field: json.loads(value) if value else None}
        case AmendedField.VOID:
            return {"isVoided": True}
        case _:
            return {field: value}
