from collections.abc import Iterator
from contextlib import contextmanager
from datetime import datetime, timedelta

import time_machine

from tabbas.clock import get_current_date, get_current_time, get_day_start
from tabbas.extensions import db
from tabbas.transactions import get_pending_callbacks


@contextmanager
def commit_at(instant: datetime) -> Iterator[None]:
    """Run the block with the clock at instant, and commit it without tasks, mail or events."""
    with time_machine.travel(instant.timestamp()):
        yield
        db.session.commit()
    get_pending_callbacks().clear()


def get_time_ago(hours: float) -> datetime:
    return get_current_time() - timedelta(hours=hours)


def get_time_of_day(day_offset: int, hour: float) -> datetime:
    """Return hour o'clock in Lagos, day_offset days after today."""
    return get_day_start(get_current_date()) + timedelta(days=day_offset, hours=hour)
