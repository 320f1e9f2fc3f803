"""The engine, and transactions: one per request, job or command. Services never commit."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime

from pydantic_core import from_json
from pymysql.constants import FIELD_TYPE
from pymysql.converters import conversions
from sqlalchemy import URL, Engine, create_engine, make_url
from sqlmodel import Session

from nahbei.core.adapters import Adapters
from nahbei.core.encryption import Keyring, attach_keyring
from nahbei.core.settings import Settings

logger = logging.getLogger(__name__)

# Requests wait for a slot without holding a thread, so none ever waits for the pool.
MAX_CONCURRENT_REQUEST_SESSIONS = 16
BACKGROUND_CONNECTION_COUNT = 4

AfterCommitCallback = Callable[[Adapters], None]


def parse_utc_datetime(text: str) -> datetime:
    """Replaces PyMySQL's parser for DATETIME, which takes more than ten times as long."""
    return datetime.fromisoformat(text + "Z")


def create_database_engine(database_url: str | URL) -> Engine:
    """Return an engine for MySQL or MariaDB. It connects on first use."""
    return create_engine(
        make_url(database_url).set(drivername="mysql+pymysql"),
        # Under REPEATABLE READ, a count after a row lock still reads the old snapshot.
        isolation_level="READ COMMITTED",
        pool_size=MAX_CONCURRENT_REQUEST_SESSIONS + BACKGROUND_CONNECTION_COUNT,
        # Overflow connections are closed after each use, and opening one is expensive.
        max_overflow=0,
        pool_pre_ping=True,
        hide_parameters=True,
        json_deserializer=from_json,
        connect_args={
            "charset": "utf8mb4",
            "connect_timeout": 5,
            "conv": {**conversions, FIELD_TYPE.DATETIME: parse_utc_datetime},
        },
    )


def enable_encryption(engine: Engine, settings: Settings) -> Engine:
    """Give `engine` the keys of `settings` for its encrypted columns, and return it."""
    keyring = Keyring(settings.encryption_keys, active_key_id=settings.encryption_key_id)
    attach_keyring(engine, keyring)
    return engine


def create_session(engine: Engine) -> Session:
    return Session(engine, expire_on_commit=False)


def run_after_commit(session: Session, callback: AfterCommitCallback) -> None:
    """Call `callback` once `session` has committed. Work that must not be lost is a job."""
    session.info.setdefault("after_commit_callbacks", []).append(callback)


def has_pending_work(session: Session) -> bool:
    """Return whether `commit_session` has anything to do."""
    return session.in_transaction() or "after_commit_callbacks" in session.info


def commit_and_close(session: Session) -> None:
    with session:
        try:
            session.commit()
        except Exception:
            # Closing alone would return the connection to the pool with its transaction open.
            session.rollback()
            raise


def commit_session(session: Session, adapters: Adapters) -> None:
    """Commit and close `session`, then call the callbacks of `run_after_commit`."""
    commit_and_close(session)
    for callback in session.info.pop("after_commit_callbacks", ()):
        try:
            callback(adapters)
        except Exception:
            # The data is committed, so the caller must still get its success response.
            logger.exception("An after-commit callback failed")


@contextmanager
def open_transaction(adapters: Adapters) -> Iterator[Session]:
    """Yield a session that commits at the end of the block, or rolls back on an exception."""
    with create_session(adapters.engine) as session:
        yield session
        commit_session(session, adapters)
