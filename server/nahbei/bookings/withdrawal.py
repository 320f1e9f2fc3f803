"""The consumer's declaration of withdrawal from a paid booking (§ 356a BGB)."""

from datetime import date, datetime, timedelta

from sqlmodel import Session

from nahbei.accounts.models import User
from nahbei.applications.working_days import roll_to_working_day
from nahbei.bookings import notifications
from nahbei.bookings.errors import WithdrawalUnavailableError
from nahbei.bookings.models import Booking, BookingEvent, BookingState, PaymentStatus
from nahbei.bookings.refunds import refund_booking
from nahbei.bookings.rules import is_cancellable, is_withdrawable
from nahbei.bookings.transitions import apply_event, cancel_booking
from nahbei.core.clock import get_berlin_date
from nahbei.core.formatting import format_instant
from nahbei.core.mail import enqueue_mail
from nahbei.core.schemas import Language
from nahbei.core.settings import Operator
from nahbei.legal_parameters.service import get_legal_parameters


def get_withdrawal_days(session: Session, *, on: date) -> int:
    return get_legal_parameters(session).get_value("withdrawal_days", on=on)


def get_withdrawal_deadline(session: Session, *, paid_on: date) -> date:
    # In the user's favour, a period that ends on a day off runs to the next working day.
    return roll_to_working_day(paid_on + timedelta(days=get_withdrawal_days(session, on=paid_on)))


def declare_withdrawal(
    session: Session, *, booking: Booking, operator: Operator, now: datetime
) -> None:
    """Record the declaration once, confirm it to the user, and mail it to `operator`.

    A booking that the user could cancel is cancelled and refunded. Any other keeps its state,
    because the organisation must decide what is owed for a service that has begun.
    """
    if booking.withdrawn_at is not None:
        return
    if not is_withdrawable(booking, today=get_berlin_date(now)):
        raise WithdrawalUnavailableError(booking.id)
    booking.withdrawn_at = now
    if is_cancellable(booking, now=now):
        cancel_booking(session, booking=booking, now=now)
    else:
        notifications.publish_booking_change(session, booking=booking, now=now)
    if booking.state == BookingState.CONFIRMED:
        notice = notifications.ProviderNotice.WITHDRAWN
        notifications.notify_provider(session, booking=booking, notice=notice, now=now)

    user = session.get_one(User, booking.user_id)
    values = {
        **notifications.build_mail_values(booking),
        "declared_at": format_instant(now),
        "booking_id": booking.id,
        "payment_ref": booking.payment_ref,
        "user_email": user.email,
    }
    for to, template, language in [
        (user.email, "bookings/withdrawal_receipt", user.language),
        (operator.email, "bookings/withdrawal_declaration", Language.GERMAN),
    ]:
        enqueue_mail(session, to=to, template=template, language=language, values=values, now=now)


def is_withdrawal_pending(booking: Booking) -> bool:
    return booking.withdrawn_at is not None and booking.payment_status == PaymentStatus.PAID


def settle_withdrawal(session: Session, *, booking: Booking, now: datetime) -> None:
    """Queue the full refund of `booking`. A confirmed booking is cancelled too."""
    if booking.state == BookingState.CONFIRMED:
        apply_event(session, booking=booking, event=BookingEvent.USER_CANCELLED, now=now)
    else:
        refund_booking(session, booking=booking, now=now)
