"""Locks and updates a payment together with its copy on the booking."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, delete, select

from nahbei.bookings.errors import PaymentNotConfiguredError
from nahbei.bookings.models import Booking, Payment, PaymentStatus
from nahbei.bookings.notifications import publish_booking_change
from nahbei.core.adapters import AppContext
from nahbei.core.clock import BERLIN, get_berlin_date
from nahbei.core.payment_gateway import PaymentGateway
from nahbei.legal_parameters.service import get_legal_parameters


def get_payment_gateway(context: AppContext) -> PaymentGateway:
    if context.adapters.payment_gateway is None:
        raise PaymentNotConfiguredError
    return context.adapters.payment_gateway


def lock_payment(session: Session, *, payment_id: UUID) -> tuple[Payment, Booking | None]:
    """Lock the booking, unless it is deleted, and then the payment."""
    booking_id = session.exec(select(Payment.booking_id).where(Payment.id == payment_id)).one()
    booking = (
        session.get(Booking, booking_id, with_for_update=True, populate_existing=True)
        if booking_id
        else None
    )
    payment = session.get_one(Payment, payment_id, with_for_update=True, populate_existing=True)
    return payment, booking


def set_payment_status(
    session: Session,
    *,
    payment: Payment,
    booking: Booking | None,
    status: PaymentStatus,
    now: datetime,
) -> None:
    payment.status = status
    payment.updated_at = now
    # A surplus charge must not overwrite the status of the charge that paid the booking.
    if booking is not None and booking.payment_ref in (None, payment.reference):
        booking.payment_status = status
        booking.refunded_at = now if status == PaymentStatus.REFUNDED else None
        publish_booking_change(session, booking=booking, now=now)


def delete_expired_payments(session: Session, context: AppContext) -> None:
    """Delete the payments of deleted bookings once their retention period has ended."""
    today = get_berlin_date(context.adapters.clock.get_now())
    years = get_legal_parameters(session).get_value("payment_record_retention_years", on=today)
    cutoff = datetime(today.year - years, 1, 1, tzinfo=BERLIN)
    session.exec(
        delete(Payment).where(col(Payment.booking_id).is_(None), col(Payment.updated_at) < cutoff)
    )
