"""The provider search: filters, order by distance, and keyset pages."""

import json
from datetime import date

from sqlalchemy import ColumnElement, String, cast, select, tuple_
from sqlmodel import Session, col

from nahbei.providers.availability import build_available_condition
from nahbei.providers.distance import (
    Coordinates,
    build_bounding_box_condition,
    build_distance_meters,
)
from nahbei.providers.models import Offer, Provider
from nahbei.providers.postcodes import find_centroid
from nahbei.providers.schemas import (
    OfferSummary,
    PriceFilter,
    ProviderPage,
    ProviderSearch,
    ProviderSummary,
)
from nahbei.providers.service import attach_offers, list_provider_columns


def search_providers(session: Session, *, search: ProviderSearch, today: date) -> ProviderPage:
    origin = find_centroid(session, search.postcode)
    offer_conditions = list_offer_conditions(search)
    # Not EXISTS: MariaDB turns that into a semi-join that scans all offers.
    has_matching_offer = (
        select(col(Offer.id))
        .where(col(Offer.provider_id) == Provider.id, col(Offer.is_active), *offer_conditions)
        .limit(1)
        .scalar_subquery()
        .is_not(None)
    )
    sort_key = (build_distance_meters(origin) if origin else col(Provider.name), col(Provider.id))
    statement = (
        select(*list_provider_columns(ProviderSummary, origin))
        .where(*list_provider_conditions(search, origin=origin, today=today), has_matching_offer)
        .order_by(*sort_key)
        .limit(search.limit + 1)
    )
    if search.cursor:
        cursor_key = select(*sort_key).where(col(Provider.id) == search.cursor).correlate(None)
        statement = statement.where(tuple_(*sort_key) > cursor_key.scalar_subquery())

    rows = session.connection().execute(statement).mappings().all()
    page_rows = rows[: search.limit]
    items = attach_offers(
        session,
        page_rows,
        offer_schema=OfferSummary,
        offer_conditions=offer_conditions,
        today=today,
    )
    return ProviderPage(
        items=items,
        next_cursor=page_rows[-1]["id"] if len(rows) > search.limit else None,
        is_postcode_known=origin is not None,
    )


def list_provider_conditions(
    search: ProviderSearch, *, origin: Coordinates | None, today: date
) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [col(Provider.is_active).is_(True)]
    if origin:
        radius_meters = search.radius_km * 1000
        conditions.append(build_bounding_box_condition(origin, radius_meters))
        conditions.append(build_distance_meters(origin) <= radius_meters)
    if search.is_available:
        conditions.append(build_available_condition(today))
    name = col(Provider.name)
    return conditions + [name.contains(word, autoescape=True) for word in search.name.split()]


def list_offer_conditions(search: ProviderSearch) -> list[ColumnElement[bool]]:
    """Return the conditions that one and the same offer must meet."""
    # MySQL, MariaDB and SQLite share no JSON containment function.
    benefit_codes_json = cast(col(Offer.benefit_codes), String)
    conditions: list[ColumnElement[bool]] = []
    if search.category:
        conditions.append(col(Offer.category) == search.category)
    if search.price:
        is_free = col(Offer.price_cents).is_(None)
        conditions.append(is_free if search.price == PriceFilter.FREE else ~is_free)
    if search.is_covered:
        conditions.append(benefit_codes_json != "[]")
    if search.benefit_code:
        quoted_code = json.dumps(search.benefit_code)
        conditions.append(benefit_codes_json.contains(quoted_code, autoescape=True))
    return conditions
