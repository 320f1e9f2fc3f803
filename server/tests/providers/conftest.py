from functools import partial

import pytest

from dev import provider_factories
from nahbei.providers.distance import Coordinates
from nahbei.providers.postcodes import replace_centroids

ORIGIN = Coordinates(51.34, 12.37)
KILOMETERS_PER_DEGREE = 111.195


@pytest.fixture
def centroids(session):
    replace_centroids(session, {"04109": ORIGIN, "01067": Coordinates(51.06, 13.72)})
    session.commit()


@pytest.fixture
def create_provider(session, centroids):
    """Creates a provider `distance_km` north of 04109, with one offer per entry of `offers`."""

    def create(name="Tagespflege am Park", *, distance_km=1, offers=({},), **fields):
        position = {"lat": ORIGIN.lat + distance_km / KILOMETERS_PER_DEGREE, "lng": ORIGIN.lng}
        provider = provider_factories.create_provider(session, name=name, **position | fields)
        create_offer = partial(provider_factories.create_offer, session, provider=provider)
        for index, offer in enumerate(offers):
            create_offer(**{"title": f"Angebot {index}", "sort_index": index} | offer)
        session.commit()
        return provider

    return create
