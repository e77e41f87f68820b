"""How far approvals are from the straight line to the target. The app applies the same rule."""

from datetime import date

from sqlalchemy import ColumnElement, SQLColumnExpression

from tabbas.clock import get_month_start, parse_month


def build_target_variance(
    approved_count: SQLColumnExpression[int],
    target_count: SQLColumnExpression[int],
    month: str,
    today: date,
) -> ColumnElement[int]:
    """NULL if target_count is. All of a past month has elapsed, and none of a later one."""
    month_start = parse_month(month)
    day_count = (get_month_start(month_start, 1) - month_start).days
    elapsed_day_count = min(max((today - month_start).days + 1, 0), day_count)
    return approved_count - target_count * elapsed_day_count // day_count
