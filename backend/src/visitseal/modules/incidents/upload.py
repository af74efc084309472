"""`PUT /incidents/{id}`: an idempotent insert. Nothing changes or removes an incident."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.exc import IntegrityError

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError, HashMismatchError, InvalidRequestError
from visitseal.instants import get_current_time, get_local_date
from visitseal.modules.attestations.keyring import Keyring
from visitseal.modules.attestations.schemas import Flag
from visitseal.modules.incidents import integrity
from visitseal.modules.incidents.errors import IncidentConflictError, IncidentLimitError
from visitseal.modules.incidents.models import IncidentRow
from visitseal.modules.incidents.schemas import IncidentUpload
from visitseal.modules.notifications.publishing import Topic, notify_users
from visitseal.modules.providers.access import is_former_member, require_upload_access
from visitseal.modules.providers.models import ProviderRow
from visitseal.modules.sessions.changes import allocate_change_number
from visitseal.modules.sessions.errors import ClientMissingError
from visitseal.modules.sessions.flags import is_clock_skewed
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.sessions.upload import get_client_provider_id
from visitseal.modules.users.models import UserRow
from visitseal.schemas import JsonObject

MAX_INCIDENTS_PER_SESSION = 100


def save_incident(
    db: Transaction,
    keyring: Keyring,
    user: UserRow,
    incident_id: UUID,
    upload: IncidentUpload,
    device_time: datetime | None,
) -> JsonObject:
    if upload.id != incident_id:
        raise InvalidRequestError("The body's id differs from the path's.")
    change_number = allocate_change_number(db, user.id)
    stored = db.get(IncidentRow, incident_id)
    if upload.worker_id != user.id or (stored and stored.worker_id != user.id):
        raise ForbiddenError(f"Incident {incident_id} belongs to another account.")
    incident = upload.dump_json_object()
    if integrity.compute_incident_hash(incident) != upload.content_hash:
        raise HashMismatchError("contentHash is not the hash of the incident record.")
    if stored:
        if stored.content_hash != upload.content_hash:
            raise IncidentConflictError(f"Incident {incident_id} exists with different content.")
        return stored.build_document()

    _check_incident_limit(db, upload)
    provider_id = _get_provider_id(db, user, upload)
    received_at = get_current_time()
    flag_states = {
        Flag.CLOCK_SKEW: is_clock_skewed(device_time, received_at),
        Flag.FORMER_MEMBER: is_former_member(user, provider_id),
    }
    flags = [flag for flag, is_set in flag_states.items() if is_set]
    row = IncidentRow(
        **upload.model_dump(include={"id", "worker_id", "session_id", "client_id", "content_hash"}),
        provider_id=provider_id,
        session_start_at=upload.session_start_at,
        local_date=get_local_date(upload.occurred_at, upload.occurred_utc_offset_min),
        received_at=received_at,
        change_number=change_number,
        record=integrity.build_incident_record(incident),
        attestation=integrity.create_incident_attestation(keyring, incident, received_at, flags),
    )
    _insert_row(db, row)
    admin_ids = select(ProviderRow.admin_user_id).where(ProviderRow.id == provider_id)
    notify_users(db, Topic.SESSIONS, admin_ids)
    return row.build_document()


def _check_incident_limit(db: Transaction, upload: IncidentUpload) -> None:
    query = select(func.count()).where(
        IncidentRow.worker_id == upload.worker_id, IncidentRow.session_id == upload.session_id
    )
    if db.execute(query).scalar_one() >= MAX_INCIDENTS_PER_SESSION:
        raise IncidentLimitError(f"A session has at most {MAX_INCIDENTS_PER_SESSION} incidents.")


def _get_provider_id(db: Transaction, user: UserRow, upload: IncidentUpload) -> UUID | None:
    """Return the provider that owns the incident. Its session need not have been accepted."""
    session = db.get(SessionRow, upload.session_id)
    if session and (session.worker_id, session.client_id) != (user.id, upload.client_id):
        raise ForbiddenError(f"Session {session.id} belongs to another account or client.")
    try:
        return get_client_provider_id(db, user, upload.client_id)
    except ClientMissingError:
        # Discarding a client's only session allows that client to be deleted.
        if session is None:
            raise
    if session.provider_id:
        require_upload_access(db, user, session.provider_id)
    return session.provider_id


def _insert_row(db: Transaction, row: IncidentRow) -> None:
    incident_id = row.id
    db.add(row)
    try:
        db.flush()
    except IntegrityError:
        # The account lock rules out every conflict but another account's insert of this id.
        raise ForbiddenError(f"Incident {incident_id} belongs to another account.") from None
