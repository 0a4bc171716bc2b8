from collections.abc import Callable, Iterator
from threading import Thread

import pytest
from flask import Flask
from werkzeug.serving import make_server

from tests.billing.requests import PRODUCT_ID


@pytest.fixture
def serve_mock(app: Flask) -> Iterator[Callable[[Flask], str]]:
    """A function that serves a store mock on loopback until the test ends, and returns its URL."""
    app.config["PRO_PRODUCT_IDS"] = [PRODUCT_ID]
    servers = []

    def start_server(mock_app: Flask) -> str:
        server = make_server("127.0.0.1", 0, mock_app)
        servers.append(server)
        Thread(target=server.serve_forever, args=[0.01], daemon=True).start()
        return f"http://127.0.0.1:{server.server_port}"

    yield start_server
    for server in servers:
        server.shutdown()
        server.server_close()
