from uuid import uuid4

import pytest
from sqlalchemy import text

from nahbei.benefits import expenses

EXPENSE = {
    "benefitCode": "relief_amount",
    "providerName": "Alltagshilfe Sonnenschein",
    "serviceDate": "2027-01-07",
    "amountCents": 12000,
    "serviceType": "everyday_support",
}


@pytest.fixture
def url(profile):
    return f"/profiles/{profile.id}/expenses"


@pytest.fixture
def save_expense(owner_client, url):
    def save(expense_id=None, **fields):
        return owner_client.put(f"{url}/{expense_id or uuid4()}", json={**EXPENSE, **fields})

    return save


def test_list_expenses_returns_the_saved_fields(owner_client, url, save_expense):
    save_expense()

    (item,) = owner_client.get(url).json()["items"]
    assert item.items() >= {**EXPENSE, "isClaimed": False}.items()


def test_save_expense_with_the_same_id_replaces_it(owner_client, url, save_expense):
    expense_id = save_expense().json()["id"]

    save_expense(expense_id, amountCents=9000)

    assert [item["amountCents"] for item in owner_client.get(url).json()["items"]] == [9000]


def test_delete_expense_removes_it(owner_client, url, save_expense):
    expense_id = save_expense().json()["id"]

    owner_client.delete(f"{url}/{expense_id}")

    assert owner_client.get(url).json()["items"] == []


def test_pages_hold_each_expense_once(owner_client, url, save_expense, monkeypatch):
    monkeypatch.setattr(expenses, "PAGE_SIZE", 2)
    expense_ids = {save_expense().json()["id"] for _ in range(4)}

    first_page = owner_client.get(url).json()
    last_page = owner_client.get(url, params={"cursor": first_page["nextCursor"]}).json()

    assert {item["id"] for item in first_page["items"] + last_page["items"]} == expense_ids
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"amountCents": 0}, "amountCents"),
        ({"amountCents": 10**12}, "amountCents"),
        ({"providerName": "  "}, "providerName"),
        ({"benefitCode": "care_allowance"}, "benefitCode"),
        ({"serviceDate": "2027-01-11"}, "serviceDate"),
        ({"benefitCode": "acute_home_care", "serviceDate": "2026-12-31"}, "serviceDate"),
    ],
)
def test_save_expense_names_the_invalid_field(save_expense, fields, expected_field):
    response = save_expense(**fields)

    assert response.status_code == 422
    assert list(response.json()["fields"]) == [expected_field]


def test_save_expense_is_refused_at_the_limit(save_expense, monkeypatch):
    monkeypatch.setattr(expenses, "MAX_EXPENSES_PER_PROFILE", 1)
    save_expense()

    assert save_expense().json()["code"] == "expense_limit_reached"


def test_expenses_are_hidden_from_an_editor(editor_client, url):
    assert editor_client.get(url).status_code == 404
    assert editor_client.put(f"{url}/{uuid4()}", json=EXPENSE).status_code == 404
    assert editor_client.delete(f"{url}/{uuid4()}").status_code == 404


def test_expense_cannot_be_changed_through_another_profile(
    owner_client, url, save_expense, create_profile
):
    saved = save_expense().json()
    other_url = f"/profiles/{create_profile().id}/expenses/{saved['id']}"

    assert owner_client.put(other_url, json={**EXPENSE, "amountCents": 1}).status_code == 404
    owner_client.delete(other_url)
    assert owner_client.get(url).json()["items"] == [saved]


def test_provider_name_is_encrypted(session, save_expense):
    save_expense()

    assert b"Sonnenschein" not in session.exec(text("SELECT provider_name FROM expense")).scalar()
