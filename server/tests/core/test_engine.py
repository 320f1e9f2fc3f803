import asyncio
import socket
from contextlib import AsyncExitStack

import httpx2
import pytest
from sqlalchemy.exc import OperationalError

from nahbei.core import engine as engine_module
from nahbei.core import session_slots
from nahbei.core.engine import MAX_CONCURRENT_REQUEST_SESSIONS, create_database_engine

# MySQL: lock wait and execution time. MariaDB: statement time.
SERVER_TIMEOUT_ERROR_NUMBERS = {1205, 3024, 1969}


@pytest.fixture
def limited_engine(engine, monkeypatch):
    # On a busy machine, the socket's limit must not overtake that of the server.
    monkeypatch.setattr(engine_module, "SOCKET_TIMEOUT_MARGIN_SECONDS", 30)
    limited_engine = create_database_engine(engine.url, timeout_seconds=1)
    yield limited_engine
    limited_engine.dispose()


def execute_sql(engine, statement):
    with engine.connect() as connection:
        return connection.exec_driver_sql(statement).scalar()


def test_server_ends_a_slow_query(limited_engine):
    with pytest.raises(OperationalError) as error:
        execute_sql(limited_engine, "SELECT COUNT(*) FROM benefit WHERE SLEEP(20)")

    assert error.value.orig.args[0] in SERVER_TIMEOUT_ERROR_NUMBERS


def test_server_ends_the_wait_for_a_row_lock(limited_engine, session, owner):
    session.refresh(owner, with_for_update=True)

    with pytest.raises(OperationalError) as error:
        execute_sql(limited_engine, "DELETE FROM user")

    assert error.value.orig.args[0] in SERVER_TIMEOUT_ERROR_NUMBERS


def test_server_that_never_answers_is_an_error():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        url = f"mysql://nahbei@127.0.0.1:{listener.getsockname()[1]}/nahbei"

        with pytest.raises(OperationalError, match="timed out"):
            create_database_engine(url, timeout_seconds=1).connect()


def test_idle_connection_that_the_server_closed_is_replaced(engine, limited_engine, monkeypatch):
    monkeypatch.setattr(engine_module, "MAX_IDLE_SECONDS_WITHOUT_PING", 0)
    closed_id = execute_sql(limited_engine, "SELECT CONNECTION_ID()")
    with engine.connect() as connection:
        connection.exec_driver_sql(f"KILL {closed_id}")

    assert execute_sql(limited_engine, "SELECT CONNECTION_ID()") != closed_id


def test_request_that_gets_no_session_slot_is_refused(app, monkeypatch):
    monkeypatch.setattr(session_slots, "SLOT_TIMEOUT_SECONDS", 0.01)

    async def send_request_while_slots_are_held():
        async with AsyncExitStack() as stack:
            for _ in range(MAX_CONCURRENT_REQUEST_SESSIONS):
                await stack.enter_async_context(session_slots.hold_session_slot())
            client = httpx2.AsyncClient(transport=httpx2.ASGITransport(app))
            return await client.get("http://test/benefits")

    response = asyncio.run(send_request_while_slots_are_held())

    assert (response.status_code, response.json()["code"]) == (503, "overloaded")
