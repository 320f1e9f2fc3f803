import logging
from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from nahbei.accounts.dependencies import Authenticator, CurrentUser
from nahbei.accounts.service import lock_user
from nahbei.bookings import charges, queries, service, transitions, withdrawal
from nahbei.bookings.errors import PaymentServiceUnavailableError
from nahbei.bookings.models import Booking
from nahbei.bookings.payment_records import get_payment_gateway
from nahbei.bookings.schemas import (
    BookingCreate,
    BookingPage,
    BookingPublic,
    BookingQuery,
    PaymentConfiguration,
    PaymentMethodList,
    PaymentRequest,
)
from nahbei.core.database import commit_session
from nahbei.core.dependencies import Context, DatabaseSession, Now, Today
from nahbei.core.errors import NotFoundError
from nahbei.core.payment_gateway import PaymentGatewayError
from nahbei.core.routing import TransactionRoute
from nahbei.profiles.changes import lock_profile

logger = logging.getLogger(__name__)

# Each request mails a provider, and each payment attempt tries a card.
BOOKING_LIMIT = "30 per hour"
PAYMENT_LIMIT = "20 per hour"

router = APIRouter(tags=["bookings"], route_class=TransactionRoute)


def lock_own_booking(booking_id: UUID, user: CurrentUser, session: DatabaseSession) -> Booking:
    return queries.lock_booking(session, booking_id=booking_id, user_id=user.id)


OwnBooking = Annotated[Booking, Depends(lock_own_booking)]


@router.get("/bookings")
def list_bookings(
    query: Annotated[BookingQuery, Query()], authenticate: Authenticator, session: DatabaseSession
) -> BookingPage:
    """List the user's bookings for all their profiles, newest first."""
    user = authenticate(session)
    return queries.list_public_bookings(session, user_id=user.id, query=query)


@router.post("/bookings", status_code=HTTPStatus.CREATED)
def create_booking(
    body: BookingCreate, user: CurrentUser, session: DatabaseSession, context: Context, now: Now
) -> BookingPublic:
    context.adapters.rate_limiter.enforce(BOOKING_LIMIT, action="create_booking", subject=user.id)
    lock_user(session, user_id=user.id)
    profile = lock_profile(session, profile_id=body.profile_id)
    if profile.owner_id != user.id or profile.deletion_requested_at is not None:
        raise NotFoundError("profile", profile.id)
    service.create_booking(
        session,
        profile=profile,
        request=body,
        is_payment_configured=context.adapters.payment_gateway is not None,
        now=now,
    )
    return queries.get_public_booking(session, user_id=user.id, booking_id=body.id)


@router.get("/bookings/{booking_id}")
def get_booking(booking_id: UUID, user: CurrentUser, session: DatabaseSession) -> BookingPublic:
    return queries.get_public_booking(session, user_id=user.id, booking_id=booking_id)


@router.post("/bookings/{booking_id}/cancel")
def cancel_booking(booking: OwnBooking, session: DatabaseSession, now: Now) -> BookingPublic:
    transitions.cancel_booking(session, booking=booking, now=now)
    return queries.get_public_booking(session, user_id=booking.user_id, booking_id=booking.id)


@router.post("/bookings/{booking_id}/withdraw")
def withdraw_booking(
    booking: OwnBooking, session: DatabaseSession, context: Context, now: Now
) -> BookingPublic:
    """Declare the withdrawal from a paid booking."""
    operator = context.settings.operator
    withdrawal.declare_withdrawal(session, booking=booking, operator=operator, now=now)
    return queries.get_public_booking(session, user_id=booking.user_id, booking_id=booking.id)


@router.post("/bookings/{booking_id}/pay")
def pay_booking(
    body: PaymentRequest, booking: OwnBooking, session: DatabaseSession, context: Context, now: Now
) -> BookingPublic:
    """Charge the total. The outcome is `paymentStatus`: `paid`, `failed` or `pending`."""
    gateway = get_payment_gateway(context)
    rate_limiter = context.adapters.rate_limiter
    rate_limiter.enforce(PAYMENT_LIMIT, action="pay_booking", subject=booking.user_id)
    if payment := charges.start_payment(session, booking=booking, now=now):
        commit_session(session, context.adapters)
        try:
            charge = gateway.create_charge(
                idempotency_key=payment.id,
                user_id=booking.user_id,
                payment_method_token=body.payment_method_token,
                amount_cents=payment.amount_cents,
            )
        except PaymentGatewayError:
            logger.warning("The charge of payment %s has no outcome yet", payment.id)
        else:
            charges.record_charge(session, payment_id=payment.id, charge=charge, now=now)
    return queries.get_public_booking(session, user_id=booking.user_id, booking_id=booking.id)


@router.get("/payment-configuration")
def get_payment_configuration(
    session: DatabaseSession, context: Context, today: Today
) -> PaymentConfiguration:
    """Without a configured gateway, offers that are paid in the app cannot be booked."""
    return PaymentConfiguration(
        is_configured=context.adapters.payment_gateway is not None,
        withdrawal_days=withdrawal.get_withdrawal_days(session, on=today),
    )


@router.get("/payment-methods")
def list_payment_methods(user: CurrentUser, context: Context) -> PaymentMethodList:
    gateway = get_payment_gateway(context)
    try:
        methods, setup_url = gateway.list_payment_methods(user.id), gateway.get_setup_url(user.id)
    except PaymentGatewayError:
        raise PaymentServiceUnavailableError from None
    return PaymentMethodList.model_validate({"items": methods, "setup_url": setup_url})
