"""Charges a booking at most once, whatever the gateway or the network does.

`start_payment` is committed before the gateway is called, together with a job that asks the
gateway for the outcome. So a timeout or a crash leaves a pending payment that the job settles.
"""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session

from nahbei.bookings.errors import InvalidTransitionError
from nahbei.bookings.models import Booking, BookingEvent, BookingState, Payment, PaymentStatus
from nahbei.bookings.notifications import CHARGE_FAILED_TITLE, notify_user
from nahbei.bookings.payment_records import get_payment_gateway, lock_payment, set_payment_status
from nahbei.bookings.refunds import enqueue_refund
from nahbei.bookings.transitions import apply_event, require_transition
from nahbei.bookings.withdrawal import get_withdrawal_deadline
from nahbei.core.adapters import AppContext
from nahbei.core.clock import get_berlin_date
from nahbei.core.jobs import JobPayload, enqueue_job
from nahbei.core.payment_gateway import Charge, ChargeStatus

RECONCILE_PAYMENT_JOB = "reconcile_payment"
# Longer than a gateway call may take, so that a charge in flight is not taken for a lost one.
RECONCILIATION_DELAY = timedelta(seconds=30)


def start_payment(session: Session, *, booking: Booking, now: datetime) -> Payment | None:
    """Add a pending payment for the locked `booking`. Return None if one is pending already."""
    require_transition(booking, BookingEvent.CHARGE_SUCCEEDED)
    if booking.confirmed_slot is None or booking.confirmed_slot <= now:
        raise InvalidTransitionError(booking, "payment after its slot")
    if booking.payment_status == PaymentStatus.PENDING:
        return None
    payment = Payment(
        booking_id=booking.id,
        provider_id=booking.provider_id,
        amount_cents=booking.amount_cents,
        status=PaymentStatus.PENDING,
        created_at=now,
        updated_at=now,
    )
    session.add(payment)
    set_payment_status(session, payment=payment, booking=booking, status=payment.status, now=now)
    _enqueue_reconciliation(session, payment_id=payment.id, now=now)
    return payment


def record_charge(
    session: Session, *, payment_id: UUID, charge: Charge | None, now: datetime
) -> None:
    """Apply the gateway's answer. `charge` is None if the gateway never received the call."""
    payment, booking = lock_payment(session, payment_id=payment_id)
    if charge is None or charge.status == ChargeStatus.DECLINED:
        if payment.status == PaymentStatus.PENDING:
            status = PaymentStatus.FAILED
            set_payment_status(session, payment=payment, booking=booking, status=status, now=now)
    elif charge.status == ChargeStatus.SUCCEEDED and payment.reference is None:
        payment.reference = charge.reference
        _settle_payment(session, payment=payment, booking=booking, now=now)


def reconcile_payment(session: Session, context: AppContext, payload: JobPayload) -> None:
    payment = session.get_one(Payment, UUID(payload["payment_id"]))
    if payment.status != PaymentStatus.PENDING:
        return
    charge = get_payment_gateway(context).find_charge(idempotency_key=payment.id)
    now = context.adapters.clock.get_now()
    if charge is not None and charge.status == ChargeStatus.PROCESSING:
        _enqueue_reconciliation(session, payment_id=payment.id, now=now)
        return
    record_charge(session, payment_id=payment.id, charge=charge, now=now)
    booking = session.get(Booking, payment.booking_id) if payment.booking_id else None
    if booking is not None and booking.state == BookingState.AWAITING_PAYMENT:
        notify_user(session, booking=booking, title=CHARGE_FAILED_TITLE, now=now)


def _settle_payment(
    session: Session, *, payment: Payment, booking: Booking | None, now: datetime
) -> None:
    """Confirm `booking`, or refund `payment` if the booking no longer awaits it."""
    if booking is not None and booking.payment_ref is None:
        booking.payment_ref = payment.reference
        booking.paid_at = now
    if booking is None or booking.state != BookingState.AWAITING_PAYMENT:
        enqueue_refund(session, payment=payment, booking=booking, now=now)
        return
    status = PaymentStatus.PAID
    set_payment_status(session, payment=payment, booking=booking, status=status, now=now)
    booking.withdrawable_until = get_withdrawal_deadline(session, paid_on=get_berlin_date(now))
    apply_event(session, booking=booking, event=BookingEvent.CHARGE_SUCCEEDED, now=now)


def _enqueue_reconciliation(session: Session, *, payment_id: UUID, now: datetime) -> None:
    enqueue_job(
        session,
        kind=RECONCILE_PAYMENT_JOB,
        payload={"payment_id": str(payment_id)},
        now=now,
        run_at=now + RECONCILIATION_DELAY,
    )
