"""Moves providers whose pin is outside their own territory's outline and inside another's."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from typing import NamedTuple
from uuid import UUID

from shapely import Point, Polygon, intersects_xy
from sqlalchemy import delete, func, select, update

from tabbas.accounts.models import Account
from tabbas.audit.service import record_audit_event
from tabbas.extensions import db
from tabbas.notifications.live import notify_reviewers
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.territories.assignments import notify_territory_agents
from tabbas.territories.models import Territory
from tabbas.territories.service import get_territory
from tabbas.tombstones.models import Tombstone, TombstoneKind
from tabbas.tombstones.service import record_tombstone
from tabbas.visits.models import Visit

# Each commit blocks every push while it numbers its rows, so a move commits few at a time.
BATCH_SIZE = 200


@dataclass(frozen=True)
class ProviderMove:
    source: Territory
    destination: Territory
    provider_ids: Sequence[UUID]


class MisplacedProvider(NamedTuple):
    id: UUID
    territory_id: UUID
    pin: Point


def list_misplaced_providers(territory: Territory) -> list[MisplacedProvider]:
    """List the providers of, or around, territory whose pin is outside their own outline."""
    south, west, north, east = Polygon(territory.polygon).bounds
    is_in_bounds = Provider.lat.between(south, north) & Provider.lng.between(west, east)
    providers = db.session.execute(
        select(Provider.id, Provider.territory_id, Provider.lat, Provider.lng)
        .where(IS_PROVIDER_VISIBLE, (Provider.territory_id == territory.id) | is_in_bounds)
        .order_by(Provider.id)
    ).all()
    outlines = {
        territory_id: Polygon(get_territory(territory_id).polygon)
        for territory_id in {provider.territory_id for provider in providers}
    }
    return [
        MisplacedProvider(provider_id, territory_id, Point(lat, lng))
        for provider_id, territory_id, lat, lng in providers
        if not intersects_xy(outlines[territory_id], lat, lng)
    ]


def list_proposed_moves(territory: Territory) -> list[ProviderMove]:
    """Return the moves into and out of territory. Where outlines overlap, the smallest wins."""
    providers = list_misplaced_providers(territory)
    if not providers:
        return []
    outlines = {other: Polygon(other.polygon) for other in db.session.scalars(select(Territory))}
    candidates = sorted(outlines, key=lambda other: (outlines[other].area, other.name))
    provider_ids: dict[tuple[Territory, Territory], list[UUID]] = defaultdict(list)
    for provider_id, source_id, pin in providers:
        source = get_territory(source_id)
        destination = next((other for other in candidates if outlines[other].covers(pin)), None)
        if destination and territory in (source, destination):
            provider_ids[source, destination].append(provider_id)
    return [ProviderMove(*territories, ids) for territories, ids in provider_ids.items()]


def split_into_batches(moves: Sequence[ProviderMove]) -> list[ProviderMove]:
    return [
        ProviderMove(move.source, move.destination, move.provider_ids[start : start + BATCH_SIZE])
        for move in moves
        for start in range(0, len(move.provider_ids), BATCH_SIZE)
    ]


def apply_move(reviewer: Account, move: ProviderMove) -> int:
    """Return the number of providers moved, leaving out any that another reviewer moved first."""
    moved_ids = db.session.scalars(
        update(Provider)
        .where(Provider.id.in_(move.provider_ids), Provider.territory_id == move.source.id)
        .values(
            territory_id=move.destination.id,
            former_territory_ids=func.array_append(Provider.former_territory_ids, move.source.id),
        )
        .returning(Provider.id)
    ).all()
    db.session.execute(
        update(Visit)
        .where(Visit.provider_id.in_(moved_ids))
        .values(territory_id=move.destination.id)
    )
    # A tombstone from an earlier move out of the destination no longer applies.
    db.session.execute(
        delete(Tombstone)
        .filter_by(kind=TombstoneKind.PROVIDER_MOVED, audience_id=move.destination.id)
        .where(Tombstone.entity_id.in_(moved_ids))
    )
    for provider_id in moved_ids:
        record_tombstone(TombstoneKind.PROVIDER_MOVED, provider_id, move.source.id)
        record_audit_event(
            "provider.moved", reviewer.id, provider_id, territory_id=str(move.destination.id)
        )
    notify_territory_agents(move.source.id)
    notify_territory_agents(move.destination.id)
    notify_reviewers()
    return len(moved_ids)
