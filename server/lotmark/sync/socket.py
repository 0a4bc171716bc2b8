"""The socket carries only "scope X changed". Data and authorization stay in the HTTP routes."""

from typing import Any

from flask_socketio import ConnectionRefusedError, join_room
from sqlalchemy import select

from lotmark.accounts.authentication import authenticate_token
from lotmark.accounts.models import Session
from lotmark.after_commit import run_after_commit
from lotmark.clock import get_current_time_ms
from lotmark.errors import ApiError
from lotmark.extensions import db, socketio
from lotmark.groups.models import Membership


def authenticate_socket(auth: Any = None) -> None:
    """Put the connecting socket into the room of its session, or refuse it with the session's error code."""
    token = auth.get("token") if isinstance(auth, dict) else None
    try:
        session = authenticate_token(token if isinstance(token, str) and token.isascii() else "")
    except ApiError as error:
        raise ConnectionRefusedError(error.description, {"code": error.error_code}) from error
    join_room(session.id)


def notify_members(scope_id: str, *, except_user_id: str | None = None) -> None:
    """After the commit, emit scopeChanged to those who are members of the scope's group at the time of this call.

    Recipients are looked up for every message, so a revoked session or a former member receives nothing.
    """
    statement = (
        select(Session.id)
        .join(Membership, Membership.user_id == Session.user_id)
        .where(
            Membership.group_id == scope_id,
            Membership.left_at.is_(None),
            Membership.user_id != except_user_id,
            Session.revocation_reason.is_(None),
            Session.expires_at > get_current_time_ms(),
        )
    )
    # An empty list of rooms would broadcast to every socket.
    if session_ids := list(db.session.scalars(statement)):
        run_after_commit(lambda: socketio.emit("scopeChanged", {"scopeId": scope_id}, to=session_ids))
