"""Writes entry rows and announces each write. The caller holds the lock on the profile."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Session

from nahbei.core.events import publish_event
from nahbei.logbook.models import EntryType, EntryVisibility, LogEntry
from nahbei.logbook.schemas import EntryContent
from nahbei.profiles.changes import list_member_ids
from nahbei.profiles.models import CareProfile

LOGBOOK_TOPIC = "logbook"

TOMBSTONE_VALUES = {
    "deleted": True,
    "type": EntryType.NOTE,
    "text": "",
    "mood": None,
    "health_kind": None,
    "health_value": None,
    "visitor": None,
    "due_at": None,
    "assignee_id": None,
    "criterion_number": None,
}


@dataclass(frozen=True)
class Revision:
    """One state of an entry's content, and who wrote it when."""

    content: EntryContent
    version: UUID
    updated_by_id: UUID
    updated_at: datetime

    @classmethod
    def from_entry(cls, entry: LogEntry) -> "Revision":
        # Not validated: a limit that is tightened later must not make an old entry unchangeable.
        values = {name: getattr(entry, name) for name in EntryContent.model_fields}
        content = EntryContent.model_construct(**values)
        return cls(content, entry.version, entry.updated_by_id, entry.updated_at)

    @property
    def is_private(self) -> bool:
        return self.content.visibility == EntryVisibility.PRIVATE

    def get_column_values(self) -> dict[str, object]:
        return {
            **self.content.model_dump(by_alias=False),
            "version": self.version,
            "updated_by_id": self.updated_by_id,
            "updated_at": self.updated_at,
        }


def record_entry_write(session: Session, *, profile: CareProfile, entry: LogEntry) -> None:
    """Put `entry` into the next pull, and tell the phones of those who may read it."""
    profile.sync_counter += 1
    entry.sync_sequence = profile.sync_counter
    session.add(entry)
    is_private = entry.visibility == EntryVisibility.PRIVATE
    user_ids = [entry.author_id] if is_private else list_member_ids(session, profile_id=profile.id)
    publish_event(session, user_ids=user_ids, topic=LOGBOOK_TOPIC, resource_id=profile.id)


def insert_entry(
    session: Session, *, profile: CareProfile, revision: Revision, **column_values: object
) -> LogEntry:
    """Insert an entry whose author is the writer of `revision`."""
    column_values |= {
        "profile_id": profile.id,
        "author_id": revision.updated_by_id,
        "created_sequence": profile.sync_counter + 1,
        "sync_sequence": profile.sync_counter + 1,
    }
    entry = LogEntry.model_validate(revision.get_column_values() | column_values)
    record_entry_write(session, profile=profile, entry=entry)
    return entry


def insert_conflict_note(
    session: Session, *, profile: CareProfile, revision: Revision, visibility: EntryVisibility
) -> None:
    """Keep `revision` as a note of its writer. Its `health_kind` carries the health gate along."""
    insert_entry(
        session,
        profile=profile,
        revision=revision,
        type=EntryType.NOTE,
        visibility=visibility,
        is_conflict_note=True,
        version=uuid4(),
    )
