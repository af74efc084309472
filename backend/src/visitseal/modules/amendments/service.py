from uuid import UUID

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError, HashMismatchError, InvalidRequestError
from visitseal.modules.amendments import rules
from visitseal.modules.amendments.errors import (
    AmendmentConflictError,
    AmendmentLimitError,
    RecordMismatchError,
    SessionNotFinalisedError,
)
from visitseal.modules.amendments.models import AmendmentRow
from visitseal.modules.amendments.schemas import Amendment
from visitseal.modules.attestations.keyring import Keyring
from visitseal.modules.attestations.schemas import Flag
from visitseal.modules.attestations.service import extend_attestation
from visitseal.modules.files import references as file_references
from visitseal.modules.files.storage import FileStorage
from visitseal.modules.notifications.publishing import notify_session_readers
from visitseal.modules.plans.enforcement import check_amendment_plan
from visitseal.modules.providers.access import is_former_member, require_upload_access
from visitseal.modules.sessions import repository as sessions
from visitseal.modules.sessions.access import get_readable_session
from visitseal.modules.sessions.changes import allocate_change_number
from visitseal.modules.sessions.document import build_derived_values
from visitseal.modules.sessions.integrity import find_record_problems, was_finalised
from visitseal.modules.users.models import UserRow
from visitseal.schemas import JsonObject


def add_amendment(
    db: Transaction,
    keyring: Keyring,
    storage: FileStorage,
    user: UserRow,
    session_id: UUID,
    amendment_id: UUID,
    upload: Amendment,
) -> str:
    """Append `upload` unless it is a replay, and return the session's document as JSON text."""
    if (upload.session_id, upload.id) != (session_id, amendment_id):
        raise InvalidRequestError("The body's sessionId or id differs from the path's.")
    change_number = allocate_change_number(db, user.id)
    session = get_readable_session(db, user, session_id)
    if UUID(session["workerId"]) != user.id or upload.author_id != user.id:
        raise ForbiddenError("Only the worker who recorded a session may amend it.")
    if not was_finalised(session):
        raise SessionNotFinalisedError(f"Session {session_id} must be uploaded finalised first.")

    amendment = upload.dump_json_object()
    is_replay = amendment in session["amendments"]
    if not is_replay:
        _check_new_amendment(keyring, session, amendment)
    storage_keys = rules.list_amendment_storage_keys([amendment])
    file_references.add_references(db, storage, session_id, user.id, storage_keys)
    if is_replay:
        return sessions.get_document_text(db, session_id)

    provider_id = UUID(session["providerId"]) if "providerId" in session else None
    if provider_id:
        require_upload_access(db, user, provider_id)
    check_amendment_plan(db, user, upload, provider_id)
    db.add(AmendmentRow(position=len(session["amendments"]), **upload.model_dump()))
    db.flush()
    amended = rules.apply_amendments(session, [*session["amendments"], amendment])
    flags = [Flag.FORMER_MEMBER] if is_former_member(user, provider_id) else []
    values = {
        "attestation": extend_attestation(keyring, session["attestation"], upload.hash, flags),
        **build_derived_values(amended),
        "change_number": change_number,
    }
    notify_session_readers(db, session_id)
    return sessions.update_session(db, session_id, values)


def _check_new_amendment(keyring: Keyring, session: JsonObject, amendment: JsonObject) -> None:
    # Signing again without this check would certify whatever was written into the tables.
    if find_record_problems(session, keyring.public_keys):
        raise RecordMismatchError("The stored session does not match its attestation.")
    if any(stored["id"] == amendment["id"] for stored in session["amendments"]):
        raise AmendmentConflictError(f"Amendment {amendment['id']} exists with different content.")
    if amendment["hash"] != rules.compute_amendment_hash(amendment, session["contentHash"]):
        raise HashMismatchError("hash is not the hash of the amendment and contentHash.")
    if len(session["amendments"]) >= rules.MAX_AMENDMENT_COUNT:
        raise AmendmentLimitError(f"A session has at most {rules.MAX_AMENDMENT_COUNT} amendments.")
