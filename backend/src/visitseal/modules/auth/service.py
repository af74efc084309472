import hmac
import secrets
from datetime import timedelta
from uuid import uuid4

from visitseal.database import Database, Transaction
from visitseal.instants import get_current_time
from visitseal.mail import send_email
from visitseal.modules.auth import repository
from visitseal.modules.auth.errors import InvalidCodeError, InvalidTokenError
from visitseal.modules.auth.models import AccessTokenRow
from visitseal.modules.auth.schemas import CodeVerification, SignIn, Token
from visitseal.modules.auth.tokens import TokenClaims, encode_token
from visitseal.modules.deletion.service import is_account_purged
from visitseal.modules.rate_limits.service import enforce_rate_limit
from visitseal.modules.users import repository as users
from visitseal.modules.users.models import UserRow
from visitseal.modules.users.service import get_profile
from visitseal.modules.users.user_ids import is_user_id_for_email
from visitseal.settings import Settings

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPTS_PER_CODE = 5
TOKEN_LIFETIME = timedelta(days=90)


async def send_code(database: Database, settings: Settings, email: str, client_ip: str) -> None:
    """Commit first, so that the code works on arrival and slow SMTP holds no connection."""
    code = await database.run_transaction(_issue_code, settings, email, client_ip)
    await send_email(
        settings,
        recipient=email,
        subject="Your VisitSeal sign-in code",
        body=(
            f"Your VisitSeal sign-in code is {code}\n\n"
            f"It works once and expires in {CODE_LIFETIME_MINUTES} minutes.\n"
            "If you did not ask for it, you can ignore this email.\n"
        ),
    )


async def sign_in(
    database: Database, settings: Settings, attempt: CodeVerification, client_ip: str
) -> SignIn:
    """Refuse only after the commit, so that a failed attempt counts."""
    result = await database.run_transaction(_redeem_code, settings, attempt, client_ip)
    if result is None:
        raise InvalidCodeError("The code is wrong, expired, already used or out of attempts.")
    return result


def authenticate_user(db: Transaction, claims: TokenClaims) -> UserRow:
    user = repository.find_token_user(db, claims)
    if user is None:
        raise InvalidTokenError
    return user


def renew_token(db: Transaction, settings: Settings, claims: TokenClaims) -> Token:
    """The `jti` stays the same, so a device that loses the response is still signed in."""
    stored = db.get(AccessTokenRow, claims.token_id, with_for_update=True)
    if stored is None:
        raise InvalidTokenError
    stored.expires_at = get_current_time() + TOKEN_LIFETIME
    return Token(token=encode_token(settings, claims, stored.expires_at))


def sign_out(db: Transaction, claims: TokenClaims) -> None:
    repository.delete_token(db, claims.token_id)


def sign_out_other_devices(db: Transaction, claims: TokenClaims) -> None:
    user = authenticate_user(db, claims)
    repository.delete_user_tokens(db, user.id, kept_token_id=claims.token_id)


def _issue_code(db: Transaction, settings: Settings, email: str, client_ip: str) -> str:
    enforce_rate_limit(db, f"code-ip:{client_ip}", settings.sign_in_codes_per_ip_per_hour)
    enforce_rate_limit(db, f"code-email:{email}", settings.sign_in_codes_per_email_per_hour)
    code = f"{secrets.randbelow(1_000_000):06d}"
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    repository.replace_code(db, email, _hash_code(settings, email, code), expires_at)
    return code


def _redeem_code(
    db: Transaction, settings: Settings, attempt: CodeVerification, client_ip: str
) -> SignIn | None:
    attempt_limit = settings.sign_in_codes_per_ip_per_hour * MAX_ATTEMPTS_PER_CODE
    enforce_rate_limit(db, f"verify-ip:{client_ip}", attempt_limit)

    stored = repository.lock_code(db, attempt.email)
    if (
        stored is None
        or stored.expires_at <= get_current_time()
        or stored.failed_attempt_count >= MAX_ATTEMPTS_PER_CODE
    ):
        return None
    if not hmac.compare_digest(stored.code_hash, _hash_code(settings, attempt.email, attempt.code)):
        stored.failed_attempt_count += 1
        return None

    db.delete(stored)
    user = users.find_user_by_email(db, attempt.email) or _create_user(db, attempt)
    return SignIn(token=issue_token(db, settings, user), user=get_profile(db, settings, user))


def _create_user(db: Transaction, attempt: CodeVerification) -> UserRow:
    """An account that a restore lost needs its id back, because its records' hashes cover it."""
    user_id = attempt.previous_user_id
    is_reusable = (
        user_id is not None
        and is_user_id_for_email(user_id, attempt.email)
        and db.get(UserRow, user_id) is None
        and not is_account_purged(db, user_id)
    )
    return users.create_user(db, attempt.email, user_id if is_reusable else None)


def issue_token(db: Transaction, settings: Settings, user: UserRow) -> str:
    claims = TokenClaims(token_id=uuid4(), user_id=user.id)
    expires_at = get_current_time() + TOKEN_LIFETIME
    db.add(AccessTokenRow(id=claims.token_id, user_id=user.id, expires_at=expires_at))
    return encode_token(settings, claims, expires_at)


def _hash_code(settings: Settings, email: str, code: str) -> str:
    message = f"sign-in-code:{email}:{code}".encode()
    return hmac.digest(settings.secret_key.get_secret_value().encode(), message, "sha256").hex()
