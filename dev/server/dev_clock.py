import os
import time
from datetime import timedelta

import time_machine


def shift_clock() -> None:
    """Add CLOCK_OFFSET_MS, which e2e/support/clock.ts sets, to this process's current time."""
    if offset_ms := os.environ.get("CLOCK_OFFSET_MS"):
        time_machine.travel(timedelta(milliseconds=int(offset_ms))).start()
        # The shifted clock starts running when it is first read.
        time.time()
