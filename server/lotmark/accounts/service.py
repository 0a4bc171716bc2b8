"""Sign-up, sign-in, password reset and account deletion."""

from dataclasses import dataclass

from flask import current_app
from sqlalchemy import delete, select

from lotmark.accounts.codes import consume_code
from lotmark.accounts.models import EmailCode, User
from lotmark.accounts.passwords import hash_password, verify_password
from lotmark.accounts.sessions import list_active_sessions, start_session
from lotmark.accounts.signals import account_deleted, account_deleting
from lotmark.clock import MINUTE_MS
from lotmark.errors import ApiError
from lotmark.extensions import db
from lotmark.rate_limits import enforce_rate_limit, reset_rate_limit

ATTEMPT_WINDOW_MS = 15 * MINUTE_MS


@dataclass(frozen=True)
class SignIn:
    token: str
    user: User


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(select(User).where(User.email == email))


def confirm_sign_up(email: str, code: str, password: str, device_id: str) -> SignIn:
    language = consume_code(email, "signup", code).language
    user = User(email=email, password_hash=hash_password(password), ui_language=language)
    db.session.add(user)
    db.session.flush()
    return SignIn(start_session(user, device_id), user)


def sign_in(email: str, password: str, device_id: str, *, is_takeover: bool) -> SignIn:
    """Start a session on `device_id`. Raises 409 if another device has one, unless `is_takeover`."""
    user = _lock_user_with_password(email, password)
    if not is_takeover and any(session.device_id != device_id for session in list_active_sessions(user)):
        # The password was right, so the cleared attempt count stands.
        db.session.commit()
        raise ApiError(409, "active_elsewhere", "The account is active on another device")
    return SignIn(start_session(user, device_id), user)


def confirm_password_reset(email: str, code: str, password: str, device_id: str) -> SignIn:
    consume_code(email, "reset", code)
    user = db.session.scalars(select(User).where(User.email == email).with_for_update()).one()
    user.password_hash = hash_password(password)
    reset_rate_limit(_get_password_limit_key(email))
    return SignIn(start_session(user, device_id, "password_changed"), user)


def update_language(user: User, ui_language: str) -> None:
    user.ui_language = ui_language
    db.session.commit()


def delete_account(email: str, password: str) -> None:
    """Delete the user and, by cascade and through the signals, everything that the server holds for it."""
    user = _lock_user_with_password(email, password)
    account_deleting.send(user.id)
    db.session.execute(delete(EmailCode).where(EmailCode.email == email))
    db.session.delete(user)
    db.session.commit()
    account_deleted.send(user.id)


def _lock_user_with_password(email: str, password: str) -> User:
    """Return the user whose password matches. The row lock serializes concurrent sign-ins and resets."""
    limit_key = _get_password_limit_key(email)
    max_count = current_app.config["MAX_PASSWORD_ATTEMPTS_PER_EMAIL"]
    enforce_rate_limit(limit_key, max_count=max_count, window_ms=ATTEMPT_WINDOW_MS)
    user = db.session.scalar(select(User).where(User.email == email).with_for_update(key_share=True))
    is_password_valid = verify_password(user.password_hash if user else None, password)
    if user is None or not is_password_valid:
        # Not 401, which tells the app that its session has ended.
        raise ApiError(403, "invalid_credentials", "The e-mail address or password is wrong")
    reset_rate_limit(limit_key)
    return user


def _get_password_limit_key(email: str) -> str:
    return f"password:{email}"
