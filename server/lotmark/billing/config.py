import json
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from cryptography import x509

from lotmark.billing.app_store import PRODUCTION_API_URL, SANDBOX_API_URL, AppStoreClient
from lotmark.billing.google_play import GooglePlayClient
from lotmark.billing.store_client import StoreClient
from lotmark.config import ConfigError


def create_store_clients(config: Mapping[str, Any]) -> dict[str, StoreClient]:
    """Return a client for each store that `config` names an app for."""
    store_clients: dict[str, StoreClient] = {}
    if config["APP_STORE_BUNDLE_ID"]:
        sandbox_api_urls = {"Sandbox": SANDBOX_API_URL} if config["ALLOW_TEST_PURCHASES"] else {}
        root_certificate_path = Path(_get_required_setting(config, "APP_STORE_ROOT_CERTIFICATE_PATH"))
        store_clients["app_store"] = AppStoreClient(
            bundle_id=config["APP_STORE_BUNDLE_ID"],
            root_certificate=x509.load_der_x509_certificate(root_certificate_path.read_bytes()),
            private_key_pem=Path(_get_required_setting(config, "APP_STORE_PRIVATE_KEY_PATH")).read_text(),
            key_id=_get_required_setting(config, "APP_STORE_KEY_ID"),
            issuer_id=_get_required_setting(config, "APP_STORE_ISSUER_ID"),
            api_urls_by_environment={"Production": PRODUCTION_API_URL, **sandbox_api_urls},
        )
    if config["GOOGLE_PLAY_PACKAGE_NAME"]:
        service_account_path = Path(_get_required_setting(config, "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH"))
        store_clients["google_play"] = GooglePlayClient(
            package_name=config["GOOGLE_PLAY_PACKAGE_NAME"],
            service_account=json.loads(service_account_path.read_text()),
            allow_test_purchases=config["ALLOW_TEST_PURCHASES"],
        )
    if store_clients:
        _get_required_setting(config, "PRO_PRODUCT_IDS")
    return store_clients


def _get_required_setting(config: Mapping[str, Any], name: str) -> Any:
    if not config[name]:
        raise ConfigError(f"{name} must be set to verify store receipts")
    return config[name]
