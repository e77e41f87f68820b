"""One month's figures by agent and by territory, from the events that devices also receive."""

from typing import Any
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Integer,
    Select,
    SQLColumnExpression,
    Subquery,
    func,
    select,
    true,
)
from sqlalchemy.orm import InstrumentedAttribute

from tabbas.accounts.models import Account
from tabbas.clock import get_current_date, get_month_start, parse_month
from tabbas.extensions import db
from tabbas.targets.models import ProgressEvent, ProgressKind, Target
from tabbas.targets.schemas import ProgressTotals
from tabbas.targets.service import CAN_HAVE_TARGET, select_copyable_targets
from tabbas.targets.variance import build_target_variance
from tabbas.territories.models import Territory
from tabbas.territories.service import get_territory

ProgressSelect = Select[*tuple[Any, ...]]


def select_event_count(month: str, kind: ProgressKind) -> Select[int]:
    month_start = parse_month(month)
    return select(func.count().label("total")).where(
        ProgressEvent.kind == kind,
        ProgressEvent.day >= month_start,
        ProgressEvent.day < get_month_start(month_start, 1),
    )


def select_event_counts(
    month: str, kind: ProgressKind, group_column: InstrumentedAttribute[UUID]
) -> Subquery:
    statement = select_event_count(month, kind).add_columns(group_column.label("id"))
    return statement.group_by(group_column).subquery()


def add_progress_columns(
    statement: ProgressSelect,
    month: str,
    group_column: InstrumentedAttribute[UUID],
    target_total: SQLColumnExpression[int],
) -> ProgressSelect:
    """Add the counts to a statement that selects id and name, and sort by target variance."""
    id_column, name_column = statement.selected_columns.id, statement.selected_columns.name
    submitted = select_event_counts(month, ProgressKind.SUBMITTED, group_column)
    approved = select_event_counts(month, ProgressKind.APPROVED, group_column)
    approved_count = func.coalesce(approved.c.total, 0)
    target_count = func.nullif(target_total, 0, type_=Integer)
    variance = build_target_variance(approved_count, target_count, month, get_current_date())
    return (
        statement.add_columns(
            target_count.label("target_count"),
            func.coalesce(submitted.c.total, 0).label("submitted_count"),
            approved_count.label("approved_count"),
            variance.label("target_variance"),
        )
        .outerjoin(submitted, submitted.c.id == id_column)
        .outerjoin(approved, approved.c.id == id_column)
        .order_by(variance.nulls_last(), name_column, id_column)
    )


def select_progress_by_agent(month: str, territory_id: UUID | None = None) -> ProgressSelect:
    """An agent's counts cover every territory in which the agent worked during month."""
    # The target of a past month names the territory in which the agent ended that month.
    agent_territory_id = func.coalesce(Target.territory_id, Account.territory_id)
    agents = (
        select(
            Account.id,
            Account.display_name.label("name"),
            Account.agent_code,
            Territory.name.label("territory_name"),
        )
        .select_from(Account)
        .outerjoin(Target, (Target.agent_id == Account.id) & (Target.month == month))
        .outerjoin(Territory, Territory.id == agent_territory_id)
        .where(filter_by_territory(agent_territory_id, territory_id))
    )
    statement = add_progress_columns(agents, month, ProgressEvent.agent_id, Target.target_count)
    columns = statement.selected_columns
    has_work = (columns.submitted_count > 0) | (columns.approved_count > 0)
    return statement.where(CAN_HAVE_TARGET | (Target.target_count > 0) | has_work)


def select_progress_by_territory(month: str) -> ProgressSelect:
    """A territory keeps the counts of the work done in it, also after the agent has left."""
    targets = (
        select(Target.territory_id, func.sum(Target.target_count).label("total"))
        .filter_by(month=month)
        .group_by(Target.territory_id)
        .subquery()
    )
    agent_count = select(func.count()).where(CAN_HAVE_TARGET, Account.territory_id == Territory.id)
    territories = select(
        Territory.id, Territory.name, agent_count.scalar_subquery().label("agent_count")
    ).outerjoin_from(Territory, targets, targets.c.territory_id == Territory.id)
    return add_progress_columns(territories, month, ProgressEvent.territory_id, targets.c.total)


def filter_by_territory(
    column: SQLColumnExpression[UUID | None], territory_id: UUID | None
) -> ColumnElement[bool]:
    """Match every row if territory_id is None."""
    return column == territory_id if territory_id else true()


def select_negative_variance_count(month: str, territory_id: UUID | None) -> Select[int]:
    approved = select_event_counts(month, ProgressKind.APPROVED, ProgressEvent.agent_id)
    variance = build_target_variance(
        func.coalesce(approved.c.total, 0), Target.target_count, month, get_current_date()
    )
    return (
        select(func.count())
        .outerjoin_from(Target, approved, approved.c.id == Target.agent_id)
        .where(Target.month == month, variance < 0)
        .where(filter_by_territory(Target.territory_id, territory_id))
    )


def compute_progress_totals(month: str, territory_id: UUID | None) -> ProgressTotals:
    territory_name = get_territory(territory_id).name if territory_id else None
    is_event_included = filter_by_territory(ProgressEvent.territory_id, territory_id)
    statements = {
        "target_count": select(func.nullif(func.sum(Target.target_count), 0)).where(
            Target.month == month, filter_by_territory(Target.territory_id, territory_id)
        ),
        "submitted_count": select_event_count(month, ProgressKind.SUBMITTED).where(
            is_event_included
        ),
        "approved_count": select_event_count(month, ProgressKind.APPROVED).where(is_event_included),
        "agent_count": select(func.count()).where(
            CAN_HAVE_TARGET, filter_by_territory(Account.territory_id, territory_id)
        ),
        "negative_variance_count": select_negative_variance_count(month, territory_id),
        "copyable_target_count": select(func.count()).select_from(
            select_copyable_targets(month, territory_id).subquery()
        ),
    }
    totals = {name: db.session.scalar(statement) for name, statement in statements.items()}
    return ProgressTotals(territory_name=territory_name, **totals)
