from typing import Annotated
from uuid import UUID

from pydantic import Field

from tabbas.schemas import Latitude, Longitude, Name, RequestModel, ResponseModel, Timestamp

MAX_VERTEX_COUNT = 500


class TerritoryUpsert(RequestModel):
    name: Name
    polygon: Annotated[list[tuple[Latitude, Longitude]], Field(max_length=MAX_VERTEX_COUNT)]


class TerritoryRecord(ResponseModel):
    id: UUID
    name: str
    polygon: list[tuple[float, float]]


class AssignmentUpdate(RequestModel):
    """A null territoryId leaves the agent without a territory."""

    territory_id: UUID | None


class AssignableAgent(ResponseModel):
    id: UUID
    display_name: str
    agent_code: str
    territory_id: UUID | None


class AssignmentPeriod(ResponseModel):
    id: UUID
    agent_name: str
    started_at: Timestamp
    ended_at: Timestamp | None
