from concurrent.futures import ThreadPoolExecutor

import pytest


def accept_invite(client, token):
    return client.post("/invites/accept", json={"token": token})


def test_preview_names_only_the_inviter(mailed_token, client):
    preview = client.post("/invites/preview", json={"token": mailed_token}).json()

    del preview["expiresAt"]
    assert preview == {"inviterName": "Anna", "role": "viewer", "maskedEmail": "j•••@example.org"}


@pytest.mark.parametrize("role", ["viewer", "editor"])
def test_invitee_gets_the_invited_role(send_invite, read_mailed_token, invitee_client, role):
    send_invite(role=role)

    accept_invite(invitee_client, read_mailed_token())

    [profile] = invitee_client.get("/profiles").json()
    assert (profile["displayName"], profile["role"]) == ("Oma", role)


def test_share_link_always_makes_a_viewer(create_invite_link, stranger_client):
    link = create_invite_link(role="editor")

    assert accept_invite(stranger_client, link["token"]).json()["role"] == "viewer"


def test_typed_token_equals_the_mailed_one(mailed_token, invitee_client):
    typed_token = mailed_token.lower().replace("-", " ").replace("0", "o").replace("1", "l")

    assert accept_invite(invitee_client, typed_token).status_code == 200


def test_accepting_needs_a_sign_in(mailed_token, client):
    assert accept_invite(client, mailed_token).status_code == 401


def test_other_address_does_not_use_up_the_invite(mailed_token, stranger_client, invitee_client):
    assert accept_invite(stranger_client, mailed_token).json()["code"] == "invite_email_mismatch"

    assert accept_invite(invitee_client, mailed_token).status_code == 200


def test_mailed_token_needs_no_verified_address(mailed_token, invitee, invitee_client, session):
    invitee.email_verified_at = None
    session.commit()

    assert accept_invite(invitee_client, mailed_token).status_code == 200


def test_refused_account_cannot_accept_by_entering_the_invited_address(
    mailed_token, create_user, create_client
):
    other_client = create_client(create_user(email="lena@example.org", is_email_verified=False))
    accept_invite(other_client, mailed_token)
    other_client.post("/me/email/correct", json={"email": "jonas@example.org"})

    assert accept_invite(other_client, mailed_token).json()["code"] == "invite_email_unverified"


def test_member_does_not_use_up_a_link(create_invite_link, owner_client, invitee_client):
    token = create_invite_link()["token"]
    assert accept_invite(owner_client, token).json()["code"] == "already_member"

    assert accept_invite(invitee_client, token).status_code == 200


def test_invite_is_valid_until_its_14_days_end(mailed_token, invitee_client, clock):
    clock.advance(days=14, seconds=-1)

    assert accept_invite(invitee_client, mailed_token).status_code == 200


@pytest.mark.parametrize("day_count", [14, 15, 400])
def test_old_token_is_expired(mailed_token, invitee_client, clock, run_scheduled_tasks, day_count):
    clock.advance(days=day_count)
    run_scheduled_tasks()

    response = invitee_client.post("/invites/preview", json={"token": mailed_token})

    assert (response.status_code, response.json()["message"]) == (410, "Invite expired")


def test_expired_invite_cannot_be_accepted(mailed_token, invitee_client, clock):
    clock.advance(days=15)

    assert accept_invite(invitee_client, mailed_token).json()["code"] == "invite_expired"


def test_unknown_token_is_not_found(invitee_client):
    assert accept_invite(invitee_client, "K7QM-2XWD-9RTB-4HNF").json()["code"] == "invite_not_found"


def test_one_of_two_parallel_accepts_succeeds(create_invite_link, invitee_client, stranger_client):
    token = create_invite_link()["token"]

    with ThreadPoolExecutor(2) as pool:
        responses = pool.map(accept_invite, [invitee_client, stranger_client], [token] * 2)

    assert {response.json().get("code") for response in responses} == {None, "invite_used"}


def test_repeated_accept_tells_the_owner_once_who_joined(
    create_invite_link, invitee_client, owner, mailbox, push_sender, run_jobs
):
    token = create_invite_link()["token"]

    status_codes = [accept_invite(invitee_client, token).status_code for _ in range(2)]
    run_jobs()

    [mail] = mailbox.messages
    assert status_codes == [200, 200]
    assert mail.to == owner.email
    assert "Jonas hat Ihre Einladung angenommen" in mail.text
    assert [message.user_id for message in push_sender.messages] == [owner.id]


def test_joining_by_link_closes_the_mailed_invite(
    mailed_token, create_invite_link, invitee_client, owner_client, profile
):
    accept_invite(invitee_client, create_invite_link()["token"])

    assert owner_client.get(f"/profiles/{profile.id}/invites").json() == []


def test_removed_member_needs_a_new_invite(
    mailed_token, create_invite_link, invitee, invitee_client, owner_client, profile
):
    accept_invite(invitee_client, mailed_token)
    owner_client.delete(f"/profiles/{profile.id}/members/{invitee.id}")

    assert accept_invite(invitee_client, mailed_token).json()["code"] == "invite_used"
    assert accept_invite(invitee_client, create_invite_link()["token"]).status_code == 200


def test_invite_ends_when_the_owner_requests_deletion(
    mailed_token, invitee_client, owner, session, clock
):
    owner.deletion_requested_at = clock.get_now()
    session.commit()

    assert accept_invite(invitee_client, mailed_token).json()["code"] == "invite_revoked"
