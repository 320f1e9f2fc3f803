"""The legal periods around a care application, as pure functions of dates and dated parameters.

Where the law leaves room, each function returns the earliest safe date.
"""

from collections.abc import Sequence
from datetime import date, timedelta
from math import ceil

from dateutil.relativedelta import relativedelta

from nahbei.applications.deadline_schemas import (
    BenefitStart,
    Deadline,
    DecisionDeadline,
    LatePayment,
    RemedyDeadline,
)
from nahbei.applications.working_days import add_working_days, is_working_day, roll_to_working_day
from nahbei.legal_parameters.models import LegalParameter
from nahbei.legal_parameters.service import LegalParameters

ONE_DAY = timedelta(days=1)
DAYS_PER_WEEK = 7


def create_deadline(parameter: LegalParameter, *, starts_on: date, due_on: date) -> Deadline:
    return Deadline(
        starts_on=starts_on,
        due_on=due_on,
        period_length=parameter.value,
        legal_basis=parameter.legal_basis,
        reviewed_on=parameter.reviewed_on,
    )


def calculate_working_day_deadline(
    parameters: LegalParameters, *, code: str, starts_on: date
) -> Deadline:
    parameter = parameters.get_row(code, on=starts_on)
    due_on = add_working_days(starts_on, parameter.value)
    return create_deadline(parameter, starts_on=starts_on, due_on=due_on)


def calculate_month_deadline(
    parameters: LegalParameters, *, code: str, starts_on: date
) -> Deadline:
    parameter = parameters.get_row(code, on=starts_on)
    due_on = starts_on + relativedelta(months=parameter.value)
    return create_deadline(parameter, starts_on=starts_on, due_on=due_on)


def calculate_postal_arrival(parameters: LegalParameters, *, sent_on: date) -> date:
    """Return the working day by which post has arrived, allowing as long as for a notice."""
    day_count = parameters.get_value("notice_delivery_days", on=sent_on)
    return roll_to_working_day(sent_on + timedelta(days=day_count))


def calculate_benefit_start(*, received_on: date, need_started_on: date | None) -> BenefitStart:
    """Apply § 33(1) SGB XI to a first application."""
    month_starts_on = received_on.replace(day=1)
    if need_started_on is None:
        return BenefitStart(starts_on=received_on, reason="need_unknown")
    if need_started_on < month_starts_on:
        return BenefitStart(starts_on=month_starts_on, reason="earlier_need")
    return BenefitStart(starts_on=max(received_on, need_started_on), reason="need_in_same_month")


def calculate_apply_by_date(today: date) -> date:
    """Return the month's last working day, when post still arrives, or `today` if that is later."""
    day = today + relativedelta(day=31)
    while day > today and not is_working_day(day):
        day -= ONE_DAY
    return day


def calculate_decision_deadline(
    parameters: LegalParameters, *, received_on: date, is_urgent: bool
) -> DecisionDeadline:
    """Apply § 18c(1) SGB XI and its suspension (§ 142b(3) SGB XI)."""
    regular = calculate_working_day_deadline(
        parameters, code="decision_working_days", starts_on=received_on
    )
    # A limit escapes the suspension only if its first overdue day lies before it.
    suspension = parameters.find_row("decision_suspension", on=received_on)
    if suspension is None:
        suspension = parameters.find_row("decision_suspension", on=regular.due_on + ONE_DAY)
    is_suspended = suspension is not None and not is_urgent
    resumes_on = suspension.valid_to if suspension else None
    source = suspension or regular
    return DecisionDeadline(
        starts_on=received_on,
        period_length=regular.period_length,
        due_on=None if is_suspended else regular.due_on,
        is_suspended=is_suspended,
        suspension_ends_on=resumes_on - ONE_DAY if resumes_on else None,
        legal_basis=source.legal_basis,
        reviewed_on=source.reviewed_on,
    )


def calculate_late_payment(
    parameters: LegalParameters, *, delays: Sequence[tuple[date, date]]
) -> LatePayment | None:
    """Apply § 18c(5) SGB XI to `delays`, pairs of a limit's last day and the delay's last day.

    A day on which two limits are exceeded counts once.
    """
    overdue_days = {
        ordinal
        for due_on, ends_on in delays
        for ordinal in range(due_on.toordinal() + 1, ends_on.toordinal() + 1)
    }
    if not overdue_days:
        return None
    first_due_on = date.fromordinal(min(overdue_days) - 1)
    parameter = parameters.get_row("late_decision_weekly_cents", on=first_due_on)
    week_count = ceil(len(overdue_days) / DAYS_PER_WEEK)
    return LatePayment(
        due_on=first_due_on,
        overdue_day_count=len(overdue_days),
        week_count=week_count,
        weekly_cents=parameter.value,
        amount_cents=week_count * parameter.value,
        legal_basis=parameter.legal_basis,
        reviewed_on=parameter.reviewed_on,
    )


def calculate_remedy_deadline(
    parameters: LegalParameters, *, code: str, notice_on: date, received_on: date | None = None
) -> RemedyDeadline:
    """Return the last day on which a remedy against the notice of `notice_on` must arrive."""
    delivery = parameters.get_row("notice_delivery_days", on=notice_on)
    period = parameters.get_row(code, on=notice_on)
    months = relativedelta(months=period.value)
    # BSG B 14 AS 12/09 R: the day of notification does not move for a weekend or holiday.
    notified_on = notice_on + timedelta(days=delivery.value)
    # § 64(2), (3) SGG: the same day number or the month's last day, then the next working day.
    period_ends_on = notified_on + months
    due_on = roll_to_working_day(period_ends_on)
    late_arrival_due_on = roll_to_working_day((received_on or notified_on) + months)
    return RemedyDeadline(
        starts_on=notice_on,
        delivery_day_count=delivery.value,
        notified_on=notified_on,
        period_length=period.value,
        period_ends_on=period_ends_on,
        due_on=due_on,
        late_arrival_due_on=late_arrival_due_on if late_arrival_due_on > due_on else None,
        legal_basis=f"{period.legal_basis}, {delivery.legal_basis}",
        reviewed_on=min(period.reviewed_on, delivery.reviewed_on),
    )


def calculate_objection_deadline(
    parameters: LegalParameters,
    *,
    notice_on: date,
    has_remedy_instruction: bool,
    received_on: date | None = None,
) -> RemedyDeadline:
    code = "objection_months" if has_remedy_instruction else "uninstructed_objection_months"
    return calculate_remedy_deadline(
        parameters, code=code, notice_on=notice_on, received_on=received_on
    )


def calculate_advice_visit_deadline(
    parameters: LegalParameters, *, today: date, last_visit_on: date | None
) -> Deadline | None:
    """Return the first calendar period without a visit, or None once the duty is repealed."""
    interval = parameters.find_row("advice_visit_interval_months", on=today)
    if interval is None:
        return None
    months = relativedelta(months=interval.value)
    starts_on = today.replace(month=today.month - (today.month - 1) % interval.value, day=1)
    if last_visit_on is not None and last_visit_on >= starts_on:
        starts_on += months
    if parameters.find_row(interval.code, on=starts_on) is None:
        return None
    return create_deadline(interval, starts_on=starts_on, due_on=starts_on + months - ONE_DAY)


def calculate_claim_deadline(parameters: LegalParameters, *, code: str, arose_on: date) -> date:
    """Return the year's end at which a claim expires. It does not move for a weekend."""
    return date(arose_on.year + parameters.get_value(code, on=arose_on), 12, 31)
