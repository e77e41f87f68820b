from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tabbas.accounts.models import AgentOwned
from tabbas.extensions import Base, UuidKeyed


class MediaKind(StrEnum):
    BVN_SLIP = "bvn_slip"
    NIN_CARD = "nin_card"
    CAC_DOC = "cac_doc"
    PROFILE = "profile"
    PORTFOLIO = "portfolio"
    SIGNATURE = "signature"
    ISSUE = "issue"


# These show a whole BVN or NIN.
IDENTITY_DOCUMENT_KINDS = {MediaKind.BVN_SLIP, MediaKind.NIN_CARD}


class MediaSource(StrEnum):
    CAMERA = "camera"
    LIBRARY = "library"
    SIGNATURE_PAD = "signature_pad"


class QualityDefect(StrEnum):
    BLURRY = "blurry"
    DARK = "dark"


class Media(UuidKeyed, AgentOwned, Base):
    """One JPEG. The id names fixed bytes and is also the remoteKey."""

    __tablename__ = "media"

    provider_id: Mapped[UUID | None] = mapped_column(ForeignKey("provider.id"), index=True)
    package_id: Mapped[UUID | None] = mapped_column(ForeignKey("package.id"), index=True)
    kind: Mapped[MediaKind]
    sha256: Mapped[str] = mapped_column(index=True)
    bytes: Mapped[int]
    received_bytes: Mapped[int] = mapped_column(default=0)
    verified_at: Mapped[datetime | None]
    # From this time only reviewers can download the file.
    restricted_at: Mapped[datetime | None]
    caption: Mapped[str | None]
    sort_order: Mapped[int] = mapped_column(default=0)
    source: Mapped[MediaSource] = mapped_column(default=MediaSource.CAMERA)
    # Set when the agent kept the photo despite a quality warning.
    quality_defect: Mapped[QualityDefect | None]

    @property
    def is_uploaded(self) -> bool:
        return self.verified_at is not None
