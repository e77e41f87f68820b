"""Production settings for gunicorn. Command-line options override them."""

import gc
import os

from tabbas.logs import LOGGING_CONFIG

wsgi_app = "tabbas.wsgi:app"
bind = "127.0.0.1:8000"

# Each foreground app holds a socket, and a request on a slow link lasts up to 20 s.
worker_class = "gevent"
workers = int(os.environ.get("WEB_CONCURRENCY") or os.cpu_count() or 1)
worker_connections = 2000
graceful_timeout = 20

# Longer than the reverse proxy's idle timeout, so that the proxy closes a connection first.
keepalive = 75

control_socket_disable = True
logconfig_dict = LOGGING_CONFIG


def post_worker_init(_worker: object) -> None:
    """Exclude the loaded app from garbage collection, whose full pass blocks every request."""
    gc.collect()
    gc.freeze()
