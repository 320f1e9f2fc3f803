"""Creates bookings for demo data, tests and benchmarks."""

from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import uuid4

from sqlmodel import Session

from nahbei.bookings import service
from nahbei.bookings.models import Booking
from nahbei.bookings.schemas import BookingCreate
from nahbei.profiles.models import CareProfile
from nahbei.providers.models import Offer


def create_booking(
    session: Session,
    *,
    profile: CareProfile,
    offer: Offer,
    slots: Sequence[datetime],
    now: datetime,
    **fields: Any,
) -> Booking:
    """Add a requested booking. `fields` are those of `BookingCreate`."""
    defaults: dict[str, Any] = {
        "id": uuid4(),
        "contact_name": "Anna Berger",
        "contact_phone": "+491713920099",
    }
    request = BookingCreate(
        profile_id=profile.id, offer_id=offer.id, slots=list(slots), **defaults | fields
    )
    return service.create_booking(
        session, profile=profile, request=request, is_payment_configured=True, now=now
    )
