from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.clock import get_current_time
from tabbas.extensions import Base, UuidKeyed


class DeletionState(StrEnum):
    PENDING = "pending"
    ERASED = "erased"
    DECLINED = "declined"


class DeletionRequest(UuidKeyed, Base):
    __tablename__ = "deletion_request"

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("provider.id"), index=True)
    requested_by: Mapped[UUID] = mapped_column(ForeignKey("account.id"))
    requested_at: Mapped[datetime] = mapped_column(default=get_current_time)
    note: Mapped[str | None]
    state: Mapped[DeletionState] = mapped_column(default=DeletionState.PENDING, index=True)
    decided_by: Mapped[UUID | None] = mapped_column(ForeignKey("account.id"))
    decided_at: Mapped[datetime | None]
    decline_reason: Mapped[str | None]


class ErasedMedia(Base):
    """A media file whose row was erased. It stays listed until a task has seen the file deleted."""

    __tablename__ = "erased_media"

    media_id: Mapped[UUID] = mapped_column(primary_key=True)
