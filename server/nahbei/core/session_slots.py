"""Bounds the requests that hold a database session. The others wait without a thread."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from anyio.lowlevel import RunVar

from nahbei.core.engine import MAX_CONCURRENT_REQUEST_SESSIONS
from nahbei.core.errors import OverloadedError

# The app has given up by then. Without a limit, the queue grows for as long as MySQL hangs.
SLOT_TIMEOUT_SECONDS = 15

# A semaphore belongs to one event loop.
_semaphores: RunVar[asyncio.Semaphore] = RunVar("session_slots")


@asynccontextmanager
async def hold_session_slot() -> AsyncIterator[None]:
    semaphore = _semaphores.get(None)
    if semaphore is None:
        semaphore = asyncio.Semaphore(MAX_CONCURRENT_REQUEST_SESSIONS)
        _semaphores.set(semaphore)
    try:
        async with asyncio.timeout(SLOT_TIMEOUT_SECONDS):
            await semaphore.acquire()
    except TimeoutError:
        raise OverloadedError(f"No database session within {SLOT_TIMEOUT_SECONDS} s") from None
    try:
        yield
    finally:
        semaphore.release()
