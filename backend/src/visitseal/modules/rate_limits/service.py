import math
from datetime import timedelta

from sqlalchemy import case, delete
from sqlalchemy.dialects.postgresql import insert

from visitseal.database import Transaction
from visitseal.errors import ApiError
from visitseal.hashing import hash_text
from visitseal.instants import get_current_time
from visitseal.modules.rate_limits.models import RateLimitRow


class RateLimitedError(ApiError):
    status, code = 429, "rate_limited"

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(
            f"Too many requests; retry in {retry_after_seconds} seconds.",
            headers={"Retry-After": str(retry_after_seconds)},
        )
        self.retry_after_seconds = retry_after_seconds


def enforce_rate_limit(
    db: Transaction, key: str, limit: int, window: timedelta = timedelta(hours=1)
) -> None:
    """Count a request in the fixed window of `key`. It counts only if `db` commits."""
    now = get_current_time()
    is_open = RateLimitRow.expires_at > now
    request_count, expires_at = db.execute(
        insert(RateLimitRow)
        .values(key_hash=hash_text(key), request_count=1, expires_at=now + window)
        .on_conflict_do_update(
            index_elements=[RateLimitRow.key_hash],
            set_={
                "request_count": case((is_open, RateLimitRow.request_count + 1), else_=1),
                "expires_at": case((is_open, RateLimitRow.expires_at), else_=now + window),
            },
        )
        .returning(RateLimitRow.request_count, RateLimitRow.expires_at)
    ).one()
    if request_count > limit:
        raise RateLimitedError(math.ceil(min(expires_at - now, window).total_seconds()))


def delete_expired_windows(db: Transaction) -> None:
    db.execute(delete(RateLimitRow).where(RateLimitRow.expires_at <= get_current_time()))
