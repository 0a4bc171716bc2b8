from flask import Flask
from flask.testing import FlaskClient
from werkzeug.test import TestResponse

from lotmark.billing.service import refresh_subscriptions
from tests.factories import Account

PRODUCT_ID = "lotmark.pro.yearly"


def submit_receipt(client: FlaskClient, account: Account, store: str, receipt: str) -> TestResponse:
    return client.post("/billing/receipts", json={"store": store, "receipt": receipt}, headers=account.headers)


def get_plan(client: FlaskClient, account: Account) -> str:
    return str(client.get("/account", headers=account.headers).get_json()["plan"])


def get_pro_expiry(client: FlaskClient, account: Account) -> int:
    return int(client.get("/account", headers=account.headers).get_json()["proExpiresAt"])


def run_refresh_job(app: Flask) -> None:
    with app.app_context():
        refresh_subscriptions()
