from uuid import UUID

from tabbas.accounts.models import Account, Role
from tabbas.errors import NotFoundError
from tabbas.extensions import db

IS_ACTIVE_AGENT = (Account.role == Role.AGENT) & Account.is_active


def get_agent(agent_id: UUID) -> Account:
    agent = db.session.get(Account, agent_id)
    if agent is None or agent.role != Role.AGENT:
        raise NotFoundError(f"agent {agent_id} does not exist")
    return agent
