from tabbas.schemas import ResponseModel


class DayProgress(ResponseModel):
    day: int
    submitted_count: int
    approved_count: int


class ReasonCount(ResponseModel):
    reason_code: str
    count: int


class MonthProgress(ResponseModel):
    month: str
    target_count: int | None
    added_count: int
    visited_count: int
    submitted_count: int
    approved_count: int
    approved_first_time_count: int
    rejected_count: int
    # Only the days that have a submission or an approval.
    days: list[DayProgress]
    return_reasons: list[ReasonCount]
