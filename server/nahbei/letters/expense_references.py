"""The link from a reimbursement letter's list items to the expenses that they claim."""

from uuid import UUID

from sqlmodel import Session, col, select

from nahbei.letters.models import Letter
from nahbei.letters.values import get_items

EXPENSE_ID_FIELD_NAME = "expenseId"


def list_expense_ids(letter: Letter) -> list[UUID]:
    return [
        UUID(str(item[EXPENSE_ID_FIELD_NAME]))
        for value in letter.values.values()
        for item in get_items(value)
        if item.get(EXPENSE_ID_FIELD_NAME)
    ]


def mark_letters_outdated(session: Session, *, profile_id: UUID, expense_id: UUID) -> None:
    """Mark the unsent letters that list the expense. A sent letter is a copy and stays as it is."""
    letters = session.exec(
        select(Letter).where(Letter.profile_id == profile_id, col(Letter.sent_on).is_(None))
    )
    for letter in letters:
        if expense_id in list_expense_ids(letter):
            letter.is_outdated = True
