"""Everything that the server has stored, as bytes to search."""

import json
from base64 import b64decode

from sqlalchemy import inspect

from tabbas.config import get_settings
from tabbas.extensions import db


def dump_database():
    """Read every table with COPY, as pg_dump does."""
    connection = db.session.connection()
    rows = []
    for table_name in inspect(connection).get_table_names():
        with connection.connection.cursor().copy(f'COPY "{table_name}" TO STDOUT') as copy:
            rows += map(bytes, copy)
    return b"".join(rows)


def dump_media_directory():
    paths = get_settings().media_directory.rglob("*")
    return b"".join(path.read_bytes() for path in paths if path.is_file())


def list_redis_keys(redis):
    return list(redis.scan_iter(f"{get_settings().redis_key_prefix}*"))


def read_redis_values(redis, key):
    match redis.type(key):
        case b"list":
            # A Celery message holds the task's arguments in Base64.
            messages = redis.lrange(key, 0, -1)
            return [*messages, *(b64decode(json.loads(item)["body"]) for item in messages)]
        case b"set":
            return redis.smembers(key)
        case _:
            return [redis.get(key)]


def dump_redis(redis):
    return b"".join(key + b"".join(read_redis_values(redis, key)) for key in list_redis_keys(redis))
