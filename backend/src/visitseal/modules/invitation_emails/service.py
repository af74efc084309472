"""What invitations to a share and to a provider have in common: their limits and their email."""

from datetime import timedelta

from visitseal.database import Transaction
from visitseal.errors import ApiError
from visitseal.modules.rate_limits.service import enforce_rate_limit
from visitseal.modules.users.models import UserRow
from visitseal.task_queue import TaskQueue

SEND_TASK_NAME = "send_invitation_emails"
MAX_INVITATIONS_PER_HOUR = 30
MAX_INVITATIONS_PER_RECIPIENT_PER_DAY = 20


class OwnEmailError(ApiError):
    status, code = 409, "own_email"


def queue_invitation_email(db: Transaction, queue: TaskQueue, sender: UserRow, email: str) -> None:
    """Count an invitation against the limits, and queue the sending of the emails that are due."""
    if email == sender.email:
        raise OwnEmailError("The address is the caller's own.")
    enforce_rate_limit(db, f"invitation:{sender.id}", MAX_INVITATIONS_PER_HOUR)
    # Per sender: a limit on the address alone would reveal other senders' invitations to it.
    enforce_rate_limit(
        db,
        f"invitation:{sender.id}:{email}",
        MAX_INVITATIONS_PER_RECIPIENT_PER_DAY,
        timedelta(days=1),
    )
    queue.enqueue_task(SEND_TASK_NAME)
