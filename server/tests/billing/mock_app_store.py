"""A mock of the App Store Server API, written from its documentation, that signs with test certificates."""

import base64
from dataclasses import dataclass
from typing import Any

import jwt
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding
from flask import Flask, abort, request

from lotmark.billing.app_store_signatures import APPLE_INTERMEDIATE_OID, RECEIPT_SIGNING_OID
from lotmark.clock import DAY_MS, get_current_time_ms
from tests.billing.requests import PRODUCT_ID
from tests.certificates import CertificateWithKey, create_certificate

BUNDLE_ID = "com.example.lotmark"
TRANSACTION_ID = "2000000000000001"


@dataclass(frozen=True)
class SigningChain:
    leaf: CertificateWithKey
    intermediate: CertificateWithKey
    root: CertificateWithKey

    def sign_payload(self, payload: dict[str, Any]) -> str:
        x5c = [
            base64.b64encode(link.certificate.public_bytes(Encoding.DER)).decode()
            for link in (self.leaf, self.intermediate, self.root)
        ]
        signed_payload = {"signedDate": get_current_time_ms(), **payload}
        return jwt.encode(signed_payload, jwt.Key.load(self.leaf.private_key, "ES256"), headers={"x5c": x5c})


def create_signing_chain(
    root: CertificateWithKey | None = None,
    leaf_options: dict[str, Any] | None = None,
    intermediate_options: dict[str, Any] | None = None,
) -> SigningChain:
    root = root or create_certificate("Test Root", is_ca=True)
    intermediate_options = {"marker_oid": APPLE_INTERMEDIATE_OID, **(intermediate_options or {})}
    intermediate = create_certificate("Test Intermediate", issuer=root, is_ca=True, **intermediate_options)
    leaf_options = {"marker_oid": RECEIPT_SIGNING_OID, **(leaf_options or {})}
    return SigningChain(create_certificate("Test Leaf", issuer=intermediate, **leaf_options), intermediate, root)


class MockAppStore:
    """Holds one subscription. Tests change `transaction`, `status`, `renewal_info` and `failure_status`."""

    def __init__(self, account_id: str) -> None:
        self.chain = create_signing_chain()
        self.api_key = ec.generate_private_key(ec.SECP256R1())
        self.status = 1
        self.failure_status: int | None = None
        self.renewal_info: dict[str, Any] = {}
        self.transaction: dict[str, Any] = {
            "originalTransactionId": TRANSACTION_ID,
            "bundleId": BUNDLE_ID,
            "environment": "Production",
            "productId": PRODUCT_ID,
            "appAccountToken": account_id.upper(),
            "expiresDate": get_current_time_ms() + 30 * DAY_MS,
        }
        self.app = Flask(__name__)
        self.app.get("/<environment>/inApps/v1/subscriptions/<transaction_id>")(self._get_statuses)

    def create_receipt(self) -> str:
        return self.chain.sign_payload(self.transaction)

    def _get_statuses(self, environment: str, transaction_id: str) -> dict[str, Any]:
        token = request.headers["Authorization"].removeprefix("Bearer ")
        public_key = jwt.Key.load(self.api_key.public_key(), "ES256")
        claims = jwt.decode(token, public_key, algorithms=["ES256"], audience="appstoreconnect-v1")
        if self.failure_status:
            abort(self.failure_status)
        if (environment, transaction_id, claims["bid"]) != (self.transaction["environment"], TRANSACTION_ID, BUNDLE_ID):
            abort(404)
        status = {
            "originalTransactionId": TRANSACTION_ID,
            "status": self.status,
            "signedTransactionInfo": self.create_receipt(),
            "signedRenewalInfo": self.chain.sign_payload(self.renewal_info),
        }
        return {"data": [{"lastTransactions": [status]}]}
