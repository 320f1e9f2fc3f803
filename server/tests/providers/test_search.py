from datetime import timedelta
from uuid import uuid4

import pytest

FREE_OFFER = {"billing_mode": "free", "price_cents": None}


@pytest.fixture
def search(owner_client):
    def get_page(**parameters):
        response = owner_client.get("/providers", params={"postcode": "04109"} | parameters)
        assert response.status_code == 200, response.text
        return response.json()

    return get_page


def get_names(page):
    return [item["name"] for item in page["items"]]


def test_order_is_by_distance_alone(search, create_provider):
    create_provider("Far", distance_km=5, certified=True)
    create_provider("Near", distance_km=2)

    assert get_names(search()) == ["Near", "Far"]


def test_distance_is_the_haversine_from_the_centroid(search, create_provider):
    create_provider(lat=52.52, lng=13.405)

    assert search(radiusKm=200)["items"][0]["distanceMeters"] == pytest.approx(149_160, abs=50)


def test_radius_excludes_the_corner_of_the_bounding_box(search, create_provider):
    create_provider("North", distance_km=9.9)
    create_provider("East", distance_km=0, lng=12.51)
    create_provider("Corner", distance_km=8, lng=12.49)

    assert get_names(search(radiusKm=10)) == ["East", "North"]


def test_unknown_postcode_lists_all_providers_by_name(search, create_provider):
    create_provider("B", distance_km=1)
    create_provider("A", distance_km=300)

    page = search(postcode="99999")

    assert (get_names(page), page["isPostcodeKnown"]) == (["A", "B"], False)
    assert page["items"][0]["distanceMeters"] is None


@pytest.mark.parametrize("postcode", ["04109", "99999"])
def test_pages_list_providers_with_equal_sort_values_once(search, create_provider, postcode):
    expected_ids = sorted(str(create_provider(distance_km=2).id) for _ in range(5))

    pages = [search(postcode=postcode, limit=2)]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(search(postcode=postcode, limit=2, cursor=cursor))

    assert [item["id"] for page in pages for item in page["items"]] == expected_ids


@pytest.mark.parametrize(
    ("parameters", "expected_names"),
    [
        ({"category": "counselling"}, ["Beratung Müller"]),
        ({"price": "free"}, ["Beratung Müller"]),
        ({"price": "paid"}, ["Tagespflege", "Privat"]),
        ({"isCovered": True}, ["Tagespflege"]),
        ({"benefitCode": "relief_amount"}, ["Tagespflege"]),
        ({"benefitCode": "relief"}, []),
        ({"name": " muller  BERAT "}, ["Beratung Müller"]),
        ({"name": "%"}, []),
    ],
)
def test_filter(search, create_provider, parameters, expected_names):
    create_provider("Beratung Müller", offers=[FREE_OFFER | {"category": "counselling"}])
    codes = ["day_night_care", "relief_amount"]
    create_provider("Tagespflege", distance_km=2, offers=[{"benefit_codes": codes}])
    create_provider("Privat", distance_km=3)

    assert get_names(search(**parameters)) == expected_names


def test_one_offer_must_meet_all_filters(search, create_provider):
    create_provider(offers=[{"category": "day_care"}, FREE_OFFER | {"category": "counselling"}])

    assert search(category="day_care", price="free")["items"] == []


@pytest.mark.parametrize(
    ("reported", "report_age_days", "days_until_start", "expected"),
    [
        ("available", 90, None, "available"),
        ("available", 91, None, "unknown"),
        ("available_later", 5, 0, "available"),
        ("available_later", 5, 1, "available_later"),
        ("waiting_list", 5, None, "waiting_list"),
    ],
)
def test_availability_filter_agrees_with_the_shown_availability(
    search, create_provider, clock, reported, report_age_days, days_until_start, expected
):
    today = clock.get_today()
    create_provider(
        availability=reported,
        availability_reported_on=today - timedelta(days=report_age_days),
        available_from=None if days_until_start is None else today + timedelta(days_until_start),
    )

    assert search()["items"][0]["availability"] == expected
    assert bool(search(isAvailable=True)["items"]) == (expected == "available")


def test_retired_providers_and_offers_are_not_listed(search, create_provider):
    create_provider("Retired", is_active=False)
    create_provider("No offer left", offers=[{"is_active": False}])

    assert search()["items"] == []


def test_query_count_does_not_grow_with_the_results(search, create_provider, record_queries):
    create_provider()
    with record_queries() as queries_for_one:
        search()
    for _ in range(4):
        create_provider()

    with record_queries() as queries_for_five:
        search()

    assert len(queries_for_five) == len(queries_for_one)


def test_search_needs_a_sign_in(client):
    assert client.get("/providers").status_code == 401


def test_provider_has_its_active_offers(owner_client, create_provider):
    provider = create_provider(offers=[{"title": "Tag"}, {"is_active": False}])

    body = owner_client.get(f"/providers/{provider.id}").json()

    assert [offer["title"] for offer in body["offers"]] == ["Tag"]


def test_offers_resource_lists_the_active_offers(owner_client, create_provider):
    provider = create_provider(offers=[{"title": "Tag"}, {"is_active": False}])

    offers = owner_client.get(f"/providers/{provider.id}/offers").json()

    assert [offer["title"] for offer in offers] == ["Tag"]


def test_retired_provider_stays_readable_without_offers(owner_client, create_provider):
    provider = create_provider(is_active=False)

    body = owner_client.get(f"/providers/{provider.id}").json()

    assert (body["isActive"], body["offers"]) == (False, [])


def test_unknown_provider_is_not_found(owner_client):
    assert owner_client.get(f"/providers/{uuid4()}").status_code == 404
