from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from tabbas.accounts.models import Account, AgentActivity
from tabbas.clock import get_current_time
from tabbas.extensions import db

# Within this interval, further pulls write nothing.
SYNC_TIME_RESOLUTION = timedelta(minutes=1)


def record_sync_time(agent: Account) -> None:
    now = get_current_time()
    activity = db.session.get(AgentActivity, agent.id)
    if activity and now - activity.last_sync_at < SYNC_TIME_RESOLUTION:
        return
    values = {"last_sync_at": now}
    db.session.execute(
        insert(AgentActivity)
        .values(agent_id=agent.id, **values)
        .on_conflict_do_update(index_elements=[AgentActivity.agent_id], set_=values)
    )
