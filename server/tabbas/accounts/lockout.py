"""The lockout after repeated wrong passwords."""

from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from tabbas.accounts.models import FailureCounter
from tabbas.accounts.schemas import LockoutResponse
from tabbas.clock import get_current_time
from tabbas.encryption import compute_keyed_hash
from tabbas.errors import ApiError
from tabbas.extensions import db

MAX_FAILURE_COUNT = 5
LOCKOUT_DURATION = timedelta(minutes=15)


class LockoutError(ApiError):
    status_code = 423
    code = "locked"

    def __init__(self, locked_until: datetime) -> None:
        super().__init__(f"agentCode is locked after {MAX_FAILURE_COUNT} wrong passwords")
        self.locked_until = locked_until

    def build_body(self) -> LockoutResponse:
        return LockoutResponse(
            **dict(super().build_body()),
            locked_until=self.locked_until,
            retry_after_seconds=ceil((self.locked_until - get_current_time()).total_seconds()),
        )


def acquire_failure_counter(agent_code: str) -> FailureCounter:
    """Return the counter with its row locked, so that concurrent attempts run one at a time."""
    values = {"attempted_at": get_current_time()}
    return db.session.scalars(
        insert(FailureCounter)
        .values(agent_code_hash=compute_keyed_hash(agent_code), **values)
        .on_conflict_do_update(index_elements=[FailureCounter.agent_code_hash], set_=values)
        .returning(FailureCounter)
    ).one()


def check_lockout(counter: FailureCounter) -> None:
    if counter.locked_until and counter.locked_until > get_current_time():
        raise LockoutError(counter.locked_until)


def record_failure(counter: FailureCounter) -> None:
    counter.failure_count += 1
    if counter.failure_count >= MAX_FAILURE_COUNT:
        counter.failure_count = 0
        counter.locked_until = get_current_time() + LOCKOUT_DURATION


def clear_failures(agent_code: str) -> None:
    db.session.execute(
        delete(FailureCounter).filter_by(agent_code_hash=compute_keyed_hash(agent_code))
    )


def list_locked_codes(agent_codes: list[str]) -> list[str]:
    is_locked = FailureCounter.locked_until > get_current_time()
    locked_hashes = set(db.session.scalars(select(FailureCounter.agent_code_hash).where(is_locked)))
    return [code for code in agent_codes if compute_keyed_hash(code) in locked_hashes]
