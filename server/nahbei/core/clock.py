"""The source of the current time. No other module reads the system clock."""

from datetime import UTC, date, datetime
from typing import Protocol
from zoneinfo import ZoneInfo

BERLIN = ZoneInfo("Europe/Berlin")


class Clock(Protocol):
    def get_now(self) -> datetime:
        """Return the current instant in UTC."""


class SystemClock:
    def get_now(self) -> datetime:
        return datetime.now(UTC)


def get_berlin_date(instant: datetime) -> date:
    """Return the calendar date of `instant` in Europe/Berlin, which legal dates refer to."""
    return instant.astimezone(BERLIN).date()
