from tabbas.accounts.authorization import allow_reviewers, get_current_account
from tabbas.api import create_blueprint
from tabbas.pagination import SearchQuery
from tabbas.providers.service import get_provider
from tabbas.schemas import IdPath
from tabbas.territories.schemas import TerritoryUpsert
from tabbas.territories.service import create_territory, get_territory, update_territory
from tabbas.territory_management.details import build_provider_overview, build_territory_detail
from tabbas.territory_management.directory import (
    load_candidate_agent_page,
    load_territory_counts,
    load_territory_outlines,
    load_territory_page,
)
from tabbas.territory_management.provider_lists import (
    count_providers_by_status,
    load_provider_page,
    load_provider_pins,
)
from tabbas.territory_management.provider_moves import (
    apply_move,
    list_proposed_moves,
    split_into_batches,
)
from tabbas.territory_management.schemas import (
    CandidateAgentPage,
    ProviderCounts,
    ProviderMoveResult,
    ProviderOverview,
    ProviderPins,
    TerritoryCounts,
    TerritoryDetail,
    TerritoryOutlines,
    TerritoryPage,
    TerritoryProviderFilter,
    TerritoryProviderPage,
    TerritoryProviderQuery,
    TerritoryProviderSearch,
)
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("territory_management")


@blueprint.get("/territories", responses={200: TerritoryPage})
@allow_reviewers
def list_territories(query: SearchQuery) -> TerritoryPage:
    return load_territory_page(query)


@blueprint.get("/territories/counts", responses={200: TerritoryCounts})
@allow_reviewers
def get_territory_counts() -> TerritoryCounts:
    return load_territory_counts()


@blueprint.get("/territories/outlines", responses={200: TerritoryOutlines})
@allow_reviewers
def list_territory_outlines() -> TerritoryOutlines:
    return load_territory_outlines()


@blueprint.post("/territories", responses={201: TerritoryDetail})
@allow_reviewers
def add_territory(body: TerritoryUpsert) -> tuple[TerritoryDetail, int]:
    territory = create_territory(get_current_account(), body)
    commit_transaction()
    return build_territory_detail(territory), 201


@blueprint.get("/territories/<id>", responses={200: TerritoryDetail})
@allow_reviewers
def get_territory_detail(path: IdPath) -> TerritoryDetail:
    return build_territory_detail(get_territory(path.id))


@blueprint.put("/territories/<id>", responses={200: TerritoryDetail})
@allow_reviewers
def replace_territory(path: IdPath, body: TerritoryUpsert) -> TerritoryDetail:
    territory = update_territory(get_current_account(), path.id, body)
    commit_transaction()
    return build_territory_detail(territory)


@blueprint.get("/territories/<id>/candidate-agents", responses={200: CandidateAgentPage})
@allow_reviewers
def list_candidate_agents(path: IdPath, query: SearchQuery) -> CandidateAgentPage:
    return load_candidate_agent_page(get_territory(path.id).id, query)


@blueprint.get("/territories/<id>/providers", responses={200: TerritoryProviderPage})
@allow_reviewers
def list_territory_providers(path: IdPath, query: TerritoryProviderQuery) -> TerritoryProviderPage:
    return load_provider_page(get_territory(path.id).id, query)


@blueprint.get("/territories/<id>/provider-pins", responses={200: ProviderPins})
@allow_reviewers
def list_provider_pins(path: IdPath, query: TerritoryProviderFilter) -> ProviderPins:
    return load_provider_pins(get_territory(path.id).id, query)


@blueprint.get("/territories/<id>/provider-counts", responses={200: ProviderCounts})
@allow_reviewers
def get_provider_counts(path: IdPath, query: TerritoryProviderSearch) -> ProviderCounts:
    return count_providers_by_status(get_territory(path.id).id, query.text)


@blueprint.post("/territories/<id>/provider-moves", responses={200: ProviderMoveResult})
@allow_reviewers
def move_providers(path: IdPath) -> ProviderMoveResult:
    """Apply the territory's proposed moves. Repeating an interrupted request moves the rest."""
    moved_count = 0
    for batch in split_into_batches(list_proposed_moves(get_territory(path.id))):
        moved_count += apply_move(get_current_account(), batch)
        commit_transaction()
    return ProviderMoveResult(moved_count=moved_count)


@blueprint.get("/providers/<id>", responses={200: ProviderOverview})
@allow_reviewers
def get_provider_overview(path: IdPath) -> ProviderOverview:
    return build_provider_overview(get_provider(path.id))
