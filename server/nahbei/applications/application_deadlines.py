"""Selects the periods of `deadlines.py` that apply to one application."""

from datetime import date

from nahbei.applications import deadlines
from nahbei.applications.deadline_schemas import (
    ApplicationDeadlines,
    AssumedReceipt,
    BenefitStart,
    Deadline,
    LatePayment,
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
    """Count the fund's limits from the earliest possible receipt, and money from the latest."""
    result = ApplicationDeadlines()
    earliest_on, latest_on = application.applied_on, get_latest_receipt(parameters, application)
    if earliest_on and latest_on:
        result = calculate_fund_limits(parameters, application, received_on=earliest_on)
        level = application.final_care_level
        if level is None or level > application.previous_care_level:
            result.benefit_start = get_benefit_start(application, received_on=latest_on)
        # The earlier receipt can give the lower payment too, if it falls into the suspension.
        payments = [
            get_late_payment(parameters, application, profile=profile, received_on=day, today=today)
            for day in (latest_on, earliest_on)
        ]
        result.late_payment = min(payments, key=lambda row: row.amount_cents if row else 0)
        if application.received_on is None:
            is_month_open = earliest_on.month != latest_on.month and not application.level_starts_on
            # Assessment rule sets change with the year.
            is_year_open = earliest_on.year != latest_on.year
            result.assumed_receipt = AssumedReceipt(
                received_on=latest_on, is_decisive=is_month_open or is_year_open or any(payments)
            )
    # A private insurer issues no administrative notice, so the remedies of the SGG do not apply.
    if profile.insurance_type != InsuranceType.PRIVATE:
        result.objection = get_objection_deadline(parameters, application)
        result.inactivity_action = get_inactivity_deadline(parameters, application)
        if application.answer_on:
            result.court_action = deadlines.calculate_remedy_deadline(
                parameters, code="court_action_months", notice_on=application.answer_on
            )
    return result


def get_latest_receipt(parameters: LegalParameters, application: CareApplication) -> date | None:
    """Return the confirmed receipt, or else the day by which the post has arrived."""
    if application.received_on or application.sent_on is None:
        return application.received_on
    arrives_on = deadlines.calculate_postal_arrival(parameters, sent_on=application.sent_on)
    return min(arrives_on, application.visit_on or date.max, application.notice_on or date.max)


def calculate_fund_limits(
    parameters: LegalParameters, application: CareApplication, *, received_on: date
) -> ApplicationDeadlines:
    limits = ApplicationDeadlines(
        decision=deadlines.calculate_decision_deadline(
            parameters, received_on=received_on, is_urgent=application.is_urgent
        ),
        assessor_list=deadlines.calculate_working_day_deadline(
            parameters, code="assessor_list_working_days", starts_on=received_on
        ),
    )
    if code := SHORT_LIMIT_CODES.get(application.short_limit_reason):
        limits.assessment = deadlines.calculate_working_day_deadline(
            parameters, code=code, starts_on=received_on
        )
    return limits


def get_benefit_start(application: CareApplication, *, received_on: date) -> BenefitStart:
    if application.kind == ApplicationKind.UPGRADE:
        # § 48(1) SGB X allows an earlier start, but how far back funds go is not settled.
        return BenefitStart(starts_on=received_on, reason="upgrade")
    return deadlines.calculate_benefit_start(
        received_on=received_on, need_started_on=application.need_started_on
    )


def get_late_payment(
    parameters: LegalParameters,
    application: CareApplication,
    *,
    profile: CareProfile,
    received_on: date,
    today: date,
) -> LatePayment | None:
    min_level = parameters.get_value("late_decision_excluded_resident_level", on=received_on)
    is_in_facility = profile.living_situation == LivingSituation.FACILITY
    if is_in_facility and application.previous_care_level >= min_level:
        return None
    limits = calculate_fund_limits(parameters, application, received_on=received_on)
    delays = list_delays(application, limits, today=today)
    return deadlines.calculate_late_payment(parameters, delays=delays)


def list_delays(
    application: CareApplication, limits: ApplicationDeadlines, *, today: date
) -> list[tuple[date, date]]:
    """Pair each running limit with the day on which the fund met it, or with `today`."""
    decision, assessment = limits.decision, limits.assessment
    delays = []
    if decision and decision.due_on:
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
        arrives_on = deadlines.calculate_postal_arrival(
            parameters, sent_on=application.objection_sent_on
        )
        return deadlines.calculate_month_deadline(
            parameters, code="objection_inactivity_months", starts_on=arrives_on
        )
    received_on = get_latest_receipt(parameters, application)
    if received_on and not application.notice_on:
        return deadlines.calculate_month_deadline(
            parameters, code="application_inactivity_months", starts_on=received_on
        )
    return None
