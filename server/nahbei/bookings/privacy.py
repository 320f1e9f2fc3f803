"""What providers see of a profile, and what happens to bookings when it is deleted."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, or_, select

from nahbei.bookings.models import Booking, BookingState
from nahbei.bookings.notifications import ProviderNotice, notify_provider
from nahbei.bookings.rules import is_cancellable, is_contact_visible
from nahbei.bookings.transitions import cancel_booking
from nahbei.privacy.history import record_provider_visit
from nahbei.providers.models import Provider


@dataclass(frozen=True)
class BookingContact:
    """All personal data that a provider is shown."""

    name: str
    phone: str
    postcode: str | None
    note: str


@dataclass(frozen=True)
class ProviderDisclosure:
    booking_id: UUID
    provider_id: UUID
    provider_name: str
    # None while the booking is open.
    visible_until: datetime | None


def disclose_contact(session: Session, *, booking: Booking, now: datetime) -> BookingContact | None:
    """Return the contact data for the provider's eyes, or None once it is hidden.

    No other function hands these fields to a provider.
    """
    if not is_contact_visible(booking, now=now):
        return None
    record_provider_visit(
        session, profile_id=booking.profile_id, provider_id=booking.provider_id, now=now
    )
    return BookingContact(
        booking.contact_name, booking.contact_phone, booking.postcode, booking.note
    )


def list_provider_disclosures(
    session: Session, *, profile_id: UUID, now: datetime
) -> list[ProviderDisclosure]:
    """Return one entry per booking whose contact data its provider can see, newest first."""
    hidden_at = col(Booking.contact_hidden_at)
    rows = session.exec(
        select(Booking.id, Provider.id, Provider.name, Booking.contact_hidden_at)
        .join(Provider, col(Provider.id) == Booking.provider_id)
        .where(Booking.profile_id == profile_id, or_(hidden_at.is_(None), hidden_at > now))
        .order_by(col(Booking.created_at).desc())
    )
    return [ProviderDisclosure(*row) for row in rows]


def close_profile_bookings(
    session: Session, *, profile_id: UUID, now: datetime, provider_id: UUID | None = None
) -> None:
    """Cancel and refund what the owner could cancel, and hide all contact data from providers.

    Call this with the profile locked, before it is deleted or hidden. It is idempotent. The
    refunds complete even if the bookings are deleted in the same transaction. With `provider_id`,
    only that provider's bookings are closed.
    """
    statement = select(Booking).where(Booking.profile_id == profile_id)
    if provider_id is not None:
        statement = statement.where(Booking.provider_id == provider_id)
    for booking in session.exec(statement.with_for_update()).all():
        if is_cancellable(booking, now=now):
            cancel_booking(session, booking=booking, now=now)
        elif is_contact_visible(booking, now=now):
            booking.contact_hidden_at = now
            if booking.state == BookingState.CONFIRMED:
                notice = ProviderNotice.CONTACT_DELETED
                notify_provider(session, booking=booking, notice=notice, now=now)
    session.flush()
