"""Finding and opening a package for review."""

from uuid import UUID

from tabbas.accounts.models import Account
from tabbas.errors import NotFoundError
from tabbas.extensions import db
from tabbas.notifications.live import notify_account, notify_reviewers
from tabbas.packages.locking import lock_package
from tabbas.packages.models import Package, PackageEvent, PackageEventKind, PackageState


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
    return package
