"""A login for every demo provider, and bookings in several states."""

from datetime import datetime, time, timedelta
from typing import Any

from sqlmodel import Session, col, delete, select

from dev.booking_factories import create_booking
from dev.demo.family import PROVIDER_LOGIN, DemoFamily
from dev.demo.providers import get_demo_provider
from nahbei.accounts.passwords import hash_password
from nahbei.applications.working_days import roll_to_working_day
from nahbei.bookings.models import Booking, BookingEvent
from nahbei.bookings.transitions import accept_booking, apply_event
from nahbei.core.clock import BERLIN
from nahbei.core.jobs import Job
from nahbei.provider_portal.models import ProviderAccount
from nahbei.providers.models import Offer, Provider


def create_demo_data(session: Session, family: DemoFamily) -> None:
    create_provider_accounts(session, family)

    advice = create_request(
        session, family, "Beratungsstelle am Ring", day_offsets=[-9], age_days=16
    )
    accept_request(session, advice)
    completed_at = advice.expires_at or family.now
    apply_event(session, booking=advice, event=BookingEvent.SLOT_DATE_ENDED, now=completed_at)

    trial_day = create_request(
        session,
        family,
        "Tagespflege am Auwald",
        offer_index=1,
        day_offsets=[9, 11],
        age_days=4,
        note="Meine Mutter ist mit dem Rollator unterwegs. Gibt es einen Fahrdienst?",
    )
    accept_request(session, trial_day)

    household_help = create_request(
        session, family, PROVIDER_LOGIN.name, day_offsets=[8], age_days=3, quantity=2
    )
    accept_request(session, household_help)
    create_request(
        session,
        family,
        PROVIDER_LOGIN.name,
        offer_index=1,
        day_offsets=[12, 17],
        age_days=1,
        quantity=3,
        note="Sechs Fenster im zweiten Stock. Bitte vorher kurz anrufen.",
    )
    # The mails of these past steps would bury the ones that a developer causes.
    session.exec(delete(Job).where(col(Job.created_at) < family.now))


def create_provider_accounts(session: Session, family: DemoFamily) -> None:
    password_hash = hash_password(PROVIDER_LOGIN.password, settings=family.context.settings)
    for provider in session.exec(select(Provider)).all():
        email = PROVIDER_LOGIN.email if provider.name == PROVIDER_LOGIN.name else provider.email
        if email is not None:
            account = ProviderAccount(
                provider_id=provider.id,
                email=email,
                password_hash=password_hash,
                created_at=family.now,
            )
            session.add(account)


def create_request(
    session: Session,
    family: DemoFamily,
    provider_name: str,
    *,
    day_offsets: list[int],
    age_days: int,
    offer_index: int = 0,
    **fields: Any,
) -> Booking:
    provider = get_demo_provider(session, provider_name)
    offer = session.exec(
        select(Offer).where(Offer.provider_id == provider.id, Offer.sort_index == offer_index)
    ).one()
    days = [roll_to_working_day(family.today + timedelta(days=offset)) for offset in day_offsets]
    slots = [datetime.combine(day, time(10 + index), BERLIN) for index, day in enumerate(days)]
    requested_at = family.now - timedelta(days=age_days)
    return create_booking(
        session, profile=family.profile, offer=offer, slots=slots, now=requested_at, **fields
    )


def accept_request(session: Session, booking: Booking) -> None:
    accepted_at = booking.created_at + timedelta(days=1)
    accept_booking(
        session, booking=booking, slot_index=0, amount_cents=booking.amount_cents, now=accepted_at
    )
