import pytest
from flask import Flask
from flask.testing import FlaskClient
from sqlalchemy import func, select

from lotmark.accounts.models import Session, User
from lotmark.billing.models import Subscription
from lotmark.billing.service import grant_pro
from lotmark.extensions import db
from tests.accounts.requests import get_account, get_refusal
from tests.factories import PASSWORD, create_account


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("GET", "/account"),
        ("PATCH", "/account"),
        ("POST", "/account/delete"),
        ("POST", "/auth/logout"),
        ("POST", "/billing/receipts"),
    ],
)
def test_route_requires_a_session(client: FlaskClient, method: str, path: str) -> None:
    assert get_refusal(client.open(path, method=method, json={})) == (401, "unauthorized")


def test_language_is_stored(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    client.patch("/account", json={"uiLanguage": "vi"}, headers=account.headers)

    assert get_account(client, account.token).get_json()["uiLanguage"] == "vi"


def test_client_cannot_set_its_plan(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    response = client.patch("/account", json={"uiLanguage": "en", "plan": "pro"}, headers=account.headers)

    assert get_refusal(response) == (422, "invalid_request")


def test_deletion_needs_the_password(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    response = client.post("/account/delete", json={"password": "wrong"}, headers=account.headers)

    assert get_refusal(response) == (403, "invalid_credentials")
    assert get_account(client, account.token).status_code == 200


def test_deletion_removes_the_rows_of_that_account_only(app: Flask, client: FlaskClient) -> None:
    deleted_account, other_account = create_account(app), create_account(app)
    with app.app_context():
        for user in db.session.scalars(select(User)).all():
            grant_pro(user, 30)

    client.post("/account/delete", json={"password": PASSWORD}, headers=deleted_account.headers)

    with app.app_context():
        row_counts = [db.session.scalar(select(func.count()).select_from(m)) for m in (User, Session, Subscription)]
    assert row_counts == [1, 1, 1]
    assert get_account(client, other_account.token).status_code == 200


def test_token_of_a_deleted_account_is_told_so(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    client.post("/account/delete", json={"password": PASSWORD}, headers=account.headers)

    assert get_refusal(get_account(client, account.token)) == (401, "account_deleted")
