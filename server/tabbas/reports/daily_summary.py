"""The text of the daily mail. It holds counts and territory names, and no provider's data."""

from datetime import date, timedelta

from sqlalchemy import func, select

from tabbas.clock import get_current_time, get_lagos_date
from tabbas.extensions import db
from tabbas.issues.queries import count_issues_by_state
from tabbas.messages.inbox import count_unread_messages
from tabbas.reports.review_queue import select_queue_by_territory
from tabbas.targets.models import ProgressEvent, ProgressKind

ACTIVITY_LABELS = {
    ProgressKind.SUBMITTED: "New submissions",
    ProgressKind.APPROVED: "Approved",
    ProgressKind.RETURNED: "Returned",
    ProgressKind.REJECTED: "Rejected",
}


def format_age(age: timedelta) -> str:
    return f"{age.days} days" if age.days >= 2 else f"{age // timedelta(hours=1)} h"


def format_section(heading: str, lines: list[str]) -> str:
    return "\n".join([heading, *(f"- {line}" for line in lines)])


def format_activity(day: date) -> str:
    statement = (
        select(ProgressEvent.kind, func.count())
        .where(ProgressEvent.day == day)
        .group_by(ProgressEvent.kind)
    )
    counts = dict(db.session.execute(statement).all())
    return format_section(
        "Yesterday", [f"{label}: {counts.get(kind, 0)}" for kind, label in ACTIVITY_LABELS.items()]
    )


def format_agent_requests() -> str:
    issue_counts = count_issues_by_state()
    lines = [
        f"Open issues: {issue_counts.open}",
        f"Acknowledged issues: {issue_counts.acknowledged}",
        f"Unread messages: {count_unread_messages()}",
    ]
    return format_section("From agents", lines)


def build_daily_summary() -> tuple[str, str]:
    """Return the subject and the body. The subject holds no text that a user entered."""
    now = get_current_time()
    today = get_lagos_date(now)
    rows = db.session.execute(select_queue_by_territory().order_by("oldest_submitted_at")).all()
    package_count = sum(row.package_count for row in rows)
    territory_lines = [
        f"{row.name}: {row.package_count} waiting, {row.risk_package_count} needing a look, "
        f"oldest {format_age(now - row.oldest_submitted_at)}"
        for row in rows
    ]
    sections = [
        format_section(f"Packages waiting for review: {package_count}", territory_lines),
        format_activity(today - timedelta(days=1)),
        format_agent_requests(),
    ]
    subject = f"Tabbas review queue, {today.day} {today:%B}: {package_count} waiting"
    return subject, "\n\n".join(sections) + "\n"
