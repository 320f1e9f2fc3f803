"""The database engine: its pool, its driver options and its time limits."""

import json
import time
from datetime import datetime
from functools import partial
from typing import Any

import pymysql
from pydantic_core import from_json
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import URL, Engine, create_engine, event, make_url
from sqlalchemy.exc import InvalidatePoolError
from sqlalchemy.pool import ConnectionPoolEntry

from nahbei.core.encryption import Keyring, attach_keyring
from nahbei.core.settings import Settings

# The pool has a connection for each slot of `hold_session_slot`, so no request waits for it.
MAX_CONCURRENT_REQUEST_SESSIONS = 16
BACKGROUND_CONNECTION_COUNT = 4

# The app gives up after 15 seconds.
DEFAULT_TIMEOUT_SECONDS = 10
CONNECT_TIMEOUT_SECONDS = 5
# The server's own limit comes first, because it also ends the statement and keeps the connection.
SOCKET_TIMEOUT_MARGIN_SECONDS = 1
# Releases the row locks of a process whose machine has vanished. The default is 8 hours.
IDLE_CONNECTION_TIMEOUT_SECONDS = 600
MAX_IDLE_SECONDS_WITHOUT_PING = 0.5


def create_database_engine(
    database_url: str | URL, *, timeout_seconds: int | None = None
) -> Engine:
    """Return an engine for MySQL or MariaDB. It connects on first use.

    `timeout_seconds` limits each statement. Commands pass none: a migration may take hours.
    """
    engine = create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        # Under REPEATABLE READ, a count after a row lock still reads the old snapshot.
        isolation_level="READ COMMITTED",
        pool_size=MAX_CONCURRENT_REQUEST_SESSIONS + BACKGROUND_CONNECTION_COUNT,
        # Overflow connections are closed after each use, and opening one is expensive.
        max_overflow=0,
        # The connection that was returned last is the least likely to need a ping.
        pool_use_lifo=True,
        hide_parameters=True,
        # MariaDB stores JSON as written, and content editors read and search it.
        json_serializer=partial(json.dumps, ensure_ascii=False),
        json_deserializer=from_json,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "conv": {**conversions, FIELD_TYPE.DATETIME: _parse_utc_datetime},
            **(_build_timeout_options(timeout_seconds) if timeout_seconds else {}),
        },
    )
    event.listen(engine, "checkin", _record_checkin_time)
    event.listen(engine, "checkout", _ping_idle_connection)
    return engine


def enable_encryption(engine: Engine, settings: Settings) -> Engine:
    """Give `engine` the keys of `settings` for its encrypted columns, and return it."""
    keyring = Keyring(settings.encryption_keys, active_key_id=settings.encryption_key_id)
    attach_keyring(engine, keyring)
    return engine


def _parse_utc_datetime(text: str) -> datetime:
    """Replaces PyMySQL's parser for DATETIME, which takes more than ten times as long."""
    return datetime.fromisoformat(text + "Z")


def _build_timeout_options(timeout_seconds: int) -> dict[str, object]:
    socket_timeout_seconds = timeout_seconds + SOCKET_TIMEOUT_MARGIN_SECONDS
    return {
        "read_timeout": socket_timeout_seconds,
        "write_timeout": socket_timeout_seconds,
        # Only MySQL executes the first comment, and only MariaDB the second.
        "init_command": (
            f"SET SESSION wait_timeout = {IDLE_CONNECTION_TIMEOUT_SECONDS},"
            f" innodb_lock_wait_timeout = {timeout_seconds}, lock_wait_timeout = {timeout_seconds}"
            f" /*!80000 , max_execution_time = {timeout_seconds * 1000} */"
            f" /*M! , max_statement_time = {timeout_seconds} */"
        ),
    }


def _record_checkin_time(connection: Any, entry: ConnectionPoolEntry) -> None:
    if connection is not None:
        entry.info["checkin_time"] = time.monotonic()


def _ping_idle_connection(connection: Any, entry: ConnectionPoolEntry, proxy: object) -> None:
    """Like `pool_pre_ping`, but spares a busy process one round trip in each request."""
    now = time.monotonic()
    if now - entry.info.get("checkin_time", now) > MAX_IDLE_SECONDS_WITHOUT_PING:
        try:
            connection.ping(reconnect=False)
        except pymysql.Error as error:
            raise InvalidatePoolError from error
