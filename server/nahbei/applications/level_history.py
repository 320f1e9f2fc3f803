"""Carries an application's decision into the profile's dated level history."""

from datetime import date

from sqlmodel import Session

from nahbei.applications.deadlines import ONE_DAY
from nahbei.applications.decisions import Decision, find_limited_application
from nahbei.applications.models import ApplicationKind, CareApplication
from nahbei.profiles.care_levels import edit_care_level, get_care_level_history, record_care_level
from nahbei.profiles.models import CareLevel, CareProfile


def get_previous_level(
    session: Session, *, profile: CareProfile, application: CareApplication
) -> int:
    """Return the level before `application`, even if the profile has its lower one already."""
    if application.kind == ApplicationKind.INITIAL:
        return 0
    started_on = application.sent_on or application.visit_on or application.notice_on or date.max
    earlier_levels = [
        period.care_level.number
        for period in get_care_level_history(session, profile_id=profile.id)
        if (period.start_date or date.min) < started_on
    ]
    return max([profile.care_level.number, *earlier_levels[-1:]])


def move_recorded_start(
    session: Session, *, profile: CareProfile, decision: Decision, start_date: date
) -> None:
    """Move the period that `decision` recorded to `start_date`, unless that changes the order."""
    history = get_care_level_history(session, profile_id=profile.id)
    for index, period in enumerate(history):
        if (period.care_level, period.start_date) != (decision.care_level, decision.start_date):
            continue
        earlier_starts = [other.start_date or date.min for other in history[:index]]
        later_starts = [other.start_date or date.min for other in history[index + 1 :]]
        if max(earlier_starts, default=date.min) < start_date < min(later_starts, default=date.max):
            period.start_date = start_date


def record_latest_decision(
    session: Session,
    *,
    profile: CareProfile,
    application: CareApplication,
    decision: Decision,
    today: date,
) -> None:
    """Record `decision`. One that starts after `today` is left to `scheduled_levels.py`."""
    care_level, start_date, _ = decision
    application.is_level_start_pending = start_date > today
    if application.is_level_start_pending:
        # A downgrade may have been recorded with an earlier start before its date was corrected.
        previous_level = CareLevel.from_number(application.previous_care_level)
        if care_level == profile.care_level != previous_level:
            edit_care_level(session, profile=profile, care_level=previous_level, start_date=None)
    elif care_level != profile.care_level:
        record_care_level(session, profile=profile, care_level=care_level, start_date=start_date)
    elif care_level.number != application.previous_care_level:
        # The level is known already. A calculated start never replaces one that the user entered.
        history = get_care_level_history(session, profile_id=profile.id)
        if application.level_starts_on or not history or history[-1].start_date is None:
            edit_care_level(session, profile=profile, care_level=care_level, start_date=start_date)


def record_earlier_answer(
    session: Session, *, profile: CareProfile, application: CareApplication, decision: Decision
) -> None:
    """Record an upheld objection to a notice that a later decision has followed.

    A later period stays if its level is above the answer's or below the contested one.
    """
    contested_level = application.decided_care_level or 0
    if decision.care_level.number <= contested_level:
        return
    later_decisions = [
        Decision(period.care_level, period.start_date)
        for period in get_care_level_history(session, profile_id=profile.id)
        if period.start_date
        and period.start_date > decision.start_date
        and not contested_level <= period.care_level.number <= decision.care_level.number
    ]
    for care_level, start_date, _ in (decision, *later_decisions):
        record_care_level(session, profile=profile, care_level=care_level, start_date=start_date)


def end_expired_level(
    session: Session, *, profile: CareProfile, applications: list[CareApplication], today: date
) -> None:
    """End a time-limited level once, so that a level entered afterwards stays."""
    limited = find_limited_application(applications)
    for application in applications:
        ends_on = application.level_ends_on
        if not application.is_level_end_pending or ends_on is None or today <= ends_on:
            continue
        application.is_level_end_pending = False
        history = get_care_level_history(session, profile_id=profile.id)
        if (
            application is limited
            and profile.care_level.number == application.final_care_level
            and all((period.start_date or date.min) <= ends_on for period in history)
        ):
            is_awaiting_notice = any(row.notice_on is None for row in applications)
            care_level = CareLevel.APPLIED if is_awaiting_notice else CareLevel.NONE
            record_care_level(
                session, profile=profile, care_level=care_level, start_date=ends_on + ONE_DAY
            )
