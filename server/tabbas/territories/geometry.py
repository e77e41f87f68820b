from collections.abc import Sequence
from math import asin, cos, radians, sin, sqrt
from typing import Literal, NamedTuple

from shapely import Point, Polygon

EARTH_RADIUS_M = 6_371_000
MIN_VERTEX_COUNT = 3

PolygonErrorCode = Literal["too_few_points", "no_area", "self_crossing"]


class Coordinates(NamedTuple):
    lat: float
    lng: float


def compute_haversine_distance_m(start: Coordinates, end: Coordinates) -> float:
    lat_term = sin(radians(end.lat - start.lat) / 2) ** 2
    lng_term = sin(radians(end.lng - start.lng) / 2) ** 2
    haversine = lat_term + cos(radians(start.lat)) * cos(radians(end.lat)) * lng_term
    return 2 * EARTH_RADIUS_M * asin(sqrt(min(1, haversine)))


def is_point_in_polygon(point: Coordinates, polygon: Sequence[Sequence[float]]) -> bool:
    """A point on the boundary is inside."""
    return Polygon(polygon).covers(Point(point))


def find_polygon_error(polygon: Sequence[Sequence[float]]) -> PolygonErrorCode | None:
    if len({tuple(vertex) for vertex in polygon}) < MIN_VERTEX_COUNT:
        return "too_few_points"
    outline = Polygon(polygon)
    if not isinstance(outline.convex_hull, Polygon):
        return "no_area"
    return None if outline.is_valid else "self_crossing"
