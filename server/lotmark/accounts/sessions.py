"""Session rows and the bearer tokens that reference them."""

from flask import current_app
from flask_jwt_extended import create_access_token
from sqlalchemy import delete, select

from lotmark.accounts.models import RevocationReason, Session, User
from lotmark.clock import DAY_MS, get_current_time_ms
from lotmark.errors import ApiError
from lotmark.extensions import db


def list_active_sessions(user: User) -> list[Session]:
    statement = select(Session).where(
        Session.user_id == user.id, Session.revocation_reason.is_(None), Session.expires_at > get_current_time_ms()
    )
    return list(db.session.scalars(statement))


def start_session(user: User, device_id: str, revocation_reason: RevocationReason = "session_replaced") -> str:
    """Revoke the sessions of `user` with `revocation_reason`, start one on `device_id`, and return its token."""
    for previous_session in list_active_sessions(user):
        previous_session.revocation_reason = revocation_reason
    session = Session(user_id=user.id, device_id=device_id, expires_at=_get_new_expiry())
    user.active_device_id = device_id
    db.session.add(session)
    db.session.commit()
    return str(create_access_token(identity=user.id, additional_claims={"sid": session.id}))


def end_session(session: Session) -> None:
    session.user.active_device_id = None
    db.session.delete(session)
    db.session.commit()


def load_active_session(session_id: str, user_id: str) -> Session:
    """Return the session and slide its expiry forward, or raise 401 with the reason why it ended."""
    session = db.session.get(Session, session_id)
    if session is None and db.session.get(User, user_id) is None:
        raise ApiError(401, "account_deleted", "The account was deleted")
    if session is None or session.expires_at <= get_current_time_ms():
        raise ApiError(401, "session_expired", "The session has expired or was signed out")
    if session.revocation_reason is not None:
        raise ApiError(401, session.revocation_reason, "The session was revoked")
    # At most one write a day, so that polling stays read-only.
    if _get_new_expiry() - session.expires_at > DAY_MS:
        session.expires_at = _get_new_expiry()
        db.session.commit()
    return session


def delete_expired_sessions() -> None:
    db.session.execute(delete(Session).where(Session.expires_at <= get_current_time_ms()))
    db.session.commit()


def _get_new_expiry() -> int:
    return get_current_time_ms() + int(current_app.config["SESSION_LIFETIME_DAYS"]) * DAY_MS
