import ssl
from datetime import UTC, datetime, timedelta
from pathlib import Path

import pytest
import time_machine
from cryptography.hazmat.primitives.serialization import Encoding
from flask import Flask
from flask.testing import FlaskClient

from lotmark.accounts.codes import retry_undelivered_codes
from lotmark.mail import send_mail
from tests.accounts.mailbox import Mailbox
from tests.accounts.requests import EMAIL, confirm_code, get_refusal, request_code
from tests.certificates import create_certificate, encode_private_key


def run_retry_job(app: Flask, *, after_minutes: int) -> None:
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=after_minutes)), app.app_context():
        retry_undelivered_codes()


def request_undelivered_code(client: FlaskClient, mailbox: Mailbox) -> None:
    mailbox.is_refusing = True
    assert request_code(client, "signup").status_code == 204
    mailbox.is_refusing = False


def test_refused_mail_is_retried_with_a_working_code(app: Flask, client: FlaskClient, mailbox: Mailbox) -> None:
    request_undelivered_code(client, mailbox)

    run_retry_job(app, after_minutes=2)

    assert confirm_code(client, "signup", mailbox.find_latest_code()).status_code == 201


def test_retries_stop_when_the_code_expires(app: Flask, client: FlaskClient, mailbox: Mailbox) -> None:
    request_undelivered_code(client, mailbox)

    run_retry_job(app, after_minutes=16)

    assert mailbox.messages == []


def test_delivered_mail_is_not_sent_again(app: Flask, client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup")

    run_retry_job(app, after_minutes=2)

    assert len(mailbox.messages) == 1


def test_mail_to_one_address_is_rate_limited(client: FlaskClient, mailbox: Mailbox) -> None:
    responses = [request_code(client, "reset") for _ in range(6)]

    assert (get_refusal(responses[-1]), len(mailbox.messages)) == ((429, "rate_limited"), 5)


def test_mail_from_one_client_is_rate_limited(app: Flask, client: FlaskClient, mailbox: Mailbox) -> None:
    app.config["MAX_MAILS_PER_IP"] = 2

    statuses = [request_code(client, "signup", f"qc{index}@example.com").status_code for index in range(3)]

    assert statuses == [204, 204, 429]


def test_untrusted_smtp_certificate_is_refused(app: Flask, mailbox: Mailbox, tmp_path: Path) -> None:
    self_signed = create_certificate("localhost")
    pem_path = tmp_path / "smtp.pem"
    pem_path.write_text(
        self_signed.certificate.public_bytes(Encoding.PEM).decode() + encode_private_key(self_signed.private_key)
    )
    tls_context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    tls_context.load_cert_chain(pem_path)
    mailbox.controller.SMTP_kwargs["tls_context"] = tls_context
    app.config["MAIL_USE_TLS"] = True

    with app.app_context(), pytest.raises(ssl.SSLCertVerificationError):
        send_mail(EMAIL, "Subject", "Body")
