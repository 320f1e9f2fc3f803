"""Loads bookings: as plain rows for responses, and as locked objects for changes."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, bindparam, or_, select
from sqlalchemy.orm import aliased
from sqlmodel import Session, col

from nahbei.bookings.models import OPEN_STATES, Booking, BookingState
from nahbei.bookings.rules import get_booking_number, get_cancellation_deadline
from nahbei.bookings.schemas import BookingGroup, BookingPage, BookingPublic, BookingQuery
from nahbei.core.errors import NotFoundError
from nahbei.core.pagination import split_page
from nahbei.core.rows import RowFields, fetch_rows, list_schema_columns
from nahbei.providers.models import Provider

STATES_BY_GROUP = {
    BookingGroup.OPEN: OPEN_STATES,
    BookingGroup.CLOSED: tuple(state for state in BookingState if state not in OPEN_STATES),
}
NEWEST_FIRST = (col(Booking.created_at).desc(), col(Booking.id).desc())

_SELECT_USER_BOOKINGS: Select[Any] = (
    select(
        *list_schema_columns(Booking, BookingPublic),
        col(Provider.name).label("provider_name"),
        col(Provider.phone).label("provider_phone"),
    )
    .join(Provider, col(Provider.id) == Booking.provider_id)
    .where(col(Booking.user_id) == bindparam("user_id"))
)


def lock_booking(session: Session, *, booking_id: UUID, **owner_ids: UUID) -> Booking:
    """Reload and lock the booking. It must match `owner_ids`: `user_id` or `provider_id`."""
    booking = session.scalar(
        select(Booking)
        .filter_by(id=booking_id, **owner_ids)
        .with_for_update()
        .execution_options(populate_existing=True)
    )
    if booking is None:
        raise NotFoundError("booking", booking_id)
    return booking


def get_public_booking(session: Session, *, user_id: UUID, booking_id: UUID) -> BookingPublic:
    session.flush()
    statement = _SELECT_USER_BOOKINGS.where(col(Booking.id) == booking_id)
    rows = _fetch_public_fields(session, statement, {"user_id": user_id})
    if not rows:
        raise NotFoundError("booking", booking_id)
    return BookingPublic.model_validate(rows[0])


def list_public_bookings(session: Session, *, user_id: UUID, query: BookingQuery) -> BookingPage:
    statement = _build_page_statement(query.group, has_cursor=query.cursor is not None)
    parameters = {"user_id": user_id, "cursor": query.cursor, "row_limit": query.limit + 1}
    rows = _fetch_public_fields(session, statement, parameters)
    items, next_cursor = split_page(rows, page_size=query.limit, get_cursor=lambda row: row["id"])
    return BookingPage.model_validate({"items": items, "next_cursor": next_cursor})


def build_cursor_condition(cursor: UUID | ColumnElement[Any]) -> ColumnElement[bool]:
    """Return the condition for the bookings that follow the id `cursor` in `NEWEST_FIRST`."""
    previous = aliased(Booking)
    created_at = (
        select(col(previous.created_at)).where(col(previous.id) == cursor).scalar_subquery()
    )
    return and_(
        col(Booking.created_at) <= created_at,
        or_(col(Booking.created_at) < created_at, col(Booking.id) < cursor),
    )


# Cached, because building a statement with this many columns takes longer than running it.
@cache
def _build_page_statement(group: BookingGroup | None, *, has_cursor: bool) -> Select[Any]:
    statement = _SELECT_USER_BOOKINGS.order_by(*NEWEST_FIRST).limit(bindparam("row_limit"))
    if group is not None:
        statement = statement.where(col(Booking.state).in_(STATES_BY_GROUP[group]))
    if has_cursor:
        statement = statement.where(build_cursor_condition(bindparam("cursor")))
    return statement


def _fetch_public_fields(
    session: Session, statement: Select[Any], parameters: dict[str, Any]
) -> list[RowFields]:
    rows = fetch_rows(session, statement, parameters)
    for row in rows:
        row["number"] = get_booking_number(row["id"])
        row["cancellable_until"] = get_cancellation_deadline(row["confirmed_slot"])
    return rows
