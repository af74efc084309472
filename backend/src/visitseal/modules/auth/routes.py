from fastapi import APIRouter

from visitseal.dependencies import ClientIp, DatabaseDep, SettingsDep, TransactionDep
from visitseal.modules.auth import service
from visitseal.modules.auth.dependencies import TokenClaimsDep
from visitseal.modules.auth.schemas import CodeRequest, CodeVerification, SignIn, Token

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/request-code", status_code=204)
async def request_code(
    body: CodeRequest, database: DatabaseDep, settings: SettingsDep, client_ip: ClientIp
) -> None:
    """Emails a 6-digit code that replaces any earlier one, whether or not the account exists."""
    await service.send_code(database, settings, body.email, client_ip)


@router.post("/verify", response_model_exclude_none=True)
async def verify_code(
    body: CodeVerification, database: DatabaseDep, settings: SettingsDep, client_ip: ClientIp
) -> SignIn:
    """Exchanges a code for a token, and creates the account at the first sign-in."""
    return await service.sign_in(database, settings, body, client_ip)


@router.post("/renew")
def renew_token(claims: TokenClaimsDep, db: TransactionDep, settings: SettingsDep) -> Token:
    """Returns the bearer token with 90 days to run. Revoking either copy revokes both."""
    return service.renew_token(db, settings, claims)


@router.post("/sign-out", status_code=204)
def sign_out(claims: TokenClaimsDep, db: TransactionDep) -> None:
    """Revokes the bearer token."""
    service.sign_out(db, claims)


@router.post("/sign-out-others", status_code=204)
def sign_out_other_devices(claims: TokenClaimsDep, db: TransactionDep) -> None:
    """Revokes every token of the account except the bearer token."""
    service.sign_out_other_devices(db, claims)
