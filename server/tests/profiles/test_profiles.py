from concurrent.futures import ThreadPoolExecutor
from uuid import uuid4

import pytest
from sqlmodel import select

from nahbei.profiles import service
from nahbei.profiles.models import CareLevelPeriod, CircleMember


def create_body(**fields):
    return {"id": str(uuid4()), "displayName": "Oma", **fields}


def test_create_profile_needs_only_a_name(owner_client):
    response = owner_client.post("/profiles", json=create_body())

    assert response.status_code == 201
    expected = {"careLevel": "none", "careLevelHistory": [], "relation": None, "role": "owner"}
    assert response.json().items() >= expected.items()


def test_list_profiles_returns_every_saved_field(owner_client):
    body = create_body(
        relation="parent",
        careLevel="3",
        postcode="01067",
        livingSituation="home",
        birthDate="1941-03-02",
        insuranceType="private",
        hasBeihilfe=True,
        topics=["dementia", "falls"],
    )
    owner_client.post("/profiles", json=body)

    [profile] = owner_client.get("/profiles").json()

    assert profile.items() >= body.items()


def test_parallel_retries_create_one_profile(owner_client):
    body = create_body(careLevel="2")

    with ThreadPoolExecutor(4) as pool:
        responses = list(pool.map(lambda _: owner_client.post("/profiles", json=body), range(4)))

    assert [response.status_code for response in responses] == [201] * 4
    [profile] = owner_client.get("/profiles").json()
    assert len(profile["careLevelHistory"]) == 1


def test_create_profile_refuses_the_id_of_another_users_profile(stranger_client, profile):
    response = stranger_client.post("/profiles", json=create_body(id=str(profile.id)))

    assert response.status_code == 409


def test_create_profile_is_refused_above_the_limit(owner_client, create_profile):
    for _ in range(service.MAX_PROFILES_PER_USER):
        create_profile()

    response = owner_client.post("/profiles", json=create_body())

    assert (response.status_code, response.json()["code"]) == (409, "profile_limit_reached")


def test_create_profile_normalizes_typed_input(owner_client):
    body = create_body(displayName="  Oma \n Mu\u0308ller ", postcode=" 01067 ")

    profile = owner_client.post("/profiles", json=body).json()

    assert (profile["displayName"], profile["postcode"]) == ("Oma Müller", "01067")


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("displayName", "   ", "required"),
        ("displayName", "x" * 81, "too_long"),
        ("displayName", "a\x00b", "invalid"),
        ("postcode", "1067", "invalid"),
        ("careLevel", "6", "invalid"),
        ("birthDate", "2027-01-11", "date_in_future"),
        ("birthDate", "0941-03-02", "date_too_early"),
        ("birthDate", "1941-02-31", "invalid"),
        ("careLevelStartDate", "2027-01-11", "date_in_future"),
        ("careLevelStartDate", "1940-01-01", "date_before_birth"),
    ],
)
def test_create_profile_names_the_invalid_field(owner_client, field, value, expected_code):
    body = create_body(birthDate="1941-03-02") | {field: value}

    response = owner_client.post("/profiles", json=body)

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_code})
    assert owner_client.get("/profiles").json() == []


def test_update_profile_keeps_omitted_fields_and_clears_null_ones(owner_client, create_profile):
    profile = create_profile(postcode="04109", relation="parent")

    body = owner_client.patch(f"/profiles/{profile.id}", json={"postcode": None}).json()

    assert (body["postcode"], body["relation"], body["displayName"]) == (None, "parent", "Oma")


def test_archiving_is_reversible(owner_client, profile):
    archived = owner_client.patch(f"/profiles/{profile.id}", json={"archived": True}).json()
    restored = owner_client.patch(f"/profiles/{profile.id}", json={"archived": False}).json()

    assert (archived["archived"], restored["archived"]) == (True, False)


def test_update_profile_notifies_every_member(owner, owner_client, profile, add_member, event_bus):
    viewer = add_member(profile)

    owner_client.patch(f"/profiles/{profile.id}", json={"displayName": "Omi"})

    [event] = event_bus.events
    assert (set(event.user_ids), event.id) == ({owner.id, viewer.id}, profile.id)


def test_delete_profile_removes_its_rows(owner_client, create_profile, run_jobs, session):
    profile = create_profile(care_level="2")

    response = owner_client.delete(f"/profiles/{profile.id}")
    run_jobs()

    assert response.status_code == 204
    assert session.exec(select(CircleMember)).all() == []
    assert session.exec(select(CareLevelPeriod)).all() == []


def test_list_profiles_query_count_is_constant(owner_client, create_profile, record_queries):
    for _ in range(5):
        create_profile(care_level="2")

    with record_queries() as queries:
        owner_client.get("/profiles")

    assert len(queries) == 3


def test_members_list_the_profile_with_their_role(viewer_client, stranger_client):
    assert [profile["role"] for profile in viewer_client.get("/profiles").json()] == ["viewer"]
    assert stranger_client.get("/profiles").json() == []


@pytest.mark.parametrize("method", ["PATCH", "DELETE"])
def test_only_the_owner_changes_a_profile(editor_client, profile, method):
    response = editor_client.request(method, f"/profiles/{profile.id}", json={"archived": True})

    assert (response.status_code, response.json()["code"]) == (403, "role_required")
