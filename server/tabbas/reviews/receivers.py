from tabbas.packages.models import Package
from tabbas.packages.submission import package_submitted
from tabbas.reviews.changes import find_changes
from tabbas.reviews.risk_signals import list_risk_signals
from tabbas.reviews.signal_schemas import DuplicateSignal
from tabbas.reviews.tasks import recount_provider_signals
from tabbas.transactions import run_after_commit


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
