from flask import Flask
from flask.testing import FlaskClient

from tests.accounts.mailbox import Mailbox
from tests.accounts.requests import (
    EMAIL,
    NEW_PASSWORD,
    confirm_code,
    create_wrong_code,
    get_account,
    get_refusal,
    request_code,
    sign_in,
)
from tests.factories import PASSWORD, create_account


def reset_password(client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "reset")
    assert confirm_code(client, "reset", mailbox.find_latest_code()).status_code == 200


def test_reset_replaces_the_password(app: Flask, client: FlaskClient, mailbox: Mailbox) -> None:
    create_account(app, email=EMAIL)

    reset_password(client, mailbox)

    assert [sign_in(client, EMAIL, password).status_code for password in (PASSWORD, NEW_PASSWORD)] == [403, 200]


def test_reset_revokes_the_other_devices_session(app: Flask, client: FlaskClient, mailbox: Mailbox) -> None:
    account = create_account(app, email=EMAIL)

    reset_password(client, mailbox)

    assert get_refusal(get_account(client, account.token)) == (401, "password_changed")


def test_reset_lifts_the_sign_in_rate_limit(app: Flask, client: FlaskClient, mailbox: Mailbox) -> None:
    create_account(app, email=EMAIL)
    for _ in range(11):
        sign_in(client, EMAIL, "wrong password")

    reset_password(client, mailbox)

    assert sign_in(client, EMAIL, NEW_PASSWORD).status_code == 200


def test_responses_do_not_reveal_who_has_an_account(app: Flask, client: FlaskClient, mailbox: Mailbox) -> None:
    def record_responses(email: str) -> list[tuple[int, bytes]]:
        responses = [request_code(client, "reset", email)]
        wrong_code = create_wrong_code(mailbox.find_latest_code())
        responses += [confirm_code(client, "reset", wrong_code, email) for _ in range(6)]
        return [(response.status_code, response.data) for response in responses]

    assert record_responses(create_account(app).email) == record_responses("unknown@example.com")


def test_sign_up_code_cannot_reset_a_password(client: FlaskClient, mailbox: Mailbox) -> None:
    request_code(client, "signup")

    assert get_refusal(confirm_code(client, "reset", mailbox.find_latest_code())) == (400, "code_expired")
