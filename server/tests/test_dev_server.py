import pytest
from fastapi.testclient import TestClient

from dev.database import create_memory_engine
from dev.server import open_dev_app


@pytest.fixture
def dev_client(settings, clock):
    with open_dev_app(create_memory_engine(), settings, start_time=clock.get_now()) as app:
        yield TestClient(app)


def test_memory_server_signs_the_demo_owner_in(dev_client):
    login = dev_client.get("/dev/logins").json()[0]
    device = {"installationId": "6f1c0a52-0000-4000-8000-000000000000", "deviceName": "Phone"}

    access_token = dev_client.post("/auth/login", json=login | device).json()["accessToken"]

    response = dev_client.get("/profiles", headers={"Authorization": f"Bearer {access_token}"})
    assert response.json()[0]["displayName"] == "Mama"


def test_product_has_no_development_routes(client):
    assert client.get("/dev/mailbox").status_code == 404
