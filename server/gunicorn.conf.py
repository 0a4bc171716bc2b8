"""Read by `gunicorn` from the working directory. Override a value on the command line."""

import gc

wsgi_app = "wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gevent"
# Scale with more instances and SOCKETIO_MESSAGE_QUEUE.
workers = 1
worker_connections = 2000
# Longer than a proxy's usual idle timeout of 60 s, so that the proxy closes a connection first.
keepalive = 75


def post_worker_init(_worker: object) -> None:
    """Exclude the imported libraries from garbage collection, whose full passes stall every request."""
    gc.freeze()
