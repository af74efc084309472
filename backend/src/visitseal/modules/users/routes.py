from fastapi import APIRouter

from visitseal.dependencies import SettingsDep, TransactionDep
from visitseal.modules.auth.dependencies import CurrentUser
from visitseal.modules.users import service
from visitseal.modules.users.schemas import ProfileUpdate, User

router = APIRouter(prefix="/me", tags=["users"])


@router.get("", response_model_exclude_none=True)
def get_profile(user: CurrentUser, db: TransactionDep, settings: SettingsDep) -> User:
    return service.get_profile(db, settings, user)


@router.patch("", response_model_exclude_none=True)
def update_profile(
    changes: ProfileUpdate, user: CurrentUser, db: TransactionDep, settings: SettingsDep
) -> User:
    return service.update_profile(db, settings, user, changes)
