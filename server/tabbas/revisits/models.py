from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.accounts.models import AgentOwned
from tabbas.extensions import Base, Synced, UuidKeyed


class Revisit(UuidKeyed, AgentOwned, Synced, Base):
    __tablename__ = "revisit"
    __table_args__ = (Index(None, "agent_id", "change_seq"),)

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("provider.id"), index=True)
    due_at: Mapped[datetime]
    reason: Mapped[str]
    done: Mapped[bool]
