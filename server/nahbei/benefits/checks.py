"""The benefit checks of `nahbei check-content`."""

from collections.abc import Iterator
from datetime import date
from itertools import pairwise

from sqlmodel import Session, select

from nahbei.benefits.catalogue import describe_row, read_catalogue
from nahbei.benefits.placeholders import (
    get_amounts_by_level,
    list_known_placeholders,
    list_text_problems,
)
from nahbei.benefits.schemas import BenefitPublic
from nahbei.legal_parameters.succession import is_plausible_change, list_validity_problems
from nahbei.letters.models import LetterType

MAX_PLAUSIBLE_CENTS = 2_000_000


def check_benefits(session: Session, today: date) -> list[str]:
    catalogue = read_catalogue(session)
    benefits = catalogue.benefits
    known_placeholders = list_known_placeholders(session)
    benefit_codes = {benefit.code for benefit in benefits}
    letter_types = set(session.exec(select(LetterType.code)))
    problems = list(catalogue.problems)
    for benefit in benefits:
        row_problems = [
            *_check_levels(benefit),
            *_check_amounts(benefit),
            *_check_references(benefit, benefit_codes, letter_types),
            *_check_review(benefit, today),
            *list_text_problems(_list_texts(benefit), known_placeholders=known_placeholders),
        ]
        problems += [f"{describe_row(benefit)}: {problem}" for problem in row_problems]
    for earlier, later in pairwise(benefits):
        if earlier.code == later.code:
            row_problems = [
                *_check_change(earlier, later),
                *_check_budget_parts(earlier, later, benefits),
            ]
            problems += [f"{describe_row(later)}: {problem}" for problem in row_problems]
    return problems


def _check_levels(benefit: BenefitPublic) -> Iterator[str]:
    care_levels = set(range(max(1, benefit.care_level_min), benefit.care_level_max + 1))
    if benefit.rates or benefit.accepts_expenses:
        for care_level in sorted(care_levels - get_amounts_by_level(benefit).keys()):
            yield f"no amount for care level {care_level}"
    for rate in benefit.rates:
        if rate.care_level not in care_levels:
            yield f"has a rate for care level {rate.care_level}, which it does not cover"
    if benefit.rates and benefit.period is None:
        yield "has rates but no period"


def _check_amounts(benefit: BenefitPublic) -> Iterator[str]:
    amounts = get_amounts_by_level(benefit)
    for amount_cents in sorted(set(amounts.values())):
        if amount_cents > MAX_PLAUSIBLE_CENTS:
            yield f"implausible amount of {amount_cents} cents"
    for lower_level, higher_level in pairwise(amounts):
        if amounts[higher_level] < amounts[lower_level]:
            yield f"implausible amount: care level {higher_level} gets less than {lower_level}"


def _check_references(
    benefit: BenefitPublic, benefit_codes: set[str], letter_types: set[str]
) -> Iterator[str]:
    references = {"budget_code": benefit.budget_code, "reduced_code": benefit.reduced_code}
    for column_name, code in references.items():
        if code is not None and code not in benefit_codes:
            yield f"{column_name} '{code}' is no benefit"
    if benefit.letter_type is not None and benefit.letter_type not in letter_types:
        yield f"letter_type '{benefit.letter_type}' is no letter"


def _check_review(benefit: BenefitPublic, today: date) -> Iterator[str]:
    has_ended = benefit.valid_to is not None and benefit.valid_to <= today
    if not has_ended and benefit.review_due_on <= today:
        yield f"the review due on {benefit.review_due_on} is overdue"


def _check_change(earlier: BenefitPublic, later: BenefitPublic) -> Iterator[str]:
    yield from list_validity_problems(earlier, later)
    later_amounts = get_amounts_by_level(later)
    for care_level, earlier_cents in get_amounts_by_level(earlier).items():
        later_cents = later_amounts.get(care_level)
        if not later_amounts:
            yield f"no amount for care level {care_level}, unlike the row before"
        elif later_cents is not None and not is_plausible_change(earlier_cents, later_cents):
            yield (
                f"implausible change from {earlier_cents} to {later_cents} cents "
                f"for care level {care_level}"
            )


def _check_budget_parts(
    earlier: BenefitPublic, later: BenefitPublic, benefits: list[BenefitPublic]
) -> Iterator[str]:
    """When a budget's amount changes, so do those of the benefits that are paid from it."""
    if get_amounts_by_level(earlier) == get_amounts_by_level(later):
        return
    for part in benefits:
        spans_change = part.valid_from < later.valid_from < (part.valid_to or date.max)
        if part.budget_code == later.code and spans_change and get_amounts_by_level(part):
            yield f"'{part.code}' is paid from it and needs a new row from the same day"


def _list_texts(benefit: BenefitPublic) -> list[str]:
    texts = [
        benefit.description,
        benefit.conditions,
        benefit.change_note,
        benefit.open_question,
        *benefit.how_to,
    ]
    return [value for text in texts if text is not None for value in (text.de, text.en)]
