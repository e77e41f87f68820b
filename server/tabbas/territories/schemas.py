from uuid import UUID

from tabbas.schemas import ResponseModel


class TerritoryRecord(ResponseModel):
    id: UUID
    name: str
    polygon: list[tuple[float, float]]
