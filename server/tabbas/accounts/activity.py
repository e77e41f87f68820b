from sqlalchemy.dialects.postgresql import insert

from tabbas.accounts.models import Account, AgentActivity
from tabbas.clock import get_current_time
from tabbas.extensions import db


def record_sync_time(agent: Account) -> None:
    values = {"last_sync_at": get_current_time()}
    db.session.execute(
        insert(AgentActivity)
        .values(agent_id=agent.id, **values)
        .on_conflict_do_update(index_elements=[AgentActivity.agent_id], set_=values)
    )
