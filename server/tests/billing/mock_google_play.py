"""A mock of Google's token endpoint and the Play Developer API, written from their documentation."""

from datetime import UTC, datetime, timedelta
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from flask import Flask, abort, request

from tests.billing.requests import PRODUCT_ID

PACKAGE_NAME = "com.example.lotmark"
ACCESS_TOKEN = "mock-access-token"
SERVICE_ACCOUNT_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)


class MockGooglePlay:
    def __init__(self) -> None:
        self.subscriptions_by_token: dict[str, dict[str, Any]] = {}
        self.failure_status: int | None = None
        purchases_path = f"/androidpublisher/v3/applications/{PACKAGE_NAME}/purchases"
        self.app = Flask(__name__)
        self.app.post("/token")(self._issue_access_token)
        self.app.get(f"{purchases_path}/subscriptionsv2/tokens/<token>")(self._get_subscription)
        self.app.post(f"{purchases_path}/subscriptions/{PRODUCT_ID}/tokens/<token>:acknowledge")(self._acknowledge)

    def add_subscription(self, token: str, account_id: str, day_count: int = 30, **changes: Any) -> dict[str, Any]:
        expiry_time = f"{datetime.now(UTC) + timedelta(days=day_count):%Y-%m-%dT%H:%M:%S}.123456789Z"
        self.subscriptions_by_token[token] = {
            "subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
            "acknowledgementState": "ACKNOWLEDGEMENT_STATE_PENDING",
            "externalAccountIdentifiers": {"obfuscatedExternalAccountId": account_id},
            "lineItems": [{"productId": PRODUCT_ID, "expiryTime": expiry_time}],
            **changes,
        }
        return self.subscriptions_by_token[token]

    def _issue_access_token(self) -> dict[str, str]:
        public_key = jwt.Key.load(SERVICE_ACCOUNT_KEY.public_key(), "RS256")
        claims = jwt.decode(request.form["assertion"], public_key, algorithms=["RS256"], audience=request.url)
        is_bearer_grant = request.form["grant_type"] == "urn:ietf:params:oauth:grant-type:jwt-bearer"
        if not is_bearer_grant or claims["scope"] != "https://www.googleapis.com/auth/androidpublisher":
            abort(400)
        return {"access_token": ACCESS_TOKEN}

    def _get_subscription(self, token: str) -> dict[str, Any]:
        if request.headers["Authorization"] != f"Bearer {ACCESS_TOKEN}":
            abort(401)
        if self.failure_status:
            abort(self.failure_status)
        return self.subscriptions_by_token.get(token) or abort(404)

    def _acknowledge(self, token: str) -> dict[str, Any]:
        self._get_subscription(token)["acknowledgementState"] = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
        return {}
