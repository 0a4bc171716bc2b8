"""Client of the Google Play Developer API."""

import re
import time
from dataclasses import dataclass
from datetime import datetime
from typing import Any

import jwt

from lotmark.billing.models import MAX_PURCHASE_ID_LENGTH
from lotmark.billing.store_client import InvalidReceiptError, StorePurchase, ensure_store_success, send_store_request

API_URL = "https://androidpublisher.googleapis.com"
API_SCOPE = "https://www.googleapis.com/auth/androidpublisher"
ASSERTION_LIFETIME_SECONDS = 300
# A canceled subscription does not renew, and runs until its expiry.
ENTITLED_STATES = {"SUBSCRIPTION_STATE_ACTIVE", "SUBSCRIPTION_STATE_IN_GRACE_PERIOD", "SUBSCRIPTION_STATE_CANCELED"}

# The token becomes a URL path segment.
_PURCHASE_TOKEN = re.compile(r"[A-Za-z0-9_-][A-Za-z0-9._-]*")


@dataclass(frozen=True)
class GooglePlayClient:
    package_name: str
    # The parsed JSON key file: client_email, private_key and token_uri.
    service_account: dict[str, str]
    allow_test_purchases: bool
    api_url: str = API_URL

    def verify_receipt(self, receipt: str) -> StorePurchase:
        if len(receipt) > MAX_PURCHASE_ID_LENGTH or not _PURCHASE_TOKEN.fullmatch(receipt):
            raise InvalidReceiptError("receipt is not a Google Play purchase token")
        return self.fetch_purchase(receipt)

    def fetch_purchase(self, purchase_id: str) -> StorePurchase:
        url = f"{self._get_purchases_url()}/subscriptionsv2/tokens/{purchase_id}"
        response = send_store_request("GET", url, headers=self._fetch_authorization_headers())
        if response.status_code in (400, 404, 410):
            raise InvalidReceiptError("Google Play has no subscription with this purchase token")
        ensure_store_success(response)
        subscription = response.json()
        if "testPurchase" in subscription and not self.allow_test_purchases:
            raise InvalidReceiptError("Test purchases are not accepted by this server")
        line_item = max(subscription["lineItems"], key=_get_expiry)
        return StorePurchase(
            purchase_id=purchase_id,
            product_id=line_item["productId"],
            account_id=subscription.get("externalAccountIdentifiers", {}).get("obfuscatedExternalAccountId"),
            expires_at=_get_expiry(line_item) if subscription["subscriptionState"] in ENTITLED_STATES else 0,
            replaced_purchase_id=subscription.get("linkedPurchaseToken"),
            needs_acknowledgement=subscription.get("acknowledgementState") == "ACKNOWLEDGEMENT_STATE_PENDING",
        )

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        path = f"subscriptions/{purchase.product_id}/tokens/{purchase.purchase_id}:acknowledge"
        headers = self._fetch_authorization_headers()
        ensure_store_success(
            send_store_request("POST", f"{self._get_purchases_url()}/{path}", headers=headers, json={})
        )

    def _get_purchases_url(self) -> str:
        return f"{self.api_url}/androidpublisher/v3/applications/{self.package_name}/purchases"

    def _fetch_authorization_headers(self) -> dict[str, str]:
        issued_at = int(time.time())
        token_url = self.service_account["token_uri"]
        claims = {
            "iss": self.service_account["client_email"],
            "aud": token_url,
            "scope": API_SCOPE,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        }
        form = {
            "grant_type": "urn:ietf:params:oauth:grant-type:jwt-bearer",
            "assertion": jwt.encode(claims, jwt.Key.load(self.service_account["private_key"], "RS256")),
        }
        response = send_store_request("POST", token_url, data=form)
        ensure_store_success(response)
        return {"Authorization": f"Bearer {response.json()['access_token']}"}


def _get_expiry(line_item: dict[str, Any]) -> int:
    """A pending purchase has no expiryTime."""
    if "expiryTime" not in line_item:
        return 0
    return round(datetime.fromisoformat(line_item["expiryTime"]).timestamp() * 1000)
