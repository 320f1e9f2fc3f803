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
from nahbei.letters.models import LetterType

MIN_PLAUSIBLE_CENTS = 1_000
MAX_PLAUSIBLE_CENTS = 2_000_000
# A slipped digit changes an amount tenfold. No reform has changed one by more than this factor.
MAX_PLAUSIBLE_CHANGE_FACTOR = 4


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
            problems += [f"{describe_row(later)}: {text}" for text in _check_change(earlier, later)]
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
        if not MIN_PLAUSIBLE_CENTS <= amount_cents <= MAX_PLAUSIBLE_CENTS:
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
    if earlier.valid_to is None or earlier.valid_to > later.valid_from:
        yield f"overlaps the row from {earlier.valid_from}"
    elif earlier.valid_to < later.valid_from:
        yield f"leaves a gap after the row that ends on {earlier.valid_to}"

    later_amounts = get_amounts_by_level(later)
    for care_level, earlier_cents in get_amounts_by_level(earlier).items():
        if not later_amounts:
            yield f"no amount for care level {care_level}, unlike the row before"
        elif care_level in later_amounts:
            smaller, larger = sorted((earlier_cents, later_amounts[care_level]))
            if larger > smaller * MAX_PLAUSIBLE_CHANGE_FACTOR:
                yield (
                    f"implausible change from {earlier_cents} to {later_amounts[care_level]} "
                    f"cents for care level {care_level}"
                )


def _list_texts(benefit: BenefitPublic) -> list[str]:
    texts = [
        benefit.description,
        benefit.conditions,
        benefit.change_note,
        benefit.open_question,
        *benefit.how_to,
    ]
    return [value for text in texts if text is not None for value in (text.de, text.en)]
