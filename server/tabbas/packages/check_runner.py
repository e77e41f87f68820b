"""Runs a package's pending checks. It is idempotent, and safe to run concurrently."""

from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from functools import partial
from uuid import UUID

from tabbas.extensions import db
from tabbas.notifications.live import notify_account, notify_reviewers
from tabbas.packages.checks import (
    build_check,
    list_check_inputs,
    read_checks,
    record_verification_event,
    store_check,
)
from tabbas.packages.locking import lock_package
from tabbas.packages.models import Package
from tabbas.packages.states import EDITABLE_STATES
from tabbas.providers.models import Provider
from tabbas.transactions import commit_transaction
from tabbas.verification import lookups
from tabbas.verification.comparison import CheckInput, list_mismatch_reasons
from tabbas.verification.limits import find_reached_limit
from tabbas.verification.models import RegistryLookup
from tabbas.verification.partner import PartnerError, VerificationPartner
from tabbas.verification.schemas import CheckReason, VerificationStatus


def run_checks(package_id: UUID, partner: VerificationPartner | None) -> timedelta | None:
    """Return the delay after which to run again, or None if no look-up needs a retry.

    Commits before and after the partner calls, so that no lock is held during them.
    """
    with edit_checks(package_id) as package:
        inputs = start_checks(package) if package else []
    if not inputs:
        return None
    with ThreadPoolExecutor() as executor:
        outcomes = list(executor.map(partial(lookups.fetch_outcome, partner), inputs))
    with edit_checks(package_id) as package:
        if package is None:
            return None
        retry_delays = list(map(partial(finish_check, package), inputs, outcomes))
    return max(filter(None, retry_delays), default=None)


def can_verify(package: Package, provider: Provider) -> bool:
    """No partner is called before the consent signature is stored, or for a hidden provider."""
    if provider.deletion_requested or provider.erased_at:
        return False
    return any(
        media.id == package.signature_media_id and media.is_uploaded for media in package.media
    )


@contextmanager
def edit_checks(package_id: UUID) -> Iterator[Package | None]:
    """One transaction on the locked package. Yields None if the package was deleted."""
    package = lock_package(package_id)
    previous_checks = package.checks if package else None
    yield package
    if package and package.checks != previous_checks:
        record_verification_event(package)
        notify_account(package.agent_id)
        if package.submitted_at:
            notify_reviewers()
    commit_transaction()


def list_pending_inputs(package: Package) -> list[CheckInput]:
    provider = db.session.get_one(Provider, package.provider_id, populate_existing=True)
    if not can_verify(package, provider):
        return []
    checks = read_checks(package)
    inputs = list_check_inputs(package, provider)
    return [item for item in inputs if checks[item.kind].status == VerificationStatus.PENDING]


def start_checks(package: Package) -> list[CheckInput]:
    """Return the inputs for which this worker must call the partner."""
    return [item for item in list_pending_inputs(package) if start_check(package, item)]


def start_check(package: Package, check_input: CheckInput) -> bool:
    """Settle the check from a stored answer or a limit, or return whether it was leased."""
    lookup = lookups.find_lookup(package.id, check_input)
    if lookup and lookup.answered_at:
        store_verdict(package, check_input, lookup)
        return False
    is_limited = lookup is None and package.state in EDITABLE_STATES
    if is_limited and (limit := find_reached_limit(package.agent_id, package.id, check_input.kind)):
        store_check(package, build_check(check_input, VerificationStatus.ERROR, limit))
        return False
    lookup = lookup or lookups.create_lookup(package.agent_id, package.id, check_input)
    return lookups.acquire_lease(lookup)


def finish_check(
    package: Package, requested: CheckInput, outcome: lookups.LookupOutcome
) -> timedelta | None:
    """Store the outcome of one partner call, and return its retry delay if it has one."""
    lookup = lookups.find_lookup(package.id, requested)
    if lookup is None:
        # The provider was erased during the call.
        return None
    if not isinstance(outcome, PartnerError):
        lookups.store_answer(lookup, outcome)
    elif retry_delay := lookups.store_error(lookup, outcome):
        return retry_delay
    # The agent may have edited the package during the call; only its current values count.
    for current in list_pending_inputs(package):
        if (current.kind, current.number) == (requested.kind, requested.number):
            store_verdict(package, current, lookup)
    return None


def store_verdict(package: Package, check_input: CheckInput, lookup: RegistryLookup) -> None:
    if lookup.answered_at:
        reasons = list_mismatch_reasons(check_input, lookups.read_record(lookup))
        status = VerificationStatus.MISMATCH if reasons else VerificationStatus.MATCH
    else:
        reasons, status = [CheckReason.PARTNER_UNAVAILABLE], VerificationStatus.ERROR
    store_check(package, build_check(check_input, status, *reasons))
