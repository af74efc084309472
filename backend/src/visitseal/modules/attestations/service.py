from datetime import datetime

from visitseal.instants import format_instant
from visitseal.modules.attestations.keyring import Keyring, has_valid_signature
from visitseal.modules.attestations.schemas import Flag
from visitseal.schemas import JsonObject


def create_attestation(
    keyring: Keyring,
    session: JsonObject,
    *,
    first_seen_at: datetime,
    received_at: datetime,
    flags: list[Flag],
) -> JsonObject:
    return keyring.sign_document(
        {
            **_build_subject(session),
            "amendmentHashes": [],
            "firstSeenAt": format_instant(first_seen_at),
            "receivedAt": format_instant(received_at),
            "flags": flags,
        }
    )


def extend_attestation(
    keyring: Keyring, attestation: JsonObject, amendment_hash: str, added_flags: list[Flag]
) -> JsonObject:
    """Sign `attestation` again with one more amendment. The caller has checked that it is valid."""
    amendment_hashes = [*attestation["amendmentHashes"], amendment_hash]
    flags = sorted({*attestation["flags"], *added_flags})
    return keyring.sign_document(
        {**attestation, "amendmentHashes": amendment_hashes, "flags": flags}
    )


def has_valid_attestation(session: JsonObject, public_keys: dict[str, str]) -> bool:
    attestation = session["attestation"]
    is_for_session = _build_subject(session).items() <= attestation.items()
    return is_for_session and has_valid_signature(attestation, public_keys)


def _build_subject(session: JsonObject) -> JsonObject:
    return {
        "type": "session",
        "sessionId": session["id"],
        "workerId": session["workerId"],
        "contentHash": session["contentHash"],
    }
