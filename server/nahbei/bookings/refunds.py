"""Refunds run as jobs, so a failed one is retried and shows as pending until it succeeds."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from nahbei.bookings.models import Booking, Payment, PaymentStatus
from nahbei.bookings.notifications import REFUNDED_TITLE, notify_user
from nahbei.bookings.payment_records import get_payment_gateway, lock_payment, set_payment_status
from nahbei.core.adapters import AppContext
from nahbei.core.jobs import JobPayload, enqueue_job

REFUND_PAYMENT_JOB = "refund_payment"


def refund_booking(session: Session, *, booking: Booking, now: datetime) -> None:
    """Queue a refund if `booking` is paid."""
    payment = session.exec(
        select(Payment).where(
            Payment.booking_id == booking.id, Payment.status == PaymentStatus.PAID
        )
    ).first()
    if payment is not None:
        enqueue_refund(session, payment=payment, booking=booking, now=now)


def enqueue_refund(
    session: Session, *, payment: Payment, booking: Booking | None, now: datetime
) -> None:
    status = PaymentStatus.REFUND_PENDING
    set_payment_status(session, payment=payment, booking=booking, status=status, now=now)
    enqueue_job(session, kind=REFUND_PAYMENT_JOB, payload={"payment_id": str(payment.id)}, now=now)


def refund_payment(session: Session, context: AppContext, payload: JobPayload) -> None:
    payment, booking = lock_payment(session, payment_id=UUID(payload["payment_id"]))
    if payment.status != PaymentStatus.REFUND_PENDING or payment.reference is None:
        return
    get_payment_gateway(context).refund_charge(reference=payment.reference)
    now = context.adapters.clock.get_now()
    status = PaymentStatus.REFUNDED
    set_payment_status(session, payment=payment, booking=booking, status=status, now=now)
    if booking is not None:
        notify_user(session, booking=booking, title=REFUNDED_TITLE, now=now)
