"""Decides between two revisions whose writers had not seen each other's."""

from dataclasses import dataclass, replace
from uuid import uuid4

from nahbei.logbook.models import EntryVisibility
from nahbei.logbook.rows import Revision


@dataclass(frozen=True)
class Resolution:
    winner: Revision
    # None if the winner says the same, so that a note would only double it.
    loser: Revision | None


def resolve_conflict(stored: Revision, incoming: Revision) -> Resolution:
    """The later `updated_at` wins, and the result is private if either revision is."""
    is_incoming_later = incoming.updated_at >= stored.updated_at
    winner, loser = (incoming, stored) if is_incoming_later else (stored, incoming)
    if loser.is_private and not winner.is_private:
        content = winner.content.model_copy(update={"visibility": EntryVisibility.PRIVATE})
        # With the winner's own version, its next edit would share the entry again unawares.
        winner = replace(winner, content=content, version=uuid4())
    losing_values, winning_values = (
        revision.content.model_dump(exclude={"visibility"}) for revision in (loser, winner)
    )
    return Resolution(winner, None if losing_values == winning_values else loser)
