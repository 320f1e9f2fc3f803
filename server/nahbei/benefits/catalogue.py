"""Reads the benefit rows. Content editors change them by hand, so each is validated on its own."""

from collections import defaultdict
from dataclasses import dataclass
from uuid import UUID

from pydantic import ValidationError
from sqlmodel import Session, col, select

from nahbei.benefits.models import Benefit, BenefitRate
from nahbei.benefits.schemas import BenefitPublic


@dataclass(frozen=True)
class Catalogue:
    """`benefits` is ordered by code and `valid_from`. `problems` names each row left out."""

    benefits: list[BenefitPublic]
    problems: list[str]


def describe_row(benefit: Benefit | BenefitPublic) -> str:
    return f"benefit '{benefit.code}' from {benefit.valid_from}"


def read_catalogue(session: Session) -> Catalogue:
    rates_by_benefit_id: defaultdict[UUID, list[BenefitRate]] = defaultdict(list)
    for rate in session.exec(select(BenefitRate).order_by(col(BenefitRate.care_level))):
        rates_by_benefit_id[rate.benefit_id].append(rate)

    benefits, problems = [], []
    for row in session.exec(select(Benefit).order_by(col(Benefit.code), col(Benefit.valid_from))):
        values = {**row.model_dump(warnings=False), "rates": rates_by_benefit_id[row.id]}
        try:
            benefits.append(BenefitPublic.model_validate(values, by_alias=False, by_name=True))
        except ValidationError as error:
            column_names = ", ".join(sorted({str(detail["loc"][0]) for detail in error.errors()}))
            problems.append(f"{describe_row(row)}: malformed {column_names}; the app hides the row")
    return Catalogue(benefits, problems)
