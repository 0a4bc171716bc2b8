from collections.abc import Callable
from dataclasses import replace
from typing import Any

import pytest
from flask import Flask
from flask.testing import FlaskClient

from lotmark.billing.app_store import AppStoreClient
from lotmark.clock import DAY_MS, get_current_time_ms
from tests.accounts.requests import get_refusal
from tests.billing.mock_app_store import BUNDLE_ID, MockAppStore, create_signing_chain
from tests.billing.requests import get_plan, get_pro_expiry, run_refresh_job, submit_receipt
from tests.certificates import create_certificate, encode_private_key
from tests.factories import Account, create_account

INVALID_RECEIPT = (400, "invalid_receipt")


@pytest.fixture
def account(app: Flask) -> Account:
    return create_account(app)


@pytest.fixture
def store(
    app: Flask, account: Account, serve_mock: Callable[[Flask], str], monkeypatch: pytest.MonkeyPatch
) -> MockAppStore:
    store = MockAppStore(account.id)
    store_client = AppStoreClient(
        bundle_id=BUNDLE_ID,
        root_certificate=store.chain.root.certificate,
        private_key_pem=encode_private_key(store.api_key),
        key_id="KEY",
        issuer_id="issuer",
        api_urls_by_environment={"Production": f"{serve_mock(store.app)}/Production"},
    )
    monkeypatch.setitem(app.extensions["store_clients"], "app_store", store_client)
    return store


def test_valid_receipt_grants_pro_until_its_expiry(client: FlaskClient, account: Account, store: MockAppStore) -> None:
    user = submit_receipt(client, account, "app_store", store.create_receipt()).get_json()

    assert (user["plan"], user["proExpiresAt"]) == ("pro", store.transaction["expiresDate"])


@pytest.mark.parametrize(
    "changes",
    [{"bundleId": "com.example.other"}, {"environment": "Sandbox"}, {"environment": "Xcode"}, {"productId": "coins"}],
    ids=str,
)
def test_receipt_for_something_else_is_refused(
    client: FlaskClient, account: Account, store: MockAppStore, changes: dict[str, Any]
) -> None:
    store.transaction |= changes

    assert get_refusal(submit_receipt(client, account, "app_store", store.create_receipt())) == INVALID_RECEIPT


def test_sandbox_receipt_is_accepted_where_configured(
    app: Flask, client: FlaskClient, account: Account, store: MockAppStore
) -> None:
    api_urls = app.extensions["store_clients"]["app_store"].api_urls_by_environment
    api_urls["Sandbox"] = api_urls["Production"].replace("Production", "Sandbox")
    store.transaction["environment"] = "Sandbox"

    assert submit_receipt(client, account, "app_store", store.create_receipt()).get_json()["plan"] == "pro"


def test_chain_to_another_root_is_refused(client: FlaskClient, account: Account, store: MockAppStore) -> None:
    receipt = create_signing_chain().sign_payload(store.transaction)

    assert get_refusal(submit_receipt(client, account, "app_store", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    "options",
    [
        {"leaf_options": {"marker_oid": None}},
        {"intermediate_options": {"marker_oid": None}},
        {"leaf_options": {"valid_day_count": -1}},
    ],
    ids=str,
)
def test_unsuitable_certificate_under_the_trusted_root_is_refused(
    client: FlaskClient, account: Account, store: MockAppStore, options: dict[str, Any]
) -> None:
    receipt = create_signing_chain(store.chain.root, **options).sign_payload(store.transaction)

    assert get_refusal(submit_receipt(client, account, "app_store", receipt)) == INVALID_RECEIPT


def test_signature_by_another_key_is_refused(client: FlaskClient, account: Account, store: MockAppStore) -> None:
    leaf = replace(store.chain.leaf, private_key=create_certificate("Other").private_key)
    receipt = replace(store.chain, leaf=leaf).sign_payload(store.transaction)

    assert get_refusal(submit_receipt(client, account, "app_store", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize("receipt", ["text", "a.b.c", "eyJhbGciOiJub25lIn0.e30.", "fake:1:99999999999999"])
@pytest.mark.usefixtures("store")
def test_malformed_receipt_is_refused(client: FlaskClient, account: Account, receipt: str) -> None:
    assert get_refusal(submit_receipt(client, account, "app_store", receipt)) == INVALID_RECEIPT


@pytest.mark.parametrize(
    ("status", "changes"),
    [(2, {}), (3, {}), (5, {}), (1, {"revocationDate": 1}), (1, {"isUpgraded": True}), (1, {"expiresDate": 1})],
    ids=str,
)
def test_receipt_signed_before_the_subscription_ended_grants_nothing(
    client: FlaskClient, account: Account, store: MockAppStore, status: int, changes: dict[str, Any]
) -> None:
    receipt = store.create_receipt()
    store.status = status
    store.transaction |= changes

    assert get_refusal(submit_receipt(client, account, "app_store", receipt)) == (400, "subscription_inactive")
    assert get_plan(client, account) == "free"


def test_grace_period_keeps_pro(client: FlaskClient, account: Account, store: MockAppStore) -> None:
    store.status = 4
    store.transaction["expiresDate"] = get_current_time_ms() - DAY_MS
    store.renewal_info["gracePeriodExpiresDate"] = get_current_time_ms() + 5 * DAY_MS

    submit_receipt(client, account, "app_store", store.create_receipt())

    assert get_pro_expiry(client, account) == store.renewal_info["gracePeriodExpiresDate"]


def test_receipt_of_another_account_is_refused(app: Flask, client: FlaskClient, store: MockAppStore) -> None:
    response = submit_receipt(client, create_account(app), "app_store", store.create_receipt())

    assert get_refusal(response) == (409, "receipt_in_use")


def test_subscription_stays_bound_to_its_first_account(
    app: Flask, client: FlaskClient, account: Account, store: MockAppStore
) -> None:
    submit_receipt(client, account, "app_store", store.create_receipt())
    other_account = create_account(app)
    store.transaction["appAccountToken"] = other_account.id

    response = submit_receipt(client, other_account, "app_store", store.create_receipt())

    assert get_refusal(response) == (409, "receipt_in_use")


def test_refresh_applies_a_renewal(app: Flask, client: FlaskClient, account: Account, store: MockAppStore) -> None:
    submit_receipt(client, account, "app_store", store.create_receipt())
    store.transaction["expiresDate"] += 30 * DAY_MS

    run_refresh_job(app)

    assert get_pro_expiry(client, account) == store.transaction["expiresDate"]


def test_refresh_applies_a_refund(app: Flask, client: FlaskClient, account: Account, store: MockAppStore) -> None:
    submit_receipt(client, account, "app_store", store.create_receipt())
    store.status = 5

    run_refresh_job(app)

    assert get_plan(client, account) == "free"


def test_store_outage_during_refresh_keeps_pro(
    app: Flask, client: FlaskClient, account: Account, store: MockAppStore
) -> None:
    submit_receipt(client, account, "app_store", store.create_receipt())
    store.failure_status = 500

    run_refresh_job(app)

    assert get_plan(client, account) == "pro"
