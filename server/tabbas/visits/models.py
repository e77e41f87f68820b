from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.accounts.models import AgentOwned
from tabbas.extensions import Base, Synced, UuidKeyed


class Visit(UuidKeyed, AgentOwned, Synced, Base):
    __tablename__ = "visit"
    __table_args__ = (Index(None, "territory_id", "change_seq"), Index(None, "agent_id", "at"))

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("provider.id"), index=True)
    # The provider's current territory, which decides who pulls the visit.
    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territory.id"))
    lat: Mapped[float]
    lng: Mapped[float]
    # The provider's pin at the time of the visit.
    pin_lat: Mapped[float]
    pin_lng: Mapped[float]
    accuracy_m: Mapped[float]
    distance_m: Mapped[float]
    inside_territory: Mapped[bool]
    # None where the platform does not report mock locations.
    is_mocked: Mapped[bool | None]
    flagged: Mapped[bool]
    flag_reason: Mapped[str | None]
    at: Mapped[datetime]
