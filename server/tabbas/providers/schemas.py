from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from tabbas.providers.models import PinSource, ProviderStatus
from tabbas.providers.phone import PHONE_PATTERN, is_valid_phone
from tabbas.schemas import (
    Address,
    Latitude,
    Longitude,
    Name,
    OptionalName,
    RequestModel,
    ResponseModel,
    Timestamp,
)


def check_phone_number(phone: str) -> str:
    if not is_valid_phone(phone):
        raise ValueError("must be a valid Nigerian phone number")
    return phone


Phone = Annotated[str, StringConstraints(pattern=PHONE_PATTERN), AfterValidator(check_phone_number)]


class ProviderFields(RequestModel):
    """An omitted or null field is left unchanged."""

    business_name: Name | None = None
    contact_name: OptionalName | None = None
    phone: Phone | None = None
    address: Address | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    pin_source: PinSource | None = None
    pin_moved_at: Timestamp | None = None
    external_place_id: Name | None = None
    category_ids: Annotated[list[Name], Field(max_length=5)] | None = None
    status: Literal["prospect", "in_progress"] | None = None


class ProviderUpsert(RequestModel):
    territory_id: UUID
    # Prefilled values. They apply only on creation, so they never overwrite a colleague's edit.
    initial: ProviderFields | None = None
    changes: ProviderFields


class ProviderRecord(ResponseModel):
    id: UUID
    territory_id: UUID
    business_name: str
    contact_name: str
    phone: str | None
    address: str
    lat: float
    lng: float
    category_ids: list[str]
    pin_source: PinSource
    pin_moved_at: Timestamp | None
    external_place_id: str | None
    status: ProviderStatus
    active_agent_id: UUID | None
    deletion_requested: bool
    created_by: UUID
    updated_at: Timestamp
