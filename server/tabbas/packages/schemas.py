from datetime import date
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from tabbas.media.models import MediaSource, QualityDefect
from tabbas.media.schemas import MediaIdentity, MediaRecord
from tabbas.packages.models import PackageEventKind, PackageState, PackageStep
from tabbas.schemas import Name, OptionalName, RequestModel, ResponseModel, Timestamp
from tabbas.verification.schemas import CheckResult, VerificationStatus

IdentityNumber = Annotated[str, StringConstraints(pattern=r"^[0-9]{11}$")]
CacNumber = Annotated[str, StringConstraints(pattern=r"^(RC|BN)[0-9]{1,8}$")]


class PackageMedia(MediaIdentity):
    caption: OptionalName | None
    source: MediaSource
    quality_defect: QualityDefect | None


class PackageUpsert(RequestModel):
    provider_id: UUID
    visit_id: UUID | None
    bvn: IdentityNumber
    nin: IdentityNumber
    full_name: Name
    dob: date
    cac_number: CacNumber | None
    category_ids: list[Name] = Field(max_length=5)
    consent_at: Timestamp
    consent_notice_version: Name
    signature_media_id: UUID
    media: list[PackageMedia] = Field(max_length=25)
    # The device time of the Submit tap. None requests verification without submitting.
    queued_at: Timestamp | None


class PackageEventRecord(ResponseModel):
    kind: PackageEventKind
    at: Timestamp
    reason: str | None
    steps: list[PackageStep]
    verification: VerificationStatus | None


class UnmaskedPackage(ResponseModel):
    id: UUID
    provider_id: UUID
    agent_id: UUID
    visit_id: UUID | None
    state: PackageState
    version: int
    bvn: str
    nin: str
    full_name: str
    dob: str
    cac_number: str | None
    category_ids: list[str]
    consent_at: Timestamp
    consent_notice_version: str
    signature_media_id: UUID
    media: list[MediaRecord]
    verification: VerificationStatus
    checks: list[CheckResult]
    reviewer_id: UUID | None
    review_reason: str | None
    review_steps: list[PackageStep]
    submitted_at: Timestamp | None
    decided_at: Timestamp | None
    updated_at: Timestamp
    events: list[PackageEventRecord]


class PackageRecord(UnmaskedPackage):
    """The agent's copy. After approval or rejection, bvn and nin hold the last 4 digits."""

    @model_validator(mode="after")
    def truncate_final_numbers(self) -> Self:
        if self.state in (PackageState.APPROVED, PackageState.REJECTED):
            self.bvn = self.bvn[-4:]
            self.nin = self.nin[-4:]
        return self
