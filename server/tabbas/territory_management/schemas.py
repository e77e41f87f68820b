from uuid import UUID

from tabbas.packages.models import PackageState
from tabbas.providers.models import ProviderStatus
from tabbas.providers.schemas import ProviderRecord
from tabbas.schemas import ResponseModel, Timestamp
from tabbas.territories.schemas import AssignableAgent, AssignmentPeriod, TerritoryRecord
from tabbas.visits.schemas import VisitListItem


class TerritorySummary(TerritoryRecord):
    provider_count: int


class TerritoryDirectory(ResponseModel):
    """Not paged: the editor draws every neighbouring outline."""

    territories: list[TerritorySummary]
    agents: list[AssignableAgent]


class TerritoryProvider(ResponseModel):
    id: UUID
    business_name: str
    lat: float
    lng: float
    status: ProviderStatus
    category_ids: list[str]


class ProviderMoveSummary(ResponseModel):
    source_name: str
    destination_name: str
    provider_count: int


class ProviderMoveResult(ResponseModel):
    moved_count: int


class TerritoryDetail(TerritoryRecord):
    agents: list[AssignableAgent]
    assignments: list[AssignmentPeriod]
    providers: list[TerritoryProvider]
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
