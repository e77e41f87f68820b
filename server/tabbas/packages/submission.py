"""Accepting a package for review."""

from datetime import datetime, timedelta
from uuid import UUID

from blinker import Signal
from sqlalchemy import exists, select

from tabbas.accounts.models import Account
from tabbas.accounts.ownership import find_owned_row
from tabbas.clock import get_current_time
from tabbas.errors import InvalidInputError
from tabbas.extensions import db
from tabbas.notifications.live import notify_reviewers
from tabbas.packages.checklist import list_incomplete_steps
from tabbas.packages.models import Package, PackageEvent, PackageEventKind, PackageState
from tabbas.packages.schemas import PackageUpsert
from tabbas.providers.models import Provider, ProviderStatus
from tabbas.targets.models import ProgressKind
from tabbas.targets.progress import record_progress
from tabbas.visits.models import Visit

# Sent with the Package row, inside the transaction that accepts a submission.
package_submitted = Signal()


def get_submission_visit(agent: Account, provider: Provider, visit_id: UUID | None) -> Visit:
    visit = find_owned_row(Visit, visit_id, agent) if visit_id else None
    if visit is None or visit.provider_id != provider.id:
        raise InvalidInputError(
            f"visitId {visit_id} is not a visit to provider {provider.id}",
            code="incomplete_package",
            field="visit",
        )
    return visit


def check_submission(
    package: Package, provider: Provider, visit: Visit, upsert: PackageUpsert, queued_at: datetime
) -> None:
    incomplete_steps = list_incomplete_steps(upsert, visit, provider.phone, queued_at)
    if incomplete_steps:
        raise InvalidInputError(
            f"incomplete steps: {', '.join(incomplete_steps)}",
            code="incomplete_package",
            field=incomplete_steps[0],
        )
    has_other_submission = exists().where(
        Package.provider_id == provider.id,
        Package.id != package.id,
        Package.state.not_in([PackageState.DRAFT, PackageState.REJECTED]),
    )
    if db.session.scalar(select(has_other_submission)):
        raise InvalidInputError(
            "Already submitted for this provider", code="already_submitted", field="providerId"
        )


def submit_package(
    package: Package, provider: Provider, visit: Visit, clock_skew: timedelta
) -> None:
    now = get_current_time()
    if visit.id != package.visit_id:
        package.events.append(
            PackageEvent(kind=PackageEventKind.CHECKED_IN, at=visit.at, reason=visit.flag_reason)
        )
    package.events.append(
        PackageEvent(kind=PackageEventKind.SUBMITTED, at=now, actor_id=package.agent_id)
    )
    package.state = PackageState.SUBMITTED
    package.visit_id = visit.id
    package.onboarding_visit_id = package.onboarding_visit_id or visit.id
    package.submitted_at = now
    package.decided_at = None
    package.clock_skew_seconds = round(clock_skew.total_seconds())
    provider.status = ProviderStatus.IN_PROGRESS
    provider.active_agent_id = package.agent_id
    record_progress(ProgressKind.SUBMITTED, package.agent_id, provider.territory_id, provider.id)
    package_submitted.send(package)
    notify_reviewers()
