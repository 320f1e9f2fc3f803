"""The Jinja filters with which templates print canonical values in German."""

from collections.abc import Callable
from datetime import date

import phonenumbers
from stdnum import iban

NO_BREAK_SPACE = "\u00a0"


def format_date(iso_date: str) -> str:
    return f"{date.fromisoformat(iso_date):%d.%m.%Y}"


def format_quarter(iso_date: str) -> str:
    day = date.fromisoformat(iso_date)
    return f"{(day.month + 2) // 3}. Quartal {day.year}"


def format_euro(cents: int) -> str:
    euros = f"{cents // 100:,}".replace(",", ".")
    return f"{euros},{cents % 100:02}{NO_BREAK_SPACE}€"


def format_decimal(number: float) -> str:
    return f"{number:g}".replace(".", ",")


def format_count(number: float, singular: str, plural: str) -> str:
    return f"{format_decimal(number)} {singular if number == 1 else plural}"


def format_iban(value: str) -> str:
    return iban.format(value, separator=NO_BREAK_SPACE)


def format_phone(e164_number: str | None) -> str:
    if not e164_number:
        return ""
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)


FILTERS: dict[str, Callable[..., str]] = {
    "date": format_date,
    "quarter": format_quarter,
    "euro": format_euro,
    "decimal": format_decimal,
    "count": format_count,
    "iban": format_iban,
    "phone": format_phone,
}
