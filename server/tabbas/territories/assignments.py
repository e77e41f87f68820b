"""Which agent works, or has worked, in which territory."""

from uuid import UUID

from blinker import Signal
from sqlalchemy import exists, select, update

from tabbas.accounts.agents import IS_ACTIVE_AGENT
from tabbas.accounts.models import Account
from tabbas.audit.service import record_audit_event
from tabbas.clock import get_current_time
from tabbas.errors import ForbiddenError, NotFoundError
from tabbas.extensions import db
from tabbas.notifications.live import notify_account
from tabbas.territories.models import TerritoryAssignment

# Sent with the Account after its territory changed.
agent_assigned = Signal()


def lock_active_agent(agent_id: UUID) -> Account:
    """The lock keeps two concurrent moves from each opening an assignment."""
    agent = db.session.scalar(
        select(Account)
        .where(Account.id == agent_id, IS_ACTIVE_AGENT)
        .with_for_update(key_share=True)
    )
    if agent is None:
        raise NotFoundError(f"no active agent has id {agent_id}")
    return agent


def assign_agent(agent: Account, territory_id: UUID | None, reviewer_id: UUID) -> None:
    if agent.territory_id == territory_id:
        return
    db.session.execute(
        update(TerritoryAssignment)
        .filter_by(agent_id=agent.id, ended_at=None)
        .values(ended_at=get_current_time())
    )
    if territory_id:
        db.session.add(TerritoryAssignment(agent_id=agent.id, territory_id=territory_id))
    agent.territory_id = territory_id
    agent_assigned.send(agent)
    record_audit_event(
        "agent.assigned",
        reviewer_id,
        agent.id,
        territory_id=str(territory_id) if territory_id else None,
    )
    notify_account(agent.id)


def check_assignment(agent: Account, territory_ids: list[UUID]) -> None:
    """Past assignments count, because an offline agent can be moved before the queue is sent."""
    if agent.territory_id in territory_ids:
        return
    was_assigned = exists().where(
        TerritoryAssignment.agent_id == agent.id,
        TerritoryAssignment.territory_id.in_(territory_ids),
    )
    if not db.session.scalar(select(was_assigned)):
        raise ForbiddenError(
            f"agent {agent.id} was never assigned to the territory", code="outside_territory"
        )


def notify_territory_agents(territory_id: UUID) -> None:
    for agent_id in db.session.scalars(select(Account.id).filter_by(territory_id=territory_id)):
        notify_account(agent_id)
