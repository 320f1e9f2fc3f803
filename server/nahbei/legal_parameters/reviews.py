"""How often content must be compared with the law."""

from datetime import date, timedelta

REVIEW_INTERVAL = timedelta(days=365)


def list_review_problems(reviewed_on: date, *, today: date) -> list[str]:
    is_overdue = reviewed_on + REVIEW_INTERVAL < today
    return [f"the review of {reviewed_on} is overdue"] if is_overdue else []
