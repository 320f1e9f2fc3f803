"""A profile's official care level and its dated history."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from uuid import UUID

from sqlmodel import Session, col, select

from nahbei.profiles.changes import lock_profile, publish_profile_change
from nahbei.profiles.models import CareLevel, CareLevelPeriod, CareProfile


def get_care_level_histories(
    session: Session, *, profile_ids: Collection[UUID]
) -> defaultdict[UUID, list[CareLevelPeriod]]:
    """Return the periods of each profile, oldest first. An unknown start sorts first."""
    periods = session.exec(
        select(CareLevelPeriod)
        .where(col(CareLevelPeriod.profile_id).in_(profile_ids))
        .order_by(col(CareLevelPeriod.start_date))
    )
    histories = defaultdict(list)
    for period in periods:
        histories[period.profile_id].append(period)
    return histories


def get_care_level_history(session: Session, *, profile_id: UUID) -> list[CareLevelPeriod]:
    return get_care_level_histories(session, profile_ids=[profile_id])[profile_id]


def record_care_level(
    session: Session, *, profile: CareProfile, care_level: CareLevel, start_date: date | None
) -> None:
    """Make `care_level` the official level from `start_date` on.

    Periods that start on or after `start_date` are replaced, and all of them if it is None.
    """
    lock_profile(session, profile_id=profile.id)
    level_before_start = CareLevel.NONE
    for period in get_care_level_history(session, profile_id=profile.id):
        if start_date and (period.start_date is None or period.start_date < start_date):
            level_before_start = period.care_level
        else:
            session.delete(period)
    # "applied" is a state of the application, so the history stores it as no level.
    granted_level = CareLevel.from_number(care_level.number)
    if granted_level != level_before_start:
        session.add(
            CareLevelPeriod(profile_id=profile.id, care_level=granted_level, start_date=start_date)
        )
    profile.care_level = care_level
    publish_profile_change(session, profile_id=profile.id)


def edit_care_level(
    session: Session, *, profile: CareProfile, care_level: CareLevel, start_date: date | None
) -> None:
    """Apply the level and the optional start date from the profile form.

    Another level with a date is a change from that date. Anything else corrects the latest
    period: its level if no date is given, its start if the level is the same.
    """
    history = get_care_level_history(session, profile_id=profile.id)
    if history and start_date is None:
        start_date = history[-1].start_date
    elif history and history[-1].care_level.number == care_level.number:
        session.delete(history[-1])
    record_care_level(session, profile=profile, care_level=care_level, start_date=start_date)
