"""Alembic's entry point. Migrations only go forward; a restore from backup goes back."""

from typing import Literal

import sqlalchemy as sa
from alembic import context
from alembic.autogenerate.api import AutogenContext
from sqlmodel import AutoString, SQLModel

import nahbei.features  # noqa: F401 (importing the features registers their tables)
from nahbei.core import columns
from nahbei.core.commands import connect_database


def render_item(kind: str, item: object, autogen_context: AutogenContext) -> str | Literal[False]:
    """Render column types so that a migration depends on neither SQLModel nor an enum class."""
    if kind != "type":
        return False
    if isinstance(item, AutoString | sa.Enum):
        return f"sa.String({item.length or AutoString.mysql_default_length})"
    if isinstance(item, sa.Uuid):
        return "sa.Uuid(native_uuid=False)"
    if type(item).__module__ == columns.__name__:
        return f"columns.{item!r}"
    return False


def run_migrations(connection: sa.Connection) -> None:
    context.configure(connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with connect_database().connect() as new_connection:
        run_migrations(new_connection)
