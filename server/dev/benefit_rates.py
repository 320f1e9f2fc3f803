"""Lets an end-to-end test do what a content editor does in the database console."""

from fastapi import APIRouter
from sqlmodel import col, select, update

from nahbei.benefits.models import Benefit, BenefitRate
from nahbei.core.dependencies import DatabaseSession

router = APIRouter()


@router.put("/benefit-rates/{code}/{care_level}")
def set_benefit_rate(
    code: str, care_level: int, amount_cents: int, session: DatabaseSession
) -> None:
    benefit_ids = select(Benefit.id).where(Benefit.code == code)
    session.exec(
        update(BenefitRate)
        .where(col(BenefitRate.benefit_id).in_(benefit_ids))
        .where(col(BenefitRate.care_level) == care_level)
        .values(amount_cents=amount_cents)
    )
