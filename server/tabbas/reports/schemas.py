from uuid import UUID

from tabbas.accounts.schemas import AccountRecord
from tabbas.packages.models import PackageState
from tabbas.pagination import Page, PageQuery, SearchQuery
from tabbas.providers.models import ProviderStatus
from tabbas.schemas import ResponseModel, Timestamp
from tabbas.targets.schemas import MonthProgress, TerritoryFilter
from tabbas.territories.schemas import TerritoryRecord
from tabbas.verification.schemas import VerificationStatus
from tabbas.visits.schemas import RecentVisit


class ReviewQueueQuery(PageQuery, TerritoryFilter):
    has_risk_signals: bool | None = None


class PackageSearchQuery(SearchQuery):
    state: PackageState | None = None


class ProviderSearchQuery(SearchQuery):
    status: ProviderStatus | None = None


class PackageListItem(ResponseModel):
    id: UUID
    state: PackageState
    business_name: str
    category_ids: list[str]
    territory_name: str
    agent_name: str
    reviewer_name: str | None
    verification: VerificationStatus
    risk_signal_count: int
    photo_count: int
    uploaded_photo_count: int
    submitted_at: Timestamp


class PackageListPage(Page):
    items: list[PackageListItem]


class TerritoryQueueCount(ResponseModel):
    id: UUID
    name: str
    package_count: int
    # The packages that have a risk signal or a failed identity check.
    risk_package_count: int


class ReviewQueueCounts(ResponseModel):
    # Only the territories that have a package in the queue.
    territories: list[TerritoryQueueCount]


class ProviderSearchItem(ResponseModel):
    id: UUID
    status: ProviderStatus
    business_name: str
    phone: str | None
    category_ids: list[str]
    territory_name: str
    # The agent who added the provider.
    agent_name: str


class ProviderSearchPage(Page):
    items: list[ProviderSearchItem]


class AgentPerformance(ResponseModel):
    agent: AccountRecord
    territory: TerritoryRecord | None
    last_sync_at: Timestamp | None
    awaiting_review_count: int
    # The figures that the agent's device receives.
    months: list[MonthProgress]
    recent_visits: list[RecentVisit]
