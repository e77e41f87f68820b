"""Everything that the Review package screen shows."""

from datetime import timedelta
from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.audit.queries import has_recent_event
from tabbas.audit.service import record_audit_event
from tabbas.extensions import db
from tabbas.packages.checks import list_check_inputs
from tabbas.packages.models import Package, PackageEvent
from tabbas.packages.schemas import PackageEventRecord
from tabbas.providers.models import Provider
from tabbas.providers.service import get_provider
from tabbas.reviews.changes import find_changes
from tabbas.reviews.queue import find_queue_position
from tabbas.reviews.risk_signals import list_package_visits, list_risk_signals
from tabbas.reviews.schemas import PackageReview, RegistryValues, ReviewEvent
from tabbas.reviews.service import get_submitted_package
from tabbas.territories.models import Territory
from tabbas.verification.lookups import find_lookup, read_record
from tabbas.verification.records import BusinessRecord, RegistryRecord
from tabbas.verification.schemas import CheckKind

# An open Review package screen reads the package again after every live update.
READ_AUDIT_INTERVAL = timedelta(minutes=5)


def read_package_review(reviewer: Account, package_id: UUID) -> PackageReview:
    """The read is audited, because the result holds unmasked identity data."""
    package = get_submitted_package(package_id)
    provider = get_provider(package.provider_id)
    if not has_recent_event("package.read", reviewer.id, package.id, READ_AUDIT_INTERVAL):
        record_audit_event("package.read", reviewer.id, package.id)
    return PackageReview(
        package=package,
        provider=provider,
        agent_name=db.session.get_one(Account, package.agent_id).display_name,
        territory_name=db.session.get_one(Territory, provider.territory_id).name,
        visits=list_package_visits(package),
        registry_values=list_registry_values(package, provider),
        risk_signals=list_risk_signals(package),
        changes=find_changes(package),
        history=[build_review_event(event) for event in package.events],
        queue_position=find_queue_position(package, provider),
    )


def build_review_event(event: PackageEvent) -> ReviewEvent:
    actor_name = (
        db.session.get_one(Account, event.actor_id).display_name if event.actor_id else None
    )
    return ReviewEvent(**dict(PackageEventRecord.model_validate(event)), actor_name=actor_name)


def build_registry_values(kind: CheckKind, record: RegistryRecord) -> RegistryValues:
    if isinstance(record, BusinessRecord):
        return RegistryValues(kind=kind, name=record.name, dob=None, status=record.status)
    name = " ".join(filter(None, record.name))
    return RegistryValues(kind=kind, name=name, dob=record.dob, status=None)


def list_registry_values(package: Package, provider: Provider) -> list[RegistryValues]:
    lookups = [find_lookup(package.id, item) for item in list_check_inputs(package, provider)]
    return [
        build_registry_values(lookup.kind, record)
        for lookup in lookups
        if lookup and (record := read_record(lookup))
    ]
