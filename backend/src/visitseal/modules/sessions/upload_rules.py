"""Decides whether an uploaded session is acceptable, and whether it replaces the stored one."""

from visitseal.errors import HashMismatchError
from visitseal.modules.sessions.errors import (
    ScoreMismatchError,
    SessionLockedError,
    UnsupportedFormatError,
    WrongDeviceError,
)
from visitseal.modules.sessions.evidence_record import (
    SUPPORTED_FORMAT_VERSIONS,
    has_matching_content_hash,
    has_matching_signature_drawing,
)
from visitseal.modules.sessions.proof_score import calculate_proof_score
from visitseal.modules.sessions.repository import SyncState
from visitseal.modules.sessions.schemas import SessionStatus, SessionUpload
from visitseal.schemas import JsonObject

STATUS_RANKS = {status.value: rank for rank, status in enumerate(SessionStatus)}
OPEN_STATUSES = (SessionStatus.ACTIVE, SessionStatus.ENDED)


def check_evidence(session: JsonObject) -> None:
    if session["formatVersion"] not in SUPPORTED_FORMAT_VERSIONS:
        raise UnsupportedFormatError(f"formatVersion {session['formatVersion']} is not supported.")
    if not has_matching_signature_drawing(session):
        raise HashMismatchError("signature.sha256 is not the hash of signature.svgPath.")
    if session["status"] != SessionStatus.FINALISED:
        return
    expected_score = calculate_proof_score(session)
    if session["proofScore"] != expected_score:
        raise ScoreMismatchError(f"proofScore must be {expected_score} for this evidence.")
    if not has_matching_content_hash(session):
        raise HashMismatchError("contentHash is not the hash of the evidence record.")


def check_replay(session: JsonObject, stored: SyncState) -> None:
    """Refuse a finalised upload that differs from the stored finalised session."""
    is_identical = (
        session["contentHash"] == stored.content_hash
        and has_matching_content_hash(session)
        and has_matching_signature_drawing(session)
    )
    if not is_identical:
        raise SessionLockedError("The session is finalised with different content.")


def check_device(upload: SessionUpload, stored: SyncState) -> None:
    is_edit = stored.status in OPEN_STATUSES and upload.status is not SessionStatus.DISCARDED
    if is_edit and upload.device_id != stored.device_id:
        raise WrongDeviceError("Only the deviceId that started an open session may edit it.")


def is_locked(stored: SyncState) -> bool:
    return stored.status not in (*OPEN_STATUSES, SessionStatus.DISCARDED)


def is_newer(upload: SessionUpload, stored: SyncState) -> bool:
    upload_version = (STATUS_RANKS[upload.status], upload.revision)
    return upload_version > (STATUS_RANKS[stored.status], stored.revision)
