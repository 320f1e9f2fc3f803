"""Which letters fit a profile, and what is already known for them."""

from dataclasses import dataclass
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlmodel import Session, col, select

from nahbei.applications.models import CareApplication
from nahbei.applications.service import list_applications
from nahbei.benefits.expenses import list_claimable_letter_types
from nahbei.benefits.models import Benefit
from nahbei.letters.definition import LetterTypeDefinition
from nahbei.letters.details import get_profile_values, get_remembered_values
from nahbei.letters.letter_types import list_definitions
from nahbei.letters.schemas import LetterContext
from nahbei.letters.values import LetterValues, is_contradicted, is_satisfied
from nahbei.profiles.care_levels import get_care_level_history
from nahbei.profiles.models import CareLevel, CareLevelPeriod, CareProfile, Relation

FACT_NAMES = {"careLevel", "profileFor", "signer", "applicationStage"}


@dataclass(frozen=True)
class Situation:
    profile: CareProfile
    care_level_history: list[CareLevelPeriod]
    applications: list[CareApplication]
    """Newest first."""
    claimable_letter_types: set[str]
    age_limits: dict[str, int]
    """The birthday on which the benefit that a letter type claims ends, by type code."""

    @property
    def application(self) -> CareApplication | None:
        return next(iter(self.applications), None)

    @property
    def facts(self) -> LetterValues:
        is_own_profile = self.profile.relation is Relation.SELF
        return {
            "careLevel": self.profile.care_level.value,
            "profileFor": "self" if is_own_profile else "relative",
            "applicationStage": self._get_application_stage(),
            **({"signer": "insured"} if is_own_profile else {}),
        }

    def _get_application_stage(self) -> str:
        application = self.application
        if application is None:
            return "awaiting_decision" if self.profile.care_level is CareLevel.APPLIED else "none"
        if application.notice_on is None:
            return "awaiting_decision"
        if application.is_accepted or application.answer_on:
            return "closed"
        return "objected" if application.objection_sent_on else "decided"


def get_situation(session: Session, *, profile: CareProfile, today: date) -> Situation:
    return Situation(
        profile,
        get_care_level_history(session, profile_id=profile.id),
        list_applications(session, profile_id=profile.id),
        list_claimable_letter_types(session, profile_id=profile.id),
        _get_age_limits(session, today=today),
    )


def _get_age_limits(session: Session, *, today: date) -> dict[str, int]:
    rows = session.exec(
        select(col(Benefit.letter_type), col(Benefit.age_limit)).where(
            Benefit.valid_from <= today,
            col(Benefit.valid_to).is_(None) | (col(Benefit.valid_to) > today),
        )
    )
    return {letter_type: limit for letter_type, limit in rows if letter_type and limit}


def build_letter_context(session: Session, *, profile: CareProfile, today: date) -> LetterContext:
    situation = get_situation(session, profile=profile, today=today)
    offered = [
        definition
        for definition in list_definitions(session)
        if is_applicable(definition, situation, answers={}, today=today)
    ]
    return LetterContext(
        facts=situation.facts,
        known_values=_get_known_values(session, situation),
        offered_types=[definition.code for definition in offered],
        suggested_types=[
            definition.code
            for definition in offered
            if definition.suggested_when
            and is_satisfied(definition.suggested_when, situation.facts)
        ],
    )


def is_applicable(
    definition: LetterTypeDefinition, situation: Situation, *, answers: LetterValues, today: date
) -> bool:
    """Return False if the profile, as corrected by `answers`, rules the letter type out."""
    # An expense stays claimable after a move into a care home or the loss of a level.
    if definition.code in situation.claimable_letter_types:
        return True
    values = {**get_profile_values(situation.profile), **situation.facts, **answers}
    if is_contradicted(definition.requires, values):
        return False
    if age_limit := situation.age_limits.get(definition.code):
        if birth_date := values.get("birthDate"):
            age = relativedelta(today, date.fromisoformat(str(birth_date))).years
            return age < age_limit
        return situation.profile.relation is Relation.CHILD
    if definition.care_level_one_held_on and situation.profile.care_level is CareLevel.LEVEL_1:
        return any(
            period.care_level.number > 0
            and (period.start_date or date.min) <= definition.care_level_one_held_on
            for period in situation.care_level_history
        )
    return True


def _get_known_values(session: Session, situation: Situation) -> LetterValues:
    remembered = get_remembered_values(session, profile=situation.profile)
    decided = next((row for row in situation.applications if row.notice_on), None)
    values = {
        **remembered,
        **_get_application_values(situation.application),
        **_get_notice_values(decided),
    }
    # A reference belongs to the notice with which it was entered.
    if values.get("noticeOn") != remembered.get("noticeOn"):
        values.pop("noticeReference", None)
    return values


def _get_application_values(application: CareApplication | None) -> LetterValues:
    if application is None:
        return {}
    values = _format_dates(receivedOn=application.received_on, visitOn=application.visit_on)
    # The urgency of a decided application says nothing about the next one.
    if application.notice_on is None:
        values["isUrgent"] = application.is_urgent
        values["shortLimitReason"] = application.short_limit_reason.value
    return values


def _get_notice_values(application: CareApplication | None) -> LetterValues:
    if application is None:
        return {}
    return _format_dates(
        appliedOn=application.applied_on,
        noticeOn=application.notice_on,
        objectionSentOn=application.objection_sent_on,
    )


def _format_dates(**dates: date | None) -> LetterValues:
    return {name: day.isoformat() for name, day in dates.items() if day}
