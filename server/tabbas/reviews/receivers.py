from sqlalchemy import select

from tabbas.extensions import db
from tabbas.packages.models import Package, PackageState
from tabbas.packages.submission import package_submitted
from tabbas.providers.models import Provider, ProviderStatus
from tabbas.providers.service import onboarded_provider_edited, onboarding_cancelled
from tabbas.reviews.changes import find_changes
from tabbas.reviews.provider_edits import report_edit_after_approval
from tabbas.reviews.risk_signals import list_risk_signals
from tabbas.reviews.signal_schemas import DuplicateSignal
from tabbas.reviews.tasks import recount_provider_signals
from tabbas.transactions import run_after_commit

onboarded_provider_edited.connect(report_edit_after_approval)


@package_submitted.connect
def count_risk_signals(package: Package) -> None:
    signals = list_risk_signals(package)
    package.risk_signal_count = len(signals)
    duplicates = [signal for signal in signals if isinstance(signal, DuplicateSignal)]
    linked_ids = {str(provider.id) for signal in duplicates for provider in signal.providers}
    if linked_ids:
        run_after_commit(lambda: recount_provider_signals.delay(sorted(linked_ids)))


@package_submitted.connect
def record_changed_steps(package: Package) -> None:
    if changes := find_changes(package):
        submission_event = package.events[-1]
        submission_event.steps = list(changes.steps)


@onboarding_cancelled.connect
def restore_review_status(provider: Provider) -> None:
    """A discarded draft does not undo the latest submission, which may be from another device."""
    package = db.session.scalar(
        select(Package)
        .where(Package.provider_id == provider.id, Package.submitted_at.is_not(None))
        .order_by(Package.submitted_at.desc())
        .limit(1)
    )
    if package is None:
        return
    if package.state == PackageState.REJECTED:
        provider.status = ProviderStatus.REJECTED
    else:
        provider.status = ProviderStatus.IN_PROGRESS
        provider.active_agent_id = package.agent_id
