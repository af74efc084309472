"""A table that references `users` or `sessions` with ON DELETE CASCADE needs no code here."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select, tuple_

from visitseal.database import Transaction
from visitseal.hashing import hash_text
from visitseal.modules.auth.models import SignInCodeRow
from visitseal.modules.clients.models import ClientRow
from visitseal.modules.deletion.models import PurgedAccountRow
from visitseal.modules.deletion.service import is_purge_due, revoke_shares
from visitseal.modules.exports.models import ExportJobRow
from visitseal.modules.exports.storage import ArchiveStorage
from visitseal.modules.files.models import FileReferenceRow, FileRow
from visitseal.modules.files.repository import IS_REFERENCED
from visitseal.modules.files.storage import FileStorage
from visitseal.modules.incidents.models import IncidentRow
from visitseal.modules.notifications.publishing import Topic, notify_members
from visitseal.modules.providers.models import FormerMemberRow, ProviderInvitationRow, ProviderRow
from visitseal.modules.providers.service import leave_provider
from visitseal.modules.sessions.models import SessionRow
from visitseal.modules.sessions.schemas import SessionStatus
from visitseal.modules.shares.models import ShareRow
from visitseal.modules.users.models import UserRow


def purge_account(
    db: Transaction, storage: FileStorage, archives: ArchiveStorage, user_id: UUID
) -> None:
    """Files go last but before the commit, so an interrupted purge is still due and runs again."""
    user = db.get(UserRow, user_id, with_for_update=True)
    if user is None or not is_purge_due(user):
        return

    revoke_shares(db, user)
    provider = db.scalar(select(ProviderRow).filter_by(admin_user_id=user.id).with_for_update())
    if provider is None:
        leave_provider(db, user)
    provider_files = _delete_provider(db, provider) if provider else []
    _delete_account_rows(db, user)
    db.add(PurgedAccountRow(user_id_hash=hash_text(str(user_id))))
    db.flush()

    for owner_id, storage_key in provider_files:
        storage.get_path(owner_id, storage_key).unlink(missing_ok=True)
    for owner_id in {user_id, *(owner_id for owner_id, _ in provider_files)}:
        if db.get(UserRow, owner_id) is None:
            kept_keys = db.scalars(select(FileRow.storage_key).filter_by(owner_id=owner_id))
            storage.delete_owner_files(owner_id, kept_keys=set(kept_keys))
    archives.delete_user_archives(user_id)


def _delete_provider(db: Transaction, provider: ProviderRow) -> Sequence[tuple[UUID, str]]:
    """Return the owner and key of each file that only the provider's sessions used."""
    notify_members(db, Topic.ACCESS, provider.id)
    is_provider_session = SessionRow.provider_id == provider.id
    references = select(FileReferenceRow.owner_id, FileReferenceRow.storage_key).join(SessionRow)
    used_files = db.execute(references.where(is_provider_session).distinct()).tuples().all()

    db.execute(delete(SessionRow).where(is_provider_session))
    db.execute(delete(ClientRow).filter_by(provider_id=provider.id))
    db.execute(delete(ProviderRow).filter_by(id=provider.id))

    # One statement per file: a provider can have more files than a statement has parameters.
    file_key = tuple_(FileRow.owner_id, FileRow.storage_key)
    return [file for file in used_files if _delete_unreferenced_files(db, file_key == file)]


def _delete_account_rows(db: Transaction, user: UserRow) -> None:
    is_own = or_(SessionRow.provider_id.is_(None), SessionRow.status == SessionStatus.DISCARDED)
    db.execute(delete(SessionRow).where(SessionRow.worker_id == user.id, is_own))
    db.execute(delete(IncidentRow).filter_by(worker_id=user.id, provider_id=None))
    _delete_unreferenced_files(db, FileRow.owner_id == user.id)
    db.execute(delete(ClientRow).filter_by(owner_id=user.id))
    db.execute(delete(ExportJobRow).filter_by(user_id=user.id))

    # A provider's dashboard takes the worker's name from this row.
    has_sessions = exists().where(
        SessionRow.worker_id == user.id, SessionRow.provider_id == FormerMemberRow.provider_id
    )
    db.execute(delete(FormerMemberRow).where(FormerMemberRow.user_id == user.id, ~has_sessions))

    db.execute(delete(ShareRow).filter_by(viewer_email=user.email))
    db.execute(delete(ProviderInvitationRow).filter_by(email=user.email))
    db.execute(delete(SignInCodeRow).filter_by(email=user.email))
    db.delete(user)


def _delete_unreferenced_files(db: Transaction, condition: ColumnElement[bool]) -> int:
    return db.connection().execute(delete(FileRow).where(condition, ~IS_REFERENCED)).rowcount
