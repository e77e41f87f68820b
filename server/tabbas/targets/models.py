from datetime import date
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.extensions import Base, Synced, UuidKeyed


class Target(UuidKeyed, Synced, Base):
    __tablename__ = "target"
    __table_args__ = (UniqueConstraint("agent_id", "month"),)

    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territory.id"))
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"))
    month: Mapped[str] = mapped_column(index=True)
    # 0 means no target. The row stays, because a device cannot pull a deleted row.
    target_count: Mapped[int]


class ProgressKind(StrEnum):
    ADDED = "added"
    VISITED = "visited"
    SUBMITTED = "submitted"
    APPROVED = "approved"
    APPROVED_FIRST_TIME = "approved_first_time"
    REJECTED = "rejected"
    RETURNED = "returned"


class ProgressEvent(UuidKeyed, Synced, Base):
    """One counted step. It holds no personal data, so erasure changes no count."""

    __tablename__ = "progress_event"
    __table_args__ = (
        Index(
            None, "provider_id", "kind", unique=True, postgresql_where=text("kind <> 'returned'")
        ),
        Index(None, "agent_id", "change_seq"),
        # A month's totals are read from this index alone.
        Index(None, "kind", "day", postgresql_include=["agent_id", "territory_id"]),
    )

    kind: Mapped[ProgressKind]
    agent_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"))
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territory.id"))
    provider_id: Mapped[UUID]
    day: Mapped[date]
    reason_code: Mapped[str | None]
