"""Setting monthly targets."""

from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from tabbas.accounts.agents import IS_ACTIVE_AGENT, get_agent
from tabbas.accounts.models import Account
from tabbas.audit.service import record_audit_event
from tabbas.clock import format_month, get_current_month, get_month_start, parse_month
from tabbas.errors import InvalidInputError
from tabbas.extensions import db
from tabbas.notifications.live import notify_account, notify_reviewers
from tabbas.targets.models import Target
from tabbas.territories.service import get_territory

CAN_HAVE_TARGET = IS_ACTIVE_AGENT & Account.territory_id.is_not(None)


class TargetValues(NamedTuple):
    agent_id: UUID
    territory_id: UUID | None
    target_count: int


def set_agent_target(reviewer: Account, month: str, agent_id: UUID, target_count: int) -> int:
    agent = get_agent(agent_id)
    # An agent who was unassigned keeps the month's target, which must stay editable.
    territory_id = agent.territory_id or db.session.scalar(
        select(Target.territory_id).filter_by(agent_id=agent.id, month=month)
    )
    if territory_id is None:
        raise InvalidInputError(
            f"agent {agent_id} has no territory", code="no_territory", field="id"
        )
    return save_targets(reviewer, month, [TargetValues(agent.id, territory_id, target_count)])


def set_territory_targets(
    reviewer: Account, month: str, territory_id: UUID, target_count: int
) -> int:
    """Give target_count to each active agent of the territory."""
    territory = get_territory(territory_id)
    agent_ids = db.session.scalars(
        select(Account.id)
        .where(CAN_HAVE_TARGET, Account.territory_id == territory.id)
        .order_by(Account.id)
    )
    targets = [TargetValues(agent_id, territory.id, target_count) for agent_id in agent_ids]
    return save_targets(reviewer, month, targets)


def select_copyable_targets(
    month: str, territory_id: UUID | None
) -> Select[UUID, UUID | None, int]:
    """Select the previous month's target count of each agent who has no target in month."""
    previous_month = format_month(get_month_start(parse_month(month), -1))
    agents_with_target = select(Target.agent_id).where(
        Target.month == month, Target.target_count > 0
    )
    statement = (
        select(Account.id, Account.territory_id, Target.target_count)
        .join(Target, Target.agent_id == Account.id)
        .where(Target.month == previous_month, Target.target_count > 0)
        .where(CAN_HAVE_TARGET, Account.id.not_in(agents_with_target))
    )
    return statement.where(Account.territory_id == territory_id) if territory_id else statement


def copy_previous_targets(reviewer: Account, month: str, territory_id: UUID | None) -> int:
    rows = db.session.execute(select_copyable_targets(month, territory_id).order_by(Account.id))
    return save_targets(reviewer, month, [TargetValues(*row) for row in rows])


def save_targets(reviewer: Account, month: str, targets: Sequence[TargetValues]) -> int:
    """Store targets and return their number. A past month is final."""
    if month < get_current_month():
        raise InvalidInputError(
            f"month is {month}; expected {get_current_month()} or later",
            code="month_ended",
            field="month",
        )
    if not targets:
        return 0
    statement = insert(Target).values(
        [{"id": uuid4(), "month": month, **target._asdict()} for target in targets]
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Target.agent_id, Target.month],
            set_={"target_count": statement.excluded.target_count},
        )
    )
    for agent_id, _, target_count in targets:
        record_audit_event(
            "target.set", reviewer.id, agent_id, month=month, target_count=target_count
        )
        notify_account(agent_id)
    notify_reviewers()
    return len(targets)
