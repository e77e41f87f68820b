from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.clock import get_current_time
from tabbas.extensions import Base, Synced, UuidKeyed


class Territory(UuidKeyed, Synced, Base):
    __tablename__ = "territory"

    name: Mapped[str]
    # [lat, lng] pairs; the first point is not repeated at the end.
    polygon: Mapped[list[list[float]]] = mapped_column(JSONB)
    created_by: Mapped[UUID]


class TerritoryAssignment(UuidKeyed, Base):
    __tablename__ = "territory_assignment"

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"), index=True)
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territory.id"), index=True)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    ended_at: Mapped[datetime | None]
