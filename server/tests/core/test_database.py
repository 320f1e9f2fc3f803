import asyncio
from datetime import UTC, datetime
from uuid import uuid4

import httpx2
import pytest
from fastapi.testclient import TestClient
from sqlalchemy import event
from sqlmodel import SQLModel, select

from benchmarks.scenarios.client import ROUTES
from dev import factories
from nahbei.accounts.models import User
from nahbei.core.clock import get_berlin_date
from nahbei.core.routing import TransactionRoute


def raise_connection_error(*arguments):
    raise ConnectionError


@pytest.fixture
def access_headers(session, context, owner):
    tokens = factories.sign_in(session, context, user=owner)
    session.commit()
    return {"Authorization": f"Bearer {tokens.access_token}"}


def test_failed_commit_is_an_error_and_publishes_nothing(app, engine, access_headers, event_bus):
    client = TestClient(app, raise_server_exceptions=False, headers=access_headers)
    event.listen(engine, "commit", raise_connection_error, once=True)

    response = client.post("/profiles", json={"id": str(uuid4()), "displayName": "Oma"})

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert event_bus.events == []
    assert client.get("/profiles").json() == []


def test_failed_event_delivery_does_not_fail_the_request(
    owner_client, profile, event_bus, monkeypatch
):
    monkeypatch.setattr(event_bus, "publish", raise_connection_error)

    response = owner_client.patch(f"/profiles/{profile.id}", json={"archived": True})

    assert response.status_code == 200


def test_200_concurrent_requests_all_succeed(app, access_headers, profile):
    async def send_requests():
        async with httpx2.AsyncClient(
            transport=httpx2.ASGITransport(app), base_url="http://test", headers=access_headers
        ) as client:
            return await asyncio.gather(*(client.get("/profiles") for _ in range(200)))

    responses = asyncio.run(send_requests())

    assert {response.status_code for response in responses} == {200}


def test_timestamp_keeps_microseconds_and_zone(session, create_user, clock):
    clock.advance(microseconds=123_456)
    create_user()

    assert session.exec(select(User.created_at)).one() == clock.get_now()


def test_every_table_states_its_character_set():
    tables = SQLModel.metadata.tables.values()

    assert [table.name for table in tables if table.kwargs.get("mysql_charset") != "utf8mb4"] == []


def test_today_is_the_date_in_berlin():
    assert str(get_berlin_date(datetime(2027, 12, 31, 23, 30, tzinfo=UTC))) == "2028-01-01"


def test_every_route_commits_in_its_handler_thread():
    assert [name for name, route in ROUTES.items() if not isinstance(route, TransactionRoute)] == []
