from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from nahbei.accounts.dependencies import CurrentUser
from nahbei.core.dependencies import DatabaseSession, Today
from nahbei.core.routing import TransactionRoute
from nahbei.providers import search, service
from nahbei.providers.schemas import OfferPublic, ProviderPage, ProviderPublic, ProviderSearch

router = APIRouter(prefix="/providers", tags=["providers"], route_class=TransactionRoute)


@router.get("")
def search_providers(
    query: Annotated[ProviderSearch, Query()],
    user: CurrentUser,
    session: DatabaseSession,
    today: Today,
) -> ProviderPage:
    """List active providers by distance alone. An unknown postcode lists all, by name."""
    return search.search_providers(session, search=query, today=today)


@router.get("/{provider_id}")
def get_provider(
    provider_id: UUID, user: CurrentUser, session: DatabaseSession, today: Today
) -> ProviderPublic:
    """Return a provider with its offers, without a distance."""
    return service.get_public_provider(session, provider_id=provider_id, today=today)


@router.get("/{provider_id}/offers")
def list_provider_offers(
    provider_id: UUID, user: CurrentUser, session: DatabaseSession, today: Today
) -> list[OfferPublic]:
    return service.get_public_provider(session, provider_id=provider_id, today=today).offers
