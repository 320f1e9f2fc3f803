from datetime import timedelta
from uuid import uuid4

from sqlmodel import Session

from dev.demo.family import DemoFamily
from nahbei.applications.schemas import CareApplicationChanges
from nahbei.applications.service import save_application


def create_demo_data(session: Session, family: DemoFamily) -> None:
    """Give Mama a notice with level 2 whose objection period is running."""
    sent_on = family.today - timedelta(days=55)
    changes = CareApplicationChanges(
        sent_on=sent_on,
        need_started_on=sent_on - timedelta(days=40),
        visit_on=family.today - timedelta(days=33),
        notice_on=family.today - timedelta(days=20),
        decided_care_level=2,
        decided_points=41.25,
        level_starts_on=sent_on.replace(day=1),
        updates_profile=True,
    )
    save_application(
        session, profile=family.profile, application_id=uuid4(), changes=changes, now=family.now
    )
