from sqlmodel import Session, col, update

from nahbei.benefits.profile_models import Expense
from nahbei.letters.events import LetterSentEvent


def mark_expenses_claimed(session: Session, event: LetterSentEvent) -> None:
    session.exec(
        update(Expense)
        .where(col(Expense.profile_id) == event.profile.id, col(Expense.id).in_(event.expense_ids))
        .values(is_claimed=True)
    )
