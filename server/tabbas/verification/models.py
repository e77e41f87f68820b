from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.encryption import EncryptedText
from tabbas.extensions import Base, UuidKeyed
from tabbas.verification.schemas import CheckKind


class RegistryLookup(UuidKeyed, Base):
    """The look-up of one number for one package. Once answered, it is never repeated.

    The lock on the package row guards it.
    """

    __tablename__ = "registry_lookup"
    __table_args__ = (
        UniqueConstraint("package_id", "kind", "number_hash"),
        Index(None, "kind", "answered_at"),
    )

    package_id: Mapped[UUID] = mapped_column(ForeignKey("package.id", ondelete="CASCADE"))
    kind: Mapped[CheckKind]
    number_hash: Mapped[str]
    answered_at: Mapped[datetime | None]
    # A serialized RegistryRecord. None in an answered look-up means not found.
    record: Mapped[str | None] = mapped_column(EncryptedText)

    # Calls since the latest failure. A failure is a series of attempts that ended in an error.
    attempt_count: Mapped[int]
    # The end of a retry delay, or of the lease of the worker that is calling the partner.
    next_attempt_at: Mapped[datetime]
    failure_count: Mapped[int] = mapped_column(default=0)
    failed_at: Mapped[datetime | None]


class LookupUsage(Base):
    """An agent's look-ups on one Lagos day. Deleting a draft does not lower the count."""

    __tablename__ = "lookup_usage"

    agent_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"), primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    lookup_count: Mapped[int]


class PartnerAlert(Base):
    """A single row: when operations was last mailed about the partner."""

    __tablename__ = "partner_alert"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    sent_at: Mapped[datetime]
