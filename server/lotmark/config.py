"""Configuration. An environment variable with a setting's name overrides its default."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import make_url

MIN_SECRET_KEY_LENGTH = 32

DEFAULT_SETTINGS: dict[str, Any] = {
    "SECRET_KEY": "",
    "DATABASE_URL": "",
    "TRUSTED_PROXY_COUNT": 0,
    "CORS_ORIGINS": [],
    "SOCKETIO_MESSAGE_QUEUE": "",
    "MAX_CONTENT_LENGTH": 16 * 1024 * 1024,
    "SESSION_LIFETIME_DAYS": 180,
    "CODE_LIFETIME_MINUTES": 15,
    "MAX_CODE_ATTEMPTS": 5,
    "MAX_PASSWORD_ATTEMPTS_PER_EMAIL": 10,
    "MAX_AUTH_ATTEMPTS_PER_IP": 200,
    "MAX_MAILS_PER_EMAIL": 5,
    "MAX_MAILS_PER_IP": 50,
    "MAX_RECEIPTS_PER_USER": 60,
    "MEDIA_DIRECTORY": "media",
    "MAX_BATCH_EVENTS": 500,
    "MAX_FILE_BYTES": 4 * 1024**3,
    "MAX_ACCOUNT_BYTES": 200 * 1024**3,
    "MAX_IMAGE_PIXELS": 120_000_000,
    "MAX_GROUP_MEMBERS": 50,
    "MAX_JOIN_ATTEMPTS_PER_USER": 30,
    "MAIL_SERVER": "localhost",
    "MAIL_PORT": 587,
    "MAIL_USE_TLS": True,
    "MAIL_USERNAME": "",
    "MAIL_PASSWORD": "",
    "MAIL_DEFAULT_SENDER": "Lotmark <no-reply@localhost>",
    "PRO_PRODUCT_IDS": [],
    "ALLOW_TEST_PURCHASES": False,
    "APP_STORE_BUNDLE_ID": "",
    "APP_STORE_ROOT_CERTIFICATE_PATH": "",
    "APP_STORE_PRIVATE_KEY_PATH": "",
    "APP_STORE_KEY_ID": "",
    "APP_STORE_ISSUER_ID": "",
    "GOOGLE_PLAY_PACKAGE_NAME": "",
    "GOOGLE_PLAY_SERVICE_ACCOUNT_PATH": "",
}

LIBRARY_SETTINGS: dict[str, Any] = {
    "API_TITLE": "Lotmark API",
    "API_VERSION": "1.0.0",
    "OPENAPI_VERSION": "3.1.0",
    "API_SPEC_OPTIONS": {
        "components": {"securitySchemes": {"bearerAuth": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}}}
    },
    # The session row holds the expiry, so a phone that was offline for weeks needs no refresh token.
    "JWT_ACCESS_TOKEN_EXPIRES": False,
    "MAIL_DEBUG": False,
    # hide_parameters keeps users' data out of logged database errors.
    "SQLALCHEMY_ENGINE_OPTIONS": {"pool_pre_ping": True, "hide_parameters": True, "pool_size": 10, "max_overflow": 20},
}


class ConfigError(Exception):
    """A setting is missing or malformed."""


def read_settings(defaults: Mapping[str, Any], environ: Mapping[str, str]) -> dict[str, Any]:
    """Return `defaults` overridden by `environ`, each value parsed to the type of its default."""
    return {
        name: _parse_setting(name, environ[name], default) if name in environ else default
        for name, default in defaults.items()
    }


def load_config(environ: Mapping[str, str], overrides: Mapping[str, Any]) -> dict[str, Any]:
    """Build the Flask configuration. Raises ConfigError without SECRET_KEY or DATABASE_URL."""
    config = {**LIBRARY_SETTINGS, **read_settings(DEFAULT_SETTINGS, environ), **overrides}
    if len(config["SECRET_KEY"]) < MIN_SECRET_KEY_LENGTH:
        raise ConfigError(f"SECRET_KEY must be set to at least {MIN_SECRET_KEY_LENGTH} random characters")
    if not config["DATABASE_URL"]:
        raise ConfigError("DATABASE_URL must be set, for example postgresql://user:password@host/lotmark")
    database_url = make_url(config["DATABASE_URL"])
    if database_url.drivername in ("postgres", "postgresql"):
        database_url = database_url.set(drivername="postgresql+psycopg")
    return {**config, "SQLALCHEMY_DATABASE_URI": database_url}


def _parse_setting(name: str, text: str, default: Any) -> Any:
    if isinstance(default, bool):
        if text.lower() not in ("true", "false"):
            raise ConfigError(f"{name} must be true or false, got {text!r}")
        return text.lower() == "true"
    if isinstance(default, int):
        if not text.isdecimal():
            raise ConfigError(f"{name} must be a non-negative integer, got {text!r}")
        return int(text)
    if isinstance(default, list):
        return [value.strip() for value in text.split(",") if value.strip()]
    return text
