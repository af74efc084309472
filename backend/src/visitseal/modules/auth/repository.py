from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, delete, select
from sqlalchemy.dialects.postgresql import insert

from visitseal.database import Transaction
from visitseal.modules.auth.models import AccessTokenRow, SignInCodeRow
from visitseal.modules.auth.tokens import TokenClaims
from visitseal.modules.users.models import UserRow

# Built once: every authenticated request runs it.
_SELECT_TOKEN_USER = (
    select(UserRow)
    .join(AccessTokenRow)
    .where(AccessTokenRow.id == bindparam("token_id"), UserRow.id == bindparam("user_id"))
)


def replace_code(db: Transaction, email: str, code_hash: str, expires_at: datetime) -> None:
    values = {"code_hash": code_hash, "failed_attempt_count": 0, "expires_at": expires_at}
    db.execute(
        insert(SignInCodeRow)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCodeRow.email], set_=values)
    )


def lock_code(db: Transaction, email: str) -> SignInCodeRow | None:
    return db.get(SignInCodeRow, email, with_for_update=True)


def find_token_user(db: Transaction, claims: TokenClaims) -> UserRow | None:
    return db.scalar(_SELECT_TOKEN_USER, {"token_id": claims.token_id, "user_id": claims.user_id})


def delete_token(db: Transaction, token_id: UUID) -> None:
    db.execute(delete(AccessTokenRow).where(AccessTokenRow.id == token_id))


def delete_user_tokens(db: Transaction, user_id: UUID, kept_token_id: UUID | None = None) -> None:
    is_revoked = AccessTokenRow.id.is_distinct_from(kept_token_id)
    db.execute(delete(AccessTokenRow).where(AccessTokenRow.user_id == user_id, is_revoked))


def delete_expired_credentials(db: Transaction, now: datetime) -> None:
    db.execute(delete(SignInCodeRow).where(SignInCodeRow.expires_at <= now))
    db.execute(delete(AccessTokenRow).where(AccessTokenRow.expires_at <= now))
