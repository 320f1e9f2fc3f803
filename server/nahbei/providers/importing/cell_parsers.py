"""Parsers from the non-empty text of a cell to its value. Each raises ValueError with the cause."""

import re
from collections.abc import Callable, Mapping
from datetime import date
from typing import TypeVar

import phonenumbers

from nahbei.accounts.schemas import normalize_email
from nahbei.providers.importing.spreadsheet import normalize_label
from nahbei.providers.models import MAX_EXTERNAL_ID_LENGTH, MAX_NAME_LENGTH, MAX_TEXT_LENGTH

Value = TypeVar("Value")

MAX_PRICE_CENTS = 10_000_000
# German notation with optional thousands points, or English notation with a decimal point.
GERMAN_AMOUNT_PATTERN = re.compile(r"([0-9]+|[1-9][0-9]{0,2}(?:\.[0-9]{3})+)(?:,([0-9]{1,2}))?")
ENGLISH_AMOUNT_PATTERN = re.compile(r"([0-9]+|[1-9][0-9]{0,2}(?:,[0-9]{3})+)\.([0-9]{1,2})")
GERMAN_DATE_PATTERN = re.compile(r"([0-9]{1,2})\. ?([0-9]{1,2})\. ?(?:20)?([0-9]{2})")
CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x09\x0b-\x1f\x7f-\x9f]")
TIME_SUFFIX_PATTERN = re.compile(r"[ T][0-9]{1,2}:[0-9:]+$")


def validate_text(text: str, max_length: int) -> str:
    if CONTROL_CHARACTER_PATTERN.search(text):
        raise ValueError("holds an invisible control character")
    if len(text) > max_length:
        raise ValueError(f"has {len(text)} characters, but at most {max_length} are allowed")
    return text


def parse_line(text: str) -> str:
    return validate_text(" ".join(text.split()), MAX_NAME_LENGTH)


def parse_paragraphs(text: str) -> str:
    lines = [" ".join(line.split()) for line in text.splitlines()]
    return validate_text("\n".join(lines), MAX_TEXT_LENGTH)


def normalize_external_id(text: str) -> str:
    """Ignore case, and the leading zeros that Excel drops from a number."""
    return str(int(text)) if text.isdecimal() else " ".join(text.split()).upper()


def parse_external_id(text: str) -> str:
    return validate_text(normalize_external_id(text), MAX_EXTERNAL_ID_LENGTH)


def parse_postcode(text: str) -> str:
    if not re.fullmatch(r"[0-9]{4,5}", text):
        raise ValueError("is no postcode of five digits")
    return text.zfill(5)


def parse_phone(text: str) -> str:
    try:
        number = phonenumbers.parse(text, "DE")
    except phonenumbers.NumberParseException:
        number = None
    # phonenumbers would read the digits of Excel's "4,9341E+11" as a number.
    has_letters = any(character.isalpha() for character in text)
    if not number or has_letters or not phonenumbers.is_valid_number_for_region(number, "DE"):
        raise ValueError("is no German phone number with area code, such as 0341 1234567")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def parse_email(text: str) -> str:
    try:
        return normalize_email(text)
    except ValueError:
        raise ValueError("is no e-mail address") from None


def parse_cents(text: str) -> int:
    amount = re.sub(r"\s|€|EURO?|,-+", "", text.upper())
    match = GERMAN_AMOUNT_PATTERN.fullmatch(amount) or ENGLISH_AMOUNT_PATTERN.fullmatch(amount)
    if not match:
        raise ValueError("is no amount in euros with at most two decimals, such as 97,50")
    cents = int(re.sub(r"[.,]", "", match[1]) + (match[2] or "").ljust(2, "0"))
    if cents > MAX_PRICE_CENTS:
        raise ValueError(f"is above the limit of {MAX_PRICE_CENTS // 100} euros")
    return cents


def parse_date(text: str) -> date:
    day_text = TIME_SUFFIX_PATTERN.sub("", text)
    try:
        if match := GERMAN_DATE_PATTERN.fullmatch(day_text):
            return date(2000 + int(match[3]), int(match[2]), int(match[1]))
        return date.fromisoformat(day_text)
    except ValueError:
        raise ValueError("is no date such as 01.03.2027") from None


def create_degrees_parser(minimum: float, maximum: float) -> Callable[[str], float]:
    def parse_degrees(text: str) -> float:
        is_number = re.fullmatch(r"[0-9]+([.,][0-9]+)?", text)
        if not is_number or not minimum <= (degrees := float(text.replace(",", "."))) <= maximum:
            raise ValueError(f"is no number between {minimum} and {maximum}")
        return degrees

    return parse_degrees


def create_choice_parser(
    labels: Mapping[str, Value], *, synonyms: Mapping[str, Value] | None = None
) -> Callable[[str], Value]:
    """Accept the keys of `labels` and `synonyms`, and each value's own code, in any case."""
    codes = {str(value): value for value in labels.values()}
    accepted = {**codes, **(synonyms or {}), **labels}
    values = {normalize_label(label): value for label, value in accepted.items()}

    def parse_choice(text: str) -> Value:
        if normalize_label(text) not in values:
            raise ValueError(f"is none of: {', '.join(labels)}")
        return values[normalize_label(text)]

    return parse_choice


def create_list_parser(parse_item: Callable[[str], Value]) -> Callable[[str], list[Value]]:
    def parse_list(text: str) -> list[Value]:
        values = []
        for item in filter(None, map(str.strip, re.split(r"[,;\n]", text))):
            try:
                values.append(parse_item(item))
            except ValueError as error:
                raise ValueError(f"holds {item!r}, which {error}") from None
        return list(dict.fromkeys(values))

    return parse_list
