"""The Jinja filters with which templates print canonical values in German."""

from collections.abc import Callable
from datetime import date

from stdnum import iban

from nahbei.core.formatting import NO_BREAK_SPACE, format_date, format_euro, format_phone


def format_iso_date(iso_date: str) -> str:
    return format_date(date.fromisoformat(iso_date))


def format_quarter(iso_date: str) -> str:
    day = date.fromisoformat(iso_date)
    return f"{(day.month + 2) // 3}. Quartal {day.year}"


def format_decimal(number: float) -> str:
    return f"{number:g}".replace(".", ",")


def format_count(number: float, singular: str, plural: str) -> str:
    return f"{format_decimal(number)} {singular if number == 1 else plural}"


def format_iban(value: str) -> str:
    return iban.format(value, separator=NO_BREAK_SPACE)


FILTERS: dict[str, Callable[..., str]] = {
    "date": format_iso_date,
    "quarter": format_quarter,
    "euro": format_euro,
    "decimal": format_decimal,
    "count": format_count,
    "iban": format_iban,
    "phone": format_phone,
}
