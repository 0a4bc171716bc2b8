from collections.abc import Callable
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from flask import Flask
from flask.testing import FlaskClient

from lotmark.billing.google_play import GooglePlayClient
from lotmark.clock import DAY_MS, get_current_time_ms
from tests.accounts.requests import get_refusal
from tests.billing.mock_google_play import PACKAGE_NAME, SERVICE_ACCOUNT_KEY, MockGooglePlay
from tests.billing.requests import PRODUCT_ID, get_plan, get_pro_expiry, run_refresh_job, submit_receipt
from tests.certificates import encode_private_key
from tests.factories import Account, create_account

TOKEN = "purchase-token.AO-J1_x"


@pytest.fixture
def account(app: Flask) -> Account:
    return create_account(app)


@pytest.fixture
def store(app: Flask, serve_mock: Callable[[Flask], str], monkeypatch: pytest.MonkeyPatch) -> MockGooglePlay:
    store = MockGooglePlay()
    url = serve_mock(store.app)
    service_account = {
        "client_email": "billing@example.com",
        "private_key": encode_private_key(SERVICE_ACCOUNT_KEY),
        "token_uri": f"{url}/token",
    }
    store_client = GooglePlayClient(PACKAGE_NAME, service_account, allow_test_purchases=False, api_url=url)
    monkeypatch.setitem(app.extensions["store_clients"], "google_play", store_client)
    return store


@pytest.mark.parametrize(
    ("state", "expected_plan"),
    [
        ("ACTIVE", "pro"),
        ("IN_GRACE_PERIOD", "pro"),
        ("CANCELED", "pro"),
        ("PAUSED", "free"),
        ("ON_HOLD", "free"),
        ("EXPIRED", "free"),
        ("UNSPECIFIED", "free"),
    ],
)
def test_subscription_state_decides_the_plan(
    client: FlaskClient, account: Account, store: MockGooglePlay, state: str, expected_plan: str
) -> None:
    store.add_subscription(TOKEN, account.id, subscriptionState=f"SUBSCRIPTION_STATE_{state}")

    submit_receipt(client, account, "google_play", TOKEN)

    assert get_plan(client, account) == expected_plan


def test_granted_purchase_is_acknowledged(client: FlaskClient, account: Account, store: MockGooglePlay) -> None:
    subscription = store.add_subscription(TOKEN, account.id)

    submit_receipt(client, account, "google_play", TOKEN)

    assert subscription["acknowledgementState"] == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"


def test_pending_purchase_is_granted_by_the_refresh_after_payment(
    app: Flask, client: FlaskClient, account: Account, store: MockGooglePlay
) -> None:
    pending_fields = {"subscriptionState": "SUBSCRIPTION_STATE_PENDING", "lineItems": [{"productId": PRODUCT_ID}]}
    store.add_subscription(TOKEN, account.id, **pending_fields)
    assert get_refusal(submit_receipt(client, account, "google_play", TOKEN)) == (400, "subscription_inactive")
    store.add_subscription(TOKEN, account.id)

    run_refresh_job(app)

    assert get_plan(client, account) == "pro"


def test_purchase_of_another_account_is_refused(
    app: Flask, client: FlaskClient, account: Account, store: MockGooglePlay
) -> None:
    store.add_subscription(TOKEN, create_account(app).id)

    assert get_refusal(submit_receipt(client, account, "google_play", TOKEN)) == (409, "receipt_in_use")


def test_test_purchase_is_refused(client: FlaskClient, account: Account, store: MockGooglePlay) -> None:
    store.add_subscription(TOKEN, account.id, testPurchase={})

    assert get_refusal(submit_receipt(client, account, "google_play", TOKEN)) == (400, "invalid_receipt")


@pytest.mark.parametrize("receipt", ["unknown-token", f"other/../{TOKEN}", f"{TOKEN}?x=1", "x" * 1025], ids=len)
def test_unknown_or_malformed_token_is_refused(
    client: FlaskClient, account: Account, store: MockGooglePlay, receipt: str
) -> None:
    store.add_subscription(TOKEN, account.id)

    assert get_refusal(submit_receipt(client, account, "google_play", receipt)) == (400, "invalid_receipt")


def test_linked_purchase_token_is_retired(client: FlaskClient, account: Account, store: MockGooglePlay) -> None:
    store.add_subscription("yearly-token", account.id, day_count=365)
    submit_receipt(client, account, "google_play", "yearly-token")
    store.add_subscription(TOKEN, account.id, day_count=30, linkedPurchaseToken="yearly-token")

    submit_receipt(client, account, "google_play", TOKEN)

    assert round((get_pro_expiry(client, account) - get_current_time_ms()) / DAY_MS) == 30


def test_plan_lapses_at_expiry_without_a_job(client: FlaskClient, account: Account, store: MockGooglePlay) -> None:
    store.add_subscription(TOKEN, account.id, day_count=30)
    submit_receipt(client, account, "google_play", TOKEN)

    with time_machine.travel(datetime.now(UTC) + timedelta(days=31)):
        assert get_plan(client, account) == "free"


def test_store_outage_is_not_reported_as_an_invalid_receipt(
    client: FlaskClient, account: Account, store: MockGooglePlay
) -> None:
    store.failure_status = 503

    assert get_refusal(submit_receipt(client, account, "google_play", TOKEN)) == (503, "store_unavailable")


def test_unconfigured_store_is_unavailable(client: FlaskClient, account: Account) -> None:
    assert get_refusal(submit_receipt(client, account, "google_play", TOKEN)) == (503, "store_unavailable")
