from uuid import UUID

from pydantic import Field

from tabbas.schemas import Latitude, Longitude, Reason, RequestModel, ResponseModel, Timestamp


class VisitUpsert(RequestModel):
    provider_id: UUID
    territory_id: UUID
    lat: Latitude
    lng: Longitude
    pin_lat: Latitude
    pin_lng: Longitude
    accuracy_m: float = Field(ge=0)
    is_mocked: bool | None
    flag_reason: Reason | None
    at: Timestamp


class VisitRecord(ResponseModel):
    id: UUID
    provider_id: UUID
    agent_id: UUID
    territory_id: UUID
    lat: float
    lng: float
    pin_lat: float
    pin_lng: float
    accuracy_m: float
    distance_m: float
    inside_territory: bool
    is_mocked: bool | None
    flagged: bool
    flag_reason: str | None
    at: Timestamp


class RecentVisit(ResponseModel):
    id: UUID
    provider_id: UUID
    business_name: str
    lat: float
    lng: float
    distance_m: float
    flagged: bool
    flag_reason: str | None
    at: Timestamp


class VisitListItem(RecentVisit):
    agent_name: str
