from uuid import UUID

from sqlalchemy import func, select

from tabbas.accounts.agents import get_agent
from tabbas.accounts.models import AgentActivity
from tabbas.extensions import db
from tabbas.packages.models import Package
from tabbas.packages.review_queue import IS_IN_REVIEW_QUEUE
from tabbas.providers.models import IS_PROVIDER_VISIBLE
from tabbas.reports.schemas import AgentPerformance
from tabbas.targets.progress import list_agent_progress
from tabbas.territories.models import Territory
from tabbas.visits.models import Visit
from tabbas.visits.queries import list_recent_visits

RECENT_VISIT_COUNT = 10


def count_awaiting_review(agent_id: UUID) -> int:
    statement = select(func.count()).where(Package.agent_id == agent_id, IS_IN_REVIEW_QUEUE)
    return db.session.scalars(statement).one()


def build_agent_performance(agent_id: UUID) -> AgentPerformance:
    agent = get_agent(agent_id)
    return AgentPerformance.model_validate(
        {
            "agent": agent,
            "territory": db.session.scalar(select(Territory).filter_by(id=agent.territory_id)),
            "last_sync_at": db.session.scalar(
                select(AgentActivity.last_sync_at).filter_by(agent_id=agent.id)
            ),
            "awaiting_review_count": count_awaiting_review(agent.id),
            "months": list_agent_progress(agent.id),
            "recent_visits": list_recent_visits(
                Visit.agent_id == agent.id, IS_PROVIDER_VISIBLE, limit=RECENT_VISIT_COUNT
            ),
        }
    )
