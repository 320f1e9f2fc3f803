from uuid import uuid4

import pytest


@pytest.fixture
def save_application(owner_client, profile):
    """Sends `fields` for one application of `profile` and returns the response."""
    default_id = uuid4()

    def save(*, profile=profile, client=owner_client, application_id=default_id, **fields):
        url = f"/profiles/{profile.id}/care-applications/{application_id}"
        return client.patch(url, json=fields)

    return save


@pytest.fixture
def list_applications(owner_client, profile):
    return lambda: owner_client.get(f"/profiles/{profile.id}/care-timeline").json()["applications"]


@pytest.fixture
def get_history(owner_client):
    def get(profile):
        [row] = [
            row for row in owner_client.get("/profiles").json() if row["id"] == str(profile.id)
        ]
        return [(period["careLevel"], period["startDate"]) for period in row["careLevelHistory"]]

    return get
