"""Computed deadlines, each with the facts from which the app explains its date."""

from datetime import date
from typing import Literal

from nahbei.core.schemas import ApiModel


class LegalPeriod(ApiModel):
    starts_on: date
    period_length: int
    """In working days for the fund's limits, otherwise in months."""
    legal_basis: str
    reviewed_on: date


class Deadline(LegalPeriod):
    due_on: date


class DecisionDeadline(LegalPeriod):
    due_on: date | None
    is_suspended: bool
    suspension_ends_on: date | None
    """Set when the period falls into the suspension, also if urgency exempts it."""


class RemedyDeadline(Deadline):
    """The last day for an objection or a court action. `starts_on` is the notice's date."""

    delivery_day_count: int
    notified_on: date
    period_ends_on: date
    """The end before it moves past a weekend or holiday."""
    late_arrival_due_on: date | None
    """The later last day if the notice arrived after `notified_on`."""


class BenefitStart(ApiModel):
    starts_on: date
    reason: Literal["earlier_need", "need_in_same_month", "need_unknown", "upgrade"]


class LatePayment(ApiModel):
    due_on: date
    """The last day of the first limit that the fund exceeded."""
    overdue_day_count: int
    week_count: int
    weekly_cents: int
    amount_cents: int
    legal_basis: str
    reviewed_on: date


class AssumedReceipt(ApiModel):
    """Stands in for an unconfirmed receipt wherever an earlier day would promise too much."""

    received_on: date
    is_decisive: bool
    """The true day can change the first month of benefits, the rule set or the late payment."""


class ApplicationDeadlines(ApiModel):
    assumed_receipt: AssumedReceipt | None = None
    benefit_start: BenefitStart | None = None
    assessment: Deadline | None = None
    """The shortened limit for the assessment."""
    assessor_list: Deadline | None = None
    decision: DecisionDeadline | None = None
    late_payment: LatePayment | None = None
    objection: RemedyDeadline | None = None
    inactivity_action: Deadline | None = None
    """The end of the wait for a notice or an answer, after which a court action is admissible."""
    court_action: RemedyDeadline | None = None
    level_end: date | None = None
    """The last day of a time-limited level, unless a newer notice has lifted the limit."""
