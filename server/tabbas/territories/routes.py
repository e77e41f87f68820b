from tabbas.accounts.authorization import allow_reviewers, get_current_account
from tabbas.api import create_blueprint
from tabbas.notifications.live import notify_reviewers
from tabbas.schemas import IdPath
from tabbas.territories.assignments import assign_agent, lock_active_agent
from tabbas.territories.schemas import AssignableAgent, AssignmentUpdate
from tabbas.territories.service import get_territory
from tabbas.transactions import commit_transaction

blueprint = create_blueprint("territories")


@blueprint.put("/agents/<id>/territory", responses={200: AssignableAgent})
@allow_reviewers
def set_agent_territory(path: IdPath, body: AssignmentUpdate) -> AssignableAgent:
    agent = lock_active_agent(path.id)
    territory_id = get_territory(body.territory_id).id if body.territory_id else None
    assign_agent(agent, territory_id, get_current_account().id)
    notify_reviewers()
    commit_transaction()
    return AssignableAgent.model_validate(agent)
