from datetime import timedelta

import pytest


@pytest.fixture
def get_sharing(profile):
    return lambda client: client.get(f"/profiles/{profile.id}/sharing").json()


@pytest.fixture
def end_provider_access(owner_client, profile, booked_provider):
    path = f"/profiles/{profile.id}/provider-access/{booked_provider.id}"
    return lambda: owner_client.delete(path)


def test_owner_sees_each_member_and_each_provider_once(
    owner_client, editor, create_booking, get_sharing
):
    create_booking()
    create_booking()

    sharing = get_sharing(owner_client)

    assert {member["displayName"] for member in sharing["members"]} == {"Anna", "Editor"}
    assert [provider["name"] for provider in sharing["providers"]] == ["Demenzhilfe am Park"]


def test_member_sees_neither_providers_nor_visits(editor_client, create_booking, get_sharing):
    create_booking()
    editor_client.get("/profiles")

    sharing = get_sharing(editor_client)

    assert (sharing["providers"], sharing["lastVisit"]) == ([], None)


def test_owner_sees_the_last_visit(owner_client, editor_client, get_sharing):
    editor_client.get("/profiles")
    owner_client.post("/me/export")

    assert get_sharing(owner_client)["lastVisit"]["name"] == "Editor"


def test_removed_member_loses_access_and_is_told_at_once(
    owner_client, profile, editor, editor_client, event_bus
):
    owner_client.delete(f"/profiles/{profile.id}/members/{editor.id}")

    assert editor_client.get("/profiles").json() == []
    assert editor.id in event_bus.events[-1].user_ids


def test_entries_of_a_removed_member_remain(
    owner_client, profile, editor, create_entry, list_entry_texts
):
    create_entry(editor, text="Spaziergang")

    owner_client.delete(f"/profiles/{profile.id}/members/{editor.id}")

    assert list_entry_texts(owner_client) == ["Spaziergang"]


def test_member_can_leave(profile, editor, editor_client, list_history):
    editor_client.delete(f"/profiles/{profile.id}/members/{editor.id}")

    assert ("member_left", "Editor") in list_history()


def test_owner_cannot_leave(owner_client, owner, profile):
    assert owner_client.delete(f"/profiles/{profile.id}/members/{owner.id}").status_code == 409


def test_ending_provider_access_cancels_and_refunds(
    create_paid_booking, end_provider_access, fetch_booking, run_jobs
):
    booking = create_paid_booking()

    end_provider_access()
    run_jobs()

    result = fetch_booking(booking)
    assert (result["state"], result["paymentStatus"]) == ("cancelled", "refunded")


def test_ending_provider_access_hides_the_contact_of_an_imminent_appointment(
    create_booking, end_provider_access, provider_browser, fetch_booking, clock
):
    booking = create_booking(is_accepted=True, slots=[clock.get_now() + timedelta(hours=24)])

    end_provider_access()

    assert fetch_booking(booking)["state"] == "confirmed"
    assert "Anna Berger" not in provider_browser.get(f"/provider/bookings/{booking.id}").text


def test_provider_sees_the_request_and_nothing_of_the_profile(create_booking, provider_browser):
    booking = create_booking(note="Bitte klingeln")

    page = provider_browser.get(f"/provider/bookings/{booking.id}").text

    texts = ["Anna Berger", "Bitte klingeln", "Oma", "Pflegegrad", "anna@example.org"]
    assert [text for text in texts if text in page] == ["Anna Berger", "Bitte klingeln"]
