"""Dates and sums that a letter type takes from the legal rules rather than from an answer."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass, field
from datetime import date

from sqlmodel import Session

from nahbei.applications import deadlines
from nahbei.applications.application_deadlines import calculate_application_deadlines
from nahbei.applications.models import ApplicationKind, CareApplication, ShortLimitReason
from nahbei.core.errors import InvalidInputError
from nahbei.legal_parameters.service import LegalParameters, get_legal_parameters
from nahbei.letters.context import Situation
from nahbei.letters.definition import CalculationName
from nahbei.letters.values import LetterValues, get_items, parse_optional_date

VARIABLE_NAMES = {
    "latePaymentCents",
    "lateWeekCount",
    "exceededLimitOn",
    "isAssessorListDue",
    "levelBeforeDowngrade",
}


@dataclass(frozen=True)
class CalculationInput:
    parameters: LegalParameters
    situation: Situation
    values: LetterValues
    today: date


@dataclass(frozen=True)
class CalculationResult:
    arrive_by: date | None = None
    variables: LetterValues = field(default_factory=dict)


def run_calculation(
    session: Session,
    *,
    name: CalculationName | None,
    situation: Situation,
    values: LetterValues,
    today: date,
) -> CalculationResult:
    if name is None:
        return CalculationResult()
    parameters = get_legal_parameters(session)
    return CALCULATIONS[name](CalculationInput(parameters, situation, values, today))


def calculate_month_end(inputs: CalculationInput) -> CalculationResult:
    """§ 33(1) SGB XI: the month's end keeps the month only for a need that began before it."""
    start = deadlines.calculate_benefit_start(
        received_on=inputs.today,
        need_started_on=parse_optional_date(inputs.values["needStartedOn"]),
    )
    if start.reason == "need_in_same_month":
        return CalculationResult()
    return CalculationResult(arrive_by=deadlines.calculate_apply_by_date(inputs.today))


def calculate_objection_deadline(inputs: CalculationInput) -> CalculationResult:
    # Sending the letter copies both dates to the timeline, which calculates deadlines from them.
    notice_on = _get_covered_date(inputs, "noticeOn", code="objection_months")
    if inputs.values.get("appliedOn"):
        _get_covered_date(inputs, "appliedOn", code="decision_working_days")
    if inputs.values.get("objectionSentOn"):
        return CalculationResult()
    contested = next(
        (row for row in inputs.situation.applications if row.notice_on == notice_on), None
    )
    deadline = deadlines.calculate_objection_deadline(
        inputs.parameters,
        notice_on=notice_on,
        has_remedy_instruction=contested is None or contested.has_remedy_instruction,
    )
    variables: LetterValues = {}
    if contested and contested.is_downgrade:
        variables["levelBeforeDowngrade"] = contested.previous_care_level
    return CalculationResult(arrive_by=deadline.due_on, variables=variables)


def calculate_decision_delay(inputs: CalculationInput) -> CalculationResult:
    profile = inputs.situation.profile
    # Built from the answers and never stored, since the user may have corrected the dates.
    application = CareApplication(
        kind=ApplicationKind.UPGRADE if profile.care_level.number else ApplicationKind.INITIAL,
        created_at=profile.created_at,
        received_on=_get_covered_date(inputs, "receivedOn", code="decision_working_days"),
        visit_on=parse_optional_date(inputs.values["visitOn"]),
        is_urgent=bool(inputs.values["isUrgent"]),
        short_limit_reason=ShortLimitReason(str(inputs.values["shortLimitReason"])),
        previous_care_level=profile.care_level.number,
    )
    limits = calculate_application_deadlines(
        inputs.parameters, application=application, profile=profile, today=inputs.today
    )
    variables: LetterValues = {
        "isAssessorListDue": bool(
            limits.assessor_list and limits.assessor_list.due_on < inputs.today
        )
    }
    if payment := limits.late_payment:
        variables["latePaymentCents"] = payment.amount_cents
        variables["lateWeekCount"] = payment.week_count
        variables["exceededLimitOn"] = payment.due_on.isoformat()
    return CalculationResult(variables=variables)


def calculate_substitute_care_deadline(inputs: CalculationInput) -> CalculationResult:
    code = "substitute_care_claim_years"
    due_dates = []
    for index, period in enumerate(get_items(inputs.values["periods"])):
        starts_on = date.fromisoformat(str(period["startDate"]))
        due_on = None
        if inputs.parameters.find_row(code, on=starts_on) is not None:
            due_on = deadlines.calculate_claim_deadline(
                inputs.parameters, code=code, arose_on=starts_on
            )
        if due_on is None or due_on < inputs.today:
            raise InvalidInputError({f"periods.{index}.startDate": "claim_expired"})
        due_dates.append(due_on)
    return CalculationResult(arrive_by=min(due_dates))


def _get_covered_date(inputs: CalculationInput, name: str, *, code: str) -> date:
    """Return the answer `name`, and refuse it if the legal parameter `code` starts later."""
    day = date.fromisoformat(str(inputs.values[name]))
    if inputs.parameters.find_row(code, on=day) is None:
        raise InvalidInputError({name: "date_too_early"})
    return day


CALCULATIONS: Mapping[CalculationName, Callable[[CalculationInput], CalculationResult]] = {
    "month_end": calculate_month_end,
    "objection_deadline": calculate_objection_deadline,
    "decision_delay": calculate_decision_delay,
    "substitute_care_deadline": calculate_substitute_care_deadline,
}
