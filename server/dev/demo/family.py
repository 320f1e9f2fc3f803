"""The demo family: Anna cares for her mother, with Jonas as an editor and Maria as a viewer."""

from dataclasses import dataclass
from datetime import date, datetime

from sqlmodel import Session

from dev import factories
from nahbei.accounts.models import User
from nahbei.core.adapters import AppContext
from nahbei.core.clock import get_berlin_date
from nahbei.profiles.models import CareProfile, CircleRole


@dataclass(frozen=True)
class DemoLogin:
    role: str
    name: str
    email: str
    password: str = factories.PASSWORD


OWNER_LOGIN = DemoLogin("owner", "Anna", "anna@example.org")
EDITOR_LOGIN = DemoLogin("member", "Jonas", "jonas@example.org")
VIEWER_LOGIN = DemoLogin("viewer", "Maria", "maria@example.org")
# Signs in at /provider, not in the app.
PROVIDER_LOGIN = DemoLogin("provider", "Nachbarschaftsdienst Reudnitz", "anbieter@example.org")
DEMO_LOGINS = [OWNER_LOGIN, EDITOR_LOGIN, VIEWER_LOGIN, PROVIDER_LOGIN]


@dataclass(frozen=True)
class DemoFamily:
    context: AppContext
    now: datetime
    today: date
    anna: User
    jonas: User
    maria: User
    profile: CareProfile


def create_demo_family(session: Session, context: AppContext) -> DemoFamily:
    now = context.adapters.clock.get_now()
    anna, jonas, maria = (
        factories.create_user(session, context, email=login.email, display_name=login.name)
        for login in (OWNER_LOGIN, EDITOR_LOGIN, VIEWER_LOGIN)
    )
    profile = factories.create_profile(
        session,
        owner=anna,
        now=now,
        display_name="Mama",
        relation="parent",
        care_level="2",
        postcode="04109",
        living_situation="home",
        birth_date=date(1941, 3, 2),
        insurance_type="statutory",
        topics=["falls", "after_hospital"],
    )
    factories.add_member(session, profile=profile, user=jonas, role=CircleRole.EDITOR, now=now)
    factories.add_member(session, profile=profile, user=maria, role=CircleRole.VIEWER, now=now)
    return DemoFamily(context, now, get_berlin_date(now), anna, jonas, maria, profile)
