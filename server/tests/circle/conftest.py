"""Invites to the `profile` of `owner`."""

import re

import pytest

TOKEN_PATTERN = re.compile(r"/invite/(\S+)")


@pytest.fixture
def send_invite(owner_client, profile):
    def send(email="jonas@example.org", **fields):
        return owner_client.post(f"/profiles/{profile.id}/invites", json={"email": email, **fields})

    return send


@pytest.fixture
def read_mailed_token(mailbox, run_jobs):
    """Returns the token in the newest mail."""

    def read():
        run_jobs()
        return TOKEN_PATTERN.search(mailbox.messages[-1].text)[1]

    return read


@pytest.fixture
def mailed_token(send_invite, read_mailed_token):
    """The token of an invite to `invitee`."""
    send_invite()
    return read_mailed_token()


@pytest.fixture
def create_invite_link(owner_client, profile):
    def create(**body):
        return owner_client.post(f"/profiles/{profile.id}/invite-links", json=body).json()

    return create


@pytest.fixture
def invitee(create_user):
    return create_user(email="jonas@example.org", display_name="Jonas")


@pytest.fixture
def invitee_client(create_client, invitee):
    return create_client(invitee)
