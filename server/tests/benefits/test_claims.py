from uuid import uuid4

import pytest

from dev.letter_examples import get_example_values

RECEIPT = {"serviceDate": "2027-01-07", "amountCents": 12000, "serviceType": "everyday_support"}


@pytest.fixture
def profile(create_profile):
    return create_profile(care_level="2", living_situation="home")


@pytest.fixture
def create_expense(owner_client):
    def create(profile):
        body = {**RECEIPT, "benefitCode": "relief_amount", "providerName": "Alltagshilfe"}
        return owner_client.put(f"/profiles/{profile.id}/expenses/{uuid4()}", json=body).json()[
            "id"
        ]

    return create


@pytest.fixture
def send_claim(owner_client, profile):
    def send(expense_id):
        url = f"/profiles/{profile.id}/letters/{uuid4()}"
        receipts = [{**RECEIPT, "expenseId": expense_id, "provider": "Alltagshilfe"}]
        values = {**get_example_values("relief_amount_claim"), "receipts": receipts}
        body = {"letterType": "relief_amount_claim", "values": values}
        owner_client.put(url, json=body).raise_for_status()
        owner_client.put(f"{url}/sending", json={"sentOn": "2027-01-10"}).raise_for_status()

    return send


def list_claimed_ids(client, profile):
    items = client.get(f"/profiles/{profile.id}/expenses").json()["items"]
    return [item["id"] for item in items if item["isClaimed"]]


def test_sent_letter_marks_only_its_expenses(owner_client, profile, create_expense, send_claim):
    claimed_id = create_expense(profile)
    create_expense(profile)

    send_claim(claimed_id)

    assert list_claimed_ids(owner_client, profile) == [claimed_id]


def test_sent_letter_leaves_expenses_of_another_profile(
    owner_client, create_profile, create_expense, send_claim
):
    other_profile = create_profile()

    send_claim(create_expense(other_profile))

    assert list_claimed_ids(owner_client, other_profile) == []


@pytest.mark.parametrize("changes", [{"livingSituation": "facility"}, {"careLevel": "none"}])
def test_unclaimed_expense_stays_claimable_after_the_entitlement_ends(
    owner_client, profile, create_expense, send_claim, changes
):
    expense_id = create_expense(profile)
    owner_client.patch(f"/profiles/{profile.id}", json=changes).raise_for_status()

    send_claim(expense_id)

    assert list_claimed_ids(owner_client, profile) == [expense_id]
