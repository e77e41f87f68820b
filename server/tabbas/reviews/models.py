from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.encryption import EncryptedText
from tabbas.extensions import Base


class ReviewPresence(Base):
    """The package that a reviewer has open."""

    __tablename__ = "review_presence"

    reviewer_id: Mapped[UUID] = mapped_column(ForeignKey("account.id"), primary_key=True)
    package_id: Mapped[UUID] = mapped_column(ForeignKey("package.id", ondelete="CASCADE"))
    expires_at: Mapped[datetime]


class ReturnedContent(Base):
    """What a package held at its latest return, for comparison with the resubmission."""

    __tablename__ = "returned_content"

    package_id: Mapped[UUID] = mapped_column(
        ForeignKey("package.id", ondelete="CASCADE"), primary_key=True
    )
    # A serialized PackageSnapshot.
    snapshot: Mapped[str] = mapped_column(EncryptedText)
