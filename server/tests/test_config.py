import json
from pathlib import Path

import pytest
from cryptography.hazmat.primitives.serialization import Encoding

from lotmark.billing.app_store import AppStoreClient
from lotmark.billing.config import create_store_clients
from lotmark.config import ConfigError, load_config
from tests.certificates import create_certificate

REQUIRED_ENVIRON = {"SECRET_KEY": "x" * 32, "DATABASE_URL": "postgres://localhost/lotmark"}


@pytest.mark.parametrize(
    ("name", "value"),
    [("SECRET_KEY", ""), ("SECRET_KEY", "short"), ("DATABASE_URL", ""), ("MAIL_PORT", "25a"), ("MAIL_USE_TLS", "no")],
)
def test_missing_or_malformed_setting_is_named(name: str, value: str) -> None:
    with pytest.raises(ConfigError, match=name):
        load_config({**REQUIRED_ENVIRON, name: value}, {})


def test_values_take_the_type_of_their_default() -> None:
    environ = {"MAIL_PORT": "25", "MAIL_USE_TLS": "False", "MAIL_PASSWORD": "123", "PRO_PRODUCT_IDS": "a, b"}

    config = load_config({**REQUIRED_ENVIRON, **environ}, {})

    assert [config[name] for name in environ] == [25, False, "123", ["a", "b"]]


def test_postgres_url_uses_the_installed_driver() -> None:
    assert load_config(REQUIRED_ENVIRON, {})["SQLALCHEMY_DATABASE_URI"].drivername == "postgresql+psycopg"


def test_no_store_is_configured_by_default() -> None:
    assert create_store_clients(load_config(REQUIRED_ENVIRON, {})) == {}


def test_partly_configured_store_names_the_missing_setting() -> None:
    config = load_config({**REQUIRED_ENVIRON, "GOOGLE_PLAY_PACKAGE_NAME": "com.example.lotmark"}, {})

    with pytest.raises(ConfigError, match="GOOGLE_PLAY_SERVICE_ACCOUNT_PATH"):
        create_store_clients(config)


def test_configured_stores_accept_only_production_purchases(tmp_path: Path) -> None:
    (tmp_path / "root.cer").write_bytes(create_certificate("Root", is_ca=True).certificate.public_bytes(Encoding.DER))
    (tmp_path / "key.p8").write_text("key")
    (tmp_path / "account.json").write_text(json.dumps({"client_email": "billing@example.com"}))
    environ = {
        "PRO_PRODUCT_IDS": "pro",
        "APP_STORE_BUNDLE_ID": "com.example.lotmark",
        "APP_STORE_ROOT_CERTIFICATE_PATH": str(tmp_path / "root.cer"),
        "APP_STORE_PRIVATE_KEY_PATH": str(tmp_path / "key.p8"),
        "APP_STORE_KEY_ID": "KEY",
        "APP_STORE_ISSUER_ID": "issuer",
        "GOOGLE_PLAY_PACKAGE_NAME": "com.example.lotmark",
        "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": str(tmp_path / "account.json"),
    }

    app_store, google_play = create_store_clients(load_config({**REQUIRED_ENVIRON, **environ}, {})).values()

    assert isinstance(app_store, AppStoreClient)
    assert list(app_store.api_urls_by_environment) == ["Production"]
    assert vars(google_play)["allow_test_purchases"] is False
