import pytest


@pytest.fixture
def member(add_member, profile, invitee, clock):
    clock.advance(days=1)
    return add_member(profile, "viewer", user=invitee)


def set_role(client, profile, user, role):
    return client.patch(f"/profiles/{profile.id}/members/{user.id}", json={"role": role})


def test_viewer_sees_members_but_no_invites(member, invitee_client, profile, send_invite):
    send_invite("helga@example.org")

    members = invitee_client.get(f"/profiles/{profile.id}/members").json()

    assert [(row["displayName"], row["role"]) for row in members] == [
        ("Anna", "owner"),
        ("Jonas", "viewer"),
    ]


def test_owner_changes_a_role(member, owner_client, invitee_client, profile):
    set_role(owner_client, profile, member, "editor")

    assert invitee_client.get("/profiles").json()[0]["role"] == "editor"


def test_role_change_reaches_the_phone_of_the_member(member, owner_client, profile, event_bus):
    event_bus.events.clear()

    set_role(owner_client, profile, member, "editor")

    [event] = event_bus.events
    assert member.id in event.user_ids


def test_editor_cannot_change_a_role(member, editor_client, profile):
    assert set_role(editor_client, profile, member, "editor").status_code == 403


def test_member_cannot_become_owner(member, owner_client, profile):
    assert set_role(owner_client, profile, member, "owner").status_code == 422


def test_owner_keeps_their_role(owner, owner_client, profile):
    assert set_role(owner_client, profile, owner, "viewer").json()["code"] == "owner_role_fixed"


def test_removed_member_gets_no_role(member, owner_client, profile):
    owner_client.delete(f"/profiles/{profile.id}/members/{member.id}")

    assert set_role(owner_client, profile, member, "editor").status_code == 404


def test_access_history_lists_the_join_and_each_new_role(
    mailed_token, invitee, invitee_client, owner_client, profile
):
    invitee_client.post("/invites/accept", json={"token": mailed_token})
    for _ in range(2):
        set_role(owner_client, profile, invitee, "editor")

    events = owner_client.get(f"/profiles/{profile.id}/access-history").json()["items"]

    assert [(event["kind"], event["name"], event["role"]) for event in events] == [
        ("role_changed", "Jonas", "editor"),
        ("member_joined", "Jonas", "viewer"),
    ]
