from datetime import timedelta

from celery import shared_task
from flask import current_app
from sqlalchemy import delete

from tabbas.accounts.models import AuthSession, FailureCounter
from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.task_queue import schedule_periodic_task
from tabbas.transactions import commit_transaction

FAILURE_COUNTER_RETENTION = timedelta(days=1)
CLEANUP_INTERVAL = timedelta(hours=1)


@shared_task
def delete_idle_failure_counters() -> None:
    """Every guessed agent code creates a counter, so the table would otherwise grow unbounded."""
    cutoff = get_current_time() - FAILURE_COUNTER_RETENTION
    db.session.execute(delete(FailureCounter).where(FailureCounter.attempted_at < cutoff))
    commit_transaction()


@shared_task
def delete_expired_sessions() -> None:
    cutoff = get_current_time() - current_app.config["JWT_REFRESH_TOKEN_EXPIRES"]
    db.session.execute(delete(AuthSession).where(AuthSession.refreshed_at < cutoff))
    commit_transaction()


schedule_periodic_task(f"{__name__}.delete_idle_failure_counters", CLEANUP_INTERVAL)
schedule_periodic_task(f"{__name__}.delete_expired_sessions", CLEANUP_INTERVAL)
