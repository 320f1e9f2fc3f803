"""Haversine distance and its bounding box, as SQL over `provider.lat` and `provider.lng`."""

import math
from typing import NamedTuple

from sqlalchemy import ColumnElement, Integer, and_, cast, func
from sqlmodel import col

from nahbei.providers.models import Provider

EARTH_RADIUS_METERS = 6_371_000


class Coordinates(NamedTuple):
    lat: float
    lng: float


def build_distance_meters(origin: Coordinates) -> ColumnElement[int]:
    """Return the distance in whole meters, which a keyset cursor can compare exactly."""
    lat, lng = func.radians(Provider.lat), func.radians(Provider.lng)
    origin_lat, origin_lng = math.radians(origin.lat), math.radians(origin.lng)
    lat_term = func.pow(func.sin((lat - origin_lat) * 0.5), 2)
    lng_term = func.pow(func.sin((lng - origin_lng) * 0.5), 2)
    haversine = lat_term + func.cos(lat) * lng_term * math.cos(origin_lat)
    return cast(func.round(func.asin(func.sqrt(haversine)) * (2 * EARTH_RADIUS_METERS)), Integer)


def build_bounding_box_condition(origin: Coordinates, radius_meters: int) -> ColumnElement[bool]:
    """Return a range condition on the coordinate index that contains the whole circle."""
    angle = radius_meters / EARTH_RADIUS_METERS
    lat_delta = math.degrees(angle)
    lng_delta = math.degrees(math.asin(math.sin(angle) / math.cos(math.radians(origin.lat))))
    return and_(
        col(Provider.lat).between(origin.lat - lat_delta, origin.lat + lat_delta),
        col(Provider.lng).between(origin.lng - lng_delta, origin.lng + lng_delta),
    )
