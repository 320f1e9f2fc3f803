"""Dependency aliases for route handlers.

Those without I/O are coroutines, because each plain function costs a switch to a worker thread.
"""

from collections.abc import AsyncIterator
from datetime import date, datetime
from typing import Annotated

from anyio import CancelScope
from fastapi import Depends
from fastapi.concurrency import run_in_threadpool
from fastapi.requests import HTTPConnection
from sqlmodel import Session

from nahbei.core.adapters import AppContext
from nahbei.core.clock import get_berlin_date
from nahbei.core.database import commit_session, create_session, has_pending_work
from nahbei.core.session_slots import hold_session_slot


def read_context(connection: HTTPConnection) -> AppContext:
    """For dependencies: FastAPI would resolve the parameter `Context` anew for each of them."""
    context: AppContext = connection.app.state.context
    return context


async def get_context(connection: HTTPConnection) -> AppContext:
    return read_context(connection)


async def get_now(connection: HTTPConnection) -> datetime:
    return read_context(connection).adapters.clock.get_now()


async def get_today(connection: HTTPConnection) -> date:
    return get_berlin_date(await get_now(connection))


async def get_client_ip(connection: HTTPConnection) -> str:
    return connection.client.host if connection.client else "unknown"


async def provide_session(connection: HTTPConnection) -> AsyncIterator[Session]:
    context = read_context(connection)
    async with hold_session_slot():
        session = create_session(context.adapters.engine)
        try:
            yield session
        except BaseException:
            with CancelScope(shield=True):
                await run_in_threadpool(session.close)
            raise
        if has_pending_work(session):
            await run_in_threadpool(commit_session, session, context.adapters)


Context = Annotated[AppContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_now)]
Today = Annotated[date, Depends(get_today)]
ClientIp = Annotated[str, Depends(get_client_ip)]

# The scope "function" commits before the response is sent, so a failed commit is an error.
DatabaseSession = Annotated[Session, Depends(provide_session, scope="function")]
