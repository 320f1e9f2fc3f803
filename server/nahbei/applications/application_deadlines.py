"""Selects the periods of `deadlines.py` that apply to one application."""

from datetime import date

from nahbei.applications import deadlines
from nahbei.applications.deadline_schemas import (
    ApplicationDeadlines,
    BenefitStart,
    Deadline,
    DecisionDeadline,
    RemedyDeadline,
)
from nahbei.applications.models import ApplicationKind, CareApplication, ShortLimitReason
from nahbei.legal_parameters.service import LegalParameters
from nahbei.profiles.models import CareProfile, InsuranceType, LivingSituation

SHORT_LIMIT_CODES = {
    ShortLimitReason.HOSPITAL: "inpatient_assessment_working_days",
    ShortLimitReason.PALLIATIVE_CARE: "inpatient_assessment_working_days",
    ShortLimitReason.CARE_LEAVE: "care_leave_assessment_working_days",
}


def calculate_application_deadlines(
    parameters: LegalParameters, *, application: CareApplication, profile: CareProfile, today: date
) -> ApplicationDeadlines:
    result = ApplicationDeadlines()
    if applied_on := application.applied_on:
        level = application.final_care_level
        if level is None or level > application.previous_care_level:
            result.benefit_start = get_benefit_start(application, applied_on=applied_on)
        result.decision = deadlines.calculate_decision_deadline(
            parameters, received_on=applied_on, is_urgent=application.is_urgent
        )
        result.assessor_list = deadlines.calculate_working_day_deadline(
            parameters, code="assessor_list_working_days", starts_on=applied_on
        )
        if code := SHORT_LIMIT_CODES.get(application.short_limit_reason):
            result.assessment = deadlines.calculate_working_day_deadline(
                parameters, code=code, starts_on=applied_on
            )
        if not is_excluded_from_late_payment(
            parameters, application, profile=profile, on=applied_on
        ):
            delays = list_delays(application, result.decision, result.assessment, today=today)
            result.late_payment = deadlines.calculate_late_payment(parameters, delays=delays)
    # A private insurer issues no administrative notice, so the remedies of the SGG do not apply.
    if profile.insurance_type != InsuranceType.PRIVATE:
        result.objection = get_objection_deadline(parameters, application)
        result.inactivity_action = get_inactivity_deadline(parameters, application)
        if application.answer_on:
            result.court_action = deadlines.calculate_remedy_deadline(
                parameters, code="court_action_months", notice_on=application.answer_on
            )
    return result


def get_benefit_start(application: CareApplication, *, applied_on: date) -> BenefitStart:
    if application.kind == ApplicationKind.UPGRADE:
        # § 48(1) SGB X allows an earlier start, but how far back funds go is not settled.
        return BenefitStart(starts_on=applied_on, reason="upgrade")
    return deadlines.calculate_benefit_start(
        received_on=applied_on, need_started_on=application.need_started_on
    )


def is_excluded_from_late_payment(
    parameters: LegalParameters, application: CareApplication, *, profile: CareProfile, on: date
) -> bool:
    min_level = parameters.get_value("late_decision_excluded_resident_level", on=on)
    is_in_facility = profile.living_situation == LivingSituation.FACILITY
    return is_in_facility and application.previous_care_level >= min_level


def list_delays(
    application: CareApplication,
    decision: DecisionDeadline,
    assessment: Deadline | None,
    *,
    today: date,
) -> list[tuple[date, date]]:
    """Pair each running limit with the day on which the fund met it, or with `today`."""
    delays = []
    if decision.due_on:
        decided_on = application.notice_received_on or application.notice_on or today
        delays.append((decision.due_on, decided_on))
    # A notice without a recorded visit leaves the day of the assessment unknown.
    if assessment and (application.visit_on or not application.notice_on):
        assessed_on = min(application.visit_on or today, application.notice_on or today)
        delays.append((assessment.due_on, assessed_on))
    return delays


def get_objection_deadline(
    parameters: LegalParameters, application: CareApplication
) -> RemedyDeadline | None:
    if application.notice_on is None:
        return None
    return deadlines.calculate_objection_deadline(
        parameters,
        notice_on=application.notice_on,
        has_remedy_instruction=application.has_remedy_instruction,
        received_on=application.notice_received_on,
    )


def get_inactivity_deadline(
    parameters: LegalParameters, application: CareApplication
) -> Deadline | None:
    if application.objection_sent_on and not application.answer_on:
        return deadlines.calculate_month_deadline(
            parameters, code="objection_inactivity_months", starts_on=application.objection_sent_on
        )
    if application.applied_on and not application.notice_on:
        return deadlines.calculate_month_deadline(
            parameters, code="application_inactivity_months", starts_on=application.applied_on
        )
    return None
