from uuid import uuid4

import pytest

from dev.letter_examples import get_example_values


@pytest.fixture
def save_letter(owner_client, profile):
    """Saves the example letter of a type, with `changes` to its answers."""

    def save(letter_type, *, profile=profile, letter_id=None, client=owner_client, **changes):
        body = {"letterType": letter_type, "values": {**get_example_values(letter_type), **changes}}
        return client.put(f"/profiles/{profile.id}/letters/{letter_id or uuid4()}", json=body)

    return save


@pytest.fixture
def get_letter_path(profile):
    return lambda response: f"/profiles/{profile.id}/letters/{response.json()['id']}"


@pytest.fixture
def get_context(owner_client):
    return lambda profile: owner_client.get(f"/profiles/{profile.id}/letter-context").json()
