from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.clock import get_current_time
from tabbas.extensions import Base


class PushStatus(StrEnum):
    APPLIED = "applied"
    STALE = "stale"
    REFUSED = "refused"
    ERASED = "erased"


class PushReceipt(Base):
    """The outcome of one queue item, returned again on a replay. It holds no payload."""

    __tablename__ = "push_receipt"

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"), primary_key=True)
    item_id: Mapped[UUID] = mapped_column(primary_key=True)
    # Part of the key, so that a reused item_id cannot claim the outcome for another row.
    operation: Mapped[str] = mapped_column(primary_key=True)
    status: Mapped[PushStatus]
    error: Mapped[dict[str, Any] | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class SyncEpoch(Base):
    """A single row. A restore replaces its value, which tells devices to resynchronize."""

    __tablename__ = "sync_epoch"

    value: Mapped[str] = mapped_column(primary_key=True)
