"""Base classes and field types shared by the API schemas."""

from datetime import UTC, datetime
from typing import Annotated
from uuid import UUID

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        hide_input_in_errors=True,
    )


class RequestModel(BaseModel):
    """Rejects unknown fields, so that a client cannot set one that the server owns."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        extra="forbid",
        allow_inf_nan=False,
        hide_input_in_errors=True,
    )


def reject_nul(text: str) -> str:
    if "\x00" in text:
        raise ValueError("must not contain a NUL character")
    return text


def check_year_range(instant: datetime) -> datetime:
    if not 1900 <= instant.year <= 2200:
        raise ValueError(f"year is {instant.year}; expected 1900 to 2200")
    return instant


def format_timestamp(instant: datetime) -> str:
    """Match JavaScript's toISOString, so that devices can sort timestamps as text."""
    return instant.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


def limit_length(min_length: int, max_length: int) -> StringConstraints:
    return StringConstraints(strip_whitespace=True, min_length=min_length, max_length=max_length)


WithoutNul = AfterValidator(reject_nul)

Name = Annotated[str, limit_length(1, 120), WithoutNul]
OptionalName = Annotated[str, limit_length(0, 120), WithoutNul]
Address = Annotated[str, limit_length(0, 250), WithoutNul]
Reason = Annotated[str, limit_length(1, 500), WithoutNul]
LongText = Annotated[str, limit_length(1, 2000), WithoutNul]
Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
Month = Annotated[str, StringConstraints(pattern=r"^2[0-9]{3}-(0[1-9]|1[0-2])$")]
Timestamp = Annotated[
    AwareDatetime,
    AfterValidator(check_year_range),
    PlainSerializer(format_timestamp, when_used="json"),
]


class IdPath(RequestModel):
    id: UUID


class FieldError(ResponseModel):
    field: str
    message: str


class ErrorResponse(ResponseModel):
    """The body of every error response."""

    code: str
    message: str
    fields: list[FieldError]
