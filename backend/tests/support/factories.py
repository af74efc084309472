import hashlib
import secrets
from datetime import timedelta
from io import BytesIO
from uuid import uuid4

from PIL import Image

from visitseal.hashing import hash_text, serialise_canonically
from visitseal.instants import format_instant, get_current_time
from visitseal.modules.amendments.rules import compute_amendment_hash
from visitseal.modules.sessions.evidence_record import compute_content_hash
from visitseal.modules.sessions.proof_score import calculate_proof_score

SVG_PATH = "M20 120L90 40L140 130M160 110L280 70"


def create_id() -> str:
    return str(uuid4())


def create_email() -> str:
    return f"{uuid4().hex}@example.com"


def format_time_from_now(**offset) -> str:
    return format_instant(get_current_time() + timedelta(**offset))


def hash_bytes(content: bytes) -> str:
    return hashlib.sha256(content).hexdigest()


def build_client(**overrides):
    return {
        "name": "Margaret Wilson",
        "fundingType": "ndis",
        "updatedAt": "2027-01-11T21:00:00.000Z",
        **overrides,
    }


def build_active_session(account, **overrides):
    session = {
        "formatVersion": 1,
        "id": create_id(),
        "clientId": account.client_id,
        "workerId": account.id,
        "deviceId": account.device_id,
        "status": "active",
        "revision": 1,
        "updatedAt": "2027-01-11T22:00:00.000Z",
        "client": {"name": "Margaret Wilson", "fundingType": "ndis"},
        "worker": {"name": "Priya Sharma"},
        "serviceType": "Personal care",
        "timeZone": "Australia/Sydney",
        "startAt": "2027-01-11T22:00:00.000Z",
        "startUtcOffsetMin": 660,
        "notes": "",
        "photos": [],
        **overrides,
    }
    return {"proofScore": calculate_proof_score(session), **session}


def edit_session(session, **changes):
    edited = {**session, "revision": session["revision"] + 1, **changes}
    return {**edited, "proofScore": calculate_proof_score(edited)}


def end_session(session, **overrides):
    end = {"status": "ended", "endAt": "2027-01-12T00:00:00.000Z", "endUtcOffsetMin": 660}
    return edit_session(session, **{**end, **overrides})


def finalise_session(session, **overrides):
    finalisation = {
        "status": "finalised",
        "salt": secrets.token_hex(16),
        "finalisedAt": "2027-01-12T00:02:00.000Z",
    }
    return rehash_session(end_session(session, **{**finalisation, **overrides}))


def rehash_session(session):
    return {**session, "contentHash": compute_content_hash(session)}


def build_finalised_session(account, **overrides):
    return finalise_session(build_active_session(account), **overrides)


def build_fix(edge: str):
    return {
        f"{edge}Lat": -33.883,
        f"{edge}Lng": 151.157,
        f"{edge}FixAt": "2027-01-11T22:00:02.000Z",
        f"{edge}AccuracyM": 8,
    }


def build_image(image_format="JPEG", size=(32, 24), **save_options) -> bytes:
    output = BytesIO()
    colour = tuple(secrets.token_bytes(3))
    Image.new("RGB", size, colour).save(output, image_format, **save_options)
    return output.getvalue()


def build_pdf(size_bytes=64) -> bytes:
    return f"%PDF-1.7\n%{create_id()}".encode().ljust(size_bytes)


def build_photo(content: bytes, **overrides):
    return {
        "id": create_id(),
        "takenAt": "2027-01-11T22:30:00.000Z",
        "sizeBytes": len(content),
        "storageKey": hash_bytes(content),
        "sha256": hash_bytes(content),
        **overrides,
    }


def build_signature(svg_path=SVG_PATH, **overrides):
    return {
        "id": create_id(),
        "signerName": "Margaret Wilson",
        "signerRole": "client",
        "signedAt": "2027-01-11T23:55:00.000Z",
        "width": 320,
        "height": 180,
        "svgPath": svg_path,
        "sha256": hash_text(svg_path),
        **overrides,
    }


def build_invoice(content: bytes, **overrides):
    return {
        "id": create_id(),
        "fileName": "invoice-1042.pdf",
        "mime": "pdf",
        "sizeBytes": len(content),
        "storageKey": hash_bytes(content),
        **overrides,
    }


def build_amendment(session, **overrides):
    amendment = {
        "id": create_id(),
        "sessionId": session["id"],
        "authorId": session["workerId"],
        "authorName": "Priya Sharma",
        "at": "2027-01-12T03:00:00.000Z",
        "utcOffsetMin": 660,
        "reason": "Left out the walk",
        "field": "notes",
        "oldValue": session["notes"],
        "newValue": "Walked to the shops.",
        **overrides,
    }
    return {"hash": compute_amendment_hash(amendment, session.get("contentHash", "")), **amendment}


def build_invoice_amendment(session, invoice):
    return build_amendment(session, field="invoice", newValue=serialise_canonically(invoice))
