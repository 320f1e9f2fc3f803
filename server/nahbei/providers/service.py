"""Reads providers and their offers as plain rows, without loading ORM objects."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, RowMapping, null, select
from sqlmodel import Session, col

from nahbei.core.errors import NotFoundError
from nahbei.core.schemas import ApiModel
from nahbei.core.tables import TableModel
from nahbei.providers.availability import get_current_availability
from nahbei.providers.distance import Coordinates, build_distance_meters
from nahbei.providers.models import Offer, Provider
from nahbei.providers.postcodes import find_centroid
from nahbei.providers.schemas import OfferPublic, OfferSummary, ProviderFields, ProviderPublic


def list_schema_columns(model: type[TableModel], schema: type[ApiModel]) -> list[Any]:
    """Return the columns of `model` for which `schema` has a field."""
    return [getattr(model, name) for name in model.model_fields if name in schema.model_fields]


def list_provider_columns(schema: type[ProviderFields], origin: Coordinates | None) -> list[Any]:
    distance = build_distance_meters(origin) if origin else null()
    return [*list_schema_columns(Provider, schema), distance.label("distance_meters")]


def attach_offers(
    session: Session,
    provider_rows: Sequence[RowMapping],
    *,
    offer_schema: type[OfferSummary],
    offer_conditions: Sequence[ColumnElement[bool]] = (),
    today: date,
) -> list[dict[str, object]]:
    """Return each row with its active offers and its availability as of `today`."""
    statement = (
        select(col(Offer.provider_id), *list_schema_columns(Offer, offer_schema))
        .where(col(Offer.provider_id).in_([row["id"] for row in provider_rows]))
        .where(col(Offer.is_active), *offer_conditions)
        .order_by(col(Offer.sort_index))
    )
    offers = defaultdict(list)
    for offer in session.connection().execute(statement).mappings():
        offers[offer["provider_id"]].append(dict(offer))
    return [
        {
            **row,
            "offers": offers[row["id"]],
            "availability": get_current_availability(
                row["availability"],
                available_from=row["available_from"],
                reported_on=row["availability_reported_on"],
                today=today,
            ),
        }
        for row in provider_rows
    ]


def list_public_providers(
    session: Session, *, provider_ids: Sequence[UUID], postcode: str | None, today: date
) -> list[ProviderPublic]:
    """Return the providers in the order of `provider_ids`, with distances from `postcode`."""
    columns = list_provider_columns(ProviderPublic, find_centroid(session, postcode))
    statement = select(*columns).where(col(Provider.id).in_(provider_ids))
    rows = session.connection().execute(statement).mappings().all()
    providers = [
        ProviderPublic.model_validate(fields if fields["is_active"] else {**fields, "offers": []})
        for fields in attach_offers(session, rows, offer_schema=OfferPublic, today=today)
    ]
    return sorted(providers, key=lambda provider: provider_ids.index(provider.id))


def get_public_provider(session: Session, *, provider_id: UUID, today: date) -> ProviderPublic:
    providers = list_public_providers(
        session, provider_ids=[provider_id], postcode=None, today=today
    )
    if not providers:
        raise NotFoundError("provider", provider_id)
    return providers[0]
