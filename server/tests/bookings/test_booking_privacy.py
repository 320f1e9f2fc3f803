from datetime import timedelta

from sqlmodel import select

from nahbei.bookings.models import Payment
from nahbei.bookings.privacy import close_profile_bookings, list_provider_disclosures
from tests.fakes.payment_gateway import TIMEOUT_TOKEN


def test_profile_deletion_refunds_and_keeps_a_detached_payment(
    owner_client, profile, create_paid_booking, payment_gateway, run_jobs, session
):
    create_paid_booking()

    owner_client.delete(f"/profiles/{profile.id}")
    run_jobs()

    payment = session.exec(select(Payment)).one()
    assert (payment.booking_id, payment.status) == (None, "refunded")
    assert payment_gateway.refunded_references == [payment.reference]


def test_charge_that_succeeds_after_profile_deletion_is_refunded(
    owner_client, profile, create_booking, pay_booking, payment_gateway, clock, run_jobs
):
    pay_booking(create_booking("in_app", is_accepted=True), TIMEOUT_TOKEN)

    owner_client.delete(f"/profiles/{profile.id}")
    clock.advance(minutes=1)
    run_jobs()

    assert len(payment_gateway.refunded_references) == 1


def test_imminent_appointment_is_not_refunded_and_its_provider_is_told(
    owner_client,
    profile,
    create_paid_booking,
    provider_browser,
    payment_gateway,
    clock,
    run_jobs,
    mailbox,
):
    create_paid_booking(slots=[clock.get_now() + timedelta(hours=24)])

    owner_client.delete(f"/profiles/{profile.id}")
    run_jobs()

    assert payment_gateway.refunded_references == []
    assert any(mail.subject.startswith("Kontaktdaten gelöscht") for mail in mailbox.messages)


def test_disclosures_list_the_bookings_whose_contact_is_visible(
    owner_client, profile, create_booking, session, clock
):
    booking = create_booking()
    owner_client.post(f"/bookings/{create_booking().id}/cancel")

    disclosures = list_provider_disclosures(session, profile_id=profile.id, now=clock.get_now())

    assert [(entry.booking_id, entry.provider_name) for entry in disclosures] == [
        (booking.id, "Demenzhilfe am Park")
    ]


def test_closing_a_profiles_bookings_ends_every_disclosure(profile, create_booking, session, clock):
    now = clock.get_now()
    create_booking()
    create_booking(is_accepted=True, slots=[now + timedelta(hours=24)])

    close_profile_bookings(session, profile_id=profile.id, now=now)

    assert list_provider_disclosures(session, profile_id=profile.id, now=now) == []
