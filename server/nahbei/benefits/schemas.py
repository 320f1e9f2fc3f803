from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from nahbei.benefits.models import MAX_CODE_LENGTH, BenefitPeriod, BenefitSection, PaymentMode
from nahbei.benefits.profile_models import ReliefServiceType, SubstituteKind, TrackingStatus
from nahbei.core.schemas import ApiModel, DisplayName, LocalizedText
from nahbei.profiles.models import LivingSituation

MAX_EXPENSE_CENTS = 10_000_000

BenefitCode = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_]+$", max_length=MAX_CODE_LENGTH)]


class BenefitFields(ApiModel):
    """The columns of the table `benefit`, whose comments explain them."""

    code: BenefitCode
    valid_from: date
    valid_to: date | None = None
    name: LocalizedText
    official_name: str
    summary: LocalizedText
    description: LocalizedText
    conditions: LocalizedText
    how_to: Annotated[list[LocalizedText], Field(min_length=1)]
    change_note: LocalizedText | None = None
    open_question: LocalizedText | None = None
    amount_cents: int | None = None
    period: BenefitPeriod | None = None
    is_accruing: bool = False
    payment_mode: PaymentMode | None = None
    budget_code: str | None = None
    reduced_code: str | None = None
    accepts_expenses: bool = False
    care_level_min: int
    care_level_max: int = 5
    living_situation: LivingSituation | None = None
    age_limit: int | None = None
    care_level_held_on: date | None = None
    section: BenefitSection
    sort_index: int
    letter_type: str | None = None
    provider_category: str | None = None
    legal_basis: str
    reviewed_on: date
    review_due_on: date


class BenefitRatePublic(ApiModel):
    care_level: int
    amount_cents: int


class BenefitPublic(BenefitFields):
    """A benefit as it holds on the days `validFrom <= day < validTo`."""

    id: UUID
    rates: list[BenefitRatePublic]


class BenefitTrackingValue(ApiModel):
    """An absolute value, so that a repeated request changes nothing."""

    status: TrackingStatus
    status_set_on: date
    remind_at: date | None


class BenefitTrackingPublic(BenefitTrackingValue):
    benefit_code: BenefitCode


class ExpenseValue(ApiModel):
    benefit_code: BenefitCode
    provider_name: DisplayName
    service_date: date
    amount_cents: Annotated[int, Field(gt=0, le=MAX_EXPENSE_CENTS)]
    service_type: ReliefServiceType | None = None
    substitute_kind: SubstituteKind | None = None
    extra_expenses_cents: Annotated[int, Field(ge=0, le=MAX_EXPENSE_CENTS)] = 0
    is_claimed: bool = False


class ExpensePublic(ExpenseValue):
    id: UUID
    created_at: datetime


class ExpensePage(ApiModel):
    items: list[ExpensePublic]
    next_cursor: UUID | None
