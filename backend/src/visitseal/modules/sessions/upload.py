"""`PUT /sessions/{id}`: an idempotent upsert that never undoes newer or finalised data."""

from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy.exc import IntegrityError

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError, InvalidRequestError
from visitseal.instants import get_current_time
from visitseal.modules.amendments.rules import apply_amendments
from visitseal.modules.attestations.keyring import Keyring
from visitseal.modules.attestations.service import create_attestation
from visitseal.modules.clients import repository as clients
from visitseal.modules.files import references as file_references
from visitseal.modules.files.storage import FileStorage
from visitseal.modules.notifications.publishing import notify_session_readers
from visitseal.modules.plans.enforcement import check_session_plan
from visitseal.modules.providers.access import is_former_member, require_upload_access
from visitseal.modules.sessions import repository, upload_rules
from visitseal.modules.sessions.changes import allocate_change_number
from visitseal.modules.sessions.document import build_derived_values, build_row_values
from visitseal.modules.sessions.errors import ActiveSessionExistsError, ClientMissingError
from visitseal.modules.sessions.evidence_record import list_storage_keys
from visitseal.modules.sessions.flags import is_clock_skewed, list_flags
from visitseal.modules.sessions.proof_score import calculate_proof_score
from visitseal.modules.sessions.repository import SyncState
from visitseal.modules.sessions.schemas import SessionStatus, SessionUpload
from visitseal.modules.users.models import UserRow


def save_session(
    db: Transaction,
    keyring: Keyring,
    storage: FileStorage,
    user: UserRow,
    session_id: UUID,
    upload: SessionUpload,
    device_time: datetime | None,
) -> str:
    """Store `upload` unless it is stale, and return the stored document as JSON text."""
    received_at = get_current_time()
    if upload.id != session_id:
        raise InvalidRequestError("The body's id differs from the path's.")
    change_number = allocate_change_number(db, user.id)
    stored = repository.find_sync_state(db, session_id)
    if upload.worker_id != user.id or (stored and stored.worker_id != user.id):
        raise ForbiddenError(f"Session {session_id} belongs to another account.")

    session = upload.dump_json_object()
    storage_keys = list_storage_keys(session)
    if stored and upload_rules.is_locked(stored):
        if upload.status is SessionStatus.FINALISED:
            upload_rules.check_replay(session, stored)
            # After a restore the row can be present and its files absent.
            file_references.add_references(db, storage, session_id, user.id, storage_keys)
        return repository.get_document_text(db, session_id)
    if stored:
        upload_rules.check_device(upload, stored)
        if not upload_rules.is_newer(upload, stored):
            return repository.get_document_text(db, session_id)

    upload_rules.check_evidence(session)
    _check_single_active_session(db, upload)
    first_seen_at = stored.first_seen_at if stored else received_at
    had_clock_skew = stored is not None and stored.has_clock_skew
    has_clock_skew = had_clock_skew or is_clock_skewed(device_time, received_at)
    provider_id = _get_provider_id(db, user, upload, stored)
    check_session_plan(db, keyring, user, upload, stored, provider_id)
    values = {
        **build_row_values(upload, session),
        **build_derived_values(apply_amendments(session, [])),
        "provider_id": provider_id,
        "proof_score": calculate_proof_score(session),
        "change_number": change_number,
        "first_seen_at": first_seen_at,
        "has_clock_skew": has_clock_skew,
    }

    if upload.status is SessionStatus.FINALISED:
        flags = list_flags(
            upload,
            has_clock_skew=has_clock_skew,
            has_overlap=repository.has_overlapping_session(db, upload),
            is_former_member=is_former_member(user, provider_id),
        )
        values["attestation"] = create_attestation(
            keyring, session, first_seen_at=first_seen_at, received_at=received_at, flags=flags
        )
    document_text = _update_row(db, upload, stored, values) if stored else _insert_row(db, values)
    file_references.add_references(db, storage, session_id, user.id, storage_keys)
    notify_session_readers(db, session_id)
    return document_text


def _check_single_active_session(db: Transaction, upload: SessionUpload) -> None:
    if upload.status is not SessionStatus.ACTIVE:
        return
    active_id = repository.find_active_session_id(db, upload.worker_id)
    if active_id not in (None, upload.id):
        raise ActiveSessionExistsError(
            f"Session {active_id} is still active.", details={"sessionId": str(active_id)}
        )


def _get_provider_id(
    db: Transaction, user: UserRow, upload: SessionUpload, stored: SyncState | None
) -> UUID | None:
    if upload.status is SessionStatus.DISCARDED:
        # A tombstone needs no client: the device may have deleted it already.
        return stored.provider_id if stored else None
    return get_client_provider_id(db, user, upload.client_id)


def get_client_provider_id(db: Transaction, user: UserRow, client_id: UUID) -> UUID | None:
    """Return the provider that owns the client, if the caller may record for that client."""
    client = clients.lock_ownership(db, client_id)
    if client is None:
        raise ClientMissingError(f"Client {client_id} must be uploaded first.")
    if client.provider_id:
        require_upload_access(db, user, client.provider_id)
    elif client.owner_id != user.id:
        raise ForbiddenError(f"Client {client_id} belongs to another account.")
    return client.provider_id


def _insert_row(db: Transaction, values: dict[str, Any]) -> str:
    try:
        return repository.insert_session(db, values)
    except IntegrityError:
        # The account lock rules out every conflict but another account's insert of this id.
        raise ForbiddenError(f"Session {values['id']} belongs to another account.") from None


def _update_row(
    db: Transaction, upload: SessionUpload, stored: SyncState, values: dict[str, Any]
) -> str:
    if upload.status is SessionStatus.DISCARDED:
        # The uploaded revision is kept: it tells the starting device whether another device
        # discarded an older copy than its own.
        values = {**values, "device_id": stored.device_id}
        # Now, because a tombstone has no other readers.
        notify_session_readers(db, upload.id)
    file_references.remove_references(db, upload.id, upload.worker_id)
    return repository.update_session(db, upload.id, values)
