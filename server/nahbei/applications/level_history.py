"""Carries an application's decision into the profile's dated level history."""

from datetime import date
from typing import NamedTuple

from sqlmodel import Session

from nahbei.applications.application_deadlines import get_benefit_start
from nahbei.applications.models import CareApplication
from nahbei.profiles.care_levels import edit_care_level, get_care_level_history, record_care_level
from nahbei.profiles.models import CareLevel, CareProfile


class Decision(NamedTuple):
    care_level: CareLevel
    start_date: date


def get_decision(application: CareApplication) -> Decision | None:
    """Return the final level and its start: the entered one, or else the calculated one."""
    level = application.final_care_level
    if level is None or application.notice_on is None:
        return None
    # Only a higher level reaches back to the application. The old one holds until a downgrade.
    if application.applied_on and level >= application.previous_care_level:
        start_date = get_benefit_start(application, applied_on=application.applied_on).starts_on
    else:
        start_date = application.notice_on
    return Decision(CareLevel.from_number(level), application.level_starts_on or start_date)


def move_recorded_start(
    session: Session, *, profile: CareProfile, decision: Decision, start_date: date
) -> None:
    """Move the period that `decision` recorded to `start_date`, unless that changes the order."""
    history = get_care_level_history(session, profile_id=profile.id)
    for index, period in enumerate(history):
        if (period.care_level, period.start_date) != decision:
            continue
        earlier_starts = [other.start_date or date.min for other in history[:index]]
        later_starts = [other.start_date or date.min for other in history[index + 1 :]]
        if max(earlier_starts, default=date.min) < start_date < min(later_starts, default=date.max):
            period.start_date = start_date


def record_latest_decision(
    session: Session, *, profile: CareProfile, application: CareApplication
) -> None:
    if (decision := get_decision(application)) is None:
        return
    care_level, start_date = decision
    if care_level != profile.care_level:
        record_care_level(session, profile=profile, care_level=care_level, start_date=start_date)
    elif care_level.number != application.previous_care_level:
        # The level is known already. A calculated start never replaces one that the user entered.
        history = get_care_level_history(session, profile_id=profile.id)
        if application.level_starts_on or not history or history[-1].start_date is None:
            edit_care_level(session, profile=profile, care_level=care_level, start_date=start_date)


def record_earlier_answer(
    session: Session, *, profile: CareProfile, application: CareApplication
) -> None:
    """Record an upheld objection to a notice that a later decision has followed.

    A later period stays if its level is above the answer's or below the contested one.
    """
    decision = get_decision(application)
    contested_level = application.decided_care_level or 0
    if decision is None or decision.care_level.number <= contested_level:
        return
    later_decisions = [
        Decision(period.care_level, period.start_date)
        for period in get_care_level_history(session, profile_id=profile.id)
        if period.start_date
        and period.start_date > decision.start_date
        and not contested_level <= period.care_level.number <= decision.care_level.number
    ]
    for care_level, start_date in (decision, *later_decisions):
        record_care_level(session, profile=profile, care_level=care_level, start_date=start_date)
