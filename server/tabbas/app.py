"""The application factory."""

from datetime import timedelta
from importlib import import_module
from pathlib import Path
from types import ModuleType

from flask_compress import Compress
from flask_migrate import Migrate

from tabbas.accounts.authorization import authorize_request
from tabbas.accounts.sockets import handle_socket_connect
from tabbas.api import ApiApplication
from tabbas.config import Settings, load_settings
from tabbas.extensions import db, jwt, socketio
from tabbas.notifications.mail import configure_mail
from tabbas.task_queue import configure_celery

PACKAGE_DIRECTORY = Path(__file__).parent
MAX_JSON_BODY_BYTES = 1_000_000


def import_feature_modules(module_name: str) -> list[ModuleType]:
    """Import tabbas.<feature>.<module_name> for every feature package that has it."""
    paths = sorted(PACKAGE_DIRECTORY.glob(f"*/{module_name}.py"))
    return [import_module(f"tabbas.{path.parent.name}.{module_name}") for path in paths]


def create_app(settings: Settings | None = None) -> ApiApplication:
    settings = settings or load_settings()
    app = ApiApplication()
    app.config.update(
        SETTINGS=settings,
        MAX_CONTENT_LENGTH=MAX_JSON_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={"pool_pre_ping": True, "hide_parameters": True},
        JWT_SECRET_KEY=settings.jwt_secret_key.get_secret_value(),
        JWT_ACCESS_TOKEN_EXPIRES=timedelta(minutes=15),
        JWT_REFRESH_TOKEN_EXPIRES=timedelta(days=60),
        COMPRESS_ALGORITHM="gzip",
    )

    db.init_app(app)
    jwt.init_app(app)
    Migrate(app, db, directory=str(PACKAGE_DIRECTORY.parent / "migrations"))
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
