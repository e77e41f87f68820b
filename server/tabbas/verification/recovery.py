"""Decides when a failed look-up is tried again without a request from anyone."""

from datetime import timedelta

from sqlalchemy import exists, select

from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.verification.models import RegistryLookup

# Bounds the cost of a number that always fails.
MAX_FAILURE_COUNT = 20
FIRST_PROBE_DELAY = timedelta(minutes=5)


def is_retry_due(lookup: RegistryLookup) -> bool:
    """Retry once the same registry has answered another look-up.

    Without such traffic, probe the partner after a delay that doubles with each failure.
    """
    if lookup.failed_at is None or lookup.failure_count >= MAX_FAILURE_COUNT:
        return False
    probe_delay = FIRST_PROBE_DELAY * 2 ** (lookup.failure_count - 1)
    if lookup.failed_at + probe_delay <= get_current_time():
        return True
    has_later_answer = exists().where(
        RegistryLookup.kind == lookup.kind, RegistryLookup.answered_at > lookup.failed_at
    )
    return db.session.scalars(select(has_later_answer)).one()
