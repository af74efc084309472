"""The hashed part of a session, as docs/evidence-format.md specifies it."""

from visitseal.hashing import hash_text, pick_present_fields, serialise_canonically
from visitseal.schemas import JsonObject

SUPPORTED_FORMAT_VERSIONS = (1,)

EDGE_SUFFIXES = (
    "At",
    "UtcOffsetMin",
    "Lat",
    "Lng",
    "FixAt",
    "AccuracyM",
    "Mocked",
    "LocationError",
)
SESSION_FIELDS = (
    "formatVersion",
    "id",
    "clientId",
    "workerId",
    "salt",
    "prevHash",
    "visitingWorkerName",
    "serviceType",
    "timeZone",
    "finalisedAt",
    "clockMovedBack",
    "notes",
    "unsignedReason",
    "proofScore",
    *(edge + suffix for edge in ("start", "end") for suffix in EDGE_SUFFIXES),
)
NESTED_FIELDS = {
    "client": ("name", "fundingType", "fundingRef"),
    "worker": ("name", "businessName", "abn"),
    "signature": (
        "id",
        "signerName",
        "signerRole",
        "signedAt",
        "utcOffsetMin",
        "width",
        "height",
        "sha256",
    ),
    "invoice": (
        "id",
        "fileName",
        "mime",
        "sizeBytes",
        "invoiceNumber",
        "amountCents",
        "storageKey",
    ),
    "billing": ("itemNumber", "claimType", "unit", "rateCents", "distanceM"),
    "noShow": ("kind", "reason", "isAtDoor", "recordedAt"),
    "enteredLater": ("reason", "recordedAt"),
}
PHOTO_FIELDS = ("id", "takenAt", "utcOffsetMin", "lat", "lng", "sizeBytes", "storageKey", "sha256")
COORDINATE_FIELDS = frozenset({"startLat", "startLng", "endLat", "endLng", "lat", "lng"})


def build_evidence_record(session: JsonObject) -> JsonObject:
    record = _encode_fields(session, SESSION_FIELDS)
    record["photos"] = [_encode_fields(photo, PHOTO_FIELDS) for photo in session["photos"]]
    for name, fields in NESTED_FIELDS.items():
        if session.get(name) is not None:
            record[name] = _encode_fields(session[name], fields)
    return record


def compute_content_hash(session: JsonObject) -> str:
    return hash_text(serialise_canonically(build_evidence_record(session)))


def has_matching_content_hash(session: JsonObject) -> bool:
    return bool(compute_content_hash(session) == session["contentHash"])


def has_matching_signature_drawing(session: JsonObject) -> bool:
    signature = session.get("signature")
    return signature is None or hash_text(signature["svgPath"]) == signature["sha256"]


def list_storage_keys(session: JsonObject) -> set[str]:
    files = [*session["photos"], session.get("invoice")]
    return {file["storageKey"] for file in files if file is not None}


def _encode_fields(source: JsonObject, fields: tuple[str, ...]) -> JsonObject:
    # The "z" option drops the sign of a negative zero.
    return {
        field: f"{value:z.6f}" if field in COORDINATE_FIELDS else value
        for field, value in pick_present_fields(source, fields).items()
    }
