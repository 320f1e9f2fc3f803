"""Invented providers in twelve cities, composed from provider_catalogue.yaml."""

from datetime import date, timedelta
from itertools import cycle
from pathlib import Path
from random import Random
from typing import Any

import yaml
from sqlmodel import Session, select

from dev.demo.family import DemoFamily
from dev.provider_factories import create_offer, create_provider
from nahbei.providers.checklist_models import ProviderChecklist, ShortlistEntry
from nahbei.providers.models import Availability, Provider, ProviderCategory
from nahbei.providers.postcodes import read_packaged_centroids, replace_centroids

CATALOGUE_PATH = Path(__file__).with_name("provider_catalogue.yaml")
# The Bundesnetzagentur keeps the numbers 0171 39200 00 to 99 unassigned, for use in fiction.
FICTIONAL_PHONE_PREFIX = "+4917139200"
AVAILABILITY_WEIGHTS = {
    Availability.AVAILABLE: 6,
    Availability.AVAILABLE_LATER: 2,
    Availability.WAITING_LIST: 1,
    Availability.UNKNOWN: 1,
}
FOREIGN_LANGUAGES = ["en", "tr", "ru", "pl", "uk", "ar"]

Fields = dict[str, Any]


def create_demo_data(session: Session, family: DemoFamily) -> None:
    catalogue = yaml.load(CATALOGUE_PATH.read_text(encoding="utf-8"), yaml.CSafeLoader)
    replace_centroids(session, read_packaged_centroids())
    random = Random(0)
    entries = [*list_featured_entries(catalogue), *list_generated_entries(catalogue, random)]
    for index, (fields, offers) in enumerate(entries):
        kind = catalogue["kinds"][fields["categories"][0]]
        provider = create_provider(
            session,
            external_id=f"DEMO-{index + 1}",
            description=kind["description"],
            phone=f"{FICTIONAL_PHONE_PREFIX}{index % 100:02}",
            email=f"anbieter{index + 1}@example.org",
            languages=["de", *random.sample(FOREIGN_LANGUAGES, random.randint(0, 2))],
            **dict.fromkeys(kind["legal_status"], True),
            **get_availability_dates(fields["availability"], today=family.today),
            **fields,
        )
        for sort_index, offer in enumerate(offers):
            offer_fields = {"price_cents": None, "category": provider.categories[0], **offer}
            create_offer(session, provider=provider, sort_index=sort_index, **offer_fields)
    create_shortlist(session, family)


def get_demo_provider(session: Session, name: str) -> Provider:
    return session.exec(select(Provider).where(Provider.name == name)).one()


def list_featured_entries(catalogue: Fields) -> list[tuple[Fields, list[Fields]]]:
    main_offer, *other_offers = catalogue["kinds"][ProviderCategory.DAY_CARE]["offers"]
    entries = []
    for featured in catalogue["featured"]:
        fields = {"categories": [ProviderCategory.DAY_CARE], "certified": True, **featured}
        prices = {name: fields.pop(name) for name in ("price_cents", "private_share_cents")}
        entries.append((fields, [main_offer | prices, *other_offers]))
    return entries


def list_generated_entries(catalogue: Fields, random: Random) -> list[tuple[Fields, list[Fields]]]:
    centroids = read_packaged_centroids()
    entries = []
    for city, postcodes in catalogue["cities"].items():
        for (district, postcode), category in zip(
            postcodes.items(), cycle(catalogue["kind_order"])
        ):
            kind = catalogue["kinds"][category]
            fields = {
                "name": random.choice(kind["names"]).format(district=district),
                "categories": [category],
                "certified": random.random() < 0.75,
                "specialities": random.sample(kind["specialities"], random.randint(1, 2)),
                "street": f"{random.choice(catalogue['streets'])} {random.randint(1, 80)}",
                "postcode": postcode,
                "city": city,
                "availability": random.choices(
                    list(AVAILABILITY_WEIGHTS), list(AVAILABILITY_WEIGHTS.values())
                )[0],
                **centroids[postcode]._asdict(),
            }
            factor = random.uniform(0.9, 1.12)
            entries.append((fields, [scale_prices(offer, factor) for offer in kind["offers"]]))
    return entries


def scale_prices(offer: Fields, factor: float) -> Fields:
    """Multiply the amounts of `offer` by `factor`, and round them to 50 cents."""
    return {
        name: round(value * factor / 50) * 50 if name.endswith("_cents") else value
        for name, value in offer.items()
    }


def get_availability_dates(availability: str, *, today: date) -> Fields:
    if availability == Availability.UNKNOWN:
        return {}
    is_later = availability == Availability.AVAILABLE_LATER
    return {
        "availability_reported_on": today - timedelta(days=2),
        "available_from": (today + timedelta(days=62)).replace(day=1) if is_later else None,
    }


def create_shortlist(session: Session, family: DemoFamily) -> None:
    names = ["Tagespflege am Auwald", "Haus Lindenblüte"]
    providers = [get_demo_provider(session, name) for name in names]
    for index, provider in enumerate(providers):
        created_at = family.now - timedelta(days=len(providers) - index)
        session.add(
            ShortlistEntry(
                profile_id=family.profile.id, provider_id=provider.id, created_at=created_at
            )
        )
    session.add(
        ProviderChecklist(
            profile_id=family.profile.id,
            provider_id=providers[0].id,
            category=ProviderCategory.DAY_CARE,
            checked_codes=[
                "trial_day",
                "opening_hours",
                "transport",
                "dementia",
                "own_share",
                "activities",
                "quality_report",
            ],
            note="Heller Garten, freundliche Leitung. Wegen der Fehltage noch einmal nachfragen.",
        )
    )
