"""Tells the user and the provider about a change.

No text names the offer, the provider or the person in care, because each can reveal health data.
"""

from datetime import datetime
from enum import StrEnum

from sqlmodel import Session

from nahbei.accounts.models import User
from nahbei.accounts.push import enqueue_push
from nahbei.bookings.models import Booking, BookingEvent
from nahbei.bookings.rules import get_booking_number, get_cancellation_deadline, get_slots
from nahbei.core.events import publish_event
from nahbei.core.formatting import format_date, format_euro, format_instant
from nahbei.core.jobs import enqueue_job
from nahbei.core.mail import enqueue_mail
from nahbei.core.schemas import LocalizedText

BOOKING_TOPIC = "booking"
NOTIFY_PROVIDER_JOB = "notify_provider"


class ProviderNotice(StrEnum):
    REQUESTED = "requested"
    PAID = "paid"
    CANCELLED = "cancelled"
    NOT_PAID = "not_paid"
    WITHDRAWN = "withdrawn"
    CONTACT_DELETED = "contact_deleted"


PUSH_BODY = LocalizedText(
    de="Alles Weitere steht in der App unter „Buchungen“.",
    en="The details are in the app under “Bookings”.",
)
CHARGE_FAILED_TITLE = LocalizedText(
    de="Ihre Zahlung hat nicht geklappt", en="Your payment did not go through"
)
REFUNDED_TITLE = LocalizedText(de="Ihr Geld ist erstattet", en="Your money has been refunded")

# The user is not notified of their own cancellation, nor of the end of an appointment.
USER_TITLES = {
    BookingEvent.PROVIDER_CONFIRMED: LocalizedText(
        de="Ihr Termin ist bestätigt", en="Your appointment is confirmed"
    ),
    BookingEvent.PROVIDER_QUOTED: LocalizedText(
        de="Ihr Termin ist reserviert, die Zahlung steht noch aus",
        en="Your appointment is reserved and awaits payment",
    ),
    BookingEvent.PROVIDER_DECLINED: LocalizedText(
        de="Ihre Anfrage wurde abgelehnt", en="Your request was declined"
    ),
    BookingEvent.PROVIDER_CANCELLED: LocalizedText(
        de="Der Anbieter hat Ihren Termin abgesagt", en="The provider cancelled your appointment"
    ),
    BookingEvent.CHARGE_SUCCEEDED: LocalizedText(
        de="Ihre Buchung ist bezahlt und bestätigt", en="Your booking is paid and confirmed"
    ),
    BookingEvent.REQUEST_EXPIRED: LocalizedText(
        de="Ihre Anfrage blieb ohne Antwort", en="Your request was not answered"
    ),
    BookingEvent.PAYMENT_EXPIRED: LocalizedText(
        de="Ihre Reservierung ist abgelaufen", en="Your reservation has expired"
    ),
}
PROVIDER_NOTICES = {
    BookingEvent.USER_CANCELLED: ProviderNotice.CANCELLED,
    BookingEvent.CHARGE_SUCCEEDED: ProviderNotice.PAID,
    BookingEvent.PAYMENT_EXPIRED: ProviderNotice.NOT_PAID,
}


def publish_booking_change(session: Session, *, booking: Booking, now: datetime) -> None:
    booking.updated_at = now
    publish_event(session, user_ids=[booking.user_id], topic=BOOKING_TOPIC, resource_id=booking.id)


def announce_event(
    session: Session, *, booking: Booking, event: BookingEvent, now: datetime
) -> None:
    publish_booking_change(session, booking=booking, now=now)
    if event in USER_TITLES:
        notify_user(session, booking=booking, title=USER_TITLES[event], now=now)
    if event in PROVIDER_NOTICES:
        notify_provider(session, booking=booking, notice=PROVIDER_NOTICES[event], now=now)


def notify_user(session: Session, *, booking: Booking, title: LocalizedText, now: datetime) -> None:
    user = session.get_one(User, booking.user_id)
    deadline = get_cancellation_deadline(booking.confirmed_slot)
    values = {
        **build_mail_values(booking),
        "title": title.get_text(user.language),
        "cancellable_until": format_instant(deadline) if deadline and now <= deadline else None,
    }
    enqueue_push(session, user_id=user.id, title=title, body=PUSH_BODY, now=now)
    enqueue_mail(
        session,
        to=user.email,
        template="bookings/booking_changed",
        language=user.language,
        values=values,
        now=now,
    )


def notify_provider(
    session: Session, *, booking: Booking, notice: ProviderNotice, now: datetime
) -> None:
    # The payload is complete, because the booking may be deleted before the job runs.
    payload = {
        "provider_id": str(booking.provider_id),
        "booking_id": str(booking.id),
        "notice": notice,
        "values": {
            **build_mail_values(booking),
            "requested_slots": [format_instant(slot) for slot in get_slots(booking)],
        },
    }
    enqueue_job(session, kind=NOTIFY_PROVIDER_JOB, payload=payload, now=now)


def build_mail_values(booking: Booking) -> dict[str, str | None]:
    last_day = booking.withdrawable_until
    return {
        "number": get_booking_number(booking.id),
        "state": booking.state,
        "slot": format_instant(booking.confirmed_slot) if booking.confirmed_slot else None,
        "amount": format_euro(booking.amount_cents),
        "payment_status": booking.payment_status,
        "withdrawable_until": format_date(last_day) if last_day else None,
    }
