from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tabbas.accounts.models import AgentOwned
from tabbas.clock import get_current_time
from tabbas.encryption import EncryptedText
from tabbas.extensions import Base, Synced, UuidKeyed
from tabbas.media.models import Media
from tabbas.verification.schemas import VerificationStatus


class PackageState(StrEnum):
    DRAFT = "draft"
    READY = "ready"
    QUEUED = "queued"
    SUBMITTED = "submitted"
    IN_REVIEW = "in_review"
    APPROVED = "approved"
    REJECTED = "rejected"
    RETURNED = "returned"


class PackageStep(StrEnum):
    IDENTITY = "identity"
    DOCUMENTS = "documents"
    PROFILE = "profile"
    CATEGORIES = "categories"
    PORTFOLIO = "portfolio"
    CONSENT = "consent"


class PackageEventKind(StrEnum):
    CHECKED_IN = "checked_in"
    SUBMITTED = "submitted"
    VERIFIED = "verified"
    OPENED = "opened"
    RETURNED = "returned"
    APPROVED = "approved"
    REJECTED = "rejected"


class PackageEvent(Base):
    """One entry of a package's timeline."""

    __tablename__ = "package_event"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    package_id: Mapped[UUID] = mapped_column(
        ForeignKey("package.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[PackageEventKind]
    at: Mapped[datetime] = mapped_column(default=get_current_time)
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("account.id"))
    reason: Mapped[str | None]
    # For a return, the steps to fix. For a resubmission, the steps that changed.
    steps: Mapped[list[str]] = mapped_column(default=list)
    verification: Mapped[VerificationStatus | None]


class Package(UuidKeyed, AgentOwned, Synced, Base):
    __tablename__ = "package"
    __table_args__ = (
        Index(None, "agent_id", "change_seq"),
        Index(None, "state", "submitted_at"),
        Index(
            "uq_package_submitted_provider_id",
            "provider_id",
            unique=True,
            postgresql_where=text("state NOT IN ('draft', 'rejected')"),
        ),
    )

    provider_id: Mapped[UUID] = mapped_column(ForeignKey("provider.id"), index=True)
    visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visit.id"), index=True)
    # The visit of the first submission: where the onboarding took place.
    onboarding_visit_id: Mapped[UUID | None] = mapped_column(ForeignKey("visit.id"), index=True)
    state: Mapped[PackageState]
    version: Mapped[int]

    bvn: Mapped[str] = mapped_column(EncryptedText)
    nin: Mapped[str] = mapped_column(EncryptedText)
    bvn_hash: Mapped[str] = mapped_column(index=True)
    nin_hash: Mapped[str] = mapped_column(index=True)
    full_name: Mapped[str]
    # An ISO calendar date.
    dob: Mapped[str] = mapped_column(EncryptedText)
    cac_number: Mapped[str | None] = mapped_column(index=True)
    category_ids: Mapped[list[str]]
    consent_at: Mapped[datetime]
    consent_notice_version: Mapped[str]
    signature_media_id: Mapped[UUID]

    verification: Mapped[VerificationStatus] = mapped_column(default=VerificationStatus.PENDING)
    # Serialized CheckResult values.
    checks: Mapped[list[dict[str, Any]]] = mapped_column(default=list)
    # Device time minus server time, at the latest submission.
    clock_skew_seconds: Mapped[int] = mapped_column(BigInteger, default=0)

    # Stored so that the review queue can filter by it. Agents never receive it.
    risk_signal_count: Mapped[int] = mapped_column(default=0)
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("account.id"))
    review_reason: Mapped[str | None]
    review_steps: Mapped[list[str]] = mapped_column(default=list)
    submitted_at: Mapped[datetime | None]
    decided_at: Mapped[datetime | None]
    updated_at: Mapped[datetime] = mapped_column(
        default=get_current_time, onupdate=get_current_time
    )

    media: Mapped[list[Media]] = relationship(order_by=Media.sort_order)
    events: Mapped[list[PackageEvent]] = relationship(
        order_by=PackageEvent.id, cascade="all, delete-orphan"
    )
