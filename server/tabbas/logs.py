"""Production logs: one JSON object a line, without personal data.

gunicorn imports this module before gevent patches the process, so it imports no third-party code.
"""

import json
import logging
import re
import traceback
from contextvars import ContextVar
from datetime import UTC, datetime

LOGGING_CONFIG = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": "tabbas.logs.JsonFormatter"}},
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
    "root": {"level": "INFO", "handlers": ["stderr"]},
    "loggers": {
        "alembic.runtime.plugins": {"level": "WARNING"},
        "gunicorn.error": {"level": "INFO", "handlers": [], "propagate": True},
        # At INFO these two log URLs, which hold search terms, positions and identity numbers.
        "gunicorn.access": {"level": "WARNING"},
        "httpx": {"level": "WARNING"},
    },
}

# A query string, or a BVN, NIN or phone number.
SENSITIVE_TEXT_PATTERN = re.compile(r"\?\S+=\S*|\b\d{11,13}\b")
REDACTED_TEXT = "[redacted]"

current_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


class JsonFormatter(logging.Formatter):
    """Adds the items of extra={"fields": ...} to the entry."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC).isoformat(timespec="milliseconds"),
            "level": record.levelname,
            "logger": record.name,
            "message": format_message(record),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["request_id"] = request_id
        if record.exc_info:
            entry["exceptions"] = describe_exception_chain(record.exc_info[1])
        return json.dumps(entry)


def format_message(record: logging.LogRecord) -> str:
    if isinstance(record.args, dict) and "exc" in record.args:
        # Celery interpolates the text of a failed task's exception.
        message = str(record.msg) % (record.args | {"exc": REDACTED_TEXT})
    else:
        message = record.getMessage()
    return SENSITIVE_TEXT_PATTERN.sub(REDACTED_TEXT, message)


def describe_exception_chain(error: BaseException | None) -> list[dict[str, object]]:
    """Describe error and its causes without their text, in which PostgreSQL quotes row values."""
    if error is None:
        return []
    frames = traceback.extract_tb(error.__traceback__)
    description: dict[str, object] = {
        "type": f"{type(error).__module__}.{type(error).__qualname__}",
        "stack": [f"{frame.filename}:{frame.lineno} in {frame.name}" for frame in frames],
    }
    return [description, *describe_exception_chain(error.__cause__)]
