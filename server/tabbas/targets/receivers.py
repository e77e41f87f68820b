from sqlalchemy import update

from tabbas.accounts.models import Account
from tabbas.clock import get_current_month
from tabbas.extensions import db
from tabbas.targets.models import Target
from tabbas.territories.assignments import agent_assigned


@agent_assigned.connect
def move_open_targets(agent: Account) -> None:
    """The targets of the current and later months count towards the agent's new territory."""
    if agent.territory_id is None:
        return
    db.session.execute(
        update(Target)
        .where(Target.agent_id == agent.id, Target.month >= get_current_month())
        .values(territory_id=agent.territory_id)
    )
