from collections import Counter
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlmodel import select

from nahbei.profiles.models import CircleMember


@pytest.fixture
def list_invites(owner_client, profile):
    return lambda: owner_client.get(f"/profiles/{profile.id}/invites").json()


def preview_invite(client, token):
    return client.post("/invites/preview", json={"token": token})


def test_invite_is_for_a_viewer_and_lasts_14_days(send_invite, list_invites, clock):
    clock.set_now(clock.get_now().replace(day=10, hour=9, minute=0, second=0, microsecond=0))

    invite = send_invite(" Jonas@Example.org ").json()

    assert list_invites() == [
        {
            "id": invite["id"],
            "email": "jonas@example.org",
            "role": "viewer",
            "expiresAt": "2027-01-24T09:00:00Z",
            "isExpired": False,
        }
    ]


def test_mail_names_the_inviter_and_not_the_person_in_care(mailed_token, mailbox):
    [mail] = mailbox.messages

    assert (mail.to, mail.subject) == ("jonas@example.org", "Anna lädt Sie zu Nahbei ein")
    assert "Oma" not in mail.text


def test_token_is_stored_only_as_a_hash(mailed_token, session):
    rows = str([member.model_dump() for member in session.exec(select(CircleMember))])

    assert mailed_token not in rows
    assert mailed_token.replace("-", "") not in rows


def test_invite_is_delivered_once_after_an_smtp_outage(
    send_invite, mailbox, run_jobs, clock, monkeypatch
):
    def refuse_connection(message):
        raise ConnectionRefusedError

    with monkeypatch.context() as outage:
        outage.setattr(mailbox, "send", refuse_connection)
        assert send_invite().status_code == 201
        run_jobs()

    for _ in range(2):
        clock.advance(hours=1)
        run_jobs()

    assert [mail.to for mail in mailbox.messages] == ["jonas@example.org"]


@pytest.mark.parametrize("email", ["JONAS@example.org", "anna@example.org"])
def test_inviting_an_active_member_is_refused(send_invite, add_member, profile, invitee, email):
    add_member(profile, user=invitee)

    response = send_invite(email)

    assert response.status_code == 409
    assert response.json()["message"] == "Already in this circle"


def test_second_invite_to_an_address_is_refused(send_invite):
    send_invite()

    assert send_invite().json()["code"] == "already_invited"


def test_new_invite_replaces_an_expired_one(send_invite, list_invites, clock):
    send_invite()
    clock.advance(days=15)

    invite = send_invite().json()

    assert list_invites() == [invite]


@pytest.mark.parametrize(
    ("fields", "expected_errors"),
    [({"email": "jonas@"}, {"email": "invalid_email"}), ({"role": "owner"}, {"role": "invalid"})],
)
def test_invalid_invite_names_its_field(send_invite, fields, expected_errors):
    assert send_invite(**fields).json()["fields"] == expected_errors


def test_one_of_twenty_parallel_invites_succeeds_at_nine_members(send_invite, add_member, profile):
    for _ in range(8):
        add_member(profile)

    with ThreadPoolExecutor(20) as pool:
        responses = pool.map(send_invite, [f"guest{index}@example.org" for index in range(20)])

    assert Counter(response.json().get("code") for response in responses) == {
        None: 1,
        "circle_full": 19,
    }


def test_links_count_towards_the_limit_until_they_expire(send_invite, create_invite_link, clock):
    for _ in range(9):
        create_invite_link()
    assert send_invite().json()["code"] == "circle_full"

    clock.advance(days=14)

    assert send_invite().status_code == 201


def test_resending_replaces_the_token(
    mailed_token, owner_client, client, profile, list_invites, read_mailed_token
):
    owner_client.post(f"/profiles/{profile.id}/invites/{list_invites()[0]['id']}/resend")

    assert preview_invite(client, read_mailed_token()).status_code == 200
    assert preview_invite(client, mailed_token).json()["code"] == "invite_revoked"


def test_resending_an_expired_invite_respects_the_limit(
    send_invite, create_invite_link, owner_client, profile, clock
):
    invite = send_invite().json()
    clock.advance(days=15)
    for _ in range(9):
        create_invite_link()

    response = owner_client.post(f"/profiles/{profile.id}/invites/{invite['id']}/resend")

    assert response.json()["code"] == "circle_full"


def test_new_link_can_replace_another(create_invite_link, list_invites, client):
    first_link = create_invite_link()

    create_invite_link(replacedInviteId=list_invites()[0]["id"])

    assert len(list_invites()) == 1
    assert preview_invite(client, first_link["token"]).json()["code"] == "invite_revoked"


def test_revoked_invite_cannot_be_accepted(
    mailed_token, owner_client, invitee_client, profile, list_invites
):
    owner_client.delete(f"/profiles/{profile.id}/invites/{list_invites()[0]['id']}")

    response = invitee_client.post("/invites/accept", json={"token": mailed_token})

    assert response.json()["code"] == "invite_revoked"
    assert list_invites() == []


def test_invite_cannot_be_revoked_through_another_profile(
    send_invite, owner_client, create_profile
):
    invite = send_invite().json()

    response = owner_client.delete(f"/profiles/{create_profile().id}/invites/{invite['id']}")

    assert response.status_code == 404


def test_editor_neither_sees_nor_creates_invites(editor_client, profile):
    path = f"/profiles/{profile.id}"

    responses = [
        editor_client.get(f"{path}/invites"),
        editor_client.post(f"{path}/invites", json={"email": "jonas@example.org"}),
        editor_client.post(f"{path}/invite-links", json={}),
    ]

    assert [response.status_code for response in responses] == [404] * 3


def test_invites_are_rate_limited(send_invite):
    status_codes = [send_invite().status_code for _ in range(31)]

    assert status_codes[-2:] == [409, 429]


@pytest.mark.parametrize(
    ("day_count", "expected_emails"), [(43, {None, "jonas@example.org"}), (44, {None})]
)
def test_address_is_erased_30_days_after_expiry(
    send_invite, clock, run_scheduled_tasks, session, day_count, expected_emails
):
    send_invite()
    clock.advance(days=day_count)

    run_scheduled_tasks()

    assert set(session.exec(select(CircleMember.invite_email))) == expected_emails
