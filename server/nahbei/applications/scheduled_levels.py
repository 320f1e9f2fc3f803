"""Changes a profile's level on the day on which a notice starts or ends it."""

from sqlmodel import Session, col, or_, select

from nahbei.applications.level_history import end_expired_level
from nahbei.applications.models import CareApplication
from nahbei.applications.service import list_applications, record_decided_level
from nahbei.core.adapters import AppContext
from nahbei.core.clock import get_berlin_date
from nahbei.profiles.changes import lock_profile

PROFILE_BATCH_SIZE = 200


def apply_due_level_changes(session: Session, context: AppContext) -> None:
    today = get_berlin_date(context.adapters.clock.get_now())
    is_start_due = col(CareApplication.is_level_start_pending) & (
        col(CareApplication.level_starts_on) <= today
    )
    is_end_due = col(CareApplication.is_level_end_pending) & (
        col(CareApplication.level_ends_on) < today
    )
    profile_ids = session.exec(
        select(CareApplication.profile_id)
        .where(or_(is_start_due, is_end_due))
        .distinct()
        .order_by(col(CareApplication.profile_id))
        .limit(PROFILE_BATCH_SIZE)
    ).all()
    for profile_id in profile_ids:
        profile = lock_profile(session, profile_id=profile_id)
        applications = list_applications(session, profile_id=profile_id)
        for application in applications:
            if application.is_level_start_pending:
                record_decided_level(session, profile=profile, application=application, today=today)
        end_expired_level(session, profile=profile, applications=applications, today=today)
