from datetime import timedelta
from uuid import UUID

from visitseal.database import Transaction
from visitseal.errors import ForbiddenError
from visitseal.instants import get_current_time
from visitseal.modules.providers import repository
from visitseal.modules.providers.errors import MembershipEndedError
from visitseal.modules.providers.models import FormerMemberRow, ProviderRow
from visitseal.modules.users.models import UserRow

GRACE_PERIOD = timedelta(days=30)


def get_administered_provider(db: Transaction, user: UserRow) -> ProviderRow:
    provider = repository.find_user_provider(db, user)
    if provider is None or provider.admin_user_id != user.id:
        raise ForbiddenError("The caller is not a provider's admin.")
    return provider


def is_former_member(user: UserRow, provider_id: UUID | None) -> bool:
    """For a record of `provider_id` that `require_upload_access` has admitted."""
    return provider_id not in (None, user.provider_id)


def require_upload_access(db: Transaction, user: UserRow, provider_id: UUID) -> None:
    """Admit a current member, or a former one whose device may still hold queued records."""
    if user.provider_id == provider_id:
        return
    former_member = db.get(FormerMemberRow, (provider_id, user.id))
    if former_member is None:
        raise ForbiddenError("The caller is not a member of the provider.")
    if get_current_time() > former_member.left_at + GRACE_PERIOD:
        raise MembershipEndedError(f"The caller left over {GRACE_PERIOD.days} days ago.")
