from uuid import UUID

from tabbas.extensions import db
from tabbas.tombstones.models import Tombstone, TombstoneKind


def record_tombstone(kind: TombstoneKind, entity_id: UUID, audience_id: UUID | None) -> None:
    db.session.add(Tombstone(kind=kind, entity_id=entity_id, audience_id=audience_id))
