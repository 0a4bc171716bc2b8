import uuid
from dataclasses import dataclass

from flask import Flask
from werkzeug.security import generate_password_hash

from lotmark.accounts.models import User
from lotmark.accounts.sessions import start_session
from lotmark.clock import DAY_MS, get_current_time_ms
from lotmark.extensions import db

PASSWORD = "correct horse battery"
_PASSWORD_HASH = generate_password_hash(PASSWORD, method="pbkdf2:sha256:1")


@dataclass(frozen=True)
class Account:
    id: str
    email: str
    device_id: str
    token: str

    @property
    def headers(self) -> dict[str, str]:
        return {"Authorization": f"Bearer {self.token}"}


def create_account(app: Flask, *, is_pro: bool = False, email: str | None = None) -> Account:
    """Create a user whose password is PASSWORD, signed in on a device of its own."""
    device_id = str(uuid.uuid4())
    with app.app_context():
        user = User(
            email=email or f"{uuid.uuid4().hex}@example.com",
            password_hash=_PASSWORD_HASH,
            pro_expires_at=get_current_time_ms() + 365 * DAY_MS if is_pro else None,
        )
        db.session.add(user)
        db.session.flush()
        return Account(id=user.id, email=user.email, device_id=device_id, token=start_session(user, device_id))
