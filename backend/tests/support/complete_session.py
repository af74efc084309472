"""A live session that sets every field of its evidence record, and ways to address each one."""

from contextlib import suppress
from datetime import datetime, timedelta
from types import SimpleNamespace
from uuid import UUID

from tests.support.claims import BILLING
from tests.support.factories import (
    build_finalised_session,
    build_fix,
    build_invoice,
    build_photo,
    build_signature,
    create_id,
    hash_bytes,
)
from visitseal.instants import format_instant
from visitseal.modules.sessions.evidence_record import build_evidence_record


def build_complete_session(account, image: bytes, pdf: bytes):
    return build_finalised_session(
        account,
        **build_fix("start"),
        **build_fix("end"),
        startMocked=False,
        endMocked=False,
        startLocationError="timeout",
        endLocationError="timeout",
        clockMovedBack=False,
        prevHash=hash_bytes(b"previous"),
        client={"name": "Nguyễn Thị Hoa", "fundingType": "ndis", "fundingRef": "430123456"},
        worker={"name": "Priya Sharma", "businessName": "Sharma Care", "abn": "51824753556"},
        visitingWorkerName="Tom Baker",
        notes="Helped with showering and made lunch together.",
        photos=[build_photo(image, lat=-0.000001, lng=151.0, utcOffsetMin=660)],
        signature={**build_signature(), "utcOffsetMin": 660},
        unsignedReason="Asleep",
        invoice=build_invoice(pdf, invoiceNumber="INV-1042", amountCents=123450),
        billing={**BILLING, "claimType": "telehealth"},
    )


def list_paths(value, prefix="") -> list[str]:
    """List the scalars in `value` as dotted paths, such as `photos.0.takenAt`."""
    if not isinstance(value, dict | list):
        return [prefix.removesuffix(".")]
    items = value.items() if isinstance(value, dict) else enumerate(value)
    return [path for key, item in items for path in list_paths(item, f"{prefix}{key}.")]


def get_value(value, path: str):
    for key in path.split("."):
        value = value[int(key) if key.isdigit() else key]
    return value


def build_different_value(value):
    """Return the smallest change to `value` that keeps its type."""
    match value:
        case bool():
            return not value
        case int():
            return value + 1
        case float():
            return round(value + 0.000001, 6)
        case list():
            return [*value, "added"]
    if "-" in value:
        with suppress(ValueError):
            return str(UUID(int=UUID(value).int ^ 1))
        with suppress(ValueError):
            return format_instant(datetime.fromisoformat(value) + timedelta(milliseconds=1))
    return value[:-1] + ("1" if value.endswith("0") else "0")


EXAMPLE_SESSION = build_complete_session(
    SimpleNamespace(id=create_id(), client_id=create_id(), device_id=create_id()), b"image", b"pdf"
)
RECORD_PATHS = list_paths(build_evidence_record(EXAMPLE_SESSION))
