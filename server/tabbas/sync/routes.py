from tabbas.accounts.activity import record_sync_time
from tabbas.accounts.authorization import allow_agents, get_current_account
from tabbas.api import create_blueprint
from tabbas.extensions import db
from tabbas.sync.models import PushStatus
from tabbas.sync.pull import pull_changes
from tabbas.sync.push import commit_push
from tabbas.sync.schemas import PullQuery, PullResponse, PushRequest, PushResponse
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("sync")


@blueprint.get("/sync/pull", responses={200: PullResponse})
@allow_agents
def pull_page(query: PullQuery) -> PullResponse:
    agent = get_current_account()
    record_sync_time(agent)
    commit_transaction()
    # Under READ COMMITTED, a row that commits between two statements would be skipped.
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
    db.session.refresh(agent)
    return pull_changes(agent, query.since, query.limit)


@blueprint.post("/sync/push", responses={200: PushResponse, 409: PushResponse, 422: PushResponse})
@allow_agents
def push_items(body: PushRequest) -> tuple[PushResponse, int]:
    """Answer 200 when every item was applied, 409 when any is stale, and otherwise 422."""
    response = commit_push(get_current_account(), body)
    statuses = {result.status for result in response.results}
    if PushStatus.STALE in statuses:
        return response, 409
    return response, 200 if statuses <= {PushStatus.APPLIED} else 422
