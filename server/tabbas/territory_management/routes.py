from tabbas.accounts.authorization import allow_reviewers, get_current_account
from tabbas.api import create_blueprint
from tabbas.providers.service import get_provider
from tabbas.schemas import IdPath
from tabbas.territories.schemas import TerritoryUpsert
from tabbas.territories.service import create_territory, get_territory, update_territory
from tabbas.territory_management.provider_moves import (
    apply_move,
    list_proposed_moves,
    split_into_batches,
)
from tabbas.territory_management.queries import (
    build_provider_overview,
    build_territory_detail,
    list_active_agents,
    list_territory_summaries,
)
from tabbas.territory_management.schemas import (
    ProviderMoveResult,
    ProviderOverview,
    TerritoryDetail,
    TerritoryDirectory,
)
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("territory_management")


@blueprint.get("/territories", responses={200: TerritoryDirectory})
@allow_reviewers
def get_territory_directory() -> TerritoryDirectory:
    return TerritoryDirectory(territories=list_territory_summaries(), agents=list_active_agents())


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
