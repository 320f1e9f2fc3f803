from datetime import UTC, datetime, timedelta

import pytest

from dev.provider_factories import create_provider
from nahbei.provider_portal import inbox


def get_path(booking, action=""):
    return f"/provider/bookings/{booking.id}{action}"


def test_inbox_lists_requests_without_contact_data(provider_browser, create_booking):
    create_booking()

    page = provider_browser.get("/provider").text

    assert "Betreuung free" in page
    assert "Anna" not in page


def test_booking_page_shows_the_contact_but_not_the_person_in_care(
    provider_browser, create_booking, create_profile
):
    booking = create_booking(profile=create_profile(postcode="04155"), note="Zweiter Stock")

    page = provider_browser.get(get_path(booking)).text

    assert all(text in page for text in ("Anna Berger", "0171 3920099", "04155", "Zweiter Stock"))
    assert "Oma" not in page
    assert "anna@example.org" not in page


def test_markup_in_a_note_is_shown_as_text(provider_browser, create_booking):
    page = provider_browser.get(get_path(create_booking(note="<script>alert(1)</script>"))).text

    assert "&lt;script&gt;alert(1)&lt;/script&gt;" in page
    assert "<script>" not in page


def test_another_provider_gets_404(create_provider_browser, create_booking, session):
    booking = create_booking()
    browser = create_provider_browser(create_provider(session))

    responses = [
        browser.get(get_path(booking)),
        *(
            browser.submit_form(get_path(booking, action), slotIndex="0", reason="Nein")
            for action in ("/confirm", "/decline", "/cancel")
        ),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert "Betreuung" not in browser.get("/provider").text


def test_malformed_booking_id_shows_the_error_page(provider_browser):
    response = provider_browser.get("/provider/bookings/17")

    assert response.status_code == 404
    assert "Nicht gefunden" in response.text


@pytest.mark.parametrize(("text", "cents"), [("72,50 €", 7250), ("1.020", 102_000)])
def test_confirmation_fixes_the_chosen_slot_and_the_total(
    provider_browser, create_booking, fetch_booking, clock, text, cents
):
    slots = [clock.get_now() + timedelta(days=count) for count in (3, 4)]
    booking = create_booking("in_app", slots=slots)

    provider_browser.submit_form(get_path(booking, "/confirm"), slotIndex="1", amount=text)

    public = fetch_booking(booking)
    assert (public["confirmedSlot"], public["amountCents"]) == ("2027-01-14T09:00:00Z", cents)


@pytest.mark.parametrize(
    ("action", "fields", "expected_text"),
    [
        ("/confirm", {"slotIndex": "0", "amount": "34"}, "Dieser Termin ist schon vorbei"),
        ("/confirm", {"slotIndex": "2", "amount": "34"}, "Diese Angabe brauchen wir noch"),
        ("/confirm", {"slotIndex": "1", "amount": "teuer"}, 'value="teuer"'),
        ("/confirm", {"slotIndex": "1", "amount": "0"}, "größer als 0"),
        ("/decline", {"reason": "  "}, "Diese Angabe brauchen wir noch"),
        ("/decline", {"reason": "x" * 501}, "x" * 501),
    ],
    ids=["past slot", "unknown slot", "no amount", "zero", "no reason", "long reason"],
)
def test_invalid_answer_returns_the_form(
    provider_browser, create_booking, fetch_booking, clock, action, fields, expected_text
):
    slots = [clock.get_now() + timedelta(hours=count) for count in (1, 48)]
    booking = create_booking("in_app", slots=slots)
    clock.advance(hours=1)

    response = provider_browser.submit_form(get_path(booking, action), **fields)

    assert response.status_code == 422
    assert expected_text in response.text
    assert fetch_booking(booking)["state"] == "requested"


def test_decline_gives_the_user_the_reason(provider_browser, create_booking, fetch_booking):
    booking = create_booking()

    provider_browser.submit_form(get_path(booking, "/decline"), reason="Leider voll.\r\nAb März!")

    assert fetch_booking(booking)["providerMessage"] == "Leider voll.\nAb März!"


@pytest.mark.parametrize(("action", "is_accepted"), [("/decline", False), ("/cancel", True)])
def test_rejection_hides_the_contact(provider_browser, create_booking, action, is_accepted):
    booking = create_booking(is_accepted=is_accepted)

    response = provider_browser.submit_form(get_path(booking, action), reason="Voll")

    assert "zeigen wir die Kontaktdaten nicht mehr" in response.text
    assert "Anna" not in response.text


@pytest.mark.parametrize(("day_count", "is_visible"), [(29, True), (30, False)])
def test_contact_is_hidden_30_days_after_completion(
    create_provider_browser,
    booked_provider,
    create_booking,
    clock,
    run_scheduled_tasks,
    day_count,
    is_visible,
):
    booking = create_booking(is_accepted=True)
    clock.advance(days=8)
    run_scheduled_tasks()
    clock.advance(days=day_count)

    page = create_provider_browser(booked_provider).get(get_path(booking)).text

    assert ("Anna Berger" in page) == is_visible


def test_archive_links_to_older_bookings(
    provider_browser, owner_client, create_booking, monkeypatch
):
    monkeypatch.setattr(inbox, "ARCHIVE_PAGE_SIZE", 1)
    last_id, first_id = sorted(create_booking().id for _ in range(2))
    for booking_id in (first_id, last_id):
        owner_client.post(f"/bookings/{booking_id}/cancel")

    next_path = f"/provider/archive?cursor={first_id}"

    assert next_path in provider_browser.get("/provider/archive").text
    assert str(last_id) in provider_browser.get(next_path).text


@pytest.mark.parametrize("fields", [{}, {"csrfToken": "fälsch"}])
def test_form_without_its_csrf_token_changes_nothing(
    provider_browser, create_booking, fetch_booking, fields
):
    booking = create_booking()

    response = provider_browser.post(
        get_path(booking, "/confirm"), data={"slotIndex": "0", **fields}
    )

    assert response.status_code == 403
    assert fetch_booking(booking)["state"] == "requested"


def test_reported_availability_reaches_the_directory(
    provider_browser, booked_provider, owner_client
):
    provider_browser.submit_form(
        "/provider/availability", availability="available_later", availableFrom="2027-03-01"
    )

    provider = owner_client.get(f"/providers/{booked_provider.id}").json()

    assert (provider["availability"], provider["availableFrom"]) == (
        "available_later",
        "2027-03-01",
    )
    assert provider["availabilityReportedOn"] == "2027-01-10"


@pytest.mark.parametrize("available_from", ["", "2027-01-10"])
def test_later_availability_needs_a_future_date(provider_browser, available_from):
    response = provider_browser.submit_form(
        "/provider/availability", availability="available_later", availableFrom=available_from
    )

    assert "ein Datum in der Zukunft" in response.text


def test_request_mails_the_provider_a_link(provider_browser, create_booking, run_jobs, mailbox):
    booking = create_booking()

    run_jobs()

    [mail] = mailbox.messages
    assert mail.to == "team@anbieter.example.org"
    assert f"https://api.example.org{get_path(booking)}" in mail.text
    assert "Anna" not in mail.text


def test_request_mail_lists_the_requested_slots(
    provider_browser, create_booking, run_jobs, mailbox
):
    create_booking(slots=[datetime(2027, 1, day, 9, tzinfo=UTC) for day in (18, 21)])

    run_jobs()

    assert "2. Wunschtermin: 21.01.2027, 10:00 Uhr" in mailbox.messages[0].text


def test_declined_booking_still_shows_the_requested_slot(provider_browser, create_booking):
    booking = create_booking(slots=[datetime(2027, 1, 18, 9, tzinfo=UTC)])

    page = provider_browser.submit_form(get_path(booking, "/decline"), reason="Ausgebucht").text

    assert "Montag, 18.01.2027" in page


def test_request_to_a_provider_without_account_mails_the_organisation(
    create_booking, booked_provider, run_jobs, mailbox, settings
):
    create_booking()

    run_jobs()

    [mail] = mailbox.messages
    assert mail.to == settings.operator.email
    assert f"create-provider-account {booked_provider.external_id}" in mail.text
