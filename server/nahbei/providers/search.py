"""The provider search: filters, order by distance, and keyset pages."""

import json
from dataclasses import dataclass
from datetime import date
from functools import lru_cache
from typing import Any

from sqlalchemy import ColumnElement, Select, String, bindparam, cast, select, tuple_
from sqlmodel import Session, col

from nahbei.core.pagination import split_page
from nahbei.core.rows import fetch_rows
from nahbei.providers.availability import build_available_condition
from nahbei.providers.distance import DISTANCE_METERS, IS_INSIDE_CIRCLE, get_circle_parameters
from nahbei.providers.models import Offer, Provider, ProviderCategory
from nahbei.providers.postcodes import find_centroid
from nahbei.providers.schemas import (
    OfferSummary,
    PriceFilter,
    ProviderPage,
    ProviderSearch,
    ProviderSummary,
)
from nahbei.providers.service import attach_offers, select_offers, select_providers


@dataclass(frozen=True)
class SearchFilter:
    """What determines the statements of a search. Origin, radius and page are their parameters."""

    name: str
    available_on: date | None
    category: ProviderCategory | None
    price: PriceFilter | None
    benefit_code: str | None
    is_covered: bool
    has_origin: bool
    has_cursor: bool


def search_providers(session: Session, *, search: ProviderSearch, today: date) -> ProviderPage:
    origin = find_centroid(session, search.postcode)
    search_filter = SearchFilter(
        name=search.name,
        available_on=today if search.is_available else None,
        category=search.category,
        price=search.price,
        benefit_code=search.benefit_code,
        is_covered=search.is_covered,
        has_origin=origin is not None,
        has_cursor=search.cursor is not None,
    )
    provider_statement, offer_statement = build_statements(search_filter)
    circle = get_circle_parameters(origin, search.radius_km * 1000) if origin else {}
    parameters = {**circle, "cursor": search.cursor, "row_limit": search.limit + 1}
    rows = fetch_rows(session, provider_statement, parameters)
    items, next_cursor = split_page(rows, page_size=search.limit, get_cursor=lambda row: row["id"])
    attach_offers(session, items, offer_statement=offer_statement, today=today)
    return ProviderPage(
        items=items,
        next_cursor=next_cursor,
        is_postcode_known=origin is not None,
    )


@lru_cache(maxsize=256)
def build_statements(search: SearchFilter) -> tuple[Select[Any], Select[Any]]:
    """Return the statements for a page of providers and for their matching offers."""
    offer_conditions = list_offer_conditions(search)
    # Not EXISTS: MariaDB turns that into a semi-join that scans all offers.
    has_matching_offer = (
        select(col(Offer.id))
        .where(col(Offer.provider_id) == Provider.id, col(Offer.is_active), *offer_conditions)
        .limit(1)
        .scalar_subquery()
        .is_not(None)
    )
    sort_key = (DISTANCE_METERS if search.has_origin else col(Provider.name), col(Provider.id))
    statement = (
        select_providers(ProviderSummary, has_origin=search.has_origin)
        .where(*list_provider_conditions(search), has_matching_offer)
        .order_by(*sort_key)
        .limit(bindparam("row_limit"))
    )
    if search.has_cursor:
        cursor_key = select(*sort_key).where(col(Provider.id) == bindparam("cursor"))
        statement = statement.where(
            tuple_(*sort_key) > cursor_key.correlate(None).scalar_subquery()
        )
    return statement, select_offers(OfferSummary, *offer_conditions)


def list_provider_conditions(search: SearchFilter) -> list[ColumnElement[bool]]:
    conditions: list[ColumnElement[bool]] = [col(Provider.is_active).is_(True)]
    if search.has_origin:
        conditions.append(IS_INSIDE_CIRCLE)
    if search.available_on:
        conditions.append(build_available_condition(search.available_on))
    name = col(Provider.name)
    return conditions + [name.contains(word, autoescape=True) for word in search.name.split()]


def list_offer_conditions(search: SearchFilter) -> list[ColumnElement[bool]]:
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
