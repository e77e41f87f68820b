"""Progress counts. Only the server counts, in server time; devices draw these figures."""

from collections import Counter, defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tabbas.clock import format_month, get_current_date, get_month_start
from tabbas.extensions import db
from tabbas.targets.models import ProgressEvent, ProgressKind, Target
from tabbas.targets.schemas import DayProgress, MonthProgress, ReasonCount

# The last 6 months, and the next one so that an offline device has its target on day one.
MONTH_OFFSETS = range(-5, 2)


def record_progress(
    kind: ProgressKind,
    agent_id: UUID,
    territory_id: UUID,
    provider_id: UUID,
    reason_code: str | None = None,
) -> None:
    """Count kind once for provider_id. Only a return is counted each time."""
    statement = insert(ProgressEvent).values(
        kind=kind,
        agent_id=agent_id,
        territory_id=territory_id,
        provider_id=provider_id,
        day=get_current_date(),
        reason_code=reason_code,
    )
    db.session.execute(statement.on_conflict_do_nothing())


def list_agent_progress(agent_id: UUID) -> list[MonthProgress]:
    today = get_current_date()
    month_starts = [get_month_start(today, offset) for offset in MONTH_OFFSETS]
    targets = db.session.scalars(select(Target).filter_by(agent_id=agent_id))
    target_counts = {target.month: target.target_count or None for target in targets}
    events = (
        select(ProgressEvent)
        .filter_by(agent_id=agent_id)
        .where(ProgressEvent.day >= month_starts[0])
    )
    events_by_month = defaultdict(list)
    for event in db.session.scalars(events):
        events_by_month[format_month(event.day)].append(event)
    return [
        summarize_month(month, target_counts.get(month), events_by_month[month])
        for month in map(format_month, month_starts)
    ]


def summarize_month(
    month: str, target_count: int | None, events: list[ProgressEvent]
) -> MonthProgress:
    totals = Counter(event.kind for event in events)
    submitted = Counter(event.day.day for event in events if event.kind == ProgressKind.SUBMITTED)
    approved = Counter(event.day.day for event in events if event.kind == ProgressKind.APPROVED)
    # Sorting gives equally common reasons the same order in every response.
    reasons = Counter(sorted(event.reason_code for event in events if event.reason_code))
    return MonthProgress(
        month=month,
        target_count=target_count,
        added_count=totals[ProgressKind.ADDED],
        visited_count=totals[ProgressKind.VISITED],
        submitted_count=totals[ProgressKind.SUBMITTED],
        approved_count=totals[ProgressKind.APPROVED],
        approved_first_time_count=totals[ProgressKind.APPROVED_FIRST_TIME],
        rejected_count=totals[ProgressKind.REJECTED],
        days=[
            DayProgress(day=day, submitted_count=submitted[day], approved_count=approved[day])
            for day in sorted(submitted | approved)
        ],
        return_reasons=[
            ReasonCount(reason_code=code, count=count) for code, count in reasons.most_common()
        ],
    )
