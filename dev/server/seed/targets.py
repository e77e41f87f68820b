from datetime import timedelta
from uuid import uuid4

from seed.fieldwork import Fieldwork
from tabbas.clock import (
    format_month,
    get_current_date,
    get_month_start,
)
from tabbas.extensions import db
from tabbas.targets.models import ProgressEvent, ProgressKind, Target

# Events for each approval in an earlier month.
FUNNEL_RATIOS = {
    ProgressKind.ADDED: 1.9,
    ProgressKind.VISITED: 1.5,
    ProgressKind.SUBMITTED: 1.1,
    ProgressKind.APPROVED: 1,
    ProgressKind.APPROVED_FIRST_TIME: 0.84,
    ProgressKind.RETURNED: 0.18,
    ProgressKind.REJECTED: 0.06,
}
RETURN_REASON_CODES = [
    "document_unreadable",
    "document_unreadable",
    "profile_unclear",
    "portfolio_insufficient",
]


def seed_target(fieldwork: Fieldwork, target_count: int, month_offset: int = 0) -> None:
    month = format_month(get_month_start(get_current_date(), month_offset))
    db.session.add(
        Target(
            agent_id=fieldwork.agent.id,
            territory_id=fieldwork.territory.id,
            month=month,
            target_count=target_count,
        )
    )


def seed_earlier_months(fieldwork: Fieldwork, target_count: int) -> None:
    """Add only the targets and counts of the last five months, without their packages."""
    random = fieldwork.random
    for month_offset in range(-5, 0):
        seed_target(fieldwork, target_count, month_offset)
        month_start = get_month_start(get_current_date(), month_offset)
        approved_count = target_count * (1.13 + month_offset * 0.08 + random.uniform(-0.04, 0.04))
        # Events with the same index belong to one provider, whose steps follow in order.
        start_days = [random.randrange(25) for _ in range(round(approved_count * 2))]
        db.session.add_all(
            ProgressEvent(
                kind=kind,
                agent_id=fieldwork.agent.id,
                territory_id=fieldwork.territory.id,
                provider_id=uuid4(),
                day=month_start + timedelta(days=start_day + min(step_index, 3)),
                reason_code=random.choice(RETURN_REASON_CODES)
                if kind == ProgressKind.RETURNED
                else None,
            )
            for step_index, (kind, ratio) in enumerate(FUNNEL_RATIOS.items())
            for start_day in start_days[: round(approved_count * ratio)]
        )
