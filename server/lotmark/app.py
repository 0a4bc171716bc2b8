"""The application factory."""

import os
from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask, Response
from flask_cors import CORS
from werkzeug.middleware.proxy_fix import ProxyFix

from lotmark import health
from lotmark.accounts import routes as account_routes
from lotmark.accounts.signals import account_deleted, account_deleting
from lotmark.billing import routes as billing_routes
from lotmark.billing.commands import pro_commands
from lotmark.billing.config import create_store_clients
from lotmark.billing.store_client import StoreClient
from lotmark.config import load_config
from lotmark.errors import LotmarkApi
from lotmark.extensions import db, jwt, mail, migrate, socketio
from lotmark.groups import routes as group_routes
from lotmark.groups.service import notify_groups_of_account_deletion
from lotmark.media import routes as media_routes
from lotmark.media.storage import delete_account_files
from lotmark.request_log import init_request_log
from lotmark.scheduler import run_scheduler_command
from lotmark.shares import routes as share_routes
from lotmark.sync import routes as sync_routes
from lotmark.sync.converters import IdentifierConverter
from lotmark.sync.socket import authenticate_socket

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(
    config_overrides: Mapping[str, Any] | None = None, store_clients: Mapping[str, StoreClient] | None = None
) -> Flask:
    """Create the application from the environment.

    `config_overrides` is applied last, and `store_clients` replaces the configured receipt verifiers.
    """
    app = Flask(__name__, static_folder=None)
    app.config.update(load_config(os.environ, config_overrides or {}))
    app.extensions["store_clients"] = store_clients or create_store_clients(app.config)
    init_request_log(app)
    app.after_request(_forbid_caching_by_default)
    _init_extensions(app)
    _register_blueprints(app)
    _register_event_handlers()
    app.cli.add_command(pro_commands)
    app.cli.add_command(run_scheduler_command)
    if proxy_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=proxy_count)  # type: ignore[method-assign]
    return app


def _forbid_caching_by_default(response: Response) -> Response:
    """Keep tokens and account data out of the phone's and any proxy's HTTP cache."""
    response.headers.setdefault("Cache-Control", "no-store")
    return response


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
    app.url_map.converters["identifier"] = IdentifierConverter
    api = LotmarkApi(app)
    api.register_blueprint(health.blueprint)
    api.register_blueprint(account_routes.blueprint)
    api.register_blueprint(billing_routes.blueprint)
    api.register_blueprint(sync_routes.blueprint)
    api.register_blueprint(group_routes.blueprint)
    api.register_blueprint(media_routes.blueprint)
    api.register_blueprint(share_routes.blueprint)


def _register_event_handlers() -> None:
    socketio.on_event("connect", authenticate_socket)
    account_deleting.connect(notify_groups_of_account_deletion)
    account_deleted.connect(delete_account_files)
