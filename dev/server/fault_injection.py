"""WSGI middleware with the delay, drop, refuse and full-disk switches."""

import errno
import json
import time
from collections.abc import Iterable
from dataclasses import dataclass
from typing import Literal
from unittest.mock import patch
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

from werkzeug.test import run_wsgi_app
from werkzeug.wrappers import Response


@dataclass(frozen=True)
class Faults:
    delay_ms: int = 0
    # "request" breaks the connection before the route runs, "response" after it has run.
    drop: Literal["request", "response"] | None = None
    refuse_status: int | None = None
    is_disk_full: bool = False
    path_prefix: str = "/"


class FaultInjector:
    def __init__(self, wsgi_app: WSGIApplication) -> None:
        self.faults = Faults()
        self._wsgi_app = wsgi_app

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        faults, path = self.faults, environ["PATH_INFO"]
        is_exempt = path.startswith("/dev/") or environ["REQUEST_METHOD"] == "OPTIONS"
        if is_exempt or not path.startswith(faults.path_prefix):
            return self._wsgi_app(environ, start_response)
        time.sleep(faults.delay_ms / 1000)
        if faults.refuse_status:
            return _create_refusal(faults.refuse_status)(environ, start_response)
        if faults.is_disk_full:
            with patch("pathlib.Path.open", side_effect=OSError(errno.ENOSPC, "Raised by the isDiskFull switch")):
                return self._wsgi_app(environ, start_response)
        if faults.drop == "response":
            run_wsgi_app(self._wsgi_app, environ, buffered=True)
        if faults.drop:
            # gevent's server answers this error by closing the socket without a response.
            raise ConnectionResetError(errno.ECONNRESET, "Dropped by the drop switch")
        return self._wsgi_app(environ, start_response)


def _create_refusal(status: int) -> Response:
    body = json.dumps({"code": "server_error", "message": "Refused by the refuseStatus switch"})
    return Response(body, status, {"Access-Control-Allow-Origin": "*"}, content_type="application/json")
