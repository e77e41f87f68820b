"""Setting monthly targets."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import Select, select
from sqlalchemy.dialects.postgresql import insert

from tabbas.accounts.models import Account, Role
from tabbas.audit.service import record_audit_event
from tabbas.clock import format_month, get_current_time, get_lagos_date, get_month_start
from tabbas.errors import InvalidInputError, NotFoundError
from tabbas.extensions import db
from tabbas.notifications.live import notify_account, notify_reviewers
from tabbas.targets.models import Target
from tabbas.targets.variance import parse_month
from tabbas.territories.models import Territory

CAN_HAVE_TARGET = (
    (Account.role == Role.AGENT) & Account.is_active & Account.territory_id.is_not(None)
)


def get_current_month() -> str:
    return format_month(get_lagos_date(get_current_time()))


def get_agent(agent_id: UUID) -> Account:
    agent = db.session.get(Account, agent_id)
    if agent is None or agent.role != Role.AGENT:
        raise NotFoundError(f"agent {agent_id} does not exist")
    return agent


def get_territory(territory_id: UUID) -> Territory:
    territory = db.session.get(Territory, territory_id)
    if territory is None:
        raise NotFoundError(f"territory {territory_id} does not exist")
    return territory


def set_agent_target(reviewer: Account, month: str, agent_id: UUID, target_count: int) -> int:
    agent = get_agent(agent_id)
    if agent.territory_id is None:
        raise InvalidInputError(
            f"agent {agent_id} has no territory", code="no_territory", field="id"
        )
    return save_targets(reviewer, month, [(agent, target_count)])


def set_territory_targets(
    reviewer: Account, month: str, territory_id: UUID, target_count: int
) -> int:
    """Give target_count to each active agent of the territory."""
    territory = get_territory(territory_id)
    agents = db.session.scalars(
        select(Account)
        .where(CAN_HAVE_TARGET, Account.territory_id == territory.id)
        .order_by(Account.id)
    )
    return save_targets(reviewer, month, [(agent, target_count) for agent in agents])


def select_copyable_targets(month: str, territory_id: UUID | None) -> Select[Account, int]:
    """Select the previous month's target count of each agent who has no target in month."""
    previous_month = format_month(get_month_start(parse_month(month), -1))
    agents_with_target = select(Target.agent_id).where(
        Target.month == month, Target.target_count > 0
    )
    statement = (
        select(Account, Target.target_count)
        .join(Target, Target.agent_id == Account.id)
        .where(Target.month == previous_month, Target.target_count > 0)
        .where(CAN_HAVE_TARGET, Account.id.not_in(agents_with_target))
    )
    return statement.where(Account.territory_id == territory_id) if territory_id else statement


def copy_previous_targets(reviewer: Account, month: str, territory_id: UUID | None) -> int:
    rows = db.session.execute(select_copyable_targets(month, territory_id).order_by(Account.id))
    return save_targets(reviewer, month, [(agent, target_count) for agent, target_count in rows])


def save_targets(reviewer: Account, month: str, targets: Sequence[tuple[Account, int]]) -> int:
    """Store (agent, target_count) pairs and return their number. A past month is final."""
    if month < get_current_month():
        raise InvalidInputError(
            f"month is {month}; expected {get_current_month()} or later",
            code="month_ended",
            field="month",
        )
    if not targets:
        return 0
    statement = insert(Target).values(
        [
            {
                "id": uuid4(),
                "agent_id": agent.id,
                "territory_id": agent.territory_id,
                "month": month,
                "target_count": target_count,
            }
            for agent, target_count in targets
        ]
    )
    db.session.execute(
        statement.on_conflict_do_update(
            index_elements=[Target.agent_id, Target.month],
            set_={"target_count": statement.excluded.target_count},
        )
    )
    for agent, target_count in targets:
        record_audit_event(
            "target.set", reviewer.id, agent.id, month=month, target_count=target_count
        )
        notify_account(agent.id)
    notify_reviewers()
    return len(targets)
