from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from visitseal.dependencies import DatabaseDep, SettingsDep, TransactionDep
from visitseal.modules.auth import service
from visitseal.modules.auth.errors import InvalidTokenError
from visitseal.modules.auth.tokens import TokenClaims, decode_token
from visitseal.modules.users.models import UserRow

Credentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


async def get_token_claims(credentials: Credentials, settings: SettingsDep) -> TokenClaims:
    if credentials is None:
        raise InvalidTokenError
    return decode_token(settings, credentials.credentials)


# Signed and unexpired, but possibly revoked: only `authenticate_user` checks that.
TokenClaimsDep = Annotated[TokenClaims, Depends(get_token_claims)]


def get_current_user(claims: TokenClaimsDep, db: TransactionDep) -> UserRow:
    return service.authenticate_user(db, claims)


async def get_detached_user(claims: TokenClaimsDep, database: DatabaseDep) -> UserRow:
    return await database.run_transaction(service.authenticate_user, claims)


CurrentUser = Annotated[UserRow, Depends(get_current_user)]
# For a slow route, such as an upload: it holds no database connection afterwards.
DetachedUser = Annotated[UserRow, Depends(get_detached_user)]
