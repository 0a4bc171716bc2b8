"""The development server: the real application, with seeded logins, an SMTP sink, a fake store and fault switches."""

# ruff: noqa: E402
from gevent import monkey

monkey.patch_all()

import argparse
import signal
from typing import Any

import gevent
from flask import Flask
from flask_migrate import upgrade
from gevent.event import Event
from gevent.pywsgi import WSGIServer

from dev_accounts import seed_users
from dev_database import open_in_memory_storage, open_persistent_storage, open_temporary_storage
from dev_routes import create_dev_blueprint
from fake_store_client import FAKE_PRODUCT_ID, FakeStoreClient
from fault_injection import FaultInjector
from lotmark.app import create_app
from lotmark.extensions import db
from lotmark.scheduler import create_scheduler
from smtp_sink import SmtpSink

DEV_CONFIG = {
    "SECRET_KEY": "development-only-secret-key-0123456789",
    "CORS_ORIGINS": "*",
    "MAIL_SERVER": "127.0.0.1",
    "MAIL_USE_TLS": False,
    "MAIL_USERNAME": "",
    "PRO_PRODUCT_IDS": [FAKE_PRODUCT_ID],
    # Every test phone shares the loopback address.
    "MAX_AUTH_ATTEMPTS_PER_IP": 1_000_000,
    "MAX_MAILS_PER_IP": 1_000_000,
}


def create_dev_app(storage_config: dict[str, Any]) -> Flask:
    smtp_sink = SmtpSink()
    smtp_sink.start()
    app = create_app(
        {**DEV_CONFIG, **storage_config, "MAIL_PORT": smtp_sink.port},
        store_clients={"app_store": FakeStoreClient(), "google_play": FakeStoreClient()},
    )
    fault_injector = FaultInjector(app.wsgi_app)
    app.wsgi_app = fault_injector  # type: ignore[method-assign]
    app.register_blueprint(create_dev_blueprint(smtp_sink, fault_injector))
    with app.app_context():
        if db.engine.dialect.name == "sqlite":
            db.create_all()
        else:
            upgrade()
        seed_users()
    return app


def serve_until_signal(app: Flask, host: str, port: int) -> None:
    stop_event = Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, stop_event.set)
    server = WSGIServer((host, port), app, log=None)
    try:
        server.start()
    except OSError as error:
        raise SystemExit(f"Cannot listen on port {port} ({error.strerror}): stop its process or pass --port.") from None
    scheduler = create_scheduler(app)
    gevent.spawn(scheduler.start)
    print(f"Lotmark API listening on http://localhost:{server.server_port}", flush=True)
    stop_event.wait()
    scheduler.shutdown()
    server.stop(timeout=0)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--host", default="0.0.0.0", help="the default lets a phone on the local network connect")
    parser.add_argument("--port", type=int, default=5050)
    storage_options = parser.add_mutually_exclusive_group()
    storage_options.add_argument("--in-memory", action="store_true", help="use in-memory SQLite")
    storage_options.add_argument("--temporary-database", action="store_true", help="use a database dropped at exit")
    arguments = parser.parse_args()

    open_storage = open_persistent_storage
    if arguments.in_memory:
        open_storage = open_in_memory_storage
    elif arguments.temporary_database:
        open_storage = open_temporary_storage
    with open_storage() as storage_config:
        serve_until_signal(create_dev_app(storage_config), arguments.host, arguments.port)


if __name__ == "__main__":
    main()
