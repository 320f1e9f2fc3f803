from sqlmodel import select

from dev.demo import (
    applications,
    assessments,
    benefits,
    bookings,
    circle,
    guidance,
    letters,
    logbook,
    privacy,
    providers,
)
from dev.demo.family import create_demo_family
from nahbei.accounts.models import User
from nahbei.core.adapters import AppContext
from nahbei.core.database import open_transaction

# Later entries may refer to the rows of earlier ones.
DEMO_DATA_CREATORS = (
    circle.create_demo_data,
    applications.create_demo_data,
    assessments.create_demo_data,
    letters.create_demo_data,
    benefits.create_demo_data,
    providers.create_demo_data,
    bookings.create_demo_data,
    logbook.create_demo_data,
    guidance.create_demo_data,
    privacy.create_demo_data,
)


def seed_demo_data(context: AppContext) -> None:
    """Create the demo data, unless the database already has a user."""
    with open_transaction(context.adapters) as session:
        if session.exec(select(User.id).limit(1)).first():
            return
        family = create_demo_family(session, context)
        for create_demo_data in DEMO_DATA_CREATORS:
            create_demo_data(session, family)
            session.flush()
