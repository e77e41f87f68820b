"""Nearby search over imported places and saved providers."""

from math import cos, degrees, radians

from sqlalchemy import ColumnElement, and_, any_, exists, func, or_, select, text

from tabbas.accounts.models import Account
from tabbas.extensions import db
from tabbas.places.models import Place
from tabbas.places.schemas import NearbyPlace, NearbyPlaceList, NearbyQuery
from tabbas.providers.models import IS_PROVIDER_VISIBLE, Provider
from tabbas.territories.geometry import EARTH_RADIUS_M, Coordinates, compute_haversine_distance_m
from tabbas.territories.models import Territory

# Separate limits, so that saved providers in a dense area never displace the unsaved places.
MAX_PLACE_COUNT = 50
MAX_PROVIDER_COUNT = 20


def search_nearby(agent: Account, query: NearbyQuery) -> NearbyPlaceList:
    """Return the nearest places and providers in the agent's territory, nearest first."""
    if agent.territory_id is None:
        return NearbyPlaceList(items=[], has_more=False)
    territory = db.session.get_one(Territory, agent.territory_id)
    places = list_unsaved_places(territory, query, MAX_PLACE_COUNT + 1)
    items = places[:MAX_PLACE_COUNT] + list_saved_providers(territory, query)
    return NearbyPlaceList(
        items=sorted(items, key=lambda item: item.distance_m),
        has_more=len(places) > MAX_PLACE_COUNT,
    )


def list_unsaved_places(territory: Territory, query: NearbyQuery, limit: int) -> list[NearbyPlace]:
    is_saved_or_hidden = exists().where(
        Provider.external_place_id == Place.id,
        or_(
            Provider.territory_id == territory.id,
            any_(Provider.former_territory_ids) == territory.id,
            ~IS_PROVIDER_VISIBLE,
        ),
    )
    is_in_territory = text("point(place.lat, place.lng) <@ CAST(:vertices AS polygon)").bindparams(
        vertices=",".join(f"({lat},{lng})" for lat, lng in territory.polygon)
    )
    statement = select(Place).where(
        build_radius_filter(Place, query), is_in_territory, ~is_saved_or_hidden
    )
    if query.category:
        statement = statement.where(Place.category_id == query.category)
    places = db.session.scalars(statement.order_by(build_distance_order(Place, query)).limit(limit))
    return [
        NearbyPlace(
            place_id=place.id,
            name=place.name,
            lat=place.lat,
            lng=place.lng,
            category=place.category_id,
            address=place.address,
            phone=place.phone,
            distance_m=compute_distance_m(place, query),
            provider_id=None,
        )
        for place in places
    ]


def list_saved_providers(territory: Territory, query: NearbyQuery) -> list[NearbyPlace]:
    statement = (
        select(Provider)
        .where(Provider.territory_id == territory.id, IS_PROVIDER_VISIBLE)
        .where(build_radius_filter(Provider, query))
        .order_by(build_distance_order(Provider, query))
        .limit(MAX_PROVIDER_COUNT)
    )
    if query.category:
        statement = statement.where(any_(Provider.category_ids) == query.category)
    return [
        NearbyPlace(
            place_id=provider.external_place_id or str(provider.id),
            name=provider.business_name,
            lat=provider.lat,
            lng=provider.lng,
            category=query.category or next(iter(provider.category_ids), None),
            address=provider.address,
            phone=provider.phone,
            distance_m=compute_distance_m(provider, query),
            provider_id=provider.id,
        )
        for provider in db.session.scalars(statement)
    ]


def build_radius_filter(model: type[Place | Provider], query: NearbyQuery) -> ColumnElement[bool]:
    """Match rows within query.radius on an equirectangular projection. The box uses the index."""
    lng_scale = cos(radians(query.lat))
    lat_radius = degrees(query.radius / EARTH_RADIUS_M)
    lng_radius = lat_radius / lng_scale
    bounding_box = func.box(
        func.point(query.lat - lat_radius, query.lng - lng_radius),
        func.point(query.lat + lat_radius, query.lng + lng_radius),
    )
    offset = func.point(model.lat - query.lat, (model.lng - query.lng) * lng_scale)
    return and_(
        func.point(model.lat, model.lng).bool_op("<@")(bounding_box),
        offset.bool_op("<@")(func.circle(func.point(0, 0), lat_radius)),
    )


def build_distance_order(model: type[Place | Provider], query: NearbyQuery) -> ColumnElement[float]:
    """Return the distance in degrees, which the index can order by.

    In Nigeria it overstates east-west distances by 3% at most. That affects only which rows fall
    at the limit, because the result is sorted again by haversine distance.
    """
    return func.point(model.lat, model.lng).op("<->")(func.point(query.lat, query.lng))


def compute_distance_m(row: Place | Provider, query: NearbyQuery) -> float:
    return compute_haversine_distance_m(
        Coordinates(query.lat, query.lng), Coordinates(row.lat, row.lng)
    )
