"""Saving, submitting and deleting an agent's package."""

from datetime import datetime, timedelta
from uuid import UUID

from blinker import Signal
from sqlalchemy import exists, select

from tabbas.accounts.models import Account
from tabbas.accounts.ownership import find_owned_row
from tabbas.categories.service import check_category_ids
from tabbas.clock import get_current_time
from tabbas.errors import InvalidInputError, StaleVersionError
from tabbas.extensions import db
from tabbas.media.service import delete_media
from tabbas.notifications.live import notify_reviewers
from tabbas.packages.checklist import has_signature, list_incomplete_steps
from tabbas.packages.checks import reset_checks
from tabbas.packages.content import apply_fields, attach_media, delete_unlisted_media
from tabbas.packages.models import Package, PackageEvent, PackageEventKind, PackageState
from tabbas.packages.schemas import PackageUpsert
from tabbas.packages.states import EDITABLE_STATES
from tabbas.packages.tasks import enqueue_verification
from tabbas.providers.models import Provider, ProviderStatus
from tabbas.providers.service import get_agent_provider
from tabbas.targets.models import ProgressKind
from tabbas.targets.progress import record_progress
from tabbas.tombstones.models import TombstoneKind
from tabbas.tombstones.service import record_tombstone
from tabbas.visits.models import Visit

# Sent with the Package row, inside the transaction that accepts a submission.
package_submitted = Signal()


def save_package(
    agent: Account, package_id: UUID, upsert: PackageUpsert, version: int, clock_skew: timedelta
) -> Package:
    provider = get_agent_provider(agent, upsert.provider_id)
    package = find_owned_row(Package, package_id, agent) or Package(
        id=package_id,
        provider_id=provider.id,
        agent_id=agent.id,
        state=PackageState.DRAFT,
        version=0,
        checks=[],
        # Set here so that neither relationship is loaded with a query after a flush.
        media=[],
        events=[],
    )
    check_upsert(package, upsert, version)
    package.version = version
    apply_fields(package, upsert)
    reset_checks(package, provider)
    db.session.add(package)
    attach_media(agent, package, upsert.media)
    if upsert.queued_at:
        visit = find_owned_row(Visit, upsert.visit_id, agent) if upsert.visit_id else None
        if visit is None or visit.provider_id != provider.id:
            raise InvalidInputError(
                f"visitId {upsert.visit_id} is not a visit to provider {provider.id}",
                code="incomplete_package",
                field="visit",
            )
        check_submission(package, provider, visit, upsert, upsert.queued_at)
        delete_unlisted_media(package, upsert.media)
        submit_package(package, provider, visit, clock_skew)
    enqueue_verification(package, provider)
    return package


def check_upsert(package: Package, upsert: PackageUpsert, version: int) -> None:
    if version <= package.version or package.state not in EDITABLE_STATES:
        raise StaleVersionError(
            f"version is {version}; package is {package.state} at version {package.version}"
        )
    if upsert.provider_id != package.provider_id:
        raise InvalidInputError(f"providerId must stay {package.provider_id}", field="providerId")
    if not has_signature(upsert):
        raise InvalidInputError("media must list signatureMediaId", field="signatureMediaId")
    if len({item.id for item in upsert.media}) < len(upsert.media):
        raise InvalidInputError("media must not list an id twice", field="media")
    check_category_ids(upsert.category_ids)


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
    if visit.id != package.visit_id:
        package.events.append(
            PackageEvent(kind=PackageEventKind.CHECKED_IN, at=visit.at, reason=visit.flag_reason)
        )
    package.events.append(PackageEvent(kind=PackageEventKind.SUBMITTED, actor_id=package.agent_id))
    package.state = PackageState.SUBMITTED
    package.visit_id = visit.id
    package.onboarding_visit_id = package.onboarding_visit_id or visit.id
    package.submitted_at = get_current_time()
    package.decided_at = None
    package.clock_skew_seconds = round(clock_skew.total_seconds())
    provider.status = ProviderStatus.IN_PROGRESS
    provider.active_agent_id = package.agent_id
    record_progress(ProgressKind.SUBMITTED, package.agent_id, provider.territory_id, provider.id)
    package_submitted.send(package)
    notify_reviewers()


def delete_package(agent: Account, package_id: UUID) -> None:
    package = find_owned_row(Package, package_id, agent)
    if package is None:
        return
    if package.submitted_at:
        raise StaleVersionError(f"package {package_id} was submitted and cannot be deleted")
    for media in package.media:
        delete_media(media)
    db.session.delete(package)
    record_tombstone(TombstoneKind.PACKAGE_DELETED, package_id, agent.id)
