"""One month's figures by agent and by territory, from the events that devices also receive."""

from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Subquery, func, select
from sqlalchemy.orm import InstrumentedAttribute

from tabbas.accounts.models import Account
from tabbas.clock import (
    get_current_date,
    get_month_start,
    parse_month,
)
from tabbas.extensions import db
from tabbas.targets.models import ProgressEvent, ProgressKind, Target
from tabbas.targets.schemas import AgentProgress, NamedProgress, ProgressTotals, TerritoryProgress
from tabbas.targets.service import CAN_HAVE_TARGET, select_copyable_targets
from tabbas.targets.variance import compute_target_variance
from tabbas.territories.models import Territory
from tabbas.territories.service import get_territory


def select_event_counts(month: str, group_column: InstrumentedAttribute[UUID]) -> Subquery:
    month_start = parse_month(month)
    return (
        select(
            group_column.label("id"),
            func.count().filter(ProgressEvent.kind == ProgressKind.SUBMITTED).label("submitted"),
            func.count().filter(ProgressEvent.kind == ProgressKind.APPROVED).label("approved"),
        )
        .where(
            ProgressEvent.kind.in_([ProgressKind.SUBMITTED, ProgressKind.APPROVED]),
            ProgressEvent.day >= month_start,
            ProgressEvent.day < get_month_start(month_start, 1),
        )
        .group_by(group_column)
        .subquery()
    )


def build_count_columns(event_counts: Subquery) -> list[ColumnElement[int]]:
    return [
        func.coalesce(event_counts.c.submitted, 0).label("submitted_count"),
        func.coalesce(event_counts.c.approved, 0).label("approved_count"),
    ]


def add_target_variance(row: Row[*tuple[Any, ...]], month: str, today: date) -> dict[str, Any]:
    variance = compute_target_variance(row.approved_count, row.target_count, month, today)
    return {**row._asdict(), "target_variance": variance}


def get_sort_key(progress: NamedProgress) -> tuple[bool, int, str, UUID]:
    """Sort the lowest variance first, and rows without a target last."""
    variance = progress.target_variance
    return variance is None, variance or 0, progress.name, progress.id


def list_progress_by_agent(month: str, territory_id: UUID | None = None) -> list[AgentProgress]:
    """An agent's counts cover every territory in which the agent worked during month."""
    counts = select_event_counts(month, ProgressEvent.agent_id)
    # The target of a past month names the territory in which the agent ended that month.
    agent_territory_id = func.coalesce(Target.territory_id, Account.territory_id)
    statement = (
        select(
            Account.id,
            Account.display_name.label("name"),
            Account.agent_code,
            Territory.name.label("territory_name"),
            func.nullif(Target.target_count, 0).label("target_count"),
            *build_count_columns(counts),
        )
        .select_from(Account)
        .outerjoin(Target, (Target.agent_id == Account.id) & (Target.month == month))
        .outerjoin(Territory, Territory.id == agent_territory_id)
        .outerjoin(counts, counts.c.id == Account.id)
        .where(CAN_HAVE_TARGET | (Target.target_count > 0) | counts.c.id.is_not(None))
    )
    if territory_id:
        statement = statement.where(agent_territory_id == territory_id)
    today = get_current_date()
    rows = db.session.execute(statement)
    return sorted(
        (AgentProgress(**add_target_variance(row, month, today)) for row in rows), key=get_sort_key
    )


def list_progress_by_territory(
    month: str, territory_id: UUID | None = None
) -> list[TerritoryProgress]:
    """A territory keeps the counts of the work done in it, also after the agent has left."""
    counts = select_event_counts(month, ProgressEvent.territory_id)
    targets = (
        select(Target.territory_id, func.sum(Target.target_count).label("total"))
        .filter_by(month=month)
        .group_by(Target.territory_id)
        .subquery()
    )
    agent_count = select(func.count()).where(CAN_HAVE_TARGET, Account.territory_id == Territory.id)
    statement = (
        select(
            Territory.id,
            Territory.name,
            agent_count.scalar_subquery().label("agent_count"),
            func.nullif(targets.c.total, 0).label("target_count"),
            *build_count_columns(counts),
        )
        .select_from(Territory)
        .outerjoin(targets, targets.c.territory_id == Territory.id)
        .outerjoin(counts, counts.c.id == Territory.id)
    )
    if territory_id:
        statement = statement.where(Territory.id == territory_id)
    today = get_current_date()
    rows = db.session.execute(statement)
    return sorted(
        (TerritoryProgress(**add_target_variance(row, month, today)) for row in rows),
        key=get_sort_key,
    )


def count_negative_variances(month: str, territory_id: UUID | None) -> int:
    counts = select_event_counts(month, ProgressEvent.agent_id)
    statement = (
        select(func.coalesce(counts.c.approved, 0), Target.target_count)
        .outerjoin_from(Target, counts, counts.c.id == Target.agent_id)
        .where(Target.month == month)
    )
    if territory_id:
        statement = statement.where(Target.territory_id == territory_id)
    today = get_current_date()
    return sum(
        (compute_target_variance(approved_count, target_count, month, today) or 0) < 0
        for approved_count, target_count in db.session.execute(statement).all()
    )


def compute_progress_totals(month: str, territory_id: UUID | None) -> ProgressTotals:
    territory_name = get_territory(territory_id).name if territory_id else None
    territories = list_progress_by_territory(month, territory_id)
    copyable_targets = select_copyable_targets(month, territory_id).subquery()
    return ProgressTotals(
        territory_name=territory_name,
        target_count=sum(territory.target_count or 0 for territory in territories) or None,
        submitted_count=sum(territory.submitted_count for territory in territories),
        approved_count=sum(territory.approved_count for territory in territories),
        agent_count=sum(territory.agent_count for territory in territories),
        negative_variance_count=count_negative_variances(month, territory_id),
        copyable_target_count=db.session.scalars(
            select(func.count()).select_from(copyable_targets)
        ).one(),
    )
