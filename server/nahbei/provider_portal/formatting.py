"""German dates for the templates. `strftime` would depend on the server's locale."""

from datetime import date, datetime

from nahbei.core.clock import BERLIN, get_berlin_date

WEEKDAYS = ("Montag", "Dienstag", "Mittwoch", "Donnerstag", "Freitag", "Samstag", "Sonntag")


def format_day(value: date | datetime) -> str:
    day = get_berlin_date(value) if isinstance(value, datetime) else value
    return f"{day:%d.%m.%Y}"


def format_slot(value: datetime | str) -> str:
    """Format an instant or its ISO text as "Montag, 18.01.2027, 10:00 Uhr"."""
    instant = datetime.fromisoformat(value) if isinstance(value, str) else value
    local = instant.astimezone(BERLIN)
    return f"{WEEKDAYS[local.weekday()]}, {local:%d.%m.%Y, %H:%M}\u00a0Uhr"
