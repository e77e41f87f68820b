from tabbas.accounts.authorization import allow_reviewers, get_current_account
from tabbas.api import create_blueprint
from tabbas.pagination import PageQuery
from tabbas.targets.schemas import (
    AgentProgressPage,
    AgentProgressQuery,
    MonthPath,
    ProgressTotals,
    SavedTargets,
    TargetPath,
    TargetUpdate,
    TerritoryFilter,
    TerritoryProgressPage,
)
from tabbas.targets.service import copy_previous_targets, set_agent_target, set_territory_targets
from tabbas.targets.team_progress import (
    compute_progress_totals,
    select_progress_by_agent,
    select_progress_by_territory,
)
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("targets")


@blueprint.get("/progress/<month>", responses={200: ProgressTotals})
@allow_reviewers
def get_progress_totals(path: MonthPath, query: TerritoryFilter) -> ProgressTotals:
    return compute_progress_totals(path.month, query.territory_id)


@blueprint.get("/progress/<month>/agents", responses={200: AgentProgressPage})
@allow_reviewers
def get_progress_by_agent(path: MonthPath, query: AgentProgressQuery) -> AgentProgressPage:
    """List agents, the lowest target variance first."""
    statement = select_progress_by_agent(path.month, query.territory_id)
    return AgentProgressPage(**query.load_page(statement))


@blueprint.get("/progress/<month>/territories", responses={200: TerritoryProgressPage})
@allow_reviewers
def get_progress_by_territory(path: MonthPath, query: PageQuery) -> TerritoryProgressPage:
    """List territories, the lowest target variance first."""
    statement = select_progress_by_territory(path.month)
    return TerritoryProgressPage(**query.load_page(statement))


@blueprint.put("/targets/<month>/agents/<id>", responses={200: SavedTargets})
@allow_reviewers
def put_agent_target(path: TargetPath, body: TargetUpdate) -> SavedTargets:
    agent_count = set_agent_target(get_current_account(), path.month, path.id, body.target_count)
    commit_transaction()
    return SavedTargets(agent_count=agent_count)


@blueprint.put("/targets/<month>/territories/<id>", responses={200: SavedTargets})
@allow_reviewers
def put_territory_targets(path: TargetPath, body: TargetUpdate) -> SavedTargets:
    """Set the same target for each active agent of the territory."""
    reviewer = get_current_account()
    agent_count = set_territory_targets(reviewer, path.month, path.id, body.target_count)
    commit_transaction()
    return SavedTargets(agent_count=agent_count)


@blueprint.post("/targets/<month>/copy", responses={200: SavedTargets})
@allow_reviewers
def copy_targets(path: MonthPath, body: TerritoryFilter) -> SavedTargets:
    """Give each agent who has no target in the month the target of the previous month."""
    agent_count = copy_previous_targets(get_current_account(), path.month, body.territory_id)
    commit_transaction()
    return SavedTargets(agent_count=agent_count)
