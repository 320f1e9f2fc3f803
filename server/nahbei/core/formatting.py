"""German notation for mails, pages and PDFs. `strftime` names would follow the server's locale."""

from datetime import date, datetime

import phonenumbers

from nahbei.core.clock import BERLIN, get_berlin_date

NO_BREAK_SPACE = "\u00a0"
WEEKDAYS = ("Montag", "Dienstag", "Mittwoch", "Donnerstag", "Freitag", "Samstag", "Sonntag")


def format_date(value: date | datetime) -> str:
    """Format a date, or an instant's date in Europe/Berlin, as "18.01.2027"."""
    day = get_berlin_date(value) if isinstance(value, datetime) else value
    return f"{day:%d.%m.%Y}"


def format_date_with_weekday(day: date) -> str:
    return f"{WEEKDAYS[day.weekday()]}, {format_date(day)}"


def format_time(instant: datetime) -> str:
    return f"{instant.astimezone(BERLIN):%H:%M}"


def format_instant(instant: datetime) -> str:
    return f"{format_date(instant)}, {format_time(instant)}"


def format_euro(cents: int) -> str:
    euros = f"{cents // 100:,}".replace(",", ".")
    return f"{euros},{cents % 100:02}{NO_BREAK_SPACE}€"


def format_phone(e164_number: str | None) -> str:
    if not e164_number:
        return ""
    number = phonenumbers.parse(e164_number)
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.NATIONAL)
