"""The life cycle of a look-up: creation, lease, partner call, answer or failure."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from tabbas.clock import get_current_time
from tabbas.encryption import compute_keyed_hash
from tabbas.extensions import db
from tabbas.verification.alerts import alert_operations
from tabbas.verification.comparison import CheckInput
from tabbas.verification.limits import record_lookup_usage
from tabbas.verification.models import RegistryLookup
from tabbas.verification.partner import (
    PartnerError,
    PartnerIntegrationError,
    PartnerUnavailableError,
    VerificationPartner,
)
from tabbas.verification.records import REGISTRY_RECORD_ADAPTER, RegistryRecord
from tabbas.verification.schemas import CheckKind

logger = logging.getLogger(__name__)

# Short, because the agent waits on site. The periodic task covers longer outages.
RETRY_DELAYS = (timedelta(seconds=2), timedelta(seconds=4))
# Longer than any partner call. After it, another worker may take over from one that crashed.
LEASE_DURATION = timedelta(minutes=1)

# None means that the registry has no record.
LookupOutcome = RegistryRecord | PartnerError | None


def find_lookup(package_id: UUID, check_input: CheckInput) -> RegistryLookup | None:
    statement = select(RegistryLookup).filter_by(
        package_id=package_id,
        kind=check_input.kind,
        number_hash=compute_keyed_hash(check_input.number),
    )
    return db.session.scalar(statement.execution_options(populate_existing=True))


def create_lookup(agent_id: UUID, package_id: UUID, check_input: CheckInput) -> RegistryLookup:
    record_lookup_usage(agent_id)
    lookup = RegistryLookup(
        package_id=package_id,
        kind=check_input.kind,
        number_hash=compute_keyed_hash(check_input.number),
        attempt_count=0,
        next_attempt_at=get_current_time(),
    )
    db.session.add(lookup)
    return lookup


def read_record(lookup: RegistryLookup) -> RegistryRecord | None:
    return REGISTRY_RECORD_ADAPTER.validate_json(lookup.record) if lookup.record else None


def acquire_lease(lookup: RegistryLookup) -> bool:
    """Return False while another worker holds the lease or a retry delay is running."""
    now = get_current_time()
    if lookup.next_attempt_at > now:
        return False
    lookup.attempt_count += 1
    lookup.next_attempt_at = now + LEASE_DURATION
    return True


def fetch_outcome(partner: VerificationPartner | None, check_input: CheckInput) -> LookupOutcome:
    if partner is None:
        return PartnerError("no partner is configured")
    try:
        match check_input.kind:
            case CheckKind.BVN:
                return partner.fetch_bvn_record(check_input.number)
            case CheckKind.NIN:
                return partner.fetch_nin_record(check_input.number)
            case CheckKind.CAC:
                return partner.fetch_cac_record(check_input.number)
    except PartnerError as error:
        logger.warning("%s look-up failed: %s", check_input.kind, error)
        return error


def store_answer(lookup: RegistryLookup, record: RegistryRecord | None) -> None:
    lookup.answered_at = get_current_time()
    lookup.record = record.model_dump_json() if record else None


def store_error(lookup: RegistryLookup, error: PartnerError) -> timedelta | None:
    """Return the delay before the next attempt, or None if the look-up has failed."""
    now = get_current_time()
    if isinstance(error, PartnerUnavailableError) and lookup.attempt_count <= len(RETRY_DELAYS):
        retry_delay = RETRY_DELAYS[lookup.attempt_count - 1]
        lookup.next_attempt_at = now + retry_delay
        return retry_delay
    lookup.attempt_count = 0
    lookup.next_attempt_at = now
    lookup.failure_count += 1
    lookup.failed_at = now
    if isinstance(error, PartnerIntegrationError):
        alert_operations(error)
    return None
