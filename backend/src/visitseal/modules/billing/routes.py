from fastapi import APIRouter

from visitseal.dependencies import DatabaseDep, SettingsDep
from visitseal.modules.auth.dependencies import DetachedUser
from visitseal.modules.billing import service
from visitseal.modules.billing.schemas import AppleNotificationBody, Receipt
from visitseal.modules.billing.verifiers import VerifiersDep
from visitseal.modules.users.schemas import User

router = APIRouter(prefix="/billing", tags=["billing"])


@router.post("/receipts", response_model_exclude_none=True)
async def redeem_receipt(
    receipt: Receipt,
    user: DetachedUser,
    database: DatabaseDep,
    settings: SettingsDep,
    verifiers: VerifiersDep,
) -> User:
    return await service.redeem_receipt(database, settings, verifiers, user, receipt)


@router.post("/apple-notifications", status_code=204)
async def receive_apple_notification(
    body: AppleNotificationBody, database: DatabaseDep, verifiers: VerifiersDep
) -> None:
    """For App Store Server Notifications V2. Apple's signature is the authentication."""
    await service.receive_apple_notification(database, verifiers, body.signed_payload)
