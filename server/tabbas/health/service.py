"""Probes of the services that the server depends on. Each returns a failure message or None."""

import os

from redis import Redis, RedisError

from tabbas.config import get_settings
from tabbas.connections import ServiceConnectionError
from tabbas.extensions import db

REDIS_TIMEOUT_SECONDS = 2


def probe_database() -> str | None:
    try:
        # The pool pings a connection before it hands it out.
        db.engine.connect().close()
    except ServiceConnectionError as error:
        return error.message
    return None


def probe_redis() -> str | None:
    url = get_settings().redis_url.get_secret_value()
    try:
        with Redis.from_url(
            url, socket_connect_timeout=REDIS_TIMEOUT_SECONDS, socket_timeout=REDIS_TIMEOUT_SECONDS
        ) as redis:
            redis.ping()
    except RedisError:
        return ServiceConnectionError("Redis", "REDIS_URL").message
    return None


def probe_media_directory() -> str | None:
    directory = get_settings().media_directory
    if directory.is_dir() and os.access(directory, os.W_OK):
        return None
    return f"Cannot write to {directory}. Create it, or correct MEDIA_DIRECTORY."
