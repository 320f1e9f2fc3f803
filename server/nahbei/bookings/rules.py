"""The booking state machine and its time limits, free of I/O."""

from datetime import date, datetime, time, timedelta
from typing import NamedTuple
from uuid import UUID

from nahbei.bookings.models import OPEN_STATES, Booking, BookingEvent, BookingState, PaymentStatus
from nahbei.core.clock import BERLIN, get_berlin_date

CANCELLATION_NOTICE = timedelta(hours=48)
CONTACT_RETENTION_AFTER_COMPLETION = timedelta(days=30)


class Transition(NamedTuple):
    sources: tuple[BookingState, ...]
    target: BookingState


TRANSITIONS = {
    BookingEvent.PROVIDER_CONFIRMED: Transition((BookingState.REQUESTED,), BookingState.CONFIRMED),
    BookingEvent.PROVIDER_QUOTED: Transition(
        (BookingState.REQUESTED,), BookingState.AWAITING_PAYMENT
    ),
    BookingEvent.PROVIDER_DECLINED: Transition((BookingState.REQUESTED,), BookingState.DECLINED),
    BookingEvent.PROVIDER_CANCELLED: Transition(
        (BookingState.AWAITING_PAYMENT, BookingState.CONFIRMED), BookingState.CANCELLED
    ),
    BookingEvent.USER_CANCELLED: Transition(OPEN_STATES, BookingState.CANCELLED),
    BookingEvent.CHARGE_SUCCEEDED: Transition(
        (BookingState.AWAITING_PAYMENT,), BookingState.CONFIRMED
    ),
    BookingEvent.REQUEST_EXPIRED: Transition((BookingState.REQUESTED,), BookingState.DECLINED),
    BookingEvent.PAYMENT_EXPIRED: Transition(
        (BookingState.AWAITING_PAYMENT,), BookingState.CANCELLED
    ),
    BookingEvent.SLOT_DATE_ENDED: Transition((BookingState.CONFIRMED,), BookingState.COMPLETED),
}

EXPIRY_EVENTS = {
    BookingState.REQUESTED: BookingEvent.REQUEST_EXPIRED,
    BookingState.AWAITING_PAYMENT: BookingEvent.PAYMENT_EXPIRED,
    BookingState.CONFIRMED: BookingEvent.SLOT_DATE_ENDED,
}


def get_booking_number(booking_id: UUID) -> str:
    """Return the short form of `booking_id` that people quote on the phone."""
    return booking_id.hex[:8].upper()


def get_slots(booking: Booking) -> list[datetime]:
    return [datetime.fromisoformat(slot) for slot in booking.slots]


def get_expiry(booking: Booking) -> datetime | None:
    """Return when the event of `EXPIRY_EVENTS` is due, or None for a closed booking."""
    if booking.state not in OPEN_STATES:
        return None
    if booking.confirmed_slot is None:
        return max(get_slots(booking))
    if booking.state == BookingState.AWAITING_PAYMENT:
        return booking.confirmed_slot
    next_day = get_berlin_date(booking.confirmed_slot) + timedelta(days=1)
    return datetime.combine(next_day, time.min, BERLIN)


def get_cancellation_deadline(confirmed_slot: datetime | None) -> datetime | None:
    # `confirmed_slot` is in UTC, so this subtracts elapsed hours across a clock change.
    return confirmed_slot - CANCELLATION_NOTICE if confirmed_slot else None


def is_cancellable(booking: Booking, *, now: datetime) -> bool:
    deadline = get_cancellation_deadline(booking.confirmed_slot)
    if booking.state == BookingState.CONFIRMED and deadline is not None:
        return now <= deadline
    return booking.state in OPEN_STATES


def is_withdrawable(booking: Booking, *, today: date) -> bool:
    return (
        booking.payment_status == PaymentStatus.PAID
        and booking.withdrawable_until is not None
        and today <= booking.withdrawable_until
    )


def is_contact_visible(booking: Booking, *, now: datetime) -> bool:
    return booking.contact_hidden_at is None or now < booking.contact_hidden_at
