"""Haversine distance and its bounding box, as SQL over `provider.lat` and `provider.lng`."""

import math
from typing import NamedTuple

from sqlalchemy import ColumnElement, Double, Integer, and_, bindparam, cast, func
from sqlmodel import col

from nahbei.providers.models import Provider

EARTH_RADIUS_METERS = 6_371_000


class Coordinates(NamedTuple):
    lat: float
    lng: float


def build_distance_meters(
    origin_lat: float | ColumnElement[float], origin_lng: float | ColumnElement[float]
) -> ColumnElement[int]:
    """Return the distance in whole meters, which a keyset cursor can compare exactly."""
    lat_term = func.pow(func.sin(func.radians(col(Provider.lat) - origin_lat) * 0.5), 2)
    lng_term = func.pow(func.sin(func.radians(col(Provider.lng) - origin_lng) * 0.5), 2)
    cosines = func.cos(func.radians(Provider.lat)) * func.cos(func.radians(origin_lat))
    haversine = lat_term + cosines * lng_term
    return cast(func.round(func.asin(func.sqrt(haversine)) * (2 * EARTH_RADIUS_METERS)), Integer)


# Takes `get_origin_parameters`.
DISTANCE_METERS = build_distance_meters(
    bindparam("origin_lat", type_=Double), bindparam("origin_lng", type_=Double)
)
# Takes `get_circle_parameters`. The bounding box is a range on the coordinate index.
IS_INSIDE_CIRCLE = and_(
    col(Provider.lat).between(bindparam("south"), bindparam("north")),
    col(Provider.lng).between(bindparam("west"), bindparam("east")),
    bindparam("radius_meters", type_=Integer) >= DISTANCE_METERS,
)


def get_origin_parameters(origin: Coordinates | None) -> dict[str, float | None]:
    lat, lng = origin or (None, None)
    return {"origin_lat": lat, "origin_lng": lng}


def get_circle_parameters(origin: Coordinates, radius_meters: int) -> dict[str, float | None]:
    angle = radius_meters / EARTH_RADIUS_METERS
    lat_delta = math.degrees(angle)
    lng_delta = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(origin.lat))))
    return {
        **get_origin_parameters(origin),
        "radius_meters": radius_meters,
        "south": origin.lat - lat_delta,
        "north": origin.lat + lat_delta,
        "west": origin.lng - lng_delta,
        "east": origin.lng + lng_delta,
    }
