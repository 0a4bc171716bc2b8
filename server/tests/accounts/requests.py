"""Requests of the account routes, with defaults for what a test does not vary."""

from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from tests.factories import PASSWORD

EMAIL = "inspector@example.com"
NEW_PASSWORD = "a new password"


def request_code(client: FlaskClient, purpose: str, email: str = EMAIL, language: str = "en") -> TestResponse:
    return client.post(f"/auth/{purpose}", json={"email": email, "uiLanguage": language})


def confirm_code(
    client: FlaskClient, purpose: str, code: str | None, email: str = EMAIL, password: str = NEW_PASSWORD
) -> TestResponse:
    body = {"email": email, "code": code, "password": password, "deviceId": "phone-2"}
    return client.post(f"/auth/{purpose}/confirm", json=body)


def sign_in(
    client: FlaskClient, email: str, password: str = PASSWORD, device_id: str = "phone-2", route: str = "login"
) -> TestResponse:
    return client.post(f"/auth/{route}", json={"email": email, "password": password, "deviceId": device_id})


def get_account(client: FlaskClient, token: str) -> TestResponse:
    return client.get("/account", headers={"Authorization": f"Bearer {token}"})


def get_refusal(response: TestResponse) -> tuple[int, str]:
    return response.status_code, response.get_json()["code"]


def create_wrong_code(code: str | None) -> str:
    return "111111" if code == "000000" else "000000"
