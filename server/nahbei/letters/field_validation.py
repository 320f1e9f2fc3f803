"""Checks one canonical value against its field. The app has already parsed what was typed."""

import re
import unicodedata
from collections.abc import Callable, Mapping
from datetime import date
from uuid import UUID

import phonenumbers
from stdnum import iban

from nahbei.letters.fields import LetterFieldKind, LetterItemField
from nahbei.letters.values import LetterScalar, LetterValue
from nahbei.pdf.fonts import find_unprintable_character
from nahbei.profiles.service import EARLIEST_DATE

# The bullets of pasted lists, which the font lacks, and the invisible variation selectors.
CHARACTER_SUBSTITUTES = str.maketrans("●▪◦\uf0b7", "••••", "\ufe0e\ufe0f")


class FieldError(Exception):
    def __init__(self, code: str) -> None:
        super().__init__(code)
        self.code = code


def validate_scalar(
    field: LetterItemField, value: LetterValue, *, scope: Mapping[str, LetterValue], today: date
) -> LetterScalar:
    """Return the normalized `value` or raise FieldError. `scope` holds the earlier answers."""
    if field.kind is LetterFieldKind.YES_NO:
        _require(isinstance(value, bool), "invalid")
        return bool(value)
    if field.kind in (LetterFieldKind.EURO, LetterFieldKind.NUMBER, LetterFieldKind.DECIMAL):
        return _validate_number(field, value)
    if not isinstance(value, str):
        raise FieldError("invalid")
    _require(len(value) <= field.max_length, "too_long")
    if field.kind is LetterFieldKind.CHOICE:
        _require(any(option.value == value for option in field.options), "invalid")
        return value
    if field.kind is LetterFieldKind.DATE:
        return _validate_date(field, value, scope=scope, today=today)
    if field.kind in FORMAT_CHECKS:
        is_valid, error_code = FORMAT_CHECKS[field.kind]
        _require(is_valid(value), error_code)
        return value
    return _validate_text(field, value)


def _require(condition: bool, error_code: str) -> None:
    if not condition:
        raise FieldError(error_code)


def _validate_number(field: LetterItemField, value: LetterValue) -> int | float:
    if isinstance(value, bool) or not isinstance(value, int | float):
        raise FieldError("invalid")
    _require(isinstance(value, int) or field.kind is LetterFieldKind.DECIMAL, "invalid")
    _require(value >= field.minimum, "too_small")
    _require(value <= field.maximum, "too_large")
    return value


def _validate_date(
    field: LetterItemField, value: str, *, scope: Mapping[str, LetterValue], today: date
) -> str:
    try:
        day = date.fromisoformat(value)
    except ValueError:
        raise FieldError("invalid_date") from None
    _require(day >= EARLIEST_DATE, "date_too_early")
    _require(field.date_range == "any" or day <= today, "date_in_future")
    iso_date = day.isoformat()
    if field.not_before and (earliest := scope.get(field.not_before)):
        _require(iso_date >= str(earliest), f"date_before_{field.not_before}")
    if field.not_after and (latest := scope.get(field.not_after)):
        _require(iso_date <= str(latest), f"date_after_{field.not_after}")
    return iso_date


def _validate_text(field: LetterItemField, value: str) -> str:
    # Pasted text carries invisible formatting characters, such as soft hyphens and direction marks.
    visible_text = "".join(char for char in value if unicodedata.category(char) != "Cf")
    lines = unicodedata.normalize("NFC", visible_text.translate(CHARACTER_SUBSTITUTES)).splitlines()
    separator = "\n" if field.kind is LetterFieldKind.LONG_TEXT else " "
    text = separator.join(" ".join(line.split()) for line in lines).strip()
    if character := find_unprintable_character(text):
        raise FieldError(f"unprintable_character:{ord(character):X}")
    _require(bool(text) or field.is_optional, "required")
    return text


def _is_insurance_number(value: str) -> bool:
    """§ 290 SGB V: the letter becomes two digits, weighted with the next eight by 1, 2, 1, 2, …"""
    if not re.fullmatch("[A-Z][0-9]{9}", value):
        return False
    digits = f"{ord(value[0]) - ord('A') + 1:02}{value[1:9]}"
    products = (int(digit) * (1 + index % 2) for index, digit in enumerate(digits))
    return sum(sum(divmod(product, 10)) for product in products) % 10 == int(value[9])


def _is_german_phone(value: str) -> bool:
    is_e164 = re.fullmatch(r"\+49[0-9]{5,15}", value) is not None
    return is_e164 and phonenumbers.is_possible_number_string(value, "DE")


def _is_uuid(value: str) -> bool:
    try:
        UUID(value)
    except ValueError:
        return False
    return True


FORMAT_CHECKS: dict[LetterFieldKind, tuple[Callable[[str], bool], str]] = {
    LetterFieldKind.POSTCODE: (
        lambda value: bool(re.fullmatch("[0-9]{5}", value)),
        "invalid_postcode",
    ),
    LetterFieldKind.PHONE: (_is_german_phone, "invalid_phone"),
    LetterFieldKind.INSURANCE_NUMBER: (_is_insurance_number, "invalid_insurance_number"),
    LetterFieldKind.IBAN: (iban.is_valid, "invalid_iban"),
    LetterFieldKind.REFERENCE: (_is_uuid, "invalid"),
}
