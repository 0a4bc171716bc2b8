"""SMTP delivery."""

import smtplib
import ssl

from flask import current_app
from flask_mail import Connection, Message

SMTP_TIMEOUT_SECONDS = 10


class VerifiedConnection(Connection):
    """Adds what Flask-Mail omits: a socket timeout and verification of the server's certificate."""

    def configure_host(self) -> smtplib.SMTP:
        config = current_app.config
        host = smtplib.SMTP(config["MAIL_SERVER"], config["MAIL_PORT"], timeout=SMTP_TIMEOUT_SECONDS)
        if config["MAIL_USE_TLS"]:
            host.starttls(context=ssl.create_default_context())
        if config["MAIL_USERNAME"]:
            host.login(config["MAIL_USERNAME"], config["MAIL_PASSWORD"])
        return host


def send_mail(recipient: str, subject: str, body: str) -> None:
    """Send a plain-text mail. Raises OSError, the base of the SMTP and TLS errors, when delivery fails."""
    with VerifiedConnection(current_app.extensions["mail"]) as connection:
        connection.send(Message(subject=subject, recipients=[recipient], body=body))
