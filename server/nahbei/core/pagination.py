"""Keyset pages. A query selects one row more than the page holds, to learn whether more follow."""

from collections.abc import Callable, Sequence
from typing import TypeVar

Row = TypeVar("Row")
Cursor = TypeVar("Cursor")


def split_page(
    rows: Sequence[Row], *, page_size: int, get_cursor: Callable[[Row], Cursor]
) -> tuple[list[Row], Cursor | None]:
    """Return the first `page_size` of `rows`, and the last one's cursor if more rows follow."""
    items = list(rows[:page_size])
    return items, get_cursor(items[-1]) if len(rows) > page_size else None
