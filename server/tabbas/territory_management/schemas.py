from uuid import UUID

from tabbas.packages.models import PackageState
from tabbas.pagination import Page, PageQuery
from tabbas.providers.models import ProviderStatus
from tabbas.providers.schemas import ProviderRecord
from tabbas.schemas import OptionalName, RequestModel, ResponseModel, Timestamp
from tabbas.territories.schemas import AssignableAgent, AssignmentPeriod, TerritoryRecord
from tabbas.visits.schemas import VisitListItem


class TerritorySummary(TerritoryRecord):
    provider_count: int
    agent_names: list[str]


class TerritoryPage(Page):
    items: list[TerritorySummary]


class TerritoryCounts(ResponseModel):
    territory_count: int
    agent_count: int
    unassigned_agent_count: int
    # At most MAX_UNASSIGNED_NAME_COUNT.
    unassigned_agent_names: list[str]


class TerritoryOutlines(ResponseModel):
    """Not paged: the editor draws every outline."""

    items: list[TerritoryRecord]


class CandidateAgent(AssignableAgent):
    territory_name: str | None


class CandidateAgentPage(Page):
    items: list[CandidateAgent]


class TerritoryProviderSearch(RequestModel):
    text: OptionalName = ""


class TerritoryProviderFilter(TerritoryProviderSearch):
    status: ProviderStatus | None = None


class TerritoryProviderQuery(TerritoryProviderFilter, PageQuery):
    pass


class TerritoryProvider(ResponseModel):
    id: UUID
    business_name: str
    lat: float
    lng: float
    status: ProviderStatus
    category_ids: list[str]


class TerritoryProviderPage(Page):
    items: list[TerritoryProvider]


class ProviderPins(ResponseModel):
    items: list[TerritoryProvider]
    # True if more than MAX_PIN_COUNT providers match.
    has_more: bool


class ProviderCounts(ResponseModel):
    prospect: int
    in_progress: int
    onboarded: int
    rejected: int


class ProviderMoveSummary(ResponseModel):
    source_name: str
    destination_name: str
    provider_count: int


class ProviderMoveResult(ResponseModel):
    moved_count: int


class TerritoryDetail(TerritoryRecord):
    agents: list[AssignableAgent]
    assignments: list[AssignmentPeriod]
    provider_counts: ProviderCounts
    provider_pins: ProviderPins
    recent_visits: list[VisitListItem]
    proposed_moves: list[ProviderMoveSummary]


class ProviderPackageListItem(ResponseModel):
    id: UUID
    state: PackageState
    agent_name: str
    review_reason: str | None
    submitted_at: Timestamp


class ProviderOverview(ResponseModel):
    provider: ProviderRecord
    territory: TerritoryRecord
    visits: list[VisitListItem]
    packages: list[ProviderPackageListItem]
