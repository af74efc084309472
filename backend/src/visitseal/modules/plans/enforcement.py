"""Judges an upload by when it was recorded, so that a lapse while offline refuses nothing."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from sqlalchemy import select

from visitseal.database import Transaction
from visitseal.modules.amendments.schemas import Amendment
from visitseal.modules.attestations.keyring import Keyring
from visitseal.modules.attestations.service import has_valid_attestation
from visitseal.modules.plans.errors import PlanLimitError, PlanRequiredError
from visitseal.modules.plans.repository import find_provider_plan_end
from visitseal.modules.plans.rules import FREE_SESSION_LIMIT, Plan, is_paid_at
from visitseal.modules.plans.service import get_own_paid_until
from visitseal.modules.providers.models import FormerMemberRow
from visitseal.modules.sessions import repository as sessions
from visitseal.modules.sessions.schemas import SessionStatus, SessionUpload
from visitseal.modules.users.models import UserRow

PRO_DETAILS = {"plan": Plan.PRO}


def check_session_plan(
    db: Transaction,
    keyring: Keyring,
    user: UserRow,
    upload: SessionUpload,
    stored: sessions.SyncState | None,
    provider_id: UUID | None,
) -> None:
    """The caller holds the account's lock and has checked `upload.content_hash`."""
    if upload.status is SessionStatus.DISCARDED:
        return
    if _was_paid(db, user, provider_id, upload.recorded_at) or _was_attested(keyring, upload):
        return
    if upload.photos or upload.signature or upload.invoice:
        raise PlanRequiredError(
            "photos, signature and invoice need a paid plan when recorded.", details=PRO_DETAILS
        )
    is_counted = stored is not None and stored.status != SessionStatus.DISCARDED
    if not is_counted and sessions.count_worker_sessions(db, user.id) >= FREE_SESSION_LIMIT:
        raise PlanLimitError(f"The Free plan has at most {FREE_SESSION_LIMIT} sessions.")


def check_amendment_plan(
    db: Transaction, user: UserRow, amendment: Amendment, provider_id: UUID | None
) -> None:
    if amendment.field == "invoice" and not _was_paid(db, user, provider_id, amendment.at):
        raise PlanRequiredError("An invoice amendment needs a paid plan.", details=PRO_DETAILS)


def _was_paid(db: Transaction, user: UserRow, provider_id: UUID | None, instant: datetime) -> bool:
    return any(is_paid_at(end, instant) for end in _iterate_paid_ends(db, user, provider_id))


def _iterate_paid_ends(
    db: Transaction, user: UserRow, record_provider_id: UUID | None
) -> Iterator[datetime | None]:
    """Yield the end of each plan that can cover the record. The first needs no query."""
    yield get_own_paid_until(user)
    yield find_provider_plan_end(db, user.provider_id)
    # A removed worker's device may not have learnt of the removal.
    yield find_provider_plan_end(db, record_provider_id)
    for membership in db.scalars(select(FormerMemberRow).filter_by(user_id=user.id)).all():
        if ends_at := find_provider_plan_end(db, membership.provider_id):
            yield min(ends_at, membership.left_at)


def _was_attested(keyring: Keyring, upload: SessionUpload) -> bool:
    """Whether this server accepted the same record before, and lost it in a restore."""
    if upload.previous_attestation is None or upload.content_hash is None:
        return False
    session = {**upload.dump_json_object(), "attestation": upload.previous_attestation}
    return has_valid_attestation(session, keyring.public_keys)
