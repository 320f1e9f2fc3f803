"""Helpers for the commands of the `nahbei` command line."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar

from pydantic import ValidationError
from pydantic.alias_generators import to_snake
from pydantic_settings import SettingsError
from sqlalchemy import Engine
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from nahbei.core.database import create_session
from nahbei.core.engine import DEFAULT_TIMEOUT_SECONDS, create_database_engine, enable_encryption
from nahbei.core.migrations import is_schema_current
from nahbei.core.settings import DatabaseSettings, Settings

SettingsType = TypeVar("SettingsType", bound=DatabaseSettings)

ACCESS_DENIED_ERROR_NUMBERS = {1044, 1045, 1524, 1698}
UNKNOWN_DATABASE_ERROR_NUMBER = 1049


def load_settings(settings_class: type[SettingsType]) -> SettingsType:
    """Read `settings_class` from the environment, or exit with one line that names each fault."""
    try:
        return settings_class()
    except ValidationError as error:
        faults = [
            f"{_get_variable_name(detail['loc'])} {detail['msg']}".strip()
            for detail in error.errors()
        ]
        raise SystemExit(f"Invalid settings (see .env.example): {'; '.join(faults)}") from None
    except SettingsError as error:
        raise SystemExit(f"Invalid settings (see .env.example): {error}") from None


def verify_connection(engine: Engine) -> None:
    """Connect once, or exit with one line that names the fix."""
    try:
        engine.connect().close()
    except OperationalError as error:
        error_number = error.orig.args[0] if error.orig else None
        url = engine.url
        if error_number in ACCESS_DENIED_ERROR_NUMBERS:
            fix = (
                f"MySQL refused the login of '{url.username}'. Create a user as .env.example "
                "shows, and set DATABASE_URL in .env."
            )
        elif error_number == UNKNOWN_DATABASE_ERROR_NUMBER:
            fix = f"The database '{url.database}' does not exist. Create it or change DATABASE_URL."
        else:
            fix = (
                f"MySQL is not reachable at {url.host}:{url.port or 3306}. Start it, or set "
                f"DATABASE_URL in .env. The driver reports {error.orig}."
            )
        raise SystemExit(fix) from None


def verify_schema(database_url: str) -> None:
    """Exit with one line unless the database is reachable and has this release's schema."""
    engine = create_database_engine(database_url, timeout_seconds=DEFAULT_TIMEOUT_SECONDS)
    verify_connection(engine)
    is_current = is_schema_current(engine)
    engine.dispose()
    if not is_current:
        raise SystemExit(
            f"The database '{engine.url.database}' has the schema of another release. "
            "Run: nahbei migrate"
        )


def connect_database() -> Engine:
    """Return a verified engine for DATABASE_URL. It cannot use encrypted columns."""
    engine = create_database_engine(load_settings(DatabaseSettings).database_url)
    verify_connection(engine)
    return engine


@contextmanager
def open_content_transaction() -> Iterator[Session]:
    """Yield a session for content tables, which needs no setting but DATABASE_URL."""
    with create_session(connect_database()) as session, session.begin():
        yield session


@contextmanager
def open_personal_data_transaction(settings: Settings) -> Iterator[Session]:
    """Yield a session that can use encrypted columns."""
    engine = enable_encryption(connect_database(), settings)
    with create_session(engine) as session, session.begin():
        yield session


def _get_variable_name(location: tuple[int | str, ...]) -> str:
    return "__".join(to_snake(str(segment)) for segment in location).upper()
