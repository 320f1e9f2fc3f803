import pytest
from sqlmodel import select

from dev import logbook_factories
from dev.demo.seed import seed_demo_data
from dev.factories import PASSWORD
from nahbei.accounts.models import User


@pytest.fixture
def demo_users(context, session):
    """The demo family by first name, with the rows of every feature."""
    seed_demo_data(context)
    return {user.display_name: user for user in session.exec(select(User))}


@pytest.fixture
def create_entry(session, profile, clock):
    def create(author, **fields):
        session.refresh(profile)
        entry = logbook_factories.create_entry(
            session, profile=profile, author=author, occurred_at=clock.get_now(), **fields
        )
        session.commit()
        return entry

    return create


@pytest.fixture
def editor(add_member, profile):
    return add_member(profile, "editor")


@pytest.fixture
def editor_client(create_client, editor):
    return create_client(editor)


@pytest.fixture
def list_history(owner_client, profile):
    """Returns the kind and name of each event, newest first."""

    def list_events():
        page = owner_client.get(f"/profiles/{profile.id}/access-history").json()
        return [(event["kind"], event["name"]) for event in page["items"]]

    return list_events


@pytest.fixture
def list_entry_texts(profile):
    def list_texts(client):
        page = client.get(f"/profiles/{profile.id}/log-entries").json()
        return [entry["text"] for entry in page["entries"]]

    return list_texts


@pytest.fixture
def delete_account():
    return lambda client, password=PASSWORD: client.post(
        "/me/deletion", json={"password": password}
    )
