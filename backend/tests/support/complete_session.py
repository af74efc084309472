"""A live session that sets every field of its evidence record."""

from types import SimpleNamespace

from tests.support.claims import BILLING
from tests.support.factories import (
    build_finalised_session,
    build_fix,
    build_image,
    build_invoice,
    build_pdf,
    build_photo,
    build_signature,
    create_id,
    hash_bytes,
)
from tests.support.json_values import list_paths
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


def save_complete_session(account):
    """Upload a photo and an invoice, and then the session that references them."""
    image, pdf = account.save_file(build_image()), account.save_file(build_pdf())
    return account.save_session(build_complete_session(account, image, pdf))


EXAMPLE_SESSION = build_complete_session(
    SimpleNamespace(id=create_id(), client_id=create_id(), device_id=create_id()), b"image", b"pdf"
)
RECORD_PATHS = list_paths(build_evidence_record(EXAMPLE_SESSION))
