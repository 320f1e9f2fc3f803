"""Checks the placeholders in content text. The app fills them (lib/benefits/placeholders.ts)."""

import re
from collections.abc import Iterable

from sqlmodel import Session

from nahbei.benefits.catalogue import read_catalogue
from nahbei.benefits.schemas import BenefitPublic
from nahbei.legal_parameters.service import list_parameter_rows

PLACEHOLDER_PATTERN = re.compile(r"\{\{.*?\}\}")
LITERAL_AMOUNT_PATTERN = re.compile(r"\d\s?(?:€|EUR\b|[Ee]uros?\b)|€\s?\d")


def get_amounts_by_level(benefit: BenefitPublic) -> dict[int, int]:
    """Return the amount in cents for each care level of `benefit` that has one."""
    rates = {rate.care_level: rate.amount_cents for rate in benefit.rates}
    care_levels = range(max(1, benefit.care_level_min), benefit.care_level_max + 1)
    amounts = {level: rates.get(level, benefit.amount_cents) for level in care_levels}
    return {level: amount for level, amount in amounts.items() if amount is not None}


def list_known_placeholders(session: Session) -> set[str]:
    names = set()
    for benefit in read_catalogue(session).benefits:
        for care_level in get_amounts_by_level(benefit):
            names |= {f"benefit:{benefit.code}", f"benefit:{benefit.code}:{care_level}"}
    for parameter in list_parameter_rows(session):
        names.add(f"{'euro' if parameter.code.endswith('_cents') else 'number'}:{parameter.code}")
    return {"{{" + name + "}}" for name in names}


def list_text_problems(texts: Iterable[str], *, known_placeholders: set[str]) -> list[str]:
    """Name each unknown placeholder in `texts`, and an amount that is written out."""
    text = "\n".join(texts)
    unknown_placeholders = set(PLACEHOLDER_PATTERN.findall(text)) - known_placeholders
    problems = [f"unknown placeholder {name}" for name in sorted(unknown_placeholders)]
    if LITERAL_AMOUNT_PATTERN.search(text):
        problems.append("a text contains an amount; use a placeholder")
    return problems
