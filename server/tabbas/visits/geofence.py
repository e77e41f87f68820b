from collections.abc import Sequence
from typing import NamedTuple

from tabbas.territories.geometry import (
    Coordinates,
    compute_haversine_distance_m,
    is_point_in_polygon,
)

GEOFENCE_RADIUS_M = 150
MAX_ACCURACY_M = 100


class CheckInResult(NamedTuple):
    distance_m: float
    inside_territory: bool


def evaluate_check_in(
    device_position: Coordinates,
    provider_position: Coordinates,
    territory_polygon: Sequence[Sequence[float]],
) -> CheckInResult:
    return CheckInResult(
        distance_m=compute_haversine_distance_m(device_position, provider_position),
        inside_territory=is_point_in_polygon(device_position, territory_polygon),
    )
