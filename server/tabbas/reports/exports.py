"""The rows of the administrator's exports. The field names are the CSV column names."""

from collections.abc import Iterator
from datetime import date
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import NotNullable, select
from sqlalchemy.orm import load_only, selectinload

from tabbas.clock import get_day_start, get_lagos_date
from tabbas.extensions import db
from tabbas.media.models import Media, MediaKind
from tabbas.media.storage import read_media_file
from tabbas.packages.models import Package, PackageState
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.targets.team_progress import select_progress_by_agent
from tabbas.territories.models import Territory

BATCH_SIZE = 200


class TargetRow(NamedTuple):
    month: str
    territory: str | None
    agent_code: str
    agent_name: str
    target: int | None
    submitted: int
    approved: int
    target_variance: int | None


class ProviderRow(NamedTuple):
    """A cell with several values holds one on each line."""

    provider_id: str
    business_name: str
    phone: str | None
    address: str
    territory: str
    lat: float
    lng: float
    category_ids: str
    approved_on: str
    profile_photo: str
    portfolio_photos: str
    portfolio_captions: str


def generate_target_rows(month: str) -> Iterator[TargetRow]:
    for agent in db.session.execute(select_progress_by_agent(month)):
        yield TargetRow(
            month=month,
            territory=agent.territory_name,
            agent_code=agent.agent_code,
            agent_name=agent.name,
            target=agent.target_count,
            submitted=agent.submitted_count,
            approved=agent.approved_count,
            target_variance=agent.target_variance,
        )


def write_photos(photos: list[Media], photo_directory: Path) -> str:
    """Decrypt photos into photo_directory and return their relative paths, one on each line."""
    relative_paths = [f"{photo.provider_id}/{photo.kind}-{photo.id}.jpg" for photo in photos]
    for photo, relative_path in zip(photos, relative_paths, strict=True):
        path = photo_directory / relative_path
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(read_media_file(photo.id))
    return "\n".join(relative_paths)


def generate_provider_rows(since: date, photo_directory: Path) -> Iterator[ProviderRow]:
    """Yield the providers approved on or after since, and write their public photos."""
    statement = (
        select(Package, NotNullable(Package.decided_at), Provider, Territory.name)
        .join(Provider, Provider.id == Package.provider_id)
        .join(Territory, Territory.id == Provider.territory_id)
        .where(Package.state == PackageState.APPROVED, Package.decided_at >= get_day_start(since))
        .where(IS_PROVIDER_VISIBLE)
        .order_by(Package.decided_at, Package.id)
        # The identity columns are never loaded.
        .options(load_only(Package.category_ids, raiseload=True), selectinload(Package.media))
        .execution_options(yield_per=BATCH_SIZE)
    )
    for package, approved_at, provider, territory_name in db.session.execute(statement):
        profile = [photo for photo in package.media if photo.kind == MediaKind.PROFILE]
        portfolio = [photo for photo in package.media if photo.kind == MediaKind.PORTFOLIO]
        single_line_captions = [" ".join((photo.caption or "").split()) for photo in portfolio]
        yield ProviderRow(
            provider_id=str(provider.id),
            business_name=provider.business_name,
            phone=provider.phone,
            address=provider.address,
            territory=territory_name,
            lat=provider.lat,
            lng=provider.lng,
            category_ids="\n".join(package.category_ids),
            approved_on=get_lagos_date(approved_at).isoformat(),
            profile_photo=write_photos(profile, photo_directory),
            portfolio_photos=write_photos(portfolio, photo_directory),
            portfolio_captions="\n".join(single_line_captions),
        )
