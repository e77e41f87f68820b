from enum import StrEnum

from tabbas.schemas import ResponseModel, Timestamp


class VerificationStatus(StrEnum):
    PENDING = "pending"
    MATCH = "match"
    MISMATCH = "mismatch"
    ERROR = "error"


class CheckKind(StrEnum):
    BVN = "bvn"
    NIN = "nin"
    CAC = "cac"


class CheckReason(StrEnum):
    NOT_FOUND = "not_found"
    NAME_MISMATCH = "name_mismatch"
    PARTIAL_NAME_MATCH = "partial_name_match"
    DOB_MISMATCH = "dob_mismatch"
    DOB_TRANSPOSED = "dob_transposed"
    BUSINESS_NAME_MISMATCH = "business_name_mismatch"
    BUSINESS_INACTIVE = "business_inactive"
    PARTNER_UNAVAILABLE = "partner_unavailable"
    PACKAGE_LIMIT_REACHED = "package_limit_reached"
    DAILY_LIMIT_REACHED = "daily_limit_reached"


class CheckResult(ResponseModel):
    """The verdict on one identifier. Agents receive it, so it holds no registry value."""

    kind: CheckKind
    status: VerificationStatus
    reasons: list[CheckReason]
    checked_at: Timestamp | None
