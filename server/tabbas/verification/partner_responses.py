"""The response bodies of HttpPartner. Unlisted fields, such as a photo, are dropped."""

from contextlib import suppress
from datetime import date
from time import strptime
from typing import Annotated

from pydantic import AliasChoices, BaseModel, BeforeValidator, Field

DATE_FORMATS = ("%Y-%m-%d", "%d-%b-%Y", "%d-%m-%Y")


def parse_partner_date(value: object) -> date:
    for date_format in DATE_FORMATS:
        with suppress(ValueError):
            return date(*strptime(str(value).strip(), date_format)[:3])
    raise ValueError(f"date has none of the formats {DATE_FORMATS}")


class PersonEntity(BaseModel):
    first_name: str
    middle_name: str | None = None
    last_name: str = Field(validation_alias=AliasChoices("last_name", "surname"))
    date_of_birth: Annotated[date, BeforeValidator(parse_partner_date)] = Field(
        validation_alias=AliasChoices("date_of_birth", "birth_date")
    )


class PersonResponse(BaseModel):
    entity: PersonEntity


class BusinessEntity(BaseModel):
    company_name: str
    status: str


class BusinessResponse(BaseModel):
    entity: BusinessEntity


class FailureResponse(BaseModel):
    error: str
