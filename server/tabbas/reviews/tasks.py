"""Keeps Package.risk_signal_count current when rows other than the package change."""

from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, select

from tabbas.extensions import db
from tabbas.notifications.live import notify_reviewers
from tabbas.packages.locking import lock_package
from tabbas.packages.models import Package
from tabbas.packages.states import IS_AWAITING_REVIEW
from tabbas.reviews.risk_signals import list_risk_signals
from tabbas.task_queue import schedule_periodic_task
from tabbas.transactions import commit_transaction


def recount_risk_signals(*conditions: ColumnElement[bool]) -> None:
    statement = select(Package.id).where(IS_AWAITING_REVIEW, *conditions)
    for package_id in db.session.scalars(statement).all():
        package = lock_package(package_id)
        if package and (count := len(list_risk_signals(package))) != package.risk_signal_count:
            package.risk_signal_count = count
            notify_reviewers()
        commit_transaction()


@shared_task
def recount_provider_signals(provider_ids: list[str]) -> None:
    recount_risk_signals(Package.provider_id.in_([UUID(item) for item in provider_ids]))


@shared_task
def recount_all_signals() -> None:
    """Cover edited phone numbers, moved pins, later check-ins, erasures and lost tasks."""
    recount_risk_signals()


schedule_periodic_task(f"{__name__}.recount_all_signals", timedelta(minutes=5))
