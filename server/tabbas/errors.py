"""Exceptions that services raise, and their conversion to the JSON error shape."""

import logging

from flask import Flask, Response, current_app
from psycopg.errors import UniqueViolation
from pydantic import ValidationError
from sqlalchemy.exc import IntegrityError, OperationalError, SQLAlchemyError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from tabbas.connections import ServiceConnectionError
from tabbas.schemas import ErrorResponse, FieldError

logger = logging.getLogger(__name__)


class ApiError(Exception):
    status_code = 400
    code = "bad_request"

    def __init__(self, message: str, *, code: str | None = None, field: str | None = None) -> None:
        super().__init__(message)
        self.code = code or self.code
        self.fields = [FieldError(field=field, message=message)] if field else []

    def build_body(self) -> ErrorResponse:
        return ErrorResponse(code=self.code, message=str(self), fields=self.fields)


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class StaleVersionError(ConflictError):
    code = "stale_version"


class ErasedError(ApiError):
    status_code = 410
    code = "erased"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


def format_field_path(location: tuple[int | str, ...]) -> str:
    # The client chooses the name of an unknown field, and a push receipt cannot store NUL.
    return ".".join(map(str, location)).replace("\x00", "\N{REPLACEMENT CHARACTER}") or "body"


def convert_validation_error(error: ValidationError) -> InvalidInputError:
    """Name each invalid field without its value, which may be an identity number."""
    fields = [
        FieldError(
            field=format_field_path(item["loc"]),
            message=item["msg"].removeprefix("Value error, "),
        )
        for item in error.errors()
    ]
    api_error = InvalidInputError("; ".join(f"{item.field}: {item.message}" for item in fields))
    api_error.fields = fields
    return api_error


def handle_api_error(error: ApiError) -> Response:
    return current_app.make_response(
        (error.build_body().model_dump(mode="json"), error.status_code)
    )


def handle_request_validation_error(error: ValidationError) -> Response:
    return handle_api_error(convert_validation_error(error))


def handle_http_exception(error: HTTPException) -> Response:
    api_error = ApiError(error.description or error.name, code=error.name.lower().replace(" ", "_"))
    api_error.status_code = error.code or 500
    return handle_api_error(api_error)


def handle_connection_error(error: ServiceConnectionError) -> Response:
    logger.error(error.message)
    return handle_api_error(UnavailableError("the database is unavailable; retry later"))


def handle_transient_database_error(error: SQLAlchemyError) -> Response:
    """Answer 503 after a lost connection, a deadlock or an exhausted connection pool."""
    logger.error("transient database error", exc_info=error)
    return handle_api_error(UnavailableError("the database is busy; retry later"))


def handle_integrity_error(error: IntegrityError) -> Response:
    """Answer 503 when a concurrent request inserted the same key. A retry finds that row."""
    if not isinstance(error.orig, UniqueViolation):
        raise error
    return handle_transient_database_error(error)


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(IntegrityError, handle_integrity_error)
    app.register_error_handler(ServiceConnectionError, handle_connection_error)
    app.register_error_handler(OperationalError, handle_transient_database_error)
    app.register_error_handler(PoolTimeoutError, handle_transient_database_error)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_exception)
