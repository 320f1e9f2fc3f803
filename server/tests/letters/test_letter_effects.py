"""Letters that depend on a notice or on expenses, and what they change in turn."""

from uuid import uuid4

import pytest

from dev.letter_examples import ANSWERS

SENDING = {"sentOn": "2027-01-10"}
EXPENSE = {
    "benefitCode": "relief_amount",
    "providerName": "Alltagshilfe Muster",
    "serviceDate": "2027-01-05",
    "amountCents": 7250,
    "serviceType": "everyday_support",
}


@pytest.fixture
def profile(create_profile):
    return create_profile(care_level="3")


@pytest.fixture
def save_application(owner_client, profile):
    path = f"/profiles/{profile.id}/care-applications/{uuid4()}"
    return lambda **fields: owner_client.patch(path, json=fields).json()["applications"][0]


@pytest.fixture
def downgrade(save_application):
    save_application(
        kind="reassessment", noticeOn="2026-12-21", decidedCareLevel=2, updatesProfile=True
    )


@pytest.mark.usefixtures("downgrade")
def test_objection_to_a_downgrade_asks_for_the_previous_level(save_letter):
    assert "nach Pflegegrad 3 bis zu Ihrer Entscheidung" in save_letter("objection").text


@pytest.mark.usefixtures("downgrade")
def test_sent_objection_suspends_the_downgrade(
    save_letter, owner_client, get_letter_path, get_context, profile
):
    owner_client.put(f"{get_letter_path(save_letter('objection'))}/sending", json=SENDING)

    assert get_context(profile)["facts"]["careLevel"] == "3"


def test_sent_reminder_records_the_receipt(
    save_application, save_letter, owner_client, get_letter_path
):
    save_application(kind="upgrade", sentOn="2026-10-30")
    letter = save_letter("overdue_decision_reminder", receivedOn="2026-11-02")

    owner_client.put(f"{get_letter_path(letter)}/sending", json=SENDING)

    assert save_application()["receivedOn"] == "2026-11-02"


@pytest.fixture
def expense_path(owner_client, profile):
    path = f"/profiles/{profile.id}/expenses/{uuid4()}"
    owner_client.put(path, json=EXPENSE).raise_for_status()
    return path


@pytest.fixture
def save_claim(save_letter, get_letter_path, expense_path):
    """Saves the one letter that lists the expense, and returns its path."""
    letter_id = uuid4()
    receipts = [{**ANSWERS["relief_amount_claim"]["receipts"][0], "expenseId": expense_path[-36:]}]
    return lambda: get_letter_path(
        save_letter("relief_amount_claim", letter_id=letter_id, receipts=receipts)
    )


@pytest.mark.parametrize(
    ("changes", "is_outdated"), [({"amountCents": 100}, True), ({"isClaimed": True}, False)]
)
def test_changed_expense_outdates_its_letter(
    save_claim, owner_client, expense_path, changes, is_outdated
):
    letter_path = save_claim()

    owner_client.put(expense_path, json={**EXPENSE, **changes})

    assert owner_client.get(letter_path).json()["isOutdated"] is is_outdated


def test_deleted_expense_outdates_its_letter_until_it_is_saved_again(
    save_claim, owner_client, expense_path
):
    letter_path = save_claim()
    owner_client.delete(expense_path)
    assert owner_client.get(letter_path).json()["isOutdated"] is True

    save_claim()

    assert owner_client.get(letter_path).json()["isOutdated"] is False


def test_sent_letter_is_never_outdated(save_claim, owner_client, expense_path):
    letter_path = save_claim()
    owner_client.put(f"{letter_path}/sending", json=SENDING)

    owner_client.delete(expense_path)

    assert owner_client.get(letter_path).json()["isOutdated"] is False
