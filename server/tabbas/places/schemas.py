from uuid import UUID

from pydantic import Field

from tabbas.schemas import Latitude, Longitude, Name, RequestModel, ResponseModel


class NearbyQuery(RequestModel):
    lat: Latitude
    lng: Longitude
    radius: int = Field(default=1000, ge=1, le=10_000, description="In metres.")
    category: Name | None = Field(default=None, description="A category id.")


class NearbyPlace(ResponseModel):
    place_id: str
    name: str
    lat: float
    lng: float
    category: str | None
    address: str
    phone: str | None
    distance_m: float
    provider_id: UUID | None = Field(description="Set when the place is already saved.")


class NearbyPlaceList(ResponseModel):
    items: list[NearbyPlace]
    has_more: bool = Field(description="Whether more unsaved places lie within the radius.")
