"""Checks all answers of a letter against its type."""

from collections.abc import Mapping, Sequence
from datetime import date

from nahbei.core.errors import InvalidInputError
from nahbei.letters.definition import LetterTypeDefinition
from nahbei.letters.field_validation import FieldError, validate_scalar
from nahbei.letters.fields import LetterField, LetterFieldKind, LetterItemField
from nahbei.letters.rendering import get_selected_options
from nahbei.letters.values import (
    LetterItem,
    LetterScalar,
    LetterValue,
    LetterValues,
    get_items,
    is_satisfied,
)


def validate_answers(
    definition: LetterTypeDefinition, answers: LetterValues, *, facts: LetterValues, today: date
) -> LetterValues:
    """Return the normalized answers to the fields that are asked, and drop all others.

    Raises InvalidInputError with a code for each refused field, such as `receipts.0.provider`.
    """
    values: LetterValues = {}
    errors: dict[str, str] = {}
    for step in definition.steps:
        for field in step.fields:
            scope = {**facts, **values}
            if not (is_satisfied(step.when, scope) and is_satisfied(field.when, scope)):
                continue
            try:
                values[field.name] = _validate_field(
                    field, answers.get(field.name), scope=scope, today=today, errors=errors
                )
            except FieldError as error:
                errors[field.name] = error.code
    if errors:
        raise InvalidInputError(errors)
    return values


def has_health_details(definition: LetterTypeDefinition, values: LetterValues) -> bool:
    return any(
        (field.is_health_data and bool(values.get(field.name)))
        or any(
            option.is_health_data for option in get_selected_options(field, values.get(field.name))
        )
        for field in definition.get_fields()
    )


def _validate_field(
    field: LetterField,
    value: LetterValue,
    *,
    scope: Mapping[str, LetterValue],
    today: date,
    errors: dict[str, str],
) -> LetterValue:
    """Raise FieldError for the field itself, and add the errors of its items to `errors`."""
    if field.kind not in (LetterFieldKind.LIST, LetterFieldKind.MULTIPLE_CHOICE):
        return _validate_optional_scalar(field, value, scope=scope, today=today)

    entries = [] if value is None else value
    if not isinstance(entries, list):
        raise FieldError("invalid")
    if not entries and not field.is_optional:
        raise FieldError("required")
    if len(entries) > field.max_length:
        raise FieldError("too_long")

    accepted: list[str] | list[LetterItem]
    if field.kind is LetterFieldKind.MULTIPLE_CHOICE:
        accepted = [option.value for option in get_selected_options(field, entries)]
    else:
        accepted = [
            _validate_item(
                field.fields, item, path=f"{field.name}.{index}", today=today, errors=errors
            )
            for index, item in enumerate(get_items(entries))
        ]
    if len(accepted) != len(entries):
        raise FieldError("invalid")
    return accepted


def _validate_item(
    fields: Sequence[LetterItemField],
    item: LetterItem,
    *,
    path: str,
    today: date,
    errors: dict[str, str],
) -> LetterItem:
    values: LetterItem = {}
    for field in fields:
        try:
            values[field.name] = _validate_optional_scalar(
                field, item.get(field.name), scope=values, today=today
            )
        except FieldError as error:
            errors[f"{path}.{field.name}"] = error.code
    return values


def _validate_optional_scalar(
    field: LetterItemField, value: LetterValue, *, scope: Mapping[str, LetterValue], today: date
) -> LetterScalar:
    if value not in (None, ""):
        return validate_scalar(field, value, scope=scope, today=today)
    if not field.is_optional:
        raise FieldError("required")
    return None
