"""Reads providers and their offers as plain rows, without loading ORM objects."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, bindparam, null, select
from sqlmodel import Session, col

from nahbei.core.errors import NotFoundError
from nahbei.core.rows import RowFields, fetch_rows, list_schema_columns
from nahbei.providers.availability import get_current_availability
from nahbei.providers.distance import DISTANCE_METERS, get_origin_parameters
from nahbei.providers.models import Offer, Provider
from nahbei.providers.postcodes import find_centroid
from nahbei.providers.schemas import OfferPublic, OfferSummary, ProviderFields, ProviderPublic


def select_providers(schema: type[ProviderFields], *, has_origin: bool) -> Select[Any]:
    distance = DISTANCE_METERS if has_origin else null()
    return select(*list_schema_columns(Provider, schema), distance.label("distance_meters"))


def select_offers(schema: type[OfferSummary], *conditions: ColumnElement[bool]) -> Select[Any]:
    """Select the active offers of the providers in the parameter `provider_ids`."""
    return (
        select(col(Offer.provider_id), *list_schema_columns(Offer, schema))
        .where(col(Offer.provider_id).in_(bindparam("provider_ids")))
        .where(col(Offer.is_active), *conditions)
        .order_by(col(Offer.sort_index))
    )


def attach_offers(
    session: Session, providers: Sequence[RowFields], *, offer_statement: Select[Any], today: date
) -> None:
    """Give each of `providers` its offers, and its availability as of `today`."""
    offers = defaultdict(list)
    parameters = {"provider_ids": [provider["id"] for provider in providers]}
    for offer in fetch_rows(session, offer_statement, parameters):
        offers[offer["provider_id"]].append(offer)
    for provider in providers:
        provider["offers"] = offers[provider["id"]]
        provider["availability"] = get_current_availability(
            provider["availability"],
            available_from=provider["available_from"],
            reported_on=provider["availability_reported_on"],
            today=today,
        )


def list_public_providers(
    session: Session, *, provider_ids: Sequence[UUID], postcode: str | None, today: date
) -> list[ProviderPublic]:
    """Return the providers in the order of `provider_ids`, with distances from `postcode`."""
    origin = find_centroid(session, postcode)
    statement = select_providers(ProviderPublic, has_origin=origin is not None)
    rows = fetch_rows(
        session, statement.where(col(Provider.id).in_(provider_ids)), get_origin_parameters(origin)
    )
    attach_offers(session, rows, offer_statement=select_offers(OfferPublic), today=today)
    providers = [
        ProviderPublic.model_validate(fields if fields["is_active"] else {**fields, "offers": []})
        for fields in rows
    ]
    return sorted(providers, key=lambda provider: provider_ids.index(provider.id))


def get_public_provider(session: Session, *, provider_id: UUID, today: date) -> ProviderPublic:
    providers = list_public_providers(
        session, provider_ids=[provider_id], postcode=None, today=today
    )
    if not providers:
        raise NotFoundError("provider", provider_id)
    return providers[0]
