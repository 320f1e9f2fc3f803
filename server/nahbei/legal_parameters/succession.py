"""Checks of two consecutive rows with the same code."""

from datetime import date
from typing import Protocol

# A slipped digit changes a figure tenfold. No reform has changed one by more than this factor.
MAX_PLAUSIBLE_CHANGE_FACTOR = 4


class DatedRow(Protocol):
    valid_from: date
    valid_to: date | None


def list_validity_problems(earlier: DatedRow, later: DatedRow) -> list[str]:
    if earlier.valid_to is None or earlier.valid_to > later.valid_from:
        return [f"overlaps the row from {earlier.valid_from}"]
    if earlier.valid_to < later.valid_from:
        return [f"leaves a gap after the row that ends on {earlier.valid_to}"]
    return []


def is_plausible_change(earlier_value: int, later_value: int) -> bool:
    smaller, larger = sorted((earlier_value, later_value))
    return larger <= smaller * MAX_PLAUSIBLE_CHANGE_FACTOR
