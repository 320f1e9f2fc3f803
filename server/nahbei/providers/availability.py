"""What a provider's last report on free places means on a given day."""

from datetime import date, timedelta

from sqlalchemy import ColumnElement, and_, or_
from sqlmodel import col

from nahbei.providers.models import Availability, Provider

# An older report is treated as no report.
MAX_REPORT_AGE = timedelta(days=90)


def get_current_availability(
    reported: Availability, *, available_from: date | None, reported_on: date | None, today: date
) -> Availability:
    if reported_on is None or reported_on < today - MAX_REPORT_AGE:
        return Availability.UNKNOWN
    if reported == Availability.AVAILABLE_LATER and available_from and available_from <= today:
        return Availability.AVAILABLE
    return reported


def build_available_condition(today: date) -> ColumnElement[bool]:
    """Return the SQL condition under which `get_current_availability` is AVAILABLE."""
    availability = col(Provider.availability)
    return and_(
        col(Provider.availability_reported_on) >= today - MAX_REPORT_AGE,
        or_(
            availability == Availability.AVAILABLE,
            and_(
                availability == Availability.AVAILABLE_LATER, col(Provider.available_from) <= today
            ),
        ),
    )
