"""The application factory."""

from datetime import timedelta
from importlib import import_module
from pathlib import Path
from types import ModuleType

from flask import Flask
from flask_compress import Compress
from flask_migrate import Migrate
from sqlalchemy import event
from werkzeug.middleware.proxy_fix import ProxyFix

from tabbas.accounts.authorization import authorize_request
from tabbas.accounts.sockets import handle_socket_connect
from tabbas.api import ApiApplication
from tabbas.config import Settings, load_settings
from tabbas.connection_pool import CHECKOUT_TIMEOUT_SECONDS, FairQueuePool
from tabbas.connections import convert_database_connect_error
from tabbas.extensions import db, jwt, socketio
from tabbas.notifications.mail import configure_mail
from tabbas.request_log import register_request_log
from tabbas.task_queue import configure_celery

PACKAGE_DIRECTORY = Path(__file__).parent
MAX_JSON_BODY_BYTES = 1_000_000
DATABASE_POOL_SIZE = 8


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import tabbas.<feature>.<module_name> for every feature package that has it."""
    paths = sorted(PACKAGE_DIRECTORY.glob(f"*/{module_name}.py"))
    return [import_module(f"tabbas.{path.parent.name}.{module_name}") for path in paths]


def configure_database(app: Flask, settings: Settings) -> None:
    app.config.update(
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "connect_args": {"connect_timeout": CHECKOUT_TIMEOUT_SECONDS},
            "hide_parameters": True,
            "poolclass": FairQueuePool,
            "pool_size": DATABASE_POOL_SIZE,
            # An overflow connection is closed on return, with its prepared statements.
            "max_overflow": 0,
            "pool_pre_ping": True,
            "pool_timeout": CHECKOUT_TIMEOUT_SECONDS,
        },
    )
    db.init_app(app)
    Migrate(app, db, directory=str(PACKAGE_DIRECTORY.parent / "migrations"))
    with app.app_context():
        event.listen(db.engine, "handle_error", convert_database_connect_error)


def configure_trusted_proxies(app: Flask, proxy_count: int) -> None:
    """Take the client address from X-Forwarded-For, as the last proxy_count proxies wrote it."""
    middleware = ProxyFix(app.wsgi_app, x_for=proxy_count, x_proto=0)
    app.wsgi_app = middleware  # type: ignore[method-assign]  # Flask's documented middleware hook.


def create_app(settings: Settings | None = None) -> ApiApplication:
    settings = settings or load_settings()
    app = ApiApplication()
    app.config.update(
        SETTINGS=settings,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        JWT_SECRET_KEY=settings.jwt_secret_key.get_secret_value(),
        JWT_ACCESS_TOKEN_EXPIRES=timedelta(minutes=15),
        JWT_REFRESH_TOKEN_EXPIRES=timedelta(days=60),
        # Tokens are never cookies or postdated, and each claim lengthens every request.
        JWT_COOKIE_CSRF_PROTECT=False,
        JWT_ENCODE_NBF=False,
        COMPRESS_ALGORITHM="gzip",
    )

    register_request_log(app)
    configure_trusted_proxies(app, settings.trusted_proxy_count)
    configure_database(app, settings)
    jwt.init_app(app)
    Compress(app)
    configure_mail(app, settings)
    configure_celery(app, settings)
    socketio.init_app(
        app,
        message_queue=settings.redis_url.get_secret_value(),
        channel=f"{settings.redis_key_prefix}socketio",
        # A socket authenticates with a token and no cookie, so its origin grants nothing.
        cors_allowed_origins=[],
    )
    socketio.on_event("connect", handle_socket_connect)

    app.before_request(authorize_request)
    import_feature_modules("models")
    import_feature_modules("tasks")
    import_feature_modules("receivers")
    for module in import_feature_modules("routes"):
        app.register_api(module.blueprint)
    for module in import_feature_modules("cli"):
        app.cli.add_command(module.commands)
    return app
