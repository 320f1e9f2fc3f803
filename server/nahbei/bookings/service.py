"""Creates a booking from the user's request."""

from collections.abc import Sequence
from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, func, select

from nahbei.bookings.errors import (
    BookingLimitReachedError,
    OfferUnavailableError,
    PaymentNotConfiguredError,
)
from nahbei.bookings.models import OPEN_STATES, Booking
from nahbei.bookings.notifications import ProviderNotice, notify_provider, publish_booking_change
from nahbei.bookings.schemas import BookingCreate
from nahbei.core.errors import ConflictError, InvalidInputError, NotFoundError
from nahbei.profiles.models import CareProfile
from nahbei.providers.models import BillingMode, Offer, Provider

# One page holds all open bookings, so the app has them offline.
MAX_OPEN_BOOKINGS_PER_USER = 100
MAX_SLOT_LEAD_TIME = timedelta(days=366)


def create_booking(
    session: Session,
    *,
    profile: CareProfile,
    request: BookingCreate,
    is_payment_configured: bool,
    now: datetime,
) -> Booking:
    """Create the booking, or return it if the request is a retry. The caller locks the owner."""
    if existing := session.get(Booking, request.id):
        if existing.user_id != profile.owner_id:
            raise ConflictError(f"The booking id {request.id} is in use")
        return existing

    offer = _get_active_offer(session, offer_id=request.offer_id)
    if offer.billing_mode == BillingMode.IN_APP and not is_payment_configured:
        raise PaymentNotConfiguredError
    _validate_slots(request.slots, now=now)
    _enforce_booking_limit(session, user_id=profile.owner_id)

    unit_price_cents = offer.price_cents or 0
    booking = Booking(
        **request.model_dump(by_alias=False, exclude={"slots"}),
        user_id=profile.owner_id,
        provider_id=offer.provider_id,
        offer_title=offer.title,
        category=offer.category,
        billing_mode=offer.billing_mode,
        unit=offer.unit,
        unit_price_cents=unit_price_cents,
        amount_cents=unit_price_cents * request.quantity,
        slots=[slot.astimezone(UTC).isoformat() for slot in request.slots],
        postcode=profile.postcode,
        expires_at=max(request.slots),
        created_at=now,
        updated_at=now,
    )
    session.add(booking)
    session.flush()
    publish_booking_change(session, booking=booking, now=now)
    notify_provider(session, booking=booking, notice=ProviderNotice.REQUESTED, now=now)
    return booking


def _get_active_offer(session: Session, *, offer_id: UUID) -> Offer:
    offer = session.get(Offer, offer_id)
    if offer is None:
        raise NotFoundError("offer", offer_id)
    if not (offer.is_active and session.get_one(Provider, offer.provider_id).is_active):
        raise OfferUnavailableError(offer_id)
    return offer


def _validate_slots(slots: Sequence[datetime], *, now: datetime) -> None:
    fields = {}
    for index, slot in enumerate(slots):
        if slot <= now:
            fields[f"slots.{index}"] = "slot_in_past"
        elif slot > now + MAX_SLOT_LEAD_TIME:
            fields[f"slots.{index}"] = "slot_too_far"
        elif slot in slots[:index]:
            fields[f"slots.{index}"] = "duplicate_slot"
    if fields:
        raise InvalidInputError(fields)


def _enforce_booking_limit(session: Session, *, user_id: UUID) -> None:
    open_count = session.exec(
        select(func.count()).where(Booking.user_id == user_id, col(Booking.state).in_(OPEN_STATES))
    ).one()
    if open_count >= MAX_OPEN_BOOKINGS_PER_USER:
        raise BookingLimitReachedError(MAX_OPEN_BOOKINGS_PER_USER)
