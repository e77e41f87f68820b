"""The packages that wait for a decision."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, func, select

from tabbas.extensions import db
from tabbas.packages.models import Package
from tabbas.packages.review_queue import IS_QUEUE_PROVIDER
from tabbas.packages.states import IS_AWAITING_REVIEW
from tabbas.providers.models import Provider
from tabbas.reports.package_list import select_package_items, select_visible_package_ids
from tabbas.reports.planner import configure_planner
from tabbas.reports.schemas import PackageListPage, ReviewQueueCounts, ReviewQueueQuery
from tabbas.territories.models import Territory
from tabbas.verification.schemas import VerificationStatus

# risk_signal_count does not include a failed identity check.
HAS_RISK_SIGNALS = (Package.risk_signal_count > 0) | Package.verification.in_(
    [VerificationStatus.MISMATCH, VerificationStatus.ERROR]
)
OLDEST_FIRST = (Package.submitted_at, Package.id)


def list_review_queue(query: ReviewQueueQuery) -> PackageListPage:
    configure_planner()
    package_ids = select_visible_package_ids().where(IS_AWAITING_REVIEW).order_by(*OLDEST_FIRST)
    if query.territory_id:
        package_ids = package_ids.where(Provider.territory_id == query.territory_id)
    if query.has_risk_signals is not None:
        package_ids = package_ids.where(
            HAS_RISK_SIGNALS if query.has_risk_signals else ~HAS_RISK_SIGNALS
        )
    items = select_package_items(query.limit_statement(package_ids)).order_by(*OLDEST_FIRST)
    return PackageListPage(**query.build_page(db.session.execute(items).all()))


def select_queue_by_territory() -> Select[UUID, str, int, int, datetime | None]:
    """Select the territories that have a package in the queue."""
    counts = (
        select(
            Provider.territory_id,
            func.count().label("package_count"),
            func.count().filter(HAS_RISK_SIGNALS).label("risk_package_count"),
            func.min(Package.submitted_at).label("oldest_submitted_at"),
        )
        .join(Package, Package.provider_id == Provider.id)
        .where(IS_AWAITING_REVIEW, IS_QUEUE_PROVIDER)
        .group_by(Provider.territory_id)
        .subquery()
    )
    return select(
        Territory.id,
        Territory.name,
        counts.c.package_count,
        counts.c.risk_package_count,
        counts.c.oldest_submitted_at,
    ).join(counts, counts.c.territory_id == Territory.id)


def count_review_queue() -> ReviewQueueCounts:
    configure_planner()
    rows = db.session.execute(select_queue_by_territory().order_by(Territory.name)).all()
    return ReviewQueueCounts.model_validate({"territories": rows})
