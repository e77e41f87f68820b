from uuid import UUID, uuid4

from pydantic import Field

from tabbas.media.models import MediaKind, MediaSource, QualityDefect
from tabbas.schemas import RequestModel, ResponseModel

MAX_PHOTO_BYTES = 5_000_000


class MediaIdentity(RequestModel):
    id: UUID
    kind: MediaKind
    sha256: str = Field(pattern=r"^[0-9a-f]{64}$")
    bytes: int = Field(gt=0, le=MAX_PHOTO_BYTES)


class MediaRegistration(MediaIdentity):
    # A client that chooses the id can repeat the request without registering a second photo.
    id: UUID = Field(default_factory=uuid4)
    provider_id: UUID | None = None


class MediaPath(RequestModel):
    key: UUID


class MediaQuery(RequestModel):
    thumbnail: bool = False


class UploadStatus(ResponseModel):
    remote_key: UUID
    upload_url: str
    received_bytes: int


class MediaRecord(ResponseModel):
    id: UUID
    kind: MediaKind
    sha256: str
    bytes: int
    caption: str | None
    source: MediaSource
    quality_defect: QualityDefect | None
    is_uploaded: bool
