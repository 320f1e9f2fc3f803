"""What happens when a letter is marked as sent. Listeners run in order, in the same transaction."""

from collections.abc import Callable, Sequence

from sqlmodel import Session

from nahbei.applications.sent_letters import advance_timeline
from nahbei.benefits.listeners import mark_expenses_claimed
from nahbei.letters.events import LetterSentEvent
from nahbei.profiles.changes import publish_profile_change
from nahbei.profiles.models import CareLevel


def mark_profile_applied(session: Session, event: LetterSentEvent) -> None:
    if event.letter_type == "initial_application" and event.profile.care_level is CareLevel.NONE:
        event.profile.care_level = CareLevel.APPLIED
        publish_profile_change(session, profile_id=event.profile.id)


LETTER_SENT_LISTENERS: Sequence[Callable[[Session, LetterSentEvent], None]] = (
    mark_profile_applied,
    advance_timeline,
    mark_expenses_claimed,
)
