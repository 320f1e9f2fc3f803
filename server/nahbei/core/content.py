"""Loads the files in `server/content/` into the tables that content editors own."""

import json
from collections.abc import Callable, Sequence
from datetime import date
from pathlib import Path
from typing import Protocol, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError
from sqlmodel import Field, Session, select

from nahbei.core.settings import SERVER_DIRECTORY
from nahbei.core.tables import TableModel

CONTENT_DIRECTORY = SERVER_DIRECTORY / "content"

Content = TypeVar("Content")
Row = TypeVar("Row", bound=TableModel)

# Receives the session and today's date, and returns one sentence for each problem.
ContentCheck = Callable[[Session, date], list[str]]


class ContentLoader(Protocol):
    def __call__(self, session: Session, *, overwrite: bool) -> int:
        """Store the content of one feature and return the count of written rows."""


class ContentError(Exception):
    """A content file is malformed."""


class LoadedContentKey(TableModel, table=True):
    """A row that has been loaded once. If it is missing later, an editor has deleted it."""

    table_name: str = Field(primary_key=True, max_length=64)
    row_key: str = Field(primary_key=True, max_length=255)


def read_content_file(path: Path, schema: type[Content]) -> Content:
    """Parse the YAML or JSON file `path` and validate it as `schema`, such as `list[Article]`."""
    text = path.read_text(encoding="utf-8")
    try:
        data = json.loads(text) if path.suffix == ".json" else yaml.load(text, yaml.CSafeLoader)
        return TypeAdapter(schema).validate_python(data, extra="forbid")
    except (json.JSONDecodeError, yaml.YAMLError, ValidationError) as error:
        raise ContentError(f"{path}: {error}") from error


def store_content_rows(
    session: Session, rows: Sequence[Row], *, key_fields: Sequence[str], overwrite: bool
) -> int:
    """Insert the `rows` that have not been loaded before and return the count of written rows.

    `key_fields` identify a row. An editor may have changed or deleted a loaded row, so it is
    written again only with `overwrite`. An existing row keeps its `id`.
    """
    if not rows:
        return 0

    def get_key(row: Row) -> str:
        return "/".join(str(getattr(row, name)) for name in key_fields)

    model = type(rows[0])
    table_name = str(model.__tablename__)
    stored_rows = {get_key(row): row for row in session.exec(select(model))}
    loaded_keys = set(
        session.exec(
            select(LoadedContentKey.row_key).where(LoadedContentKey.table_name == table_name)
        )
    )
    seen_keys = set()
    written_count = 0
    for row in rows:
        key = get_key(row)
        if key in seen_keys:
            raise ContentError(f"Two {model.__name__} rows have the key {key}")
        seen_keys.add(key)
        if key not in loaded_keys:
            session.add(LoadedContentKey(table_name=table_name, row_key=key))
        if key not in stored_rows and (overwrite or key not in loaded_keys):
            session.add(row)
            written_count += 1
        elif overwrite:
            stored_rows[key].sqlmodel_update(row.model_dump(exclude={"id"}))
            written_count += 1
    session.flush()
    return written_count
