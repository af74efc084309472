from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

import jwt

from visitseal.modules.auth.errors import InvalidTokenError
from visitseal.settings import Settings

ALGORITHM = "HS256"


@dataclass(frozen=True)
class TokenClaims:
    token_id: UUID
    user_id: UUID


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, claims: TokenClaims, expires_at: datetime) -> str:
    payload = {"jti": str(claims.token_id), "sub": str(claims.user_id), "exp": expires_at}
    return jwt.encode(payload, _load_key(settings), ALGORITHM)


def decode_token(settings: Settings, token: str) -> TokenClaims:
    try:
        payload = jwt.decode(
            token,
            _load_key(settings),
            algorithms=[ALGORITHM],
            options={"require": ["jti", "sub", "exp"]},
        )
    except jwt.InvalidTokenError:
        raise InvalidTokenError from None
    return TokenClaims(token_id=UUID(payload["jti"]), user_id=UUID(payload["sub"]))
