"""Client of the App Store Server API."""

import time
from dataclasses import dataclass
from typing import Any

import jwt
from cryptography import x509

from lotmark.billing.app_store_signatures import decode_signed_data
from lotmark.billing.store_client import InvalidReceiptError, StorePurchase, ensure_store_success, send_store_request

PRODUCTION_API_URL = "https://api.storekit.apple.com"
SANDBOX_API_URL = "https://api.storekit-sandbox.apple.com"
API_TOKEN_LIFETIME_SECONDS = 300
STATUS_ACTIVE = 1
STATUS_GRACE_PERIOD = 4


@dataclass(frozen=True)
class AppStoreClient:
    bundle_id: str
    root_certificate: x509.Certificate
    private_key_pem: str
    key_id: str
    issuer_id: str
    # The accepted environments, in lookup order.
    api_urls_by_environment: dict[str, str]

    def verify_receipt(self, receipt: str) -> StorePurchase:
        # A signed transaction is a snapshot that outlives a refund, so the store is asked for the current state.
        return self.fetch_purchase(self._decode_transaction(receipt)["originalTransactionId"])

    def fetch_purchase(self, purchase_id: str) -> StorePurchase:
        status = self._fetch_subscription_status(purchase_id)
        transaction = self._decode_transaction(status["signedTransactionInfo"])
        return StorePurchase(
            purchase_id=purchase_id,
            product_id=transaction["productId"],
            account_id=transaction.get("appAccountToken", "").lower() or None,
            expires_at=self._get_expiry(status, transaction),
        )

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """The App Store has no server-side acknowledgement: the app finishes the transaction."""

    def _decode_transaction(self, signed_transaction: str) -> dict[str, Any]:
        transaction = decode_signed_data(signed_transaction, self.root_certificate)
        if transaction.get("bundleId") != self.bundle_id:
            raise InvalidReceiptError("bundleId belongs to another app")
        if transaction.get("environment") not in self.api_urls_by_environment:
            raise InvalidReceiptError("environment is not accepted by this server")
        return transaction

    def _get_expiry(self, status: dict[str, Any], transaction: dict[str, Any]) -> int:
        if "revocationDate" in transaction or transaction.get("isUpgraded"):
            return 0
        if status["status"] == STATUS_GRACE_PERIOD:
            renewal_info = decode_signed_data(status["signedRenewalInfo"], self.root_certificate)
            return int(renewal_info["gracePeriodExpiresDate"])
        return int(transaction["expiresDate"]) if status["status"] == STATUS_ACTIVE else 0

    def _fetch_subscription_status(self, purchase_id: str) -> dict[str, Any]:
        headers = {"Authorization": f"Bearer {self._create_api_token()}"}
        for api_url in self.api_urls_by_environment.values():
            response = send_store_request("GET", f"{api_url}/inApps/v1/subscriptions/{purchase_id}", headers=headers)
            if response.status_code == 404:
                continue
            ensure_store_success(response)
            statuses = (status for group in response.json()["data"] for status in group["lastTransactions"])
            for status in statuses:
                if status["originalTransactionId"] == purchase_id:
                    return dict(status)
        raise InvalidReceiptError("The App Store has no subscription with this originalTransactionId")

    def _create_api_token(self) -> str:
        issued_at = int(time.time())
        claims = {
            "iss": self.issuer_id,
            "bid": self.bundle_id,
            "aud": "appstoreconnect-v1",
            "iat": issued_at,
            "exp": issued_at + API_TOKEN_LIFETIME_SECONDS,
        }
        return jwt.encode(claims, jwt.Key.load(self.private_key_pem, "ES256"), headers={"kid": self.key_id})
