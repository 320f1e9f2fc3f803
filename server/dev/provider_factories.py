"""Creates providers and offers for demo data, tests and benchmarks."""

from typing import Any
from uuid import uuid4

from sqlmodel import Session

from nahbei.providers.models import BillingMode, Offer, OfferUnit, Provider, ProviderCategory


def create_provider(session: Session, **fields: Any) -> Provider:
    """Add a day care centre in Leipzig. `fields` replace the defaults."""
    defaults: dict[str, Any] = {
        "external_id": f"T-{uuid4().hex.upper()}",
        "name": "Tagespflege am Park",
        "categories": [ProviderCategory.DAY_CARE],
        "street": "Parkweg 1",
        "postcode": "04109",
        "city": "Leipzig",
        "lat": 51.34,
        "lng": 12.37,
        "phone": "+491713920000",
    }
    provider = Provider(**defaults | fields)
    session.add(provider)
    session.flush()
    return provider


def create_offer(session: Session, *, provider: Provider, **fields: Any) -> Offer:
    """Add a day of day care that is billed to the care fund. `fields` replace the defaults."""
    defaults: dict[str, Any] = {
        "provider_id": provider.id,
        "title": "Ganzer Tag",
        "category": ProviderCategory.DAY_CARE,
        "billing_mode": BillingMode.CARE_FUND,
        "price_cents": 9700,
        "unit": OfferUnit.DAY,
    }
    offer = Offer(**defaults | fields)
    session.add(offer)
    session.flush()
    return offer
