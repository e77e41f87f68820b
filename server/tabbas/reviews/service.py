"""Finding, opening and rechecking a package."""

from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.audit.service import record_audit_event
from tabbas.errors import ConflictError, NotFoundError
from tabbas.extensions import db
from tabbas.notifications.live import notify_account, notify_reviewers
from tabbas.packages.checks import reset_checks
from tabbas.packages.locking import lock_package
from tabbas.packages.models import Package, PackageEvent, PackageEventKind, PackageState
from tabbas.packages.states import WAITING_STATES
from tabbas.packages.tasks import enqueue_verification
from tabbas.providers.service import get_provider


def require_submitted(package: Package | None, package_id: UUID) -> Package:
    """A draft reaches the server only to be verified, so reviewers cannot see it."""
    if package is None or package.submitted_at is None:
        raise NotFoundError(f"no submitted package has id {package_id}")
    return package


def get_submitted_package(package_id: UUID) -> Package:
    return require_submitted(db.session.get(Package, package_id), package_id)


def lock_submitted_package(package_id: UUID) -> Package:
    return require_submitted(lock_package(package_id), package_id)


def change_state(reviewer: Account, package: Package, state: PackageState) -> None:
    package.state = state
    package.version += 1
    package.reviewer_id = reviewer.id
    notify_account(package.agent_id)
    notify_reviewers()


def open_package(reviewer: Account, package_id: UUID) -> Package:
    """Move a submitted package to in_review. A package in any other state is unchanged."""
    package = lock_submitted_package(package_id)
    if package.state == PackageState.SUBMITTED:
        change_state(reviewer, package, PackageState.IN_REVIEW)
        package.events.append(PackageEvent(kind=PackageEventKind.OPENED, actor_id=reviewer.id))
        # The business name, which the CAC check compares, can change after the submission.
        provider = get_provider(package.provider_id)
        reset_checks(package, provider, keeps_errors=True)
        enqueue_verification(package, provider)
    return package


def recheck_package(reviewer: Account, package_id: UUID) -> Package:
    """Run the failed checks again. A verdict on unchanged values is kept."""
    package = lock_submitted_package(package_id)
    if package.state not in WAITING_STATES:
        raise ConflictError(f"package is {package.state}; expected submitted or in_review")
    provider = get_provider(package.provider_id)
    reset_checks(package, provider)
    enqueue_verification(package, provider)
    record_audit_event("package.rechecked", reviewer.id, package.id)
    notify_account(package.agent_id)
    notify_reviewers()
    return package
