import logging
from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID

from fastapi.concurrency import run_in_threadpool
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from visitseal.database import Database, Transaction
from visitseal.modules.attestations.keyring import Keyring
from visitseal.modules.files.storage import STORAGE_KEY_PATTERN, FileStorage
from visitseal.modules.rate_limits.service import RateLimitedError, enforce_rate_limit
from visitseal.modules.sessions.document import DOCUMENT_TEXT, parse_document
from visitseal.modules.sessions.integrity import was_finalised
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.sessions.service import check_integrity
from visitseal.modules.verification.summary import PublicSummary, summarise_session
from visitseal.schemas import JsonObject
from visitseal.settings import Settings

logger = logging.getLogger(__name__)


class Outcome(StrEnum):
    VERIFIED = "verified"
    MISMATCH = "mismatch"
    NOT_FOUND = "not_found"
    INVALID_LINK = "invalid_link"
    RATE_LIMITED = "rate_limited"
    UNAVAILABLE = "unavailable"


@dataclass(frozen=True)
class VerificationResult:
    outcome: Outcome
    # From the address, never from the database
    session_id: UUID | None = None
    content_hash: str | None = None
    summary: PublicSummary | None = None
    retry_after_seconds: int | None = None


async def verify_session(
    database: Database,
    settings: Settings,
    keyring: Keyring,
    storage: FileStorage,
    client_ip: str,
    raw_session_id: str,
    raw_content_hash: str,
) -> VerificationResult:
    try:
        session_id, content_hash = _parse_link(raw_session_id, raw_content_hash)
    except ValueError:
        return VerificationResult(Outcome.INVALID_LINK)

    try:
        session = await database.run_transaction(_find_session, settings, client_ip, session_id)
    except RateLimitedError as error:
        return VerificationResult(
            Outcome.RATE_LIMITED, retry_after_seconds=error.retry_after_seconds
        )
    except OperationalError as error:
        logger.error("Database operation failed: %s", type(error.orig).__name__)
        return VerificationResult(Outcome.UNAVAILABLE)

    if session is None or not was_finalised(session):
        return VerificationResult(Outcome.NOT_FOUND, session_id, content_hash)
    # The hash is the credential: without it, a caller learns nothing and causes no file reads.
    if session.get("contentHash") == content_hash:
        integrity = await run_in_threadpool(check_integrity, keyring, storage, session)
        if integrity.is_intact:
            summary = summarise_session(session)
            return VerificationResult(Outcome.VERIFIED, session_id, content_hash, summary)
    return VerificationResult(Outcome.MISMATCH, session_id, content_hash)


def _parse_link(session_id: str, content_hash: str) -> tuple[UUID, str]:
    content_hash = "".join(content_hash.split()).lower()
    if not STORAGE_KEY_PATTERN.fullmatch(content_hash):
        raise ValueError("content_hash is not a SHA-256 hash")
    return UUID(session_id), content_hash


def _find_session(
    db: Transaction, settings: Settings, client_ip: str, session_id: UUID
) -> JsonObject | None:
    enforce_rate_limit(db, f"verification:{client_ip}", settings.verifications_per_ip_per_hour)
    document_text = db.scalar(select(DOCUMENT_TEXT).where(SessionRow.id == session_id))
    return parse_document(document_text) if document_text else None
