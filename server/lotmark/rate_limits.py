"""Fixed-window rate limits, counted in the database so that every instance shares them."""

import hashlib
import math

from sqlalchemy import BigInteger, String, delete, text
from sqlalchemy.orm import Mapped, mapped_column

from lotmark.clock import get_current_time_ms
from lotmark.errors import ApiError
from lotmark.extensions import Base, db

# SQLAlchemy has no dialect-neutral upsert; this statement is valid in PostgreSQL and SQLite.
_INCREMENT_STATEMENT = text("""
    INSERT INTO rate_limit_windows (key_hash, request_count, expires_at) VALUES (:key_hash, 1, :expires_at)
    ON CONFLICT (key_hash) DO UPDATE SET
        request_count = CASE WHEN rate_limit_windows.expires_at <= :now THEN 1
            ELSE rate_limit_windows.request_count + 1 END,
        expires_at = CASE WHEN rate_limit_windows.expires_at <= :now THEN excluded.expires_at
            ELSE rate_limit_windows.expires_at END
    RETURNING request_count, expires_at
""")


class RateLimitWindow(Base):
    __tablename__ = "rate_limit_windows"

    key_hash: Mapped[str] = mapped_column(String(64), primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[int] = mapped_column(BigInteger)


def enforce_rate_limit(key: str, *, max_count: int, window_ms: int) -> None:
    """Count one request for `key`, and raise 429 rate_limited above `max_count` in `window_ms`.

    Commits, so that a request which then fails is still counted. Call it before any other write.
    """
    now = get_current_time_ms()
    parameters = {"key_hash": _hash_key(key), "now": now, "expires_at": now + window_ms}
    window = db.session.execute(_INCREMENT_STATEMENT, parameters).one()
    db.session.commit()
    if window.request_count > max_count:
        delay_seconds = math.ceil((window.expires_at - now) / 1000)
        message = f"More than {max_count} requests; retry in {delay_seconds} s"
        raise ApiError(429, "rate_limited", message, {"Retry-After": str(delay_seconds)})


def reset_rate_limit(key: str) -> None:
    db.session.execute(delete(RateLimitWindow).where(RateLimitWindow.key_hash == _hash_key(key)))


def delete_expired_rate_limits() -> None:
    db.session.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= get_current_time_ms()))
    db.session.commit()


def _hash_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()
