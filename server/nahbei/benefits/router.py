import logging
from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from nahbei.benefits import expenses, tracking
from nahbei.benefits.catalogue import read_catalogue
from nahbei.benefits.schemas import (
    BenefitCode,
    BenefitPublic,
    BenefitTrackingPublic,
    BenefitTrackingValue,
    ExpensePage,
    ExpensePublic,
    ExpenseValue,
)
from nahbei.core.dependencies import DatabaseSession, Now
from nahbei.core.routing import TransactionRoute
from nahbei.profiles.dependencies import EditorAccess, MemberAccess, OwnedProfile

logger = logging.getLogger(__name__)

router = APIRouter(tags=["benefits"], route_class=TransactionRoute)


@router.get("/benefits")
def list_benefits(session: DatabaseSession) -> list[BenefitPublic]:
    """List past, current and future rows, without malformed ones. The phone selects by date."""
    catalogue = read_catalogue(session)
    for problem in catalogue.problems:
        logger.warning(problem)
    return catalogue.benefits


@router.get("/profiles/{profile_id}/benefit-tracking")
def list_benefit_trackings(
    access: MemberAccess, session: DatabaseSession
) -> list[BenefitTrackingPublic]:
    rows = tracking.list_trackings(session, profile_id=access.profile.id)
    return [BenefitTrackingPublic.model_validate(row) for row in rows]


@router.put("/profiles/{profile_id}/benefit-tracking/{benefit_code}")
def save_benefit_tracking(
    benefit_code: BenefitCode,
    body: BenefitTrackingValue,
    access: EditorAccess,
    session: DatabaseSession,
) -> BenefitTrackingPublic:
    row = tracking.save_tracking(
        session, profile_id=access.profile.id, benefit_code=benefit_code, value=body
    )
    return BenefitTrackingPublic.model_validate(row)


@router.get("/profiles/{profile_id}/expenses")
def list_expenses(
    profile: OwnedProfile, session: DatabaseSession, cursor: UUID | None = None
) -> ExpensePage:
    return expenses.get_expense_page(session, profile_id=profile.id, cursor=cursor)


@router.put("/profiles/{profile_id}/expenses/{expense_id}")
def save_expense(
    expense_id: UUID, body: ExpenseValue, profile: OwnedProfile, session: DatabaseSession, now: Now
) -> ExpensePublic:
    """Create or replace an expense."""
    expense = expenses.save_expense(
        session, profile_id=profile.id, expense_id=expense_id, value=body, now=now
    )
    return ExpensePublic.model_validate(expense)


@router.delete("/profiles/{profile_id}/expenses/{expense_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_expense(expense_id: UUID, profile: OwnedProfile, session: DatabaseSession) -> None:
    expenses.delete_expense(session, profile_id=profile.id, expense_id=expense_id)
