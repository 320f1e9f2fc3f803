"""Working-day arithmetic for legal periods."""

from datetime import date, timedelta
from functools import cache

import holidays

SATURDAY = 5


@cache
def get_nationwide_holidays(year: int) -> frozenset[date]:
    # State holidays can only move a deadline later, so omitting them gives the earliest safe date.
    return frozenset(holidays.country_holidays("DE", years=year))


def is_working_day(day: date) -> bool:
    return day.weekday() < SATURDAY and day not in get_nationwide_holidays(day.year)


def roll_to_working_day(day: date) -> date:
    """Return `day` if it is a working day, otherwise the next working day."""
    while not is_working_day(day):
        day += timedelta(days=1)
    return day


def add_working_days(start_on: date, working_day_count: int) -> date:
    """Return the last day of a period; `start_on` itself is not counted (§ 187(1) BGB)."""
    day = start_on
    for _ in range(working_day_count):
        day = roll_to_working_day(day + timedelta(days=1))
    return day
