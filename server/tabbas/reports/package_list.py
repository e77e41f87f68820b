"""The rows of the reviewers' package lists. They hold no identity data."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, func, select
from sqlalchemy.orm import aliased

from tabbas.accounts.models import Account
from tabbas.media.models import Media
from tabbas.packages.models import Package
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.territories.models import Territory


def select_visible_package_ids() -> Select[UUID]:
    return (
        select(Package.id)
        .join(Provider, Provider.id == Package.provider_id)
        .where(IS_PROVIDER_VISIBLE)
    )


def select_package_items(package_ids: Select[UUID]) -> Select[*tuple[Any, ...]]:
    """Select PackageListItem columns. package_ids is one page, so only its rows are joined."""
    reviewer = aliased(Account)
    photo_count = select(func.count()).where(Media.package_id == Package.id)
    uploaded_photo_count = photo_count.where(Media.verified_at.is_not(None))
    return (
        select(
            Package.id,
            Package.state,
            Package.category_ids,
            Package.verification,
            Package.risk_signal_count,
            Package.submitted_at,
            Provider.business_name,
            Territory.name.label("territory_name"),
            Account.display_name.label("agent_name"),
            reviewer.display_name.label("reviewer_name"),
            photo_count.scalar_subquery().label("photo_count"),
            uploaded_photo_count.scalar_subquery().label("uploaded_photo_count"),
        )
        .select_from(Package)
        .join(Provider, Provider.id == Package.provider_id)
        .join(Territory, Territory.id == Provider.territory_id)
        .join(Account, Account.id == Package.agent_id)
        .outerjoin(reviewer, reviewer.id == Package.reviewer_id)
        .where(Package.id.in_(package_ids.correlate(None)))
    )
