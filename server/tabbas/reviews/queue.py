"""A package's position in the review queue, and the next package to offer."""

from uuid import UUID

from sqlalchemy import func, select, tuple_

from tabbas.accounts.models import Account
from tabbas.extensions import db
from tabbas.media.models import Media
from tabbas.packages.models import Package
from tabbas.packages.review_queue import IS_IN_REVIEW_QUEUE, IS_QUEUE_PROVIDER
from tabbas.packages.states import WAITING_STATES
from tabbas.providers.models import Provider
from tabbas.reviews.models import ReviewPresence
from tabbas.reviews.presence import is_other_viewer
from tabbas.reviews.schemas import NextPackage, QueuePosition


def find_queue_position(package: Package, provider: Provider) -> QueuePosition | None:
    if package.state not in WAITING_STATES or provider.deletion_requested:
        return None
    is_ahead = tuple_(Package.submitted_at, Package.id) < (package.submitted_at, package.id)
    statement = select(func.count().filter(is_ahead), func.count()).where(IS_IN_REVIEW_QUEUE)
    index, total_count = db.session.execute(statement).one()
    return QueuePosition(index=index, total_count=total_count)


def find_next_package(
    reviewer: Account, current_package_id: UUID, territory_id: UUID | None
) -> NextPackage | None:
    """Return the oldest waiting package that has all its photos and that nobody has open."""
    statement = (
        select(Package.id, Package.submitted_at, Provider.business_name)
        .join(Provider, Provider.id == Package.provider_id)
        .where(IS_IN_REVIEW_QUEUE, Package.id != current_package_id)
        .where(~Package.media.any(Media.verified_at.is_(None)))
        .where(
            Package.id.not_in(select(ReviewPresence.package_id).where(is_other_viewer(reviewer)))
        )
        .order_by(Package.submitted_at, Package.id)
        .limit(1)
    )
    if territory_id:
        statement = statement.where(Provider.territory_id == territory_id, IS_QUEUE_PROVIDER)
    row = db.session.execute(statement).first()
    return NextPackage.model_validate(row) if row else None
