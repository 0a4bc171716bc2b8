from flask import Flask
from flask.testing import FlaskClient

from lotmark.billing.models import Subscription
from lotmark.clock import DAY_MS, get_current_time_ms
from lotmark.extensions import db
from tests.billing.requests import get_plan, get_pro_expiry
from tests.factories import create_account


def test_grant_gives_pro_for_the_given_days(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)

    app.test_cli_runner().invoke(args=["pro", "grant", account.email.upper(), "--days", "10"])

    assert round((get_pro_expiry(client, account) - get_current_time_ms()) / DAY_MS) == 10


def test_revoke_returns_the_account_to_free(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)
    app.test_cli_runner().invoke(args=["pro", "grant", account.email])

    result = app.test_cli_runner().invoke(args=["pro", "revoke", account.email])

    assert (result.output, get_plan(client, account)) == (f"{account.email}: free\n", "free")


def test_revoke_keeps_a_store_subscription(app: Flask, client: FlaskClient) -> None:
    account = create_account(app)
    with app.app_context():
        expires_at = get_current_time_ms() + DAY_MS
        db.session.add(Subscription(source="app_store", purchase_id="1", user_id=account.id, expires_at=expires_at))
        db.session.commit()

    app.test_cli_runner().invoke(args=["pro", "revoke", account.email])

    assert get_plan(client, account) == "pro"


def test_unknown_address_fails_with_a_message(app: Flask) -> None:
    result = app.test_cli_runner().invoke(args=["pro", "grant", "unknown@example.com"])

    assert (result.exit_code, result.output) == (1, "Error: No account has the address unknown@example.com\n")
