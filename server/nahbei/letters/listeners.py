"""What happens when a letter is marked as sent. Listeners run in order, in the same transaction."""

from collections.abc import Callable, Sequence

from sqlmodel import Session

from nahbei.applications.sent_letters import advance_timeline
from nahbei.benefits.listeners import mark_expenses_claimed
from nahbei.letters.events import LetterSentEvent

LETTER_SENT_LISTENERS: Sequence[Callable[[Session, LetterSentEvent], None]] = (
    advance_timeline,
    mark_expenses_claimed,
)
