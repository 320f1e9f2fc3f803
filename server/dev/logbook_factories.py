"""Creates log entries for demo data, tests and benchmarks, without live events."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlmodel import Session

from nahbei.accounts.models import User
from nahbei.logbook.models import EntryType, EntryVisibility, LogEntry
from nahbei.profiles.models import CareProfile

NOTE_INTERVAL = timedelta(hours=5)


def create_entry(
    session: Session, *, profile: CareProfile, author: User, occurred_at: datetime, **fields: object
) -> LogEntry:
    """Add a shared note, or what `fields` of `LogEntry` make of it."""
    profile.sync_counter += 1
    entry = LogEntry(
        type=EntryType.NOTE,
        text="",
        visibility=EntryVisibility.CIRCLE,
        profile_id=profile.id,
        author_id=author.id,
        occurred_at=occurred_at,
        version=uuid4(),
        updated_at=occurred_at,
        updated_by_id=author.id,
        created_sequence=profile.sync_counter,
        sync_sequence=profile.sync_counter,
    )
    session.add(entry.sqlmodel_update(fields))
    return entry


def insert_notes(
    session: Session, *, profile: CareProfile, author: User, count: int, now: datetime
) -> None:
    """Add `count` notes of a usual length, the last of them at `now`."""
    for index in reversed(range(count)):
        text = f"Notiz {index}: Beim Duschen fast alles übernommen, danach gut gefrühstückt."
        occurred_at = now - index * NOTE_INTERVAL
        create_entry(session, profile=profile, author=author, occurred_at=occurred_at, text=text)
