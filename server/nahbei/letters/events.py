"""What other features learn when a letter is marked as sent. `listeners.py` lists them."""

from dataclasses import dataclass
from datetime import date, datetime
from uuid import UUID

from nahbei.letters.values import LetterValues
from nahbei.profiles.models import CareProfile


@dataclass(frozen=True)
class LetterSentEvent:
    profile: CareProfile
    letter_id: UUID
    letter_type: str
    sent_on: date
    now: datetime
    values: LetterValues
    expense_ids: list[UUID]
    """From the `expenseId` of the letter's list items. The client supplies them, unverified."""
