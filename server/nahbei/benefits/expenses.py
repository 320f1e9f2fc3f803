from datetime import date, datetime
from uuid import UUID

from sqlmodel import Session, col, delete, func, select

from nahbei.benefits.models import Benefit, PaymentMode
from nahbei.benefits.profile_models import Expense
from nahbei.benefits.schemas import ExpensePage, ExpenseValue
from nahbei.core.clock import get_berlin_date
from nahbei.core.errors import ConflictError, InvalidInputError, NotFoundError
from nahbei.core.pagination import split_page
from nahbei.letters.expense_references import mark_letters_outdated
from nahbei.profiles.changes import lock_profile

PAGE_SIZE = 100
# The phone keeps a profile's expenses in one storage row, which Android limits to 2 MB.
MAX_EXPENSES_PER_PROFILE = 3_000


class ExpenseLimitReachedError(ConflictError):
    code = "expense_limit_reached"

    def __init__(self) -> None:
        super().__init__(f"A profile holds at most {MAX_EXPENSES_PER_PROFILE} expenses")


def get_expense_page(session: Session, *, profile_id: UUID, cursor: UUID | None) -> ExpensePage:
    statement = select(Expense).where(Expense.profile_id == profile_id).order_by(col(Expense.id))
    if cursor is not None:
        statement = statement.where(Expense.id > cursor)
    rows = session.exec(statement.limit(PAGE_SIZE + 1)).all()
    items, next_cursor = split_page(rows, page_size=PAGE_SIZE, get_cursor=lambda row: row.id)
    return ExpensePage.model_validate({"items": items, "next_cursor": next_cursor})


def list_claimable_letter_types(session: Session, *, profile_id: UUID) -> set[str]:
    """Return the reimbursement letters for which the profile has an unclaimed expense."""
    letter_types = session.exec(
        select(col(Benefit.letter_type))
        .join(Expense, col(Expense.benefit_code) == Benefit.code)
        .where(Expense.profile_id == profile_id, col(Expense.is_claimed).is_(False))
        .where(Benefit.payment_mode == PaymentMode.REIMBURSED)
        .distinct()
    )
    return {letter_type for letter_type in letter_types if letter_type}


def save_expense(
    session: Session, *, profile_id: UUID, expense_id: UUID, value: ExpenseValue, now: datetime
) -> Expense:
    """Create or replace the expense. The app creates `expense_id`, so a retry stores it once."""
    _validate_expense(session, value, today=get_berlin_date(now))
    lock_profile(session, profile_id=profile_id)
    fields = value.model_dump(by_alias=False)
    expense = session.get(Expense, expense_id)
    if expense is None:
        count_statement = select(func.count()).where(Expense.profile_id == profile_id)
        if session.exec(count_statement).one() >= MAX_EXPENSES_PER_PROFILE:
            raise ExpenseLimitReachedError
        expense = Expense(id=expense_id, profile_id=profile_id, created_at=now, **fields)
        session.add(expense)
    elif expense.profile_id == profile_id:
        if any(getattr(expense, name) != fields[name] for name in fields.keys() - {"is_claimed"}):
            mark_letters_outdated(session, profile_id=profile_id, expense_id=expense_id)
        expense.sqlmodel_update(fields)
    else:
        raise NotFoundError("expense", expense_id)
    return expense


def delete_expense(session: Session, *, profile_id: UUID, expense_id: UUID) -> None:
    lock_profile(session, profile_id=profile_id)
    mark_letters_outdated(session, profile_id=profile_id, expense_id=expense_id)
    session.exec(
        delete(Expense).where(col(Expense.id) == expense_id, col(Expense.profile_id) == profile_id)
    )


def _validate_expense(session: Session, value: ExpenseValue, *, today: date) -> None:
    validities = session.exec(
        select(col(Benefit.valid_from), col(Benefit.valid_to)).where(
            Benefit.code == value.benefit_code, Benefit.accepts_expenses
        )
    ).all()
    if not validities:
        raise InvalidInputError({"benefitCode": "invalid"})
    if value.service_date > today:
        raise InvalidInputError({"serviceDate": "date_in_future"})
    if not any(start <= value.service_date < (end or date.max) for start, end in validities):
        raise InvalidInputError({"serviceDate": "no_entitlement_on_date"})
