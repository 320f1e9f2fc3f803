"""Saving, sending and deleting letters, and who may see them."""

from uuid import uuid4

import pytest
from sqlmodel import select, text

from dev.letter_examples import ANSWERS
from nahbei.core.errors import ConflictError
from nahbei.letters import service
from nahbei.letters.models import Letter

SENDING = {"sentOn": "2027-01-10"}


@pytest.fixture
def list_letters(owner_client, profile):
    return lambda: owner_client.get(f"/profiles/{profile.id}/letters").json()


@pytest.fixture
def withdraw_health_consent(session, owner):
    def withdraw():
        owner.health_consent_at = None
        session.commit()

    return withdraw


def test_repeated_save_replaces_the_letter(save_letter, list_letters):
    letter_id = uuid4()
    save_letter("objection", letter_id=letter_id)

    save_letter("objection", letter_id=letter_id, noticeOn="2027-01-05")

    [letter] = list_letters()
    assert (letter["status"], letter["arriveBy"]) == ("ready", "2027-02-09")


@pytest.mark.parametrize(
    ("need_started_on", "expected_date"),
    [("2026-12-31", "2027-01-29"), (None, "2027-01-29"), ("2027-01-02", None)],
)
def test_month_end_matters_for_an_earlier_need(need_started_on, expected_date, save_letter):
    response = save_letter("initial_application", needStartedOn=need_started_on)

    assert response.json()["arriveBy"] == expected_date


def test_sending_the_first_application_sets_the_profile_to_applied(
    save_letter, owner_client, get_letter_path
):
    path = get_letter_path(save_letter("initial_application"))

    response = owner_client.put(f"{path}/sending", json=SENDING)

    assert response.json()["status"] == "sent"
    assert owner_client.get("/profiles").json()[0]["careLevel"] == "applied"


def test_listeners_get_the_expense_ids_once(save_letter, owner_client, create_profile, monkeypatch):
    events = []
    monkeypatch.setattr(service, "LETTER_SENT_LISTENERS", [lambda _, event: events.append(event)])
    profile, letter_id, expense_id = create_profile(care_level="2"), uuid4(), uuid4()
    first, second = ANSWERS["relief_amount_claim"]["receipts"]
    receipts = [{**first, "expenseId": str(expense_id)}, second]
    save_letter("relief_amount_claim", profile=profile, letter_id=letter_id, receipts=receipts)

    for _ in range(2):
        owner_client.put(f"/profiles/{profile.id}/letters/{letter_id}/sending", json=SENDING)

    assert [event.expense_ids for event in events] == [[expense_id]]


def test_failing_listener_leaves_the_letter_unsent(
    save_letter, owner_client, get_letter_path, list_letters, monkeypatch
):
    def refuse_event(session, event):
        raise ConflictError("Refused")

    monkeypatch.setattr(service, "LETTER_SENT_LISTENERS", [refuse_event])

    owner_client.put(f"{get_letter_path(save_letter('objection'))}/sending", json=SENDING)

    assert list_letters()[0]["status"] == "ready"


@pytest.mark.parametrize(
    ("sent_on", "expected_code"),
    [("2027-01-11", "date_in_future"), ("2027-01-09", "date_before_letter")],
)
def test_impossible_sending_date_is_refused(
    sent_on, expected_code, save_letter, owner_client, get_letter_path
):
    path = get_letter_path(save_letter("objection"))

    response = owner_client.put(f"{path}/sending", json={"sentOn": sent_on})

    assert response.json()["fields"] == {"sentOn": expected_code}


def test_sent_letter_cannot_be_changed(save_letter, owner_client, get_letter_path):
    letter = save_letter("objection")
    owner_client.put(f"{get_letter_path(letter)}/sending", json=SENDING)

    response = save_letter("objection", letter_id=letter.json()["id"])

    assert response.json()["code"] == "letter_already_sent"


def test_delete_letter_removes_it(save_letter, owner_client, get_letter_path, list_letters):
    owner_client.delete(get_letter_path(save_letter("objection")))

    assert list_letters() == []


def test_letter_beyond_the_limit_is_refused(save_letter, monkeypatch):
    monkeypatch.setattr(service, "MAX_LETTERS_PER_PROFILE", 1)
    save_letter("objection")

    assert save_letter("objection").json()["code"] == "letter_limit_reached"


def test_circle_member_sees_nothing(save_letter, editor_client, get_letter_path, profile):
    path = get_letter_path(save_letter("objection"))
    paths = [path, f"{path}/pdf", path.rpartition("/")[0], f"/profiles/{profile.id}/letter-context"]

    assert {editor_client.get(path).status_code for path in paths} == {404}


def test_pdf_of_a_deleted_profile_is_hidden_before_its_purge(
    save_letter, owner_client, get_letter_path, profile
):
    path = get_letter_path(save_letter("objection"))

    owner_client.delete(f"/profiles/{profile.id}")

    assert owner_client.get(f"{path}/pdf").status_code == 404


def test_letter_of_another_profile_cannot_be_replaced(save_letter, create_profile):
    letter_id = save_letter("objection").json()["id"]

    response = save_letter("objection", profile=create_profile(), letter_id=letter_id)

    assert response.status_code == 409


def test_health_details_need_the_consent(save_letter, withdraw_health_consent):
    withdraw_health_consent()

    response = save_letter("initial_application", shortLimitReason="hospital")

    assert response.json()["code"] == "health_consent_required"


def test_application_without_health_details_needs_no_consent(save_letter, withdraw_health_consent):
    withdraw_health_consent()

    assert save_letter("initial_application").status_code == 200


def test_withdrawal_hides_letters_with_health_details(
    save_letter, withdraw_health_consent, list_letters, owner_client, get_letter_path
):
    save_letter("objection")
    reasons_path = get_letter_path(save_letter("objection_reasons"))

    withdraw_health_consent()

    assert [letter["letterType"] for letter in list_letters()] == ["objection"]
    assert owner_client.get(f"{reasons_path}/pdf").status_code == 404


@pytest.mark.parametrize("table_name", ["letter", "letter_details"])
def test_answers_are_encrypted_in_the_database(table_name, save_letter, session):
    save_letter("initial_application")

    [row] = session.execute(text(f"SELECT * FROM {table_name}"))

    assert "Erika" not in str(row)


def test_deleting_the_profile_deletes_its_letters(
    save_letter, owner_client, profile, session, run_jobs
):
    save_letter("objection")

    owner_client.delete(f"/profiles/{profile.id}")
    run_jobs()

    assert session.exec(select(Letter)).all() == []
