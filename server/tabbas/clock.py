"""The current time, and calendar arithmetic in Africa/Lagos (UTC+1 all year)."""

from datetime import UTC, date, datetime, time, timedelta, timezone

LAGOS_TIMEZONE = timezone(timedelta(hours=1))


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_lagos_date(instant: datetime) -> date:
    return instant.astimezone(LAGOS_TIMEZONE).date()


def get_current_date() -> date:
    return get_lagos_date(get_current_time())


def get_current_month() -> str:
    return format_month(get_current_date())


def get_day_start(day: date) -> datetime:
    return datetime.combine(day, time.min, LAGOS_TIMEZONE)


def get_month_start(day: date, month_offset: int = 0) -> date:
    """Return the first day of the month that is month_offset months after the month of day."""
    year, month_index = divmod(day.year * 12 + day.month - 1 + month_offset, 12)
    return date(year, month_index + 1, 1)


def format_month(day: date) -> str:
    return f"{day:%Y-%m}"


def parse_month(month: str) -> date:
    """Return the first day of month, which is YYYY-MM."""
    return date.fromisoformat(f"{month}-01")


def compute_age(date_of_birth: date, today: date) -> int:
    is_before_birthday = (today.month, today.day) < (date_of_birth.month, date_of_birth.day)
    return today.year - date_of_birth.year - int(is_before_birthday)
