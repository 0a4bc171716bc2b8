from lotmark.billing.store_client import InvalidReceiptError, StorePurchase

FAKE_PRODUCT_ID = "lotmark.pro.yearly"


class FakeStoreClient:
    """Accepts the receipts of dev/fakes/createFakeBilling.js: "fake:<account id>:<expiry in epoch milliseconds>"."""

    def verify_receipt(self, receipt: str) -> StorePurchase:
        match receipt.split(":"):
            case ["fake", account_id, expires_at] if expires_at.isdecimal():
                return StorePurchase(receipt, FAKE_PRODUCT_ID, account_id, int(expires_at))
        raise InvalidReceiptError("receipt does not come from the fake store")

    def fetch_purchase(self, purchase_id: str) -> StorePurchase:
        return self.verify_receipt(purchase_id)

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """Fake purchases need no acknowledgement."""
