"""The package state machine. The app applies the same table."""

from sqlalchemy import bindparam

from tabbas.packages.models import Package, PackageState

ALLOWED_TRANSITIONS: dict[PackageState, set[PackageState]] = {
    PackageState.DRAFT: {PackageState.READY},
    PackageState.READY: {PackageState.DRAFT, PackageState.QUEUED},
    PackageState.QUEUED: {PackageState.DRAFT, PackageState.SUBMITTED},
    PackageState.SUBMITTED: {PackageState.IN_REVIEW},
    PackageState.IN_REVIEW: {PackageState.APPROVED, PackageState.REJECTED, PackageState.RETURNED},
    PackageState.RETURNED: {PackageState.DRAFT, PackageState.REJECTED},
    PackageState.APPROVED: set(),
    PackageState.REJECTED: set(),
}

EDITABLE_STATES = {PackageState.DRAFT, PackageState.READY, PackageState.RETURNED}
WAITING_STATES = {PackageState.SUBMITTED, PackageState.IN_REVIEW}
UNDECIDED_STATES = EDITABLE_STATES | WAITING_STATES

# Literal values let a prepared statement use the partial index ix_package_review_queue.
IS_AWAITING_REVIEW = Package.state.in_(
    bindparam("states", sorted(WAITING_STATES), literal_execute=True)
)


def can_transition(from_state: PackageState, to_state: PackageState) -> bool:
    return to_state in ALLOWED_TRANSITIONS[from_state]
