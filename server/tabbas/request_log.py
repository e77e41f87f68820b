"""Gives each request an id and logs its outcome."""

import logging
import re
import secrets
import time

from flask import Flask, Response, g, request

from tabbas.config import get_settings
from tabbas.logs import current_request_id

logger = logging.getLogger(__name__)

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9-]{8,64}")


def register_request_log(app: Flask) -> None:
    app.before_request(start_request)
    app.after_request(log_response)
    app.teardown_request(clear_request_id)


def choose_request_id() -> str:
    """Return a trusted proxy's id, so that both logs share it, or else a new one."""
    proxy_request_id = request.headers.get(REQUEST_ID_HEADER, "")
    if get_settings().trusted_proxy_count and REQUEST_ID_PATTERN.fullmatch(proxy_request_id):
        return proxy_request_id
    return secrets.token_hex(8)


def start_request() -> None:
    g.request_started_at = time.perf_counter()
    current_request_id.set(choose_request_id())


def log_response(response: Response) -> Response:
    fields = {
        "method": request.method,
        # The rule, unlike the path, holds no id.
        "route": request.url_rule.rule if request.url_rule else None,
        "status": response.status_code,
        "duration_ms": round((time.perf_counter() - g.request_started_at) * 1000),
    }
    logger.info("request", extra={"fields": fields})
    # Agents pay for each byte, and only a failure is looked up by its id.
    if response.status_code >= 500:
        response.headers[REQUEST_ID_HEADER] = current_request_id.get()
    return response


def clear_request_id(_error: BaseException | None) -> None:
    current_request_id.set(None)
