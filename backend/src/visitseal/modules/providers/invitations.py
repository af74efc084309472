"""Every change to invitations locks their provider first, so that seats are counted exactly."""

from uuid import UUID

from sqlalchemy import delete, select

from visitseal.database import Transaction
from visitseal.errors import NotFoundError
from visitseal.instants import get_current_time
from visitseal.modules.invitation_emails.service import queue_invitation_email
from visitseal.modules.notifications.publishing import Topic, notify_email, notify_users
from visitseal.modules.plans.rules import Plan
from visitseal.modules.plans.service import require_plan
from visitseal.modules.providers import repository
from visitseal.modules.providers.access import get_administered_provider
from visitseal.modules.providers.errors import AlreadyMemberError, SeatLimitError
from visitseal.modules.providers.models import ProviderInvitationRow, ProviderRow
from visitseal.modules.providers.schemas import SEAT_LIMIT, SentInvitation
from visitseal.modules.providers.service import join_provider
from visitseal.modules.users.models import UserRow
from visitseal.task_queue import TaskQueue


def invite_worker(db: Transaction, queue: TaskQueue, user: UserRow, email: str) -> SentInvitation:
    """The result does not depend on whether `email` has an account or another provider."""
    provider = get_administered_provider(db, user)
    require_plan(db, user, Plan.PROVIDER)
    queue_invitation_email(db, queue, user, email)
    _lock_provider(db, provider.id)
    workers = repository.list_workers(db, provider)
    if any(worker.email == email for worker in workers):
        raise AlreadyMemberError("The address belongs to a current worker.")

    invitations = repository.list_sent_invitations(db, provider.id)
    invitation = next((row for row in invitations if row.email == email), None)
    if invitation is None:
        if len(workers) + len(invitations) >= SEAT_LIMIT:
            raise SeatLimitError(f"A provider has at most {SEAT_LIMIT} workers and invitations.")
        invitation = ProviderInvitationRow(provider_id=provider.id, email=email)
    invitation.created_at = get_current_time()
    invitation.is_email_due = True
    db.add(invitation)
    db.flush()
    notify_email(db, Topic.ACCESS, email)
    return SentInvitation.model_validate(invitation)


def cancel_invitation(db: Transaction, user: UserRow, invitation_id: UUID) -> None:
    provider = get_administered_provider(db, user)
    _delete_invitation(db, invitation_id, provider_id=provider.id)


def accept_invitation(db: Transaction, user: UserRow, invitation_id: UUID) -> None:
    provider_id = _delete_invitation(db, invitation_id, email=user.email)
    join_provider(db, user, provider_id)


def decline_invitation(db: Transaction, user: UserRow, invitation_id: UUID) -> None:
    _delete_invitation(db, invitation_id, email=user.email)


def _delete_invitation(db: Transaction, invitation_id: UUID, **caller_filter: str | UUID) -> UUID:
    """Delete the invitation if it matches `caller_filter`, and return its provider's id."""
    not_found = NotFoundError(f"The caller has no pending invitation {invitation_id}.")
    invitation = db.scalar(
        select(ProviderInvitationRow).filter_by(id=invitation_id, **caller_filter)
    )
    if invitation is None:
        raise not_found
    _lock_provider(db, invitation.provider_id)
    statement = delete(ProviderInvitationRow).filter_by(id=invitation_id)
    if db.scalar(statement.returning(ProviderInvitationRow.id)) is None:
        raise not_found
    notify_email(db, Topic.ACCESS, invitation.email)
    admin_id = select(ProviderRow.admin_user_id).filter_by(id=invitation.provider_id)
    notify_users(db, Topic.ACCESS, admin_id)
    return invitation.provider_id


def _lock_provider(db: Transaction, provider_id: UUID) -> None:
    db.execute(select(ProviderRow.id).filter_by(id=provider_id).with_for_update(key_share=True))
