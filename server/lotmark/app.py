"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from lotmark import (
    health,
    rate_limits,  # noqa: F401
)
from lotmark.accounts import models as account_models  # noqa: F401
from lotmark.billing import models as billing_models  # noqa: F401
from lotmark.config import load_config
from lotmark.errors import LotmarkApi
from lotmark.extensions import db, jwt, mail, migrate, socketio

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(config_overrides: Mapping[str, Any] | None = None) -> Flask:
    """Create the application from the environment, with `config_overrides` applied last."""
    app = Flask(__name__, static_folder=None)
    app.config.update(load_config(os.environ, config_overrides or {}))
    _init_extensions(app)
    _register_blueprints(app)
    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _init_extensions(app: Flask) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    mail.init_app(app)
    CORS(app, origins=app.config["CORS_ORIGINS"], expose_headers=["Retry-After"])
    socketio.init_app(
        app,
        async_mode="gevent",
        transports=["websocket"],
        message_queue=app.config["SOCKETIO_MESSAGE_QUEUE"] or None,
        # A socket authenticates with a bearer token and no cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )


def _register_blueprints(app: Flask) -> None:
    api = LotmarkApi(app)
    api.register_blueprint(health.blueprint)
