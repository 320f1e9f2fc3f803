from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest
from sqlmodel import select

from nahbei.bookings.models import Payment
from nahbei.core.payment_gateway import Charge, ChargeStatus
from tests.fakes.payment_gateway import DECLINE_TOKEN, TIMEOUT_TOKEN


@pytest.fixture
def booking(create_booking):
    return create_booking("in_app", is_accepted=True, quantity=2)


@pytest.fixture
def run_later_jobs(clock, run_jobs):
    def run():
        clock.advance(minutes=1)
        run_jobs()

    return run


def get_statuses(public):
    return public["state"], public["paymentStatus"]


def test_payment_charges_the_total(booking, pay_booking, payment_gateway):
    public = pay_booking(booking).json()

    assert get_statuses(public) == ("confirmed", "paid")
    assert payment_gateway.charged_amounts == [6800]
    assert public["paymentRef"].startswith("test_")


def test_declined_card_can_be_followed_by_another(booking, pay_booking):
    declined = pay_booking(booking, DECLINE_TOKEN).json()

    assert get_statuses(declined) == ("awaiting_payment", "failed")
    assert get_statuses(pay_booking(booking).json()) == ("confirmed", "paid")


def test_three_payments_after_a_timeout_charge_once(
    booking, pay_booking, fetch_booking, payment_gateway, run_later_jobs
):
    responses = [pay_booking(booking, TIMEOUT_TOKEN), pay_booking(booking), pay_booking(booking)]
    run_later_jobs()

    assert [response.json()["paymentStatus"] for response in responses] == ["pending"] * 3
    assert payment_gateway.charged_amounts == [6800]
    assert get_statuses(fetch_booking(booking)) == ("confirmed", "paid")


def test_parallel_payments_charge_once(booking, pay_booking, payment_gateway):
    with ThreadPoolExecutor(6) as executor:
        list(executor.map(pay_booking, [booking] * 6))

    assert payment_gateway.charged_amounts == [6800]


def test_pending_payment_is_committed_before_the_gateway_is_called(
    booking, pay_booking, payment_gateway, session, monkeypatch
):
    statuses = []

    def record_status(*, idempotency_key, **arguments):
        statuses.append(session.get_one(Payment, idempotency_key).status)
        return Charge(ChargeStatus.DECLINED, "ref")

    monkeypatch.setattr(payment_gateway, "create_charge", record_status)

    pay_booking(booking)

    assert statuses == ["pending"]


def test_charge_that_never_arrived_fails_and_tells_the_user(
    booking, pay_booking, fetch_booking, payment_gateway, run_later_jobs, push_sender
):
    payment_gateway.is_reachable = False
    pay_booking(booking)
    payment_gateway.is_reachable = True

    run_later_jobs()

    assert get_statuses(fetch_booking(booking)) == ("awaiting_payment", "failed")
    assert push_sender.messages[-1].title == "Ihre Zahlung hat nicht geklappt"


def test_processing_charge_stays_pending_until_it_succeeds(
    booking, pay_booking, fetch_booking, payment_gateway, run_later_jobs
):
    pay_booking(booking, TIMEOUT_TOKEN)
    [(key, charge)] = payment_gateway.charges.items()

    statuses = []
    for status in (ChargeStatus.PROCESSING, ChargeStatus.SUCCEEDED):
        payment_gateway.charges[key] = Charge(status, charge.reference)
        run_later_jobs()
        statuses.append(fetch_booking(booking)["paymentStatus"])

    assert statuses == ["pending", "paid"]


def test_charge_that_succeeds_after_cancellation_is_refunded_once(
    owner_client, booking, pay_booking, fetch_booking, payment_gateway, run_later_jobs
):
    pay_booking(booking, TIMEOUT_TOKEN)
    owner_client.post(f"/bookings/{booking.id}/cancel")

    run_later_jobs()
    run_later_jobs()

    assert get_statuses(fetch_booking(booking)) == ("cancelled", "refunded")
    assert len(payment_gateway.refunded_references) == 1


def test_payment_after_the_slot_is_refused(booking, pay_booking, clock):
    clock.advance(days=7)

    assert pay_booking(booking).status_code == 409


def test_failed_refund_is_pending_until_a_retry_succeeds(
    owner_client, create_paid_booking, fetch_booking, payment_gateway, run_later_jobs
):
    booking = create_paid_booking()
    owner_client.post(f"/bookings/{booking.id}/cancel")

    statuses = []
    for is_reachable in (False, True):
        payment_gateway.is_reachable = is_reachable
        run_later_jobs()
        statuses.append(fetch_booking(booking)["paymentStatus"])

    assert statuses == ["refund_pending", "refunded"]


def test_provider_cancellation_refunds(
    create_paid_booking, provider_browser, fetch_booking, payment_gateway, run_jobs
):
    booking = create_paid_booking()

    provider_browser.submit_form(f"/provider/bookings/{booking.id}/cancel", reason="Krank")
    run_jobs()

    assert payment_gateway.refunded_references == [fetch_booking(booking)["paymentRef"]]


def test_payment_methods_come_from_the_gateway(owner_client, payment_gateway):
    payment_gateway.setup_url = "https://pay.example.org/setup"

    methods = owner_client.get("/payment-methods").json()

    assert methods["items"][0] == {"token": "test_success", "label": "Testkarte: Zahlung gelingt"}
    assert methods["setupUrl"] == "https://pay.example.org/setup"


def test_unreachable_gateway_is_a_temporary_error(owner_client, payment_gateway):
    payment_gateway.is_reachable = False

    assert owner_client.get("/payment-methods").status_code == 503


def test_early_withdrawal_cancels_and_refunds(owner_client, create_paid_booking):
    public = owner_client.post(f"/bookings/{create_paid_booking().id}/withdraw").json()

    assert get_statuses(public) == ("cancelled", "refund_pending")


def test_late_withdrawal_is_recorded_and_mailed_once(
    owner_client, create_paid_booking, clock, run_jobs, mailbox, owner, settings
):
    booking = create_paid_booking(slots=[clock.get_now() + timedelta(hours=24)])

    owner_client.post(f"/bookings/{booking.id}/withdraw")
    public = owner_client.post(f"/bookings/{booking.id}/withdraw").json()
    run_jobs()

    assert (public["state"], public["withdrawnAt"]) == ("confirmed", "2027-01-10T09:00:00Z")
    recipients = [mail.to for mail in mailbox.messages if "Widerruf" in mail.subject]
    assert sorted(recipients) == [owner.email, settings.operator.email]


@pytest.mark.parametrize(("day_count", "status_code"), [(15, 200), (16, 409)])
def test_withdrawal_period_that_ends_on_a_sunday_runs_to_monday(
    owner_client, create_paid_booking, clock, day_count, status_code
):
    booking = create_paid_booking()
    clock.advance(days=day_count)

    assert owner_client.post(f"/bookings/{booking.id}/withdraw").status_code == status_code


@pytest.mark.parametrize(("day_count", "expected_state"), [(0, "cancelled"), (3, "completed")])
def test_command_refunds_a_late_withdrawal(
    owner_client,
    create_paid_booking,
    clock,
    run_scheduled_tasks,
    run_command,
    day_count,
    expected_state,
):
    booking = create_paid_booking(slots=[clock.get_now() + timedelta(hours=24)])
    clock.advance(days=day_count)
    run_scheduled_tasks()
    owner_client.post(f"/bookings/{booking.id}/withdraw")

    run_command("refund-withdrawal", str(booking.id))

    public = owner_client.get(f"/bookings/{booking.id}").json()
    assert get_statuses(public) == (expected_state, "refund_pending")


def test_command_refuses_a_booking_that_is_not_withdrawn(create_paid_booking, run_command):
    result = run_command("refund-withdrawal", str(create_paid_booking().id))

    assert "is not withdrawn" in result.output


def test_unpaid_booking_cannot_be_withdrawn(owner_client, booking):
    response = owner_client.post(f"/bookings/{booking.id}/withdraw")

    assert response.json()["code"] == "withdrawal_unavailable"


@pytest.mark.parametrize(("year", "expected_count"), [(2035, 1), (2036, 0)])
def test_detached_payment_is_kept_for_eight_years(
    owner_client,
    profile,
    create_paid_booking,
    clock,
    run_jobs,
    run_scheduled_tasks,
    session,
    year,
    expected_count,
):
    create_paid_booking()
    owner_client.delete(f"/profiles/{profile.id}")
    run_jobs()
    clock.set_now(datetime(year, 6, 1, tzinfo=UTC))

    run_scheduled_tasks()

    assert len(session.exec(select(Payment)).all()) == expected_count
