from uuid import uuid4

import pytest
from sqlalchemy import text

from nahbei.providers import shortlist
from nahbei.providers.checklist_models import ChecklistTemplate
from nahbei.providers.checklist_templates import check_checklist_templates
from nahbei.providers.models import ProviderCategory

CHECKLIST = {"checkedCodes": ["trial_day"], "note": "Heller Garten"}


@pytest.fixture
def provider(create_provider):
    return create_provider()


@pytest.fixture
def shortlist_url(profile):
    return f"/profiles/{profile.id}/shortlist"


@pytest.fixture
def checklists_url(profile):
    return f"/profiles/{profile.id}/provider-checklists"


def test_adding_twice_lists_the_provider_once(owner_client, shortlist_url, provider):
    owner_client.put(f"{shortlist_url}/{provider.id}")

    response = owner_client.put(f"{shortlist_url}/{provider.id}")

    assert [item["id"] for item in response.json()] == [str(provider.id)]


def test_shortlist_belongs_to_one_profile(owner_client, shortlist_url, provider, create_profile):
    owner_client.put(f"{shortlist_url}/{provider.id}")

    assert owner_client.get(f"/profiles/{create_profile().id}/shortlist").json() == []


def test_full_shortlist_is_refused(
    owner_client, shortlist_url, provider, create_provider, monkeypatch
):
    monkeypatch.setattr(shortlist, "MAX_SHORTLIST_LENGTH", 1)
    owner_client.put(f"{shortlist_url}/{provider.id}")

    response = owner_client.put(f"{shortlist_url}/{create_provider().id}")

    assert (response.status_code, response.json()["code"]) == (409, "shortlist_full")


def test_unknown_provider_is_not_found(owner_client, shortlist_url, checklists_url):
    responses = [
        owner_client.put(f"{shortlist_url}/{uuid4()}"),
        owner_client.put(f"{checklists_url}/{uuid4()}/day_care", json=CHECKLIST),
    ]

    assert [response.status_code for response in responses] == [404, 404]


def test_circle_member_has_no_access(editor_client, shortlist_url, checklists_url, provider):
    responses = [
        editor_client.get(shortlist_url),
        editor_client.put(f"{shortlist_url}/{provider.id}"),
        editor_client.delete(f"{shortlist_url}/{provider.id}"),
        editor_client.get(checklists_url),
        editor_client.put(f"{checklists_url}/{provider.id}/day_care", json=CHECKLIST),
    ]

    assert {response.status_code for response in responses} == {404}


def test_removal_keeps_the_checklist(owner_client, shortlist_url, checklists_url, provider):
    owner_client.put(f"{shortlist_url}/{provider.id}")
    owner_client.put(f"{checklists_url}/{provider.id}/day_care", json=CHECKLIST)

    owner_client.delete(f"{shortlist_url}/{provider.id}")

    assert owner_client.get(shortlist_url).json() == []
    assert owner_client.get(checklists_url).json()[0]["note"] == "Heller Garten"


def test_saving_again_replaces_the_checklist(owner_client, checklists_url, provider):
    url = f"{checklists_url}/{provider.id}/day_care"
    owner_client.put(url, json=CHECKLIST)

    owner_client.put(url, json={"checkedCodes": ["absence", "absence"], "note": ""})

    [checklist] = owner_client.get(checklists_url).json()
    assert (checklist["checkedCodes"], checklist["note"]) == (["absence"], "")


def test_note_is_encrypted(owner_client, checklists_url, provider, session):
    owner_client.put(f"{checklists_url}/{provider.id}/day_care", json=CHECKLIST)

    assert b"Garten" not in session.exec(text("SELECT note FROM provider_checklist")).one().note


def test_long_note_is_refused_at_its_field(owner_client, checklists_url, provider):
    body = CHECKLIST | {"note": "a" * 2001}

    response = owner_client.put(f"{checklists_url}/{provider.id}/day_care", json=body)

    assert response.json()["fields"] == {"note": "too_long"}


def test_shipped_templates_have_no_problems(session, clock):
    assert check_checklist_templates(session, clock.get_today()) == []


def test_malformed_template_is_reported_and_hides_no_other(client, session, clock):
    session.get(ChecklistTemplate, "day_care").definition = {"questions": "none"}
    session.commit()

    assert len(client.get("/checklist-templates").json()) == len(ProviderCategory) - 1
    assert check_checklist_templates(session, clock.get_today()) == [
        "checklist_template 'day_care': the row is missing or malformed"
    ]
