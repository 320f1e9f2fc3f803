import pytest

from dev.fakes import PushMessage
from nahbei.accounts.push import enqueue_push
from nahbei.core.schemas import LocalizedText


@pytest.fixture
def notify_owner(session, owner, clock, run_jobs):
    def notify():
        title, body = LocalizedText(de="Neu", en="New"), LocalizedText(de="Hallo", en="Hello")
        enqueue_push(session, user_id=owner.id, title=title, body=body, now=clock.get_now())
        session.commit()
        run_jobs()

    return notify


def test_push_message_is_in_the_users_language(owner, owner_client, notify_owner, push_sender):
    owner_client.patch("/me", json={"language": "en"})

    notify_owner()

    assert push_sender.messages == [PushMessage(owner.id, "New", "Hello")]


def test_no_push_message_is_sent_when_switched_off(owner_client, notify_owner, push_sender):
    owner_client.patch("/me", json={"pushEnabled": False})

    notify_owner()

    assert push_sender.messages == []


def test_new_push_token_replaces_the_previous_one(owner, owner_client, run_jobs, push_sender):
    for token in ("first", "second"):
        owner_client.put("/me/push-token", json={"token": token})
        run_jobs()

    assert push_sender.user_ids_by_token == {"second": owner.id}


def test_sign_out_unregisters_the_push_token(owner_client, run_jobs, push_sender):
    owner_client.put("/me/push-token", json={"token": "token"})
    run_jobs()

    owner_client.post("/auth/logout")
    run_jobs()

    assert push_sender.user_ids_by_token == {}
