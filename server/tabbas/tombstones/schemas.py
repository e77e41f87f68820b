from uuid import UUID

from tabbas.schemas import ResponseModel
from tabbas.tombstones.models import TombstoneKind


class TombstoneRecord(ResponseModel):
    kind: TombstoneKind
    entity_id: UUID
