from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.clock import get_current_time
from tabbas.extensions import Base, Synced, UuidKeyed


class ProviderStatus(StrEnum):
    PROSPECT = "prospect"
    IN_PROGRESS = "in_progress"
    ONBOARDED = "onboarded"
    REJECTED = "rejected"


class PinSource(StrEnum):
    GPS = "gps"
    MAP = "map"
    PLACE = "place"
    CHECK_IN = "check_in"


class Provider(UuidKeyed, Synced, Base):
    __tablename__ = "provider"
    __table_args__ = (
        Index(None, "territory_id", "change_seq"),
        Index(None, "lat", "lng"),
        Index(
            None,
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

    territory_id: Mapped[UUID] = mapped_column(ForeignKey("territory.id"))
    # Agents of these territories may still have unsent work for the provider.
    former_territory_ids: Mapped[list[UUID]] = mapped_column(default=list)
    business_name: Mapped[str]
    contact_name: Mapped[str] = mapped_column(default="")
    phone: Mapped[str | None] = mapped_column(index=True)
    address: Mapped[str] = mapped_column(default="")
    search_text: Mapped[str] = mapped_column(default="")
    lat: Mapped[float]
    lng: Mapped[float]
    pin_source: Mapped[PinSource]
    pin_moved_at: Mapped[datetime | None]
    external_place_id: Mapped[str | None] = mapped_column(index=True)
    category_ids: Mapped[list[str]] = mapped_column(default=list)
    status: Mapped[ProviderStatus] = mapped_column(default=ProviderStatus.PROSPECT)
    # The agent whose package made the provider in_progress.
    active_agent_id: Mapped[UUID | None] = mapped_column(ForeignKey("account.id"))
    deletion_requested: Mapped[bool] = mapped_column(default=False)
    erased_at: Mapped[datetime | None]
    created_by: Mapped[UUID] = mapped_column(ForeignKey("account.id"))
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )


# A provider is hidden from a deletion request until a reviewer declines it.
IS_PROVIDER_VISIBLE = ~Provider.deletion_requested & Provider.erased_at.is_(None)
