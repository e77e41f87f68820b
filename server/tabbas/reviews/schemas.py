from datetime import date
from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tabbas.packages.models import PackageState, PackageStep
from tabbas.packages.schemas import PackageEventRecord, UnmaskedPackage
from tabbas.providers.schemas import ProviderRecord
from tabbas.reviews.signal_schemas import RiskSignal
from tabbas.schemas import Reason, RequestModel, ResponseModel, Timestamp
from tabbas.verification.schemas import CheckKind
from tabbas.visits.schemas import VisitRecord


class ReturnReasonCode(StrEnum):
    DOCUMENT_UNREADABLE = "document_unreadable"
    IDENTITY_MISMATCH = "identity_mismatch"
    PROFILE_UNCLEAR = "profile_unclear"
    PORTFOLIO_INSUFFICIENT = "portfolio_insufficient"
    WRONG_CATEGORY = "wrong_category"
    CONSENT_INVALID = "consent_invalid"
    OTHER = "other"


class PackageDecision(RequestModel):
    decision: Literal["approved", "rejected", "returned"]
    # The version that the reviewer saw. If set, a decision on any other version is refused.
    version: Annotated[int, Field(ge=1, le=1_000_000)] | None = None
    # Required unless decision is approved.
    reason: Reason | None = None
    # reason_code and steps apply to a return.
    reason_code: ReturnReasonCode = ReturnReasonCode.OTHER
    steps: list[PackageStep] = Field(default=[], max_length=len(PackageStep))


class PackageStatus(ResponseModel):
    id: UUID
    state: PackageState
    version: int


class PackageViewers(ResponseModel):
    """The other reviewers who have the package open."""

    names: list[str]


class RegistryValues(ResponseModel):
    """A BVN or NIN record has dob; a CAC record has status."""

    kind: CheckKind
    name: str
    dob: date | None
    status: str | None


class IdentityField(StrEnum):
    """Each value names an attribute of Package."""

    BVN = "bvn"
    NIN = "nin"
    FULL_NAME = "full_name"
    DOB = "dob"
    CAC_NUMBER = "cac_number"


class IdentityChange(ResponseModel):
    field: IdentityField
    previous: str | None
    current: str | None


class ResubmissionChanges(ResponseModel):
    steps: list[PackageStep]
    identity: list[IdentityChange]
    added_category_ids: list[str]
    removed_category_ids: list[str]
    added_media_ids: list[UUID]


class ReviewEvent(PackageEventRecord):
    actor_name: str | None


class QueuePosition(ResponseModel):
    # 0 for the oldest waiting package.
    index: int
    total_count: int


class PackageReview(ResponseModel):
    package: UnmaskedPackage
    provider: ProviderRecord
    agent_name: str
    territory_name: str
    # The onboarding visit, then the visit of the resubmission if that is another.
    visits: list[VisitRecord]
    registry_values: list[RegistryValues]
    risk_signals: list[RiskSignal]
    changes: ResubmissionChanges | None
    history: list[ReviewEvent]
    queue_position: QueuePosition | None


class NextPackageQuery(RequestModel):
    territory_id: UUID | None = None


class NextPackage(ResponseModel):
    id: UUID
    business_name: str
    submitted_at: Timestamp


class NextPackageResponse(ResponseModel):
    package: NextPackage | None
