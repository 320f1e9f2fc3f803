"""The WebSocket for live events.

The phone sends `{"accessToken": ...}` and receives `{"type": "ready"}`, then one
`{"type": "changed", "topic": ..., "id": ...}` per event. Events from before "ready" are not
replayed. The close code 4401 asks the phone to reconnect with a fresh access token.
"""

import asyncio
from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from pydantic import ValidationError

from nahbei.accounts.access_tokens import authenticate_access_token
from nahbei.core.adapters import AppContext
from nahbei.core.database import create_session
from nahbei.core.dependencies import Context
from nahbei.core.engine import BACKGROUND_CONNECTION_COUNT
from nahbei.core.errors import UnauthorizedError
from nahbei.core.event_bus import LiveEvent
from nahbei.core.schemas import ApiModel

AUTHENTICATION_TIMEOUT_SECONDS = 10
UNAUTHORIZED_CLOSE_CODE = 4401

router = APIRouter()

# Keeps a wave of reconnecting phones from taking the connections that requests use.
_database_limiter = anyio.CapacityLimiter(BACKGROUND_CONNECTION_COUNT)


class LiveCredentials(ApiModel):
    access_token: str


@router.websocket("/live")
async def stream_live_events(websocket: WebSocket, context: Context) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        try:
            access_token = await _receive_access_token(websocket)
            await _forward_events(websocket, context, access_token)
        except UnauthorizedError:
            await websocket.close(UNAUTHORIZED_CLOSE_CODE)


async def _receive_access_token(websocket: WebSocket) -> str:
    """Read the token from the first message, because a token in the URL would be logged."""
    try:
        message = await asyncio.wait_for(websocket.receive(), AUTHENTICATION_TIMEOUT_SECONDS)
        if message["type"] == "websocket.disconnect":
            raise WebSocketDisconnect
        return LiveCredentials.model_validate_json(message.get("text") or "").access_token
    except (TimeoutError, ValidationError):
        raise UnauthorizedError("The first message holds no access token") from None


async def _forward_events(websocket: WebSocket, context: AppContext, access_token: str) -> None:
    user_id = await _authenticate(context, access_token)
    loop = asyncio.get_running_loop()
    # None marks the end of the connection.
    events: asyncio.Queue[LiveEvent | None] = asyncio.Queue()

    def enqueue_event(event: LiveEvent) -> None:
        loop.call_soon_threadsafe(events.put_nowait, event)

    disconnect_task = asyncio.create_task(_wait_for_disconnect(websocket))
    disconnect_task.add_done_callback(lambda _: events.put_nowait(None))
    try:
        with context.adapters.event_bus.subscribe(user_id, enqueue_event):
            await websocket.send_json({"type": "ready"})
            while event := await events.get():
                # The sign-in may have ended since the connection was opened.
                await _authenticate(context, access_token)
                await websocket.send_json(
                    {"type": "changed", "topic": event.topic, "id": str(event.id)}
                )
    finally:
        disconnect_task.cancel()


async def _wait_for_disconnect(websocket: WebSocket) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass


async def _authenticate(context: AppContext, access_token: str) -> UUID:
    def get_user_id() -> UUID:
        now = context.adapters.clock.get_now()
        with create_session(context.adapters.engine) as session:
            return authenticate_access_token(
                session, access_token=access_token, now=now, settings=context.settings
            ).id

    return await anyio.to_thread.run_sync(get_user_id, limiter=_database_limiter)
