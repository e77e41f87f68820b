from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.accounts.models import AgentOwned
from tabbas.extensions import Base, Synced, UuidKeyed


class IssueType(StrEnum):
    ACCESS = "access"
    PROVIDER_UNREACHABLE = "provider_unreachable"
    DOCUMENT = "document"
    APP = "app"
    OTHER = "other"


class IssueState(StrEnum):
    OPEN = "open"
    ACKNOWLEDGED = "acknowledged"
    RESOLVED = "resolved"


class Issue(UuidKeyed, AgentOwned, Synced, Base):
    __tablename__ = "issue"
    __table_args__ = (Index(None, "agent_id", "change_seq"), Index(None, "state", "created_at"))

    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("provider.id"), index=True)
    media_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("media.id", ondelete="SET NULL"), index=True
    )
    type: Mapped[IssueType]
    text: Mapped[str]
    state: Mapped[IssueState] = mapped_column(default=IssueState.OPEN)
    created_at: Mapped[datetime]
    acknowledged_at: Mapped[datetime | None]
    resolved_at: Mapped[datetime | None]
    resolution_note: Mapped[str | None]
