"""Runs Alembic on a given engine."""

from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine

from nahbei.core.settings import SERVER_DIRECTORY


@contextmanager
def open_alembic_config(engine: Engine) -> Iterator[Config]:
    # Outside a transaction Alembic commits each revision, so a failed upgrade can be resumed.
    with engine.connect() as connection:
        yield Config(SERVER_DIRECTORY / "alembic.ini", attributes={"connection": connection})


def apply_migrations(engine: Engine) -> None:
    with open_alembic_config(engine) as config:
        command.upgrade(config, "head")


def is_schema_current(engine: Engine) -> bool:
    with open_alembic_config(engine) as config:
        context = MigrationContext.configure(config.attributes["connection"])
        head = ScriptDirectory.from_config(config).get_current_head()
        return context.get_current_revision() == head
