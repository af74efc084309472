from uuid import UUID

from fastapi import APIRouter

from visitseal.dependencies import SettingsDep, TransactionDep
from visitseal.modules.auth.dependencies import CurrentUser
from visitseal.modules.deletion import service
from visitseal.modules.deletion.schemas import AccountDeletion
from visitseal.modules.users.schemas import User
from visitseal.task_queue import TaskQueueDep

router = APIRouter(tags=["deletion"])


@router.post("/me/deletion")
def request_deletion(user: CurrentUser, db: TransactionDep, queue: TaskQueueDep) -> AccountDeletion:
    """Schedules the purge, revokes every token and ends the account's shares."""
    return service.request_deletion(db, queue, user)


@router.delete("/me/deletion", response_model_exclude_none=True)
def cancel_deletion(
    user: CurrentUser, db: TransactionDep, queue: TaskQueueDep, settings: SettingsDep
) -> User:
    """Keeps the account. Its shares stay revoked."""
    return service.cancel_deletion(db, queue, settings, user)


@router.get("/account-deletions/{user_id}", response_model_exclude_none=True)
def get_deletion(user_id: UUID, db: TransactionDep) -> AccountDeletion:
    """For a device that holds an account's records but no token. An unknown id has `none`."""
    return service.get_deletion(db, user_id)
