"""The Flask application class and the blueprint factory that generate openapi.json."""

from typing import Any

from flask import Response
from flask.json.provider import DefaultJSONProvider
from flask_openapi3 import APIBlueprint, Info, OpenAPI
from pydantic import BaseModel

from tabbas.errors import handle_request_validation_error, register_error_handlers
from tabbas.schemas import ErrorResponse

# Lets a device distinguish this API from a captive portal, whatever the status code.
API_MARKER_HEADER = "Tabbas-Api"


class JsonProvider(DefaultJSONProvider):
    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        try:
            return super().loads(s, **kwargs)
        except RecursionError:
            # Flask treats only a ValueError as a malformed body.
            raise ValueError("JSON is nested too deeply") from None


class ApiApplication(OpenAPI):
    """Accepts a pydantic model, alone or with a status code, as a route's return value."""

    json_provider_class = JsonProvider

    def __init__(self) -> None:
        super().__init__(
            "tabbas",
            info=Info(title="Tabbas API", version="1.0.0"),
            security_schemes={"bearer": {"type": "http", "scheme": "bearer"}},
            validation_error_model=ErrorResponse,
            validation_error_callback=handle_request_validation_error,
            doc_ui=False,
            static_folder=None,
        )
        register_error_handlers(self)
        self.after_request(add_response_headers)

    def make_response(self, rv: Any) -> Response:
        body, status_code = rv[:2] if isinstance(rv, tuple) else (rv, 200)
        if isinstance(body, BaseModel):
            return Response(body.model_dump_json(), status_code, mimetype="application/json")
        return super().make_response(rv)


def add_response_headers(response: Response) -> Response:
    # React Native otherwise stores responses in a plaintext disk cache.
    response.headers["Cache-Control"] = "no-store"
    response.headers[API_MARKER_HEADER] = "1"
    return response


def get_operation_id(*, name: str, **_route: str) -> str:
    return name


def create_blueprint(name: str) -> APIBlueprint:
    return APIBlueprint(
        name,
        __name__,
        abp_security=[{"bearer": []}],
        abp_responses={422: ErrorResponse, "default": ErrorResponse},
        operation_id_callback=get_operation_id,
    )
