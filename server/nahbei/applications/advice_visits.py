"""The compulsory advice visit of people who draw the care allowance (§ 37(3) SGB XI)."""

from datetime import date

from sqlmodel import Session

from nahbei.applications.deadlines import calculate_advice_visit_deadline
from nahbei.applications.models import AdviceVisitStatus
from nahbei.applications.schemas import AdviceVisitChanges, AdviceVisitPublic
from nahbei.core.errors import InvalidInputError
from nahbei.legal_parameters.service import LegalParameters
from nahbei.profiles.changes import lock_profile, publish_profile_change
from nahbei.profiles.models import CareProfile, LivingSituation


def build_advice_visit(
    session: Session, parameters: LegalParameters, *, profile: CareProfile, today: date
) -> AdviceVisitPublic | None:
    min_level = parameters.find_row("advice_visit_min_care_level", on=today)
    if (
        min_level is None
        or profile.care_level.number < min_level.value
        or profile.living_situation == LivingSituation.FACILITY
    ):
        return None
    status = session.get(AdviceVisitStatus, profile.id) or AdviceVisitStatus(profile_id=profile.id)
    deadline = calculate_advice_visit_deadline(
        parameters, today=today, last_visit_on=status.last_visit_on
    )
    return AdviceVisitPublic(
        last_visit_on=status.last_visit_on,
        receives_care_allowance=status.receives_care_allowance,
        deadline=deadline if status.receives_care_allowance else None,
    )


def save_advice_visit(
    session: Session, *, profile: CareProfile, changes: AdviceVisitChanges, today: date
) -> None:
    if changes.last_visit_on and changes.last_visit_on > today:
        raise InvalidInputError({"lastVisitOn": "date_in_future"})
    lock_profile(session, profile_id=profile.id)
    session.merge(AdviceVisitStatus(profile_id=profile.id, **changes.model_dump(by_alias=False)))
    publish_profile_change(session, profile_id=profile.id)
