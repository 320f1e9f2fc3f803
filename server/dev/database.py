"""Creates and drops databases for development, tests and benchmarks."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager

from alembic.util import CommandError
from sqlalchemy import URL, Engine, QueuePool, create_engine, make_url
from sqlalchemy.exc import DBAPIError, OperationalError
from sqlmodel import SQLModel

from dev.settings import DevDatabaseSettings
from nahbei.core.commands import load_settings, verify_connection
from nahbei.core.database import create_session
from nahbei.core.engine import create_database_engine
from nahbei.core.migrations import apply_migrations
from nahbei.features import load_all_content


def create_database(url: URL) -> None:
    _execute_on_server(url, "CREATE DATABASE IF NOT EXISTS {name} CHARACTER SET utf8mb4")


def drop_database(url: URL) -> None:
    _execute_on_server(url, "DROP DATABASE IF EXISTS {name}")


def prepare_dev_database(*, reset: bool) -> Engine:
    """Create and migrate the database of DATABASE_URL, after dropping it if `reset` is set."""
    url = make_url(load_settings(DevDatabaseSettings).database_url)
    if reset:
        drop_database(url)
    create_database(url)
    engine = create_database_engine(url)
    try:
        apply_migrations(engine)
    except (CommandError, DBAPIError) as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot migrate '{url.database}' ({cause}). Recreate it: npm run dev -- --reset"
        ) from None
    return engine


@contextmanager
def open_temporary_database() -> Iterator[Engine]:
    """Yield the engine of a new, migrated database beside DATABASE_URL, and drop it afterwards."""
    url = make_url(load_settings(DevDatabaseSettings).database_url)
    url = url.set(database=f"nahbei_temporary_{secrets.token_hex(6)}")
    create_database(url)
    engine = create_database_engine(url)
    try:
        apply_migrations(engine)
        yield engine
    finally:
        engine.dispose()
        drop_database(url)


def create_memory_engine() -> Engine:
    """Return an in-memory SQLite database with all tables, behind one serialized connection."""
    engine = create_engine(
        "sqlite://",
        poolclass=QueuePool,
        pool_size=1,
        max_overflow=0,
        connect_args={"check_same_thread": False},
    )
    with engine.begin() as connection:
        connection.exec_driver_sql("PRAGMA foreign_keys = ON")
        SQLModel.metadata.create_all(connection)
    return engine


def load_content(engine: Engine) -> None:
    """Insert the content rows that the database lacks."""
    with create_session(engine) as session, session.begin():
        load_all_content(session, overwrite=False)


def _execute_on_server(url: URL, statement_template: str) -> None:
    engine = create_database_engine(url.set(database=""))
    verify_connection(engine)
    name = engine.dialect.identifier_preparer.quote_identifier(url.database or "")
    try:
        with engine.begin() as connection:
            connection.exec_driver_sql(statement_template.format(name=name))
    except OperationalError:
        raise SystemExit(
            f"The MySQL user '{url.username}' may not create or drop {name}. "
            "Run the GRANT statement from .env.example."
        ) from None
    finally:
        engine.dispose()
