from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.accounts.models import AgentOwned
from tabbas.clock import get_current_time
from tabbas.extensions import Base, Synced, UuidKeyed


class Message(UuidKeyed, AgentOwned, Synced, Base):
    __tablename__ = "message"
    __table_args__ = (Index(None, "agent_id", "change_seq"), Index(None, "agent_id", "sequence"))

    sender_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"))
    sender_name: Mapped[str]
    body: Mapped[str]
    # Arrival order and server time, so that a wrong device clock cannot reorder a thread.
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    sent_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Thread(Synced, Base):
    """The read positions of one agent's thread, from its first message. id is the agent's id."""

    __tablename__ = "thread"

    id: Mapped[UUID] = mapped_column(ForeignKey("account.id"), primary_key=True)
    agent_read_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
    reviewer_read_sequence: Mapped[int] = mapped_column(BigInteger, default=0)
