from uuid import UUID

from pydantic import Field

from tabbas.pagination import Page, PageQuery
from tabbas.schemas import IdPath, Month, RequestModel, ResponseModel

MAX_TARGET_COUNT = 9999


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


class MonthPath(RequestModel):
    month: Month


class TargetPath(MonthPath, IdPath):
    pass


class TerritoryFilter(RequestModel):
    territory_id: UUID | None = None


class AgentProgressQuery(PageQuery, TerritoryFilter):
    pass


class TargetUpdate(RequestModel):
    """A targetCount of 0 removes the target."""

    target_count: int = Field(ge=0, le=MAX_TARGET_COUNT, strict=True)


class SavedTargets(ResponseModel):
    agent_count: int


class ProgressCounts(ResponseModel):
    target_count: int | None
    submitted_count: int
    approved_count: int


class ProgressTotals(ProgressCounts):
    # None when the totals cover all territories.
    territory_name: str | None
    agent_count: int
    # The agents whose target variance is below 0.
    negative_variance_count: int
    # The agents who have no target in this month and had one in the previous month.
    copyable_target_count: int


class NamedProgress(ProgressCounts):
    id: UUID
    name: str
    target_variance: int | None


class AgentProgress(NamedProgress):
    agent_code: str
    territory_name: str | None


class TerritoryProgress(NamedProgress):
    agent_count: int


class AgentProgressPage(Page):
    items: list[AgentProgress]


class TerritoryProgressPage(Page):
    items: list[TerritoryProgress]
