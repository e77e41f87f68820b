from tabbas.accounts.authorization import allow_reviewers
from tabbas.api import create_blueprint
from tabbas.reports.agent_performance import build_agent_performance
from tabbas.reports.review_queue import count_review_queue, list_review_queue
from tabbas.reports.schemas import (
    AgentPerformance,
    PackageListPage,
    PackageSearchQuery,
    ProviderSearchPage,
    ProviderSearchQuery,
    ReviewQueueCounts,
    ReviewQueueQuery,
)
from tabbas.reports.search import search_packages, search_providers
from tabbas.schemas import IdPath

blueprint = create_blueprint("reports")


@blueprint.get("/review-queue", responses={200: PackageListPage})
@allow_reviewers
def get_review_queue(query: ReviewQueueQuery) -> PackageListPage:
    """List the packages that wait for a decision, oldest first."""
    return list_review_queue(query)


@blueprint.get("/review-queue/counts", responses={200: ReviewQueueCounts})
@allow_reviewers
def get_review_queue_counts() -> ReviewQueueCounts:
    return count_review_queue()


@blueprint.get("/search/packages", responses={200: PackageListPage})
@allow_reviewers
def get_package_search_results(query: PackageSearchQuery) -> PackageListPage:
    """Match text against the provider's names, phone and address, and the agent's name and code."""
    return search_packages(query)


@blueprint.get("/search/providers", responses={200: ProviderSearchPage})
@allow_reviewers
def get_provider_search_results(query: ProviderSearchQuery) -> ProviderSearchPage:
    """Match text against the names, phone and address, and the agent who added the provider."""
    return search_providers(query)


@blueprint.get("/agents/<id>/performance", responses={200: AgentPerformance})
@allow_reviewers
def get_agent_performance(path: IdPath) -> AgentPerformance:
    return build_agent_performance(path.id)
