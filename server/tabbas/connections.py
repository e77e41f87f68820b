"""Reports a failed connection in one line that names the service and its variable."""

from click import ClickException
from sqlalchemy.engine import ExceptionContext


class ServiceConnectionError(ClickException):
    """A command prints its message without a traceback, and a request answers 503."""

    def __init__(self, service_name: str, variable_name: str) -> None:
        super().__init__(f"Cannot connect to {service_name}. Start it, or correct {variable_name}.")


def convert_database_connect_error(context: ExceptionContext) -> None:
    """Handle SQLAlchemy's handle_error event."""
    # After a failed pre-ping the pool connects again, which may succeed.
    if context.connection is None and not context.is_pre_ping:
        raise ServiceConnectionError("PostgreSQL", "DATABASE_URL")
