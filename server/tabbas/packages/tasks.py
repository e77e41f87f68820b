"""Verification tasks."""

from collections.abc import Sequence
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import ColumnElement, select

from tabbas.clock import get_current_time
from tabbas.extensions import db
from tabbas.media.models import Media
from tabbas.packages.check_runner import can_verify, edit_checks, run_checks
from tabbas.packages.checks import (
    build_check,
    has_pending_check,
    list_check_inputs,
    read_checks,
    store_check,
)
from tabbas.packages.models import Package
from tabbas.packages.states import UNDECIDED_STATES
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.task_queue import schedule_periodic_task
from tabbas.transactions import run_after_commit
from tabbas.verification.http_partner import get_configured_partner
from tabbas.verification.lookups import find_lookup
from tabbas.verification.recovery import is_retry_due
from tabbas.verification.schemas import CheckReason, VerificationStatus

RECOVERY_INTERVAL = timedelta(minutes=1)


@shared_task
def verify_package(package_id: str) -> None:
    retry_delay = run_checks(UUID(package_id), get_configured_partner())
    if retry_delay:
        verify_package.apply_async((package_id,), countdown=retry_delay.total_seconds())


def enqueue_verification(package: Package, provider: Provider) -> None:
    if has_pending_check(package) and can_verify(package, provider):
        run_after_commit(lambda: verify_package.delay(str(package.id)))


def list_verifiable_package_ids(*conditions: ColumnElement[bool]) -> Sequence[UUID]:
    statement = (
        select(Package.id)
        .join(Provider, Provider.id == Package.provider_id)
        .join(Media, Media.id == Package.signature_media_id)
        .where(Package.state.in_(UNDECIDED_STATES), *conditions)
        .where(IS_PROVIDER_VISIBLE, Media.verified_at.is_not(None))
    )
    return db.session.scalars(statement).all()


@shared_task
def enqueue_pending_checks() -> None:
    """Recover checks whose task was lost in a Redis outage or a worker crash."""
    for package_id in list_verifiable_package_ids(
        Package.checks.contains([{"status": VerificationStatus.PENDING}]),
        Package.updated_at <= get_current_time() - RECOVERY_INTERVAL,
    ):
        verify_package.delay(str(package_id))


@shared_task
def enqueue_failed_checks() -> None:
    has_failed_check = Package.checks.contains([{"reasons": [CheckReason.PARTNER_UNAVAILABLE]}])
    for package_id in list_verifiable_package_ids(has_failed_check):
        with edit_checks(package_id) as package:
            if package:
                retry_due_checks(package)


def retry_due_checks(package: Package) -> None:
    provider = db.session.get_one(Provider, package.provider_id)
    checks = read_checks(package)
    for check_input in list_check_inputs(package, provider):
        if checks[check_input.kind].status != VerificationStatus.ERROR:
            continue
        lookup = find_lookup(package.id, check_input)
        if lookup and is_retry_due(lookup):
            store_check(package, build_check(check_input, VerificationStatus.PENDING))
    enqueue_verification(package, provider)


schedule_periodic_task(f"{__name__}.enqueue_pending_checks", RECOVERY_INTERVAL)
schedule_periodic_task(f"{__name__}.enqueue_failed_checks", RECOVERY_INTERVAL)
