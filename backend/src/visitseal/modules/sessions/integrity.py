"""Checks a stored session, which may have been edited into any shape, against its attestation."""

from collections.abc import Callable
from contextlib import suppress

from visitseal.modules.amendments.rules import has_attested_amendments, list_amendment_storage_keys
from visitseal.modules.attestations.service import has_valid_attestation
from visitseal.modules.sessions.evidence_record import (
    has_matching_content_hash,
    has_matching_signature_drawing,
    list_storage_keys,
)
from visitseal.modules.sessions.schemas import IntegrityProblem, SessionStatus
from visitseal.schemas import JsonObject

MALFORMED_DOCUMENT_ERRORS = (AttributeError, KeyError, OverflowError, TypeError, ValueError)


def was_finalised(session: JsonObject) -> bool:
    """Look beyond `status`, so that editing it does not switch the checks off."""
    has_seal = "contentHash" in session or "attestation" in session
    return has_seal or session["status"] == SessionStatus.FINALISED


def find_record_problems(
    session: JsonObject, public_keys: dict[str, str]
) -> list[IntegrityProblem]:
    checks: dict[IntegrityProblem, Callable[[], bool]] = {
        IntegrityProblem.CONTENT_HASH: lambda: has_matching_content_hash(session),
        IntegrityProblem.SIGNATURE_DRAWING: lambda: has_matching_signature_drawing(session),
        IntegrityProblem.ATTESTATION: lambda: (
            session["status"] == SessionStatus.FINALISED
            and has_valid_attestation(session, public_keys)
        ),
        IntegrityProblem.AMENDMENTS: lambda: has_attested_amendments(session),
    }
    return [problem for problem, check in checks.items() if not _run_check(check)]


def find_file_problems(
    session: JsonObject, hash_file: Callable[[str], str | None]
) -> list[IntegrityProblem]:
    """`hash_file` maps a storage key to the hash of the stored bytes, or None without a file."""
    problems = set()
    # A malformed file reference also changes a hash, which `find_record_problems` reports.
    with suppress(*MALFORMED_DOCUMENT_ERRORS):
        for storage_key in list_session_storage_keys(session):
            file_hash = hash_file(storage_key)
            if file_hash is None:
                problems.add(IntegrityProblem.FILE_MISSING)
            elif file_hash != storage_key:
                problems.add(IntegrityProblem.FILE_ALTERED)
    return sorted(problems)


def list_session_storage_keys(session: JsonObject) -> set[str]:
    return list_storage_keys(session) | list_amendment_storage_keys(session["amendments"])


def _run_check(check: Callable[[], bool]) -> bool:
    try:
        return check()
    except MALFORMED_DOCUMENT_ERRORS:
        return False
