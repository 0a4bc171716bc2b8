"""One log line per request, with the route pattern in place of the URL, which can hold a share token."""

import logging
import time

from flask import Flask, Response, g, request

logger = logging.getLogger(__name__)


def init_request_log(app: Flask) -> None:
    app.before_request(_start_timer)
    app.after_request(_log_request)
    # Flask's own handler logs the path of a request that raised.
    app.log_exception = lambda exc_info: logger.error(  # type: ignore[method-assign]
        "Exception on %s %s", request.method, _get_route_pattern(), exc_info=exc_info
    )


def _start_timer() -> None:
    g.request_start_time = time.perf_counter()


def _log_request(response: Response) -> Response:
    duration_ms = (time.perf_counter() - g.request_start_time) * 1000
    logger.info("%s %s %d %.0f ms", request.method, _get_route_pattern(), response.status_code, duration_ms)
    return response


def _get_route_pattern() -> str:
    return request.url_rule.rule if request.url_rule else "(no route)"
