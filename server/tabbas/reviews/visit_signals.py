"""Risk signals about where and when a check-in took place."""

from collections.abc import Iterator, Sequence
from datetime import timedelta
from functools import partial

from sqlalchemy import bindparam, select

from tabbas.extensions import db
from tabbas.providers.models import Provider
from tabbas.reviews.signal_schemas import (
    CheckInSignal,
    PinDistanceSignal,
    TimingSignal,
    TravelSignal,
)
from tabbas.territories.geometry import Coordinates, compute_haversine_distance_m
from tabbas.visits.geofence import GEOFENCE_RADIUS_M, MAX_ACCURACY_M
from tabbas.visits.models import Visit

PIN_MOVE_WINDOW = timedelta(minutes=30)
MAX_SPEED_M_PER_SECOND = 120 / 3.6
# A network-based fix can jump this far without the phone moving.
MIN_TRAVEL_DISTANCE_M = 2000

OTHER_VISIT_ID = (
    select(Visit.id)
    .where(Visit.agent_id == bindparam("agent_id"), Visit.id != bindparam("visit_id"))
    .limit(1)
)
PREVIOUS_VISIT_ID = OTHER_VISIT_ID.where(Visit.at <= bindparam("at")).order_by(Visit.at.desc())
NEXT_VISIT_ID = OTHER_VISIT_ID.where(Visit.at > bindparam("at")).order_by(Visit.at)
# Built once, because every submission runs it.
ADJACENT_VISITS_STATEMENT = select(Visit).where(
    Visit.id.in_([PREVIOUS_VISIT_ID.scalar_subquery(), NEXT_VISIT_ID.scalar_subquery()])
)


def find_check_in_signals(visit: Visit) -> Iterator[CheckInSignal]:
    build_signal = partial(
        CheckInSignal,
        distance_m=visit.distance_m,
        accuracy_m=visit.accuracy_m,
        reason=visit.flag_reason,
    )
    if visit.is_mocked:
        yield build_signal(kind="mock_location")
    if visit.distance_m > GEOFENCE_RADIUS_M:
        yield build_signal(kind="far_from_pin")
    elif not visit.inside_territory:
        yield build_signal(kind="outside_territory")
    elif visit.accuracy_m > MAX_ACCURACY_M:
        yield build_signal(kind="low_accuracy")
    elif visit.flagged and not visit.is_mocked:
        yield build_signal(kind="flagged_check_in")


def find_pin_move(
    visits: Sequence[Visit], provider: Provider
) -> TimingSignal | PinDistanceSignal | None:
    """Return one signal for the pin, relative to the latest of visits that raises any."""
    for visit in reversed(visits):
        if signal := find_pin_move_before(visit, provider) or find_pin_move_after(visit, provider):
            return signal
    return None


def find_pin_move_before(visit: Visit, provider: Provider) -> TimingSignal | None:
    if provider.pin_moved_at is None:
        return None
    elapsed = visit.at - provider.pin_moved_at
    if not timedelta() <= elapsed <= PIN_MOVE_WINDOW:
        return None
    return TimingSignal(kind="pin_moved", seconds=elapsed.total_seconds())


def find_pin_move_after(visit: Visit, provider: Provider) -> PinDistanceSignal | None:
    """Compare positions, because pin_moved_at comes from a device's clock and is optional."""
    visited_pin = Coordinates(visit.pin_lat, visit.pin_lng)
    current_pin = Coordinates(provider.lat, provider.lng)
    if visited_pin == current_pin:
        return None
    distance_m = compute_haversine_distance_m(visited_pin, current_pin)
    return PinDistanceSignal(kind="pin_moved_after_check_in", distance_m=distance_m)


def list_adjacent_visits(visit: Visit) -> Sequence[Visit]:
    parameters = {"agent_id": visit.agent_id, "visit_id": visit.id, "at": visit.at}
    return db.session.scalars(ADJACENT_VISITS_STATEMENT, parameters).all()


def find_impossible_travel(visit: Visit) -> TravelSignal | None:
    for other in list_adjacent_visits(visit):
        distance_m = compute_haversine_distance_m(
            Coordinates(visit.lat, visit.lng), Coordinates(other.lat, other.lng)
        )
        seconds = abs((visit.at - other.at).total_seconds())
        max_distance_m = max(MIN_TRAVEL_DISTANCE_M, MAX_SPEED_M_PER_SECOND * seconds)
        if distance_m - visit.accuracy_m - other.accuracy_m > max_distance_m:
            return TravelSignal(kind="impossible_travel", distance_m=distance_m, seconds=seconds)
    return None
