"""The content tables `benefit` and `benefit_rate`, which content editors change in the console."""

from datetime import date
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint, UniqueConstraint
from sqlmodel import Field

from nahbei.core.schemas import Language
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)
from nahbei.profiles.models import LivingSituation

MAX_CODE_LENGTH = 60
# No benefit is this small, so a lower amount was typed in euros.
MIN_AMOUNT_CENTS = 1_000
TEXT_COLUMN_NAMES = ("name", "summary", "description", "conditions", "change_note", "open_question")


class BenefitPeriod(StrEnum):
    MONTH = "month"
    QUARTER = "quarter"
    YEAR = "year"
    ONCE = "once"
    PER_MEASURE = "per_measure"


class PaymentMode(StrEnum):
    PAID_OUT = "paid_out"
    PROVIDER_BILLED = "provider_billed"
    REIMBURSED = "reimbursed"
    FREE_SERVICE = "free_service"


class BenefitSection(StrEnum):
    FEATURED = "featured"
    MAIN = "main"
    ADDITIONAL = "additional"
    GENERAL = "general"
    SPECIAL_HOUSING = "special_housing"
    OUTSIDE_FUND = "outside_fund"


def create_commented_field(comment: str, **options: Any) -> Any:
    return Field(sa_column_kwargs={"comment": comment}, **options)


def create_code_field(comment: str) -> Any:
    return create_commented_field(comment, max_length=MAX_CODE_LENGTH)


def create_text_field(comment: str) -> Any:
    return create_commented_field(
        f'{comment} JSON: {{"de": "...", "en": "..."}}.', sa_type=JSON(none_as_null=True)
    )


def create_choice_constraint(column_name: str, choices: type[StrEnum]) -> CheckConstraint:
    values = ", ".join(f"'{choice}'" for choice in choices)
    return CheckConstraint(f"{column_name} IN ({values})", name=column_name)


def create_languages_constraint(column_name: str, path: str = "$") -> CheckConstraint:
    condition = " AND ".join(
        f"JSON_EXTRACT({column_name}, '{path}.{language}') IS NOT NULL" for language in Language
    )
    return CheckConstraint(
        f"{column_name} IS NULL OR ({condition})", name=f"{column_name}_has_de_and_en"
    )


class Benefit(TableModel, table=True):
    """Choices are plain strings here, so that one unknown value cannot fail the whole query."""

    __table_args__ = create_table_args(
        UniqueConstraint("code", "valid_from"),
        CheckConstraint("valid_to IS NULL OR valid_to > valid_from", name="validity"),
        CheckConstraint(
            "care_level_min >= 0 AND care_level_min <= care_level_max AND care_level_max <= 5",
            name="care_levels",
        ),
        CheckConstraint(f"amount_cents >= {MIN_AMOUNT_CENTS}", name="amount_is_in_cents"),
        CheckConstraint("amount_cents IS NULL OR period IS NOT NULL", name="amount_has_period"),
        CheckConstraint("payment_mode IS NOT NULL OR section = 'outside_fund'", name="has_mode"),
        CheckConstraint("LENGTH(id) = 32", name="id_is_uuid"),
        *(create_languages_constraint(column_name) for column_name in TEXT_COLUMN_NAMES),
        create_languages_constraint("how_to", "$[0]"),
        create_choice_constraint("period", BenefitPeriod),
        create_choice_constraint("payment_mode", PaymentMode),
        create_choice_constraint("section", BenefitSection),
        create_choice_constraint("living_situation", LivingSituation),
        comment="One row per benefit and validity. For a new amount, end the row and add another.",
    )

    id: UUID = create_id_field()
    code: str = create_code_field("The same in all rows of a benefit. Never rename it.")
    valid_from: date = create_commented_field("First valid day.")
    valid_to: date | None = create_commented_field(
        "First day that is no longer valid. NULL is open-ended."
    )

    name: dict[str, str] = create_text_field("Short name in everyday words.")
    official_name: str = create_commented_field("The German term that the care funds use.")
    summary: dict[str, str] = create_text_field("A few words under the name.")
    description: dict[str, str] = create_text_field("What the benefit is for.")
    conditions: dict[str, str] = create_text_field("Who gets it.")
    how_to: list[dict[str, str]] = create_commented_field(
        'The steps to get it. JSON: [{"de": "...", "en": "..."}, ...].', sa_type=JSON
    )
    change_note: dict[str, str] | None = create_text_field("What is new, shown in its first year.")
    open_question: dict[str, str] | None = create_text_field("What the law leaves unsettled.")

    amount_cents: int | None = create_commented_field(
        "In cents, for all levels. NULL with rates or without a fixed amount."
    )
    period: str | None = create_code_field("month, quarter, year, once or per_measure.")
    is_accruing: bool = create_commented_field(
        "1 if unused monthly amounts add up over the calendar year."
    )
    payment_mode: str | None = create_code_field(
        "paid_out, provider_billed, reimbursed or free_service."
    )
    budget_code: str | None = create_code_field("The benefit whose amount this one is paid from.")
    reduced_code: str | None = create_code_field("The benefit that falls when this one is used.")
    accepts_expenses: bool = create_commented_field("1 if families record expenses against it.")

    care_level_min: int = create_commented_field("Lowest care level. 0 needs none.")
    care_level_max: int = create_commented_field("Highest care level.")
    living_situation: str | None = create_code_field("home or facility. NULL is both.")
    age_limit: int | None = create_commented_field("The claim ends on this birthday.")
    care_level_held_on: date | None = create_commented_field(
        "Transitional rule: the level must already have been held on this day."
    )

    section: str = create_code_field(
        "featured, main, additional, general, special_housing or outside_fund."
    )
    sort_index: int = create_commented_field("Order within the section, ascending.")
    letter_type: str | None = create_code_field("The letter that claims the benefit.")
    provider_category: str | None = create_code_field("The providers that offer it.")

    legal_basis: str = create_commented_field("Section and statute.")
    reviewed_on: date = create_commented_field("When the row was last compared with the law.")
    review_due_on: date = create_commented_field("From this day check-content reports the row.")


class BenefitRate(TableModel, table=True):
    __table_args__ = create_table_args(
        CheckConstraint("care_level BETWEEN 1 AND 5", name="care_level"),
        CheckConstraint(f"amount_cents >= {MIN_AMOUNT_CENTS}", name="amount_is_in_cents"),
        comment="The amounts of a benefit row that differ by care level. One row per level.",
    )

    benefit_id: UUID = create_foreign_key_field("benefit.id", primary_key=True)
    care_level: int = create_commented_field("1 to 5.", primary_key=True)
    amount_cents: int = create_commented_field("In cents, per period of the benefit row.")
