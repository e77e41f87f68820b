"""Creates and drops the databases used by development, tests and benchmarks."""

import shutil

import psycopg
from flask import Flask
from flask_migrate import upgrade
from psycopg import sql
from redis import Redis, RedisError

from tabbas.config import Settings


def connect_to_cluster(settings: Settings) -> psycopg.Connection:
    url = settings.sqlalchemy_url.set(drivername="postgresql", database="postgres")
    try:
        return psycopg.connect(url.render_as_string(hide_password=False), autocommit=True)
    except psycopg.OperationalError:
        raise SystemExit(
            f"Cannot connect to PostgreSQL at {url}. Start it, or set DATABASE_URL in .env."
        ) from None


def check_redis_connection(settings: Settings) -> None:
    try:
        Redis.from_url(settings.redis_url.get_secret_value()).ping()
    except RedisError:
        raise SystemExit("Cannot connect to Redis. Start it, or set REDIS_URL in .env.") from None


def create_database(settings: Settings) -> None:
    """Create the database that settings names, unless it exists."""
    name = str(settings.sqlalchemy_url.database)
    with connect_to_cluster(settings) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                    sql.Identifier(name)
                )
            )


def migrate_database(app: Flask) -> None:
    with app.app_context():
        upgrade()


def drop_database(settings: Settings) -> None:
    """Drop the database that settings names, with its media directory and Redis keys."""
    name = sql.Identifier(str(settings.sqlalchemy_url.database))
    with connect_to_cluster(settings) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
    shutil.rmtree(settings.media_directory, ignore_errors=True)
    redis = Redis.from_url(settings.redis_url.get_secret_value())
    for key in redis.scan_iter(f"{settings.redis_key_prefix}*"):
        redis.delete(key)
