"""Loads the files in `server/content/` into the tables that content editors own."""

import json
import logging
from collections.abc import Callable, Sequence
from datetime import UTC, date, datetime
from hashlib import sha256
from pathlib import Path
from typing import Protocol, TypeVar

import yaml
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import JSON
from sqlmodel import Field, Session, select

from nahbei.core.settings import SERVER_DIRECTORY
from nahbei.core.tables import TableModel

logger = logging.getLogger(__name__)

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
    """A row as it was last loaded, which tells an editor's changes from those of a release."""

    table_name: str = Field(primary_key=True, max_length=64)
    row_key: str = Field(primary_key=True, max_length=255)
    column_hashes: dict[str, str] | None = Field(default=None, sa_type=JSON(none_as_null=True))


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
    """Write what is new in `rows` since the last load, and return the count of written rows.

    `key_fields` identify a row. What an editor has changed or deleted is replaced only with
    `overwrite`. An existing row keeps its `id`.
    """
    if not rows:
        return 0

    def get_key(row: Row) -> str:
        return "/".join(str(getattr(row, name)) for name in key_fields)

    model = type(rows[0])
    table_name = str(model.__tablename__)
    stored_rows = {get_key(row): row for row in session.exec(select(model))}
    records = session.exec(
        select(LoadedContentKey).where(LoadedContentKey.table_name == table_name)
    )
    records_by_key = {record.row_key: record for record in records}
    seen_keys = set()
    written_count = 0
    for row in rows:
        key = get_key(row)
        if key in seen_keys:
            raise ContentError(f"Two {model.__name__} rows have the key {key}")
        seen_keys.add(key)
        record = records_by_key.get(key) or LoadedContentKey(table_name=table_name, row_key=key)
        if key in stored_rows:
            written_count += _update_row(stored_rows[key], row, record, overwrite=overwrite)
        elif overwrite or key not in records_by_key:
            session.add(row)
            written_count += 1
        record.column_hashes = hash_columns(row)
        session.add(record)
    session.flush()
    return written_count


def hash_columns(row: TableModel) -> dict[str, str]:
    def hash_value(value: object) -> str:
        if isinstance(value, datetime):
            value = value.astimezone(UTC)
        return sha256(json.dumps(value, sort_keys=True, default=str).encode()).hexdigest()

    values = row.model_dump(exclude={"id"}, warnings=False)
    return {name: hash_value(value) for name, value in values.items()}


def _update_row(stored_row: Row, row: Row, record: LoadedContentKey, *, overwrite: bool) -> bool:
    """Copy the columns that only the release has changed, and return whether there were any."""
    stored_hashes, loaded_hashes = hash_columns(stored_row), record.column_hashes
    is_updated = False
    for name, file_hash in hash_columns(row).items():
        stored_hash = stored_hashes[name]
        if file_hash == stored_hash:
            continue
        # A row that was never loaded is an editor's. A column that was never loaded is new.
        loaded_hash = None if loaded_hashes is None else loaded_hashes.get(name, stored_hash)
        if overwrite or stored_hash == loaded_hash:
            setattr(stored_row, name, getattr(row, name))
            is_updated = True
        elif file_hash != loaded_hash:
            logger.warning(
                "%s '%s': kept the stored %s, although the content file has another",
                record.table_name,
                record.row_key,
                name,
            )
    return is_updated
