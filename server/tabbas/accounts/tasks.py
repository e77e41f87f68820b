from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete

from tabbas.accounts.models import FailureCounter
from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.task_queue import schedule_periodic_task
from tabbas.transactions import commit_transaction

FAILURE_COUNTER_RETENTION = timedelta(days=1)


@shared_task
def delete_idle_failure_counters() -> None:
    """Every guessed agent code creates a counter, so the table would otherwise grow unbounded."""
    cutoff = get_current_time() - FAILURE_COUNTER_RETENTION
    db.session.execute(delete(FailureCounter).where(FailureCounter.attempted_at < cutoff))
    commit_transaction()


schedule_periodic_task("tabbas.accounts.tasks.delete_idle_failure_counters", timedelta(hours=1))
