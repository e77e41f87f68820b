"""Risk signals. Only reviewers receive them, and the app puts them into words."""

from enum import StrEnum
from typing import Literal
from uuid import UUID

from tabbas.media.models import MediaKind, QualityDefect
from tabbas.schemas import ResponseModel


class DuplicateField(StrEnum):
    BVN = "bvn"
    NIN = "nin"
    CAC = "cac"
    PHONE = "phone"
    PROFILE_PHOTO = "profile_photo"
    PORTFOLIO_PHOTO = "portfolio_photo"


class DuplicateProvider(ResponseModel):
    id: UUID
    business_name: str


class DuplicateSignal(ResponseModel):
    kind: Literal["duplicate"]
    field: DuplicateField
    providers: list[DuplicateProvider]
    # True if providers lists only the first few.
    has_more: bool


class CheckInSignal(ResponseModel):
    kind: Literal[
        "far_from_pin", "outside_territory", "low_accuracy", "flagged_check_in", "mock_location"
    ]
    distance_m: float
    accuracy_m: float
    reason: str | None


class TimingSignal(ResponseModel):
    kind: Literal["pin_moved", "clock_ahead", "clock_behind"]
    seconds: float


class PinDistanceSignal(ResponseModel):
    kind: Literal["pin_moved_after_check_in"]
    distance_m: float


class TravelSignal(ResponseModel):
    kind: Literal["impossible_travel"]
    distance_m: float
    seconds: float


class QualitySignal(ResponseModel):
    kind: Literal["quality_overridden"]
    media_kind: MediaKind
    defect: QualityDefect


RiskSignal = (
    DuplicateSignal
    | CheckInSignal
    | TimingSignal
    | PinDistanceSignal
    | TravelSignal
    | QualitySignal
)
