"""Reads rows for a response as dictionaries, which costs a fraction of loading ORM objects.

A busy route also builds its statement once, with `bindparam`: building takes longer than running.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import Executable
from sqlmodel import Session

from nahbei.core.schemas import ApiModel
from nahbei.core.tables import TableModel

RowFields = dict[str, Any]


def list_schema_columns(model: type[TableModel], schema: type[ApiModel]) -> list[Any]:
    """Return the columns of `model` for which `schema` has a field."""
    return [getattr(model, name) for name in model.model_fields if name in schema.model_fields]


def fetch_rows(
    session: Session, statement: Executable, parameters: Mapping[str, Any]
) -> list[RowFields]:
    """Run `statement` without flushing `session`."""
    result = session.connection().execute(statement, parameters)
    names = tuple(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]
