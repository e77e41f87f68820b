from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlalchemy.orm import Mapped

from tabbas.extensions import Base, Synced, UuidKeyed


class TombstoneKind(StrEnum):
    PROVIDER_ERASED = "provider_erased"
    PROVIDER_MOVED = "provider_moved"
    PACKAGE_DELETED = "package_deleted"
    REVISIT_DELETED = "revisit_deleted"


class Tombstone(UuidKeyed, Synced, Base):
    """A removal that devices must repeat."""

    __tablename__ = "tombstone"
    __table_args__ = (Index(None, "audience_id", "change_seq"),)

    kind: Mapped[TombstoneKind]
    entity_id: Mapped[UUID]
    # The id of an agent or of a territory; None addresses every device.
    audience_id: Mapped[UUID | None]
