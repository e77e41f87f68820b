"""Approving, rejecting and returning a package."""

from functools import partial
from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.audit.service import record_audit_event
from tabbas.clock import get_current_time
from tabbas.errors import ConflictError, InvalidInputError, StaleVersionError
from tabbas.extensions import db
from tabbas.media.models import IDENTITY_DOCUMENT_KINDS
from tabbas.packages.models import (
    Package,
    PackageEvent,
    PackageEventKind,
    PackageState,
    PackageStep,
)
from tabbas.packages.states import can_transition
from tabbas.providers.models import Provider, ProviderStatus
from tabbas.reviews.changes import store_returned_content
from tabbas.reviews.schemas import PackageDecision
from tabbas.reviews.service import change_state, lock_submitted_package
from tabbas.targets.models import ProgressKind
from tabbas.targets.progress import record_progress
from tabbas.territories.assignments import notify_territory_agents
from tabbas.transactions import FOR_NO_KEY_UPDATE


def decide_package(reviewer: Account, package_id: UUID, request: PackageDecision) -> Package:
    state = PackageState(request.decision)
    if state != PackageState.APPROVED and request.reason is None:
        raise InvalidInputError(f"reason is required when decision is {state}", field="reason")
    package = lock_submitted_package(package_id)
    provider = db.session.get_one(
        Provider, package.provider_id, with_for_update=FOR_NO_KEY_UPDATE, populate_existing=True
    )
    check_decision(package, provider, state, request.version)

    change_state(reviewer, package, state)
    store_decision(package, request)
    if state != PackageState.RETURNED:
        set_provider_outcome(provider, package)
        restrict_identity_documents(package)
    count_decision(package, provider, request)
    record_audit_event(f"package.{state}", reviewer.id, package.id, version=package.version)
    return package


def check_decision(
    package: Package, provider: Provider, state: PackageState, version: int | None
) -> None:
    if not can_transition(package.state, state):
        raise ConflictError(
            f"package is {package.state} and cannot become {state}", code="invalid_transition"
        )
    if version not in (None, package.version):
        raise StaleVersionError(f"version is {version}; package is at version {package.version}")
    if provider.deletion_requested:
        raise ConflictError(
            f"provider {provider.id} has a pending deletion request", code="deletion_requested"
        )
    missing_count = sum(not media.is_uploaded for media in package.media)
    if state == PackageState.APPROVED and missing_count:
        raise ConflictError(
            f"{missing_count} of {len(package.media)} media are not uploaded",
            code="media_incomplete",
        )


def store_decision(package: Package, request: PackageDecision) -> None:
    is_return = package.state == PackageState.RETURNED
    package.decided_at = get_current_time()
    package.review_reason = None if package.state == PackageState.APPROVED else request.reason
    package.review_steps = [step for step in PackageStep if is_return and step in request.steps]
    package.events.append(
        PackageEvent(
            kind=PackageEventKind(request.decision),
            actor_id=package.reviewer_id,
            reason=package.review_reason,
            steps=package.review_steps,
        )
    )
    if is_return:
        store_returned_content(package)


def set_provider_outcome(provider: Provider, package: Package) -> None:
    if package.state == PackageState.APPROVED:
        provider.status = ProviderStatus.ONBOARDED
        provider.category_ids = package.category_ids
    else:
        provider.status = ProviderStatus.REJECTED
    notify_territory_agents(provider.territory_id)


def restrict_identity_documents(package: Package) -> None:
    for media in package.media:
        if media.kind in IDENTITY_DOCUMENT_KINDS:
            media.restricted_at = package.decided_at


def count_decision(package: Package, provider: Provider, request: PackageDecision) -> None:
    record_step = partial(
        record_progress,
        agent_id=package.agent_id,
        territory_id=provider.territory_id,
        provider_id=provider.id,
    )
    kind = ProgressKind(request.decision)
    record_step(kind, reason_code=request.reason_code if kind == ProgressKind.RETURNED else None)
    was_returned = any(event.kind == PackageEventKind.RETURNED for event in package.events)
    if kind == ProgressKind.APPROVED and not was_returned:
        record_step(ProgressKind.APPROVED_FIRST_TIME)
