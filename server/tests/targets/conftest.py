from datetime import UTC, datetime

import pytest


@pytest.fixture(autouse=True)
def clock(time_machine):
    """Starts each test on 19 January 2027, before any client receives its token."""
    time_machine.move_to(datetime(2027, 1, 19, 9, tzinfo=UTC), tick=False)
    return time_machine
