"""The provider's lists. They select no contact data, which only a booking's own page shows."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Select, select
from sqlmodel import Session, col

from nahbei.bookings.models import OPEN_STATES, Booking
from nahbei.bookings.queries import NEWEST_FIRST, build_cursor_condition
from nahbei.core.pagination import split_page

ARCHIVE_PAGE_SIZE = 50
COLUMN_NAMES = ("id", "offer_title", "quantity", "unit", "slots", "confirmed_slot", "state")


def list_open_bookings(session: Session, *, provider_id: UUID) -> Sequence[Row[Any]]:
    """Return the open bookings, the one that expires next first."""
    statement = (
        _select_bookings(provider_id)
        .where(col(Booking.state).in_(OPEN_STATES))
        .order_by(col(Booking.expires_at), col(Booking.confirmed_slot))
    )
    return session.connection().execute(statement).all()


def list_closed_bookings(
    session: Session, *, provider_id: UUID, cursor: UUID | None
) -> tuple[Sequence[Row[Any]], UUID | None]:
    """Return one page, newest first, and the cursor of the next."""
    statement = (
        _select_bookings(provider_id)
        .where(col(Booking.state).not_in(OPEN_STATES))
        .order_by(*NEWEST_FIRST)
        .limit(ARCHIVE_PAGE_SIZE + 1)
    )
    if cursor is not None:
        statement = statement.where(build_cursor_condition(cursor))
    rows = session.connection().execute(statement).all()
    return split_page(rows, page_size=ARCHIVE_PAGE_SIZE, get_cursor=lambda row: row.id)


def _select_bookings(provider_id: UUID) -> Select[Any]:
    columns = [getattr(Booking, name) for name in COLUMN_NAMES]
    return select(*columns).where(col(Booking.provider_id) == provider_id)
