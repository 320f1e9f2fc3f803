from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest

from nahbei.bookings import service


@pytest.fixture
def body(profile, offers):
    return {
        "id": str(uuid4()),
        "profileId": str(profile.id),
        "offerId": str(offers["in_app"].id),
        "quantity": 2,
        "slots": ["2027-01-18T10:00:00+01:00", "2027-01-15T08:00:00Z"],
        "contactName": "Anna Berger",
        "contactPhone": "0341 / 123 45 67",
        "note": " Bitte klingeln ",
    }


def test_request_stores_canonical_values(owner_client, body):
    booking = owner_client.post("/bookings", json=body).json()

    assert booking["state"] == "requested"
    assert booking["amountCents"] == 6800
    assert booking["slots"] == ["2027-01-18T09:00:00Z", "2027-01-15T08:00:00Z"]
    assert (booking["contactPhone"], booking["note"]) == ("+493411234567", "Bitte klingeln")


def test_retry_books_once(owner_client, body):
    owner_client.post("/bookings", json=body)

    assert owner_client.post("/bookings", json=body).status_code == 201
    assert len(owner_client.get("/bookings").json()["items"]) == 1


def test_id_of_another_users_booking_is_refused(
    owner_client, body, create_booking, create_profile, create_user
):
    other = create_booking(profile=create_profile(owner=create_user()))

    assert owner_client.post("/bookings", json=body | {"id": str(other.id)}).status_code == 409


def test_later_price_change_leaves_the_booking(session, offers, create_booking, fetch_booking):
    booking = create_booking("in_app")
    offers["in_app"].sqlmodel_update({"title": "Neu", "price_cents": 9900})
    session.commit()

    public = fetch_booking(booking)

    assert (public["offerTitle"], public["amountCents"]) == ("Betreuung in_app", 3400)


@pytest.mark.parametrize(
    ("changes", "fields"),
    [
        ({"slots": ["2027-01-18T09:00Z", "2027-01-10T09:00Z"]}, {"slots.1": "slot_in_past"}),
        ({"slots": ["2028-02-01T09:00Z"]}, {"slots.0": "slot_too_far"}),
        ({"slots": ["2027-01-18T09:00Z", "2027-01-18T10:00+01:00"]}, {"slots.1": "duplicate_slot"}),
        ({"slots": []}, {"slots": "required"}),
        ({"slots": [f"2027-02-0{day}T09:00Z" for day in (1, 2, 3, 4)]}, {"slots": "too_long"}),
        ({"contactPhone": "+43 1 1234567"}, {"contactPhone": "foreign_phone"}),
        ({"contactPhone": "112"}, {"contactPhone": "invalid_phone"}),
        ({"note": "😀" * 501}, {"note": "too_long"}),
        ({"quantity": 0}, {"quantity": "too_small"}),
    ],
)
def test_invalid_field_is_named(owner_client, body, changes, fields):
    assert owner_client.post("/bookings", json=body | changes).json()["fields"] == fields


def test_member_cannot_book(editor_client, body):
    assert editor_client.post("/bookings", json=body).status_code == 404


def test_deleted_profile_cannot_be_booked_before_its_purge(owner_client, profile, body):
    owner_client.delete(f"/profiles/{profile.id}")

    assert owner_client.post("/bookings", json=body).status_code == 404


def test_member_sees_and_changes_no_booking(editor_client, create_booking):
    path = f"/bookings/{create_booking('in_app', is_accepted=True).id}"

    responses = [
        editor_client.get(path),
        editor_client.post(f"{path}/cancel"),
        editor_client.post(f"{path}/withdraw"),
        editor_client.post(f"{path}/pay", json={"paymentMethodToken": "test_success"}),
    ]

    assert [response.status_code for response in responses] == [404] * 4
    assert editor_client.get("/bookings").json()["items"] == []


def test_retired_provider_cannot_be_booked(owner_client, body, session, booked_provider):
    booked_provider.is_active = False
    session.commit()

    assert owner_client.post("/bookings", json=body).json()["code"] == "offer_unavailable"


def test_in_app_offer_needs_a_gateway(app, context, owner_client, body):
    app.state.context = replace(context, adapters=replace(context.adapters, payment_gateway=None))

    assert owner_client.get("/payment-configuration").json()["isConfigured"] is False
    assert owner_client.post("/bookings", json=body).json()["code"] == "payment_not_configured"


def test_open_bookings_are_limited(owner_client, body, create_booking, monkeypatch):
    monkeypatch.setattr(service, "MAX_OPEN_BOOKINGS_PER_USER", 1)
    create_booking()

    assert owner_client.post("/bookings", json=body).json()["code"] == "booking_limit_reached"


def test_pages_hold_each_booking_once(owner_client, create_booking, clock):
    older_ids = [str(create_booking().id) for _ in range(4)]
    clock.advance(minutes=1)
    newest_id = str(create_booking().id)

    first = owner_client.get("/bookings", params={"limit": 3}).json()
    second = owner_client.get("/bookings", params={"cursor": first["nextCursor"]}).json()

    listed_ids = [item["id"] for item in first["items"] + second["items"]]
    assert listed_ids == [newest_id, *sorted(older_ids, reverse=True)]
    assert second["nextCursor"] is None


@pytest.mark.parametrize(("group", "state"), [("open", "requested"), ("closed", "cancelled")])
def test_list_filters_by_group(owner_client, create_booking, group, state):
    create_booking()
    owner_client.post(f"/bookings/{create_booking().id}/cancel")

    items = owner_client.get("/bookings", params={"group": group}).json()["items"]

    assert [item["state"] for item in items] == [state]


def test_list_needs_one_query_besides_authentication(
    owner_client, create_booking, clock, record_queries
):
    for day_count in (3, 4, 5):
        create_booking(slots=[clock.get_now() + timedelta(days=day_count)])

    with record_queries() as queries:
        owner_client.get("/bookings")

    assert len(queries) == 2
