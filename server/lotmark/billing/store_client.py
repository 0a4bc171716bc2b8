"""What the billing service needs from a store."""

from dataclasses import dataclass
from typing import Any, Protocol

import requests

from lotmark.errors import ApiError

STORE_TIMEOUT_SECONDS = 8


@dataclass(frozen=True)
class StorePurchase:
    """The store's current view of one subscription."""

    purchase_id: str
    product_id: str
    account_id: str | None
    # Epoch milliseconds; 0 when the subscription grants nothing (refunded, paused, pending).
    expires_at: int
    replaced_purchase_id: str | None = None
    needs_acknowledgement: bool = False


class StoreClient(Protocol):
    def verify_receipt(self, receipt: str) -> StorePurchase:
        """Return the current state of the subscription that `receipt` proves."""

    def fetch_purchase(self, purchase_id: str) -> StorePurchase:
        """Return the current state of a subscription that was verified earlier."""

    def acknowledge_purchase(self, purchase: StorePurchase) -> None:
        """Tell the store that Pro was granted. Called only when `purchase.needs_acknowledgement`."""


class InvalidReceiptError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(400, "invalid_receipt", message)


class StoreUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "store_unavailable", message)


def send_store_request(method: str, url: str, **options: Any) -> requests.Response:
    try:
        return requests.request(method, url, timeout=STORE_TIMEOUT_SECONDS, **options)
    except requests.RequestException as error:
        # Not chained: the cause's message holds the URL, and with it the purchase token.
        raise StoreUnavailableError(f"The store request failed with {type(error).__name__}") from None


def ensure_store_success(response: requests.Response) -> None:
    if not response.ok:
        raise StoreUnavailableError(f"The store answered with status {response.status_code}")
