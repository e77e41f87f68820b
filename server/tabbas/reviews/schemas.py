from enum import StrEnum
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from tabbas.packages.models import PackageState, PackageStep
from tabbas.schemas import Reason, RequestModel, ResponseModel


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
