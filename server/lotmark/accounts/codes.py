"""E-mailed confirmation codes.

Every request stores a row and sends one mail, whether or not the address has an account, so neither
the response nor its timing reveals who is registered. A code is generated when its mail is sent,
so a mail that awaits a retry needs no plaintext code in the database.
"""

import hmac
import logging
import secrets

from flask import current_app
from sqlalchemy import delete, exists, select
from sqlalchemy.exc import IntegrityError

from lotmark.accounts.mail_templates import MAIL_TEMPLATES
from lotmark.accounts.models import CodePurpose, EmailCode, User
from lotmark.clock import MINUTE_MS, get_current_time_ms
from lotmark.errors import ApiError
from lotmark.extensions import db
from lotmark.mail import send_mail

DELIVERY_RETRY_DELAY_MS = MINUTE_MS

logger = logging.getLogger(__name__)


def request_code(email: str, purpose: CodePurpose, language: str) -> None:
    """Replace the code of `email` for `purpose`, and mail the new one."""
    email_code = db.session.merge(
        EmailCode(
            email=email,
            purpose=purpose,
            language=language,
            attempt_count=0,
            expires_at=get_current_time_ms() + current_app.config["CODE_LIFETIME_MINUTES"] * MINUTE_MS,
        )
    )
    try:
        _deliver_code(email_code)
    except IntegrityError:
        # A concurrent request inserted the same row, and sends the mail.
        db.session.rollback()


def consume_code(email: str, purpose: CodePurpose, code: str) -> EmailCode:
    """Delete and return the matching row in the caller's transaction, or count a failed attempt and raise 400."""
    email_code = db.session.get(EmailCode, (email, purpose), with_for_update=True)
    if (
        email_code is None
        or email_code.expires_at <= get_current_time_ms()
        or email_code.attempt_count >= current_app.config["MAX_CODE_ATTEMPTS"]
    ):
        raise ApiError(400, "code_expired", "The code has expired, was used or has no attempts left")
    if not hmac.compare_digest(email_code.code_hash or "", _hash_code(email_code, code)):
        email_code.attempt_count += 1
        db.session.commit()
        raise ApiError(400, "invalid_code", "The code does not match")
    db.session.delete(email_code)
    return email_code


def retry_undelivered_codes() -> None:
    now = get_current_time_ms()
    statement = select(EmailCode).where(EmailCode.next_delivery_at <= now, EmailCode.expires_at > now)
    while email_code := db.session.scalars(statement.limit(1)).first():
        _deliver_code(email_code)


def delete_expired_codes() -> None:
    db.session.execute(delete(EmailCode).where(EmailCode.expires_at <= get_current_time_ms()))
    db.session.commit()


def _deliver_code(email_code: EmailCode) -> None:
    has_account = db.session.scalar(select(exists().where(User.email == email_code.email)))
    is_code_usable = has_account if email_code.purpose == "reset" else not has_account
    code = f"{secrets.randbelow(1_000_000):06d}"
    email_code.code_hash = _hash_code(email_code, code) if is_code_usable else None
    email_code.next_delivery_at = get_current_time_ms() + DELIVERY_RETRY_DELAY_MS
    db.session.commit()

    template_name = f"{email_code.purpose}_{'code' if is_code_usable else 'notice'}"
    subject, body = MAIL_TEMPLATES[template_name][email_code.language]
    remaining_minutes = max(1, round((email_code.expires_at - get_current_time_ms()) / MINUTE_MS))
    try:
        send_mail(email_code.email, subject, body.format(code=code, minutes=remaining_minutes))
    except OSError as error:
        logger.warning("Delivery of a %s mail failed and will be retried: %r", email_code.purpose, error)
        return
    email_code.next_delivery_at = None
    db.session.commit()


def _hash_code(email_code: EmailCode, code: str) -> str:
    """Keyed with SECRET_KEY, because an unkeyed hash of six digits is reversed by enumeration."""
    message = f"{email_code.purpose}:{email_code.email}:{code}"
    return hmac.new(current_app.config["SECRET_KEY"].encode(), message.encode(), "sha256").hexdigest()
