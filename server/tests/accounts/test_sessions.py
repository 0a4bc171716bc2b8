from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from flask import Flask
from flask.testing import FlaskClient

from tests.accounts.requests import get_account, get_refusal, sign_in
from tests.factories import create_account


def travel_days(day_count: int) -> time_machine.travel:
    return time_machine.travel(datetime.now(UTC) + timedelta(days=day_count))


def test_second_device_gets_409_and_the_first_stays_signed_in(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    assert get_refusal(sign_in(client, account.email)) == (409, "active_elsewhere")
    assert get_account(client, account.token).status_code == 200


def test_takeover_moves_the_session_to_the_second_device(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    new_token = sign_in(client, account.email, route="takeover").get_json()["token"]

    assert get_account(client, new_token).status_code == 200
    assert get_refusal(get_account(client, account.token)) == (401, "session_replaced")


@pytest.mark.parametrize("route", ["login", "takeover"])
def test_wrong_password_is_refused_and_revokes_nothing(app: Flask, client: FlaskClient, route: str) -> None:
    account = create_account(app)

    assert get_refusal(sign_in(client, account.email, "wrong", route=route)) == (403, "invalid_credentials")
    assert get_account(client, account.token).status_code == 200


def test_unknown_address_is_answered_like_a_wrong_password(app: Flask, client: FlaskClient) -> None:
    wrong_password_response = sign_in(client, create_account(app).email, "wrong")

    assert sign_in(client, "unknown@example.com").data == wrong_password_response.data


def test_same_device_signs_in_again_without_takeover(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    assert sign_in(client, account.email, device_id=account.device_id).status_code == 200


def test_concurrent_takeovers_leave_one_session(app: Flask, client: FlaskClient) -> None:
    email = create_account(app).email

    def take_over(device_index: int) -> str:
        response = sign_in(app.test_client(), email, device_id=f"phone-{device_index}", route="takeover")
        return str(response.get_json()["token"])

    with ThreadPoolExecutor(6) as executor:
        tokens = list(executor.map(take_over, range(6)))

    assert sorted(get_account(client, token).status_code for token in tokens) == [200] + [401] * 5


def test_sign_out_ends_the_session_and_frees_the_account(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    client.post("/auth/logout", headers=account.headers)

    assert get_refusal(get_account(client, account.token)) == (401, "session_expired")
    assert sign_in(client, account.email).status_code == 200


def test_session_expires_after_its_lifetime_without_use(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    with travel_days(181):
        assert get_refusal(get_account(client, account.token)) == (401, "session_expired")


def test_use_extends_the_session(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)
    with travel_days(170):
        get_account(client, account.token)

    with travel_days(340):
        assert get_account(client, account.token).status_code == 200


@pytest.mark.parametrize("authorization", ["", "Bearer", "Bearer not-a-token", "Bearer a.b.c", "Basic YTpi"])
def test_malformed_authorization_gets_401(client: FlaskClient, authorization: str) -> None:
    assert get_refusal(client.get("/account", headers={"Authorization": authorization})) == (401, "unauthorized")


def test_token_signed_with_another_secret_gets_401(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)
    app.config["SECRET_KEY"] = "another-secret-key-" * 4

    assert get_refusal(get_account(client, account.token)) == (401, "unauthorized")


def test_password_attempts_are_rate_limited_until_the_window_ends(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)
    for _ in range(10):
        sign_in(client, account.email, "wrong")

    assert get_refusal(sign_in(client, account.email, route="takeover")) == (429, "rate_limited")
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=16)):
        assert sign_in(client, account.email, route="takeover").status_code == 200


def test_correct_passwords_do_not_count_toward_the_rate_limit(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    assert {sign_in(client, account.email).status_code for _ in range(12)} == {409}


def test_attempts_from_one_client_are_rate_limited(app: Flask, client: FlaskClient) -> None:
    app.config["MAX_AUTH_ATTEMPTS_PER_IP"] = 2

    assert [sign_in(client, f"qc{index}@example.com").status_code for index in range(3)] == [403, 403, 429]


@pytest.mark.parametrize("password", ["", "x" * 129, "nul\x00", "lone surrogate \ud800"], ids=ascii)
def test_unusable_password_is_a_validation_error(client: FlaskClient, password: str) -> None:
    assert get_refusal(sign_in(client, "inspector@example.com", password)) == (422, "invalid_request")
