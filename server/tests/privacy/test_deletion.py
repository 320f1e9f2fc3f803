from unittest.mock import Mock
from uuid import uuid4

import pytest
from sqlmodel import select

from dev.factories import PASSWORD
from nahbei.accounts.models import User
from nahbei.bookings.models import Payment
from nahbei.core.jobs import Job
from nahbei.privacy import deletion
from nahbei.privacy.models import DeletionRequest
from nahbei.profiles.models import CareProfile


@pytest.fixture
def run_purge(clock, run_jobs):
    def run():
        clock.advance(days=14)
        run_jobs()

    return run


@pytest.fixture(params=["account", "profile"])
def delete_account_or_profile(request, owner_client, profile, delete_account):
    if request.param == "account":
        return lambda: delete_account(owner_client)
    return lambda: owner_client.delete(f"/profiles/{profile.id}")


def test_deletion_ends_every_sign_in_and_leaves_a_pending_request(
    owner, owner_client, create_client, delete_account, session
):
    second_client = create_client(owner)

    delete_account(owner_client)

    assert [client.get("/me").status_code for client in (owner_client, second_client)] == [401, 401]
    assert session.get_one(DeletionRequest, owner.id).status == "pending"


def test_deletion_needs_the_password(owner_client, delete_account):
    response = delete_account(owner_client, password="not it")

    assert response.json()["fields"] == {"password": "wrong_password"}
    assert owner_client.get("/me").is_success


def test_profile_is_hidden_before_the_purge(editor_client, delete_account_or_profile):
    delete_account_or_profile()

    assert editor_client.get("/profiles").json() == []


def test_members_are_told_without_any_name(
    editor, delete_account_or_profile, run_jobs, mailbox, push_sender
):
    delete_account_or_profile()
    run_jobs()

    [mail] = [mail for mail in mailbox.messages if mail.to == editor.email]
    assert "Oma" not in mail.text
    assert "Anna" not in mail.text
    assert [message.user_id for message in push_sender.messages] == [editor.id]


def test_paid_booking_is_refunded_and_its_payment_outlives_the_purge(
    create_paid_booking, delete_account_or_profile, run_jobs, run_purge, session
):
    create_paid_booking()

    delete_account_or_profile()
    run_jobs()
    run_purge()

    payment = session.exec(select(Payment)).one()
    assert (payment.status, payment.booking_id) == ("refunded", None)


def test_entries_of_a_deleted_member_are_hidden_at_once(
    owner_client, editor, editor_client, create_entry, delete_account, list_entry_texts
):
    create_entry(editor, text="Spaziergang")

    delete_account(editor_client)

    assert list_entry_texts(owner_client) == []


def test_purge_of_a_member_keeps_the_owners_profile_and_tasks(
    owner_client,
    owner,
    editor,
    editor_client,
    create_entry,
    delete_account,
    run_purge,
    list_entry_texts,
):
    create_entry(owner, type="task", text="Rezept holen", assignee_id=editor.id)

    delete_account(editor_client)
    run_purge()

    assert list_entry_texts(owner_client) == ["Rezept holen"]


def test_history_keeps_the_visits_of_a_deleted_member_without_the_name(
    editor_client, delete_account, run_purge, list_history
):
    editor_client.get("/profiles")

    delete_account(editor_client)
    hidden_history = list_history()
    run_purge()

    assert hidden_history == list_history() == [("member_left", None), ("profile_opened", None)]


def test_purge_waits_14_days(owner_client, delete_account, clock, run_jobs, session):
    delete_account(owner_client)
    clock.advance(days=13, hours=23)

    run_jobs()

    assert len(session.exec(select(User.id)).all()) == 1


def test_purge_that_is_killed_halfway_completes_when_rerun(
    owner_client, profile, delete_account, run_purge, run_jobs, clock, session, monkeypatch
):
    delete_account(owner_client)
    with monkeypatch.context() as patch:
        patch.setattr(deletion, "record_member_access_change", Mock(side_effect=SystemExit))
        with pytest.raises(SystemExit):
            run_purge()
    assert session.exec(select(CareProfile.id)).all() == []

    clock.advance(minutes=5)
    run_jobs()

    assert session.exec(select(User.id)).all() == []
    assert session.exec(select(DeletionRequest.status)).all() == ["done"]


def test_undeliverable_mail_does_not_outlive_the_purge(
    owner_client, delete_account, mailbox, run_purge, session, monkeypatch
):
    monkeypatch.setattr(mailbox, "send", Mock(side_effect=ConnectionError))

    delete_account(owner_client)
    run_purge()

    assert session.exec(select(Job)).all() == []


def test_address_can_sign_up_again_before_the_purge(
    client, owner_client, delete_account, run_purge, session
):
    delete_account(owner_client)

    client.post(
        "/auth/signup",
        json={
            "email": "anna@example.org",
            "password": PASSWORD,
            "displayName": "Anna Neu",
            "language": "de",
            "privacyConsent": True,
            "healthConsent": False,
            "consentVersion": "2027-01",
            "installationId": str(uuid4()),
            "deviceName": "Phone",
        },
    )
    run_purge()

    assert session.exec(select(User.display_name)).all() == ["Anna Neu"]
