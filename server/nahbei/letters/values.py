"""A letter's answers, keyed by field name, and the conditions that refer to them."""

from collections.abc import Mapping
from datetime import date

# Dates are ISO strings and amounts are cents. `None` is an optional field that was left empty.
LetterScalar = bool | int | float | str | None
LetterItem = dict[str, LetterScalar]
LetterValue = LetterScalar | list[str] | list[LetterItem]
LetterValues = dict[str, LetterValue]

# Maps the name of a field or fact to the values that satisfy the condition.
Condition = dict[str, list[bool | str]]


def is_satisfied(condition: Condition, values: Mapping[str, LetterValue]) -> bool:
    """Return whether every name in `condition` has one of its listed values."""
    return all(values.get(name) in accepted for name, accepted in condition.items())


def is_contradicted(condition: Condition, values: Mapping[str, LetterValue]) -> bool:
    """Return whether a known value fails `condition`. An unknown value contradicts nothing."""
    return any(values.get(name) not in (None, *accepted) for name, accepted in condition.items())


def get_items(value: LetterValue) -> list[LetterItem]:
    """Return the items of a list field's value; any other value has none."""
    return [item for item in value if isinstance(item, dict)] if isinstance(value, list) else []


def parse_optional_date(value: LetterValue) -> date | None:
    return date.fromisoformat(str(value)) if value else None
