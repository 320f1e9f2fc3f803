"""Dates and sums that a letter type takes from the legal rules rather than from an answer."""

from dataclasses import dataclass, field
from datetime import date

from dateutil.relativedelta import relativedelta
from sqlmodel import Session

from nahbei.letters.context import Situation
from nahbei.letters.definition import CalculationName
from nahbei.letters.values import LetterValues

VARIABLE_NAMES = {"latePaymentCents", "lateWeekCount", "exceededLimitOn", "isAssessorListDue"}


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
    if name == "month_end":
        return CalculationResult(arrive_by=today + relativedelta(day=31))
    return CalculationResult()
