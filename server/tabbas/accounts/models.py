from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.clock import get_current_time
from tabbas.extensions import Base, Synced, UuidKeyed


class Role(StrEnum):
    AGENT = "agent"
    REVIEWER = "reviewer"


class Account(UuidKeyed, Synced, Base):
    __tablename__ = "account"

    role: Mapped[Role]
    agent_code: Mapped[str] = mapped_column(unique=True)
    display_name: Mapped[str]
    password_hash: Mapped[str]
    is_active: Mapped[bool] = mapped_column(default=True)
    territory_id: Mapped[UUID | None] = mapped_column(ForeignKey("territory.id"), index=True)


class AgentOwned:
    """A table whose rows each belong to one agent."""

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"))


class AuthSession(UuidKeyed, Base):
    """One sign-in. Deleting the row revokes its access and refresh tokens."""

    __tablename__ = "auth_session"

    account_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"), index=True)
    # When its latest refresh token was issued.
    refreshed_at: Mapped[datetime] = mapped_column(default=get_current_time)


class FailureCounter(Base):
    """The consecutive wrong passwords for one agent code, whether or not an account has it."""

    __tablename__ = "failure_counter"

    # A keyed hash, because a password is sometimes typed into the agent code field.
    agent_code_hash: Mapped[str] = mapped_column(primary_key=True)
    failure_count: Mapped[int] = mapped_column(default=0)
    locked_until: Mapped[datetime | None]
    attempted_at: Mapped[datetime]


class AgentActivity(Base):
    """Separate from Account, where each write would be a change for the device to pull."""

    __tablename__ = "agent_activity"

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"), primary_key=True)
    last_sync_at: Mapped[datetime]
