import pytest
from sqlmodel import Session, func, select

from dev import logbook_factories
from dev.demo.seed import seed_demo_data
from dev.factories import PASSWORD
from nahbei.accounts.models import AuthSession, User
from nahbei.applications.models import CareApplication
from nahbei.assessments.models import Assessment
from nahbei.benefits.profile_models import Expense
from nahbei.bookings.models import Booking
from nahbei.guidance.models import Article
from nahbei.letters.models import Letter
from nahbei.profiles.models import CareProfile, CircleMember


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


@pytest.fixture
def demo_ids(demo_users, add_member, session):
    """A value for each path parameter. All of them name something of Anna's."""

    def get_first(column, *conditions):
        return session.exec(select(column).where(*conditions)).first()

    article = get_first(Article, func.json_length(Article.steps) > 0)
    booking = get_first(Booking, Booking.state == "requested")
    return {
        "application_id": get_first(CareApplication.id),
        "article_id": article.id,
        "benefit_code": "relief_amount",
        "booking_id": booking.id,
        "category": "day_care",
        "device_id": get_first(AuthSession.id, AuthSession.user_id == demo_users["Anna"].id),
        "estimate_id": get_first(Assessment.id, Assessment.source == "self"),
        "expense_id": get_first(Expense.id),
        "invite_id": get_first(CircleMember.id, CircleMember.status == "invited"),
        "letter_id": get_first(Letter.id),
        "offer_id": booking.offer_id,
        "profile_id": booking.profile_id,
        "provider_id": booking.provider_id,
        "step_id": article.steps[0]["n"],
        "user_id": add_member(session.get_one(CareProfile, booking.profile_id)).id,
    }


@pytest.fixture
def discard_commits(monkeypatch):
    """Call it to roll back every later transaction, so that no request affects the next."""

    def flush_and_roll_back(session):
        session.flush()
        session.expunge_all()
        session.rollback()

    return lambda: monkeypatch.setattr(Session, "commit", flush_and_roll_back)
