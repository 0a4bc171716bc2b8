import unicodedata
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import text

from lotmark.extensions import db
from tests.accounts.mailbox import Mailbox
from tests.accounts.requests import (
    EMAIL,
    confirm_code,
    create_wrong_code,
    get_account,
    get_refusal,
    request_code,
    sign_in,
)
from tests.factories import create_account


def test_mailed_code_creates_a_signed_in_free_account(client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup")

    token = confirm_code(client, "signup", mailbox.find_latest_code()).get_json()["token"]

    user = get_account(client, token).get_json()
    assert (user["email"], user["plan"], user["proExpiresAt"]) == (EMAIL, "free", None)


def test_address_ignores_case_and_surrounding_spaces(client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup", "  Inspector@Example.COM ")

    response = confirm_code(client, "signup", mailbox.find_latest_code(), "INSPECTOR@example.com\n")

    assert response.get_json()["user"]["email"] == mailbox.messages[0]["To"] == EMAIL


def test_mail_is_in_the_requested_language(client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup", language="vi")

    assert mailbox.messages[0]["Subject"] == "Mã đăng ký Lotmark của bạn"


def test_registered_address_gets_the_same_response_and_no_code(
    app: Flask, client: FlaskClient, mailbox: Mailbox
) -> None:
    create_account(app, email=EMAIL)

    response = request_code(client, "signup")

    assert (response.status_code, mailbox.find_latest_code()) == (204, None)


def test_code_is_single_use(client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup")
    confirm_code(client, "signup", mailbox.find_latest_code())

    assert get_refusal(confirm_code(client, "signup", mailbox.find_latest_code())) == (400, "code_expired")


def test_code_expires(client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup")

    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        assert get_refusal(confirm_code(client, "signup", mailbox.find_latest_code())) == (400, "code_expired")


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 201), (5, 400)])
def test_code_allows_five_attempts(
    client: FlaskClient, mailbox: Mailbox, wrong_attempt_count: int, expected_status: int
) -> None:
    request_code(client, "signup")
    code = mailbox.find_latest_code()
    for _ in range(wrong_attempt_count):
        assert get_refusal(confirm_code(client, "signup", create_wrong_code(code))) == (400, "invalid_code")

    assert confirm_code(client, "signup", code).status_code == expected_status


def test_new_code_replaces_the_earlier_one(
    client: FlaskClient, mailbox: Mailbox, monkeypatch: pytest.MonkeyPatch
) -> None:
    random_values = iter([1, 2])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_values))
    request_code(client, "signup")
    request_code(client, "signup")

    statuses = [confirm_code(client, "signup", code).status_code for code in ("000001", "000002")]

    assert statuses == [400, 201]


def test_code_is_not_stored_in_plaintext(app: Flask, client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup")

    with app.app_context():
        row = db.session.execute(text("SELECT * FROM email_codes")).one()
    assert mailbox.find_latest_code() not in map(str, row)


def test_short_password_is_refused_without_using_the_code(client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup")
    code = mailbox.find_latest_code()

    assert get_refusal(confirm_code(client, "signup", code, password="1234567")) == (422, "invalid_request")
    assert confirm_code(client, "signup", code).status_code == 201


def test_password_matches_in_either_unicode_composition(client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup")
    confirm_code(client, "signup", mailbox.find_latest_code(), password=unicodedata.normalize("NFD", "mật khẩu mới"))

    assert sign_in(client, EMAIL, unicodedata.normalize("NFC", "mật khẩu mới")).status_code == 200


@pytest.mark.parametrize(
    "email",
    ["", "inspector", "a@b", "a b@example.com", "a@example.com\nBcc: b@example.com", "a@example.com,b@example.com"],
)
def test_malformed_address_is_refused(client: FlaskClient, mailbox: Mailbox, email: str) -> None:
    assert get_refusal(request_code(client, "signup", email)) == (422, "invalid_request")
    assert mailbox.messages == []
