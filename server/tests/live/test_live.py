from contextlib import contextmanager
from uuid import uuid4

import pytest
from fastapi import WebSocketDisconnect

from dev import factories
from nahbei.core.event_bus import LiveEvent
from nahbei.live import router


@pytest.fixture
def access_token(session, context, owner):
    tokens = factories.sign_in(session, context, user=owner)
    session.commit()
    return tokens.access_token


@pytest.fixture
def connect(client, access_token):
    @contextmanager
    def open_websocket():
        with client.websocket_connect("/live") as websocket:
            websocket.send_json({"accessToken": access_token})
            assert websocket.receive_json() == {"type": "ready"}
            yield websocket

    return open_websocket


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as raised:
        websocket.receive_json()
    return raised.value.code


def test_event_carries_only_the_topic_and_the_id(connect, owner_client, profile):
    with connect() as websocket:
        owner_client.patch(f"/profiles/{profile.id}", json={"displayName": "Omi"})

        expected = {"type": "changed", "topic": "profile", "id": str(profile.id)}
        assert websocket.receive_json() == expected


def test_event_for_another_user_is_not_delivered(connect, event_bus, owner):
    with connect() as websocket:
        event_bus.publish(LiveEvent(user_ids=[uuid4()], topic="foreign", id=uuid4()))
        event_bus.publish(LiveEvent(user_ids=[owner.id], topic="own", id=uuid4()))

        assert websocket.receive_json()["topic"] == "own"


@pytest.mark.parametrize("message", ['{"accessToken": "invalid"}', "{}", "not json"])
def test_invalid_first_message_closes_the_connection(client, message):
    with client.websocket_connect("/live") as websocket:
        websocket.send_text(message)

        assert receive_close_code(websocket) == 4401


def test_missing_first_message_closes_the_connection(client, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/live") as websocket:
        assert receive_close_code(websocket) == 4401


def test_no_event_is_delivered_after_sign_out(connect, client, access_token, event_bus, owner):
    with connect() as websocket:
        client.post("/auth/logout", headers={"Authorization": f"Bearer {access_token}"})
        event_bus.publish(LiveEvent(user_ids=[owner.id], topic="profile", id=uuid4()))

        assert receive_close_code(websocket) == 4401
