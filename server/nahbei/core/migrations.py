"""Runs Alembic on a given engine."""

from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from alembic.config import Config
from sqlalchemy import Engine

from nahbei.core.settings import SERVER_DIRECTORY


@contextmanager
def open_alembic_config(engine: Engine) -> Iterator[Config]:
    with engine.begin() as connection:
        yield Config(SERVER_DIRECTORY / "alembic.ini", attributes={"connection": connection})


def apply_migrations(engine: Engine) -> None:
    with open_alembic_config(engine) as config:
        command.upgrade(config, "head")
