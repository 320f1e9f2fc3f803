"""Applies a phone's changes to entries. Each function refuses before it writes anything."""

from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from nahbei.accounts.errors import HealthConsentRequiredError
from nahbei.accounts.push import enqueue_push
from nahbei.core.errors import InvalidInputError, NotFoundError
from nahbei.core.schemas import LocalizedText
from nahbei.logbook.access import IS_READABLE, can_edit_entry, can_tick_task
from nahbei.logbook.conflicts import resolve_conflict
from nahbei.logbook.errors import NotEntryAuthorError
from nahbei.logbook.models import EntryType, EntryVisibility, LogEntry
from nahbei.logbook.rows import (
    TOMBSTONE_VALUES,
    Revision,
    insert_conflict_note,
    insert_entry,
    record_entry_write,
)
from nahbei.logbook.schemas import EntryContent, EntryDeletion, EntrySave, TaskStateChange
from nahbei.profiles.access import ProfileAccess, require_owner_health_consent
from nahbei.profiles.changes import list_member_ids, record_access_change

ASSIGNMENT_TITLE = LocalizedText(de="Neue Aufgabe für Sie", en="A new task for you")
ASSIGNMENT_BODY = LocalizedText(
    de="Sie finden sie in Nahbei im Tagebuch.", en="You will find it in the Nahbei logbook."
)


@dataclass(frozen=True)
class WriteContext:
    """One mutation by an editor or the owner, with the profile and its members locked."""

    access: ProfileAccess
    user_id: UUID
    has_health_consent: bool
    mutation_id: UUID
    # When the user made the change, on the server's clock.
    updated_at: datetime
    now: datetime


def save_entry(session: Session, *, change: EntrySave, context: WriteContext) -> None:
    content = _prepare_content(session, change.content, context)
    revision = Revision(content, context.mutation_id, context.user_id, context.updated_at)
    profile = context.access.profile
    entry = session.get(LogEntry, change.entry_id)

    if entry is None:
        entry = insert_entry(session, profile=profile, revision=revision, id=change.entry_id)
        _notify_assignee(session, entry, context)
    elif entry.profile_id == profile.id and _is_withdrawn(entry, context):
        insert_conflict_note(
            session, profile=profile, revision=revision, visibility=EntryVisibility.PRIVATE
        )
    else:
        _check_edit(session, entry, content, context)
        _update_entry(session, entry, revision, base_version=change.base_version, context=context)


def delete_entry(session: Session, *, change: EntryDeletion, context: WriteContext) -> None:
    """Delete the entry for good. If it is already gone for this user, nothing is left to do."""
    entry = _find_readable_entry(session, change.entry_id, context)
    if entry is None:
        return
    if not can_edit_entry(entry, user_id=context.user_id, role=context.access.role):
        raise NotEntryAuthorError(entry.id)
    profile = context.access.profile
    if entry.version != change.base_version:
        unseen = Revision.from_entry(entry)
        insert_conflict_note(
            session, profile=profile, revision=unseen, visibility=EntryVisibility.PRIVATE
        )
    entry.sqlmodel_update(TOMBSTONE_VALUES)
    record_entry_write(session, profile=profile, entry=entry)


def set_task_done(session: Session, *, change: TaskStateChange, context: WriteContext) -> None:
    """Tick or untick a task. The content's version stays, so this conflicts with no edit."""
    entry = _find_readable_entry(session, change.entry_id, context)
    if entry is None:
        return
    if entry.type != EntryType.TASK:
        raise InvalidInputError({"entryId": "invalid"})
    if not can_tick_task(entry, user_id=context.user_id, role=context.access.role):
        raise NotEntryAuthorError(entry.id)
    # One user's ticks arrive in order, whatever their clock did in between.
    is_from_other_user = entry.done_changed_by_id != context.user_id
    if is_from_other_user and entry.done_changed_at and entry.done_changed_at > context.updated_at:
        return
    entry.done = change.is_done
    entry.done_changed_at = context.updated_at
    entry.done_changed_by_id = context.user_id
    record_entry_write(session, profile=context.access.profile, entry=entry)


def _find_readable_entry(
    session: Session, entry_id: UUID, context: WriteContext
) -> LogEntry | None:
    statement = select(LogEntry).where(LogEntry.id == entry_id, IS_READABLE)
    parameters = {"reader_id": context.user_id, "profile_id": context.access.profile.id}
    entry = session.exec(statement, params=parameters).first()
    return None if entry is None or entry.deleted else entry


def _prepare_content(
    session: Session, content: EntryContent, context: WriteContext
) -> EntryContent:
    """Check the health gate, and correct what an offline phone could not know."""
    if content.health_kind is not None:
        if not context.has_health_consent:
            raise HealthConsentRequiredError
        require_owner_health_consent(context.access)
    corrections: dict[str, object] = {"occurred_at": min(content.occurred_at, context.now)}
    if content.assignee_id not in (None, context.user_id):
        member_ids = list_member_ids(session, profile_id=context.access.profile.id)
        if content.visibility == EntryVisibility.PRIVATE or content.assignee_id not in member_ids:
            corrections["assignee_id"] = None
    return content.model_copy(update=corrections)


def _is_withdrawn(entry: LogEntry, context: WriteContext) -> bool:
    """Whether `entry` was deleted or made private while this user, who could edit it, did so."""
    is_hidden = entry.visibility == EntryVisibility.PRIVATE and entry.author_id != context.user_id
    can_edit = can_edit_entry(entry, user_id=context.user_id, role=context.access.role)
    return can_edit and (entry.deleted or is_hidden)


def _check_edit(
    session: Session, entry: LogEntry, content: EntryContent, context: WriteContext
) -> None:
    if _find_readable_entry(session, entry.id, context) is None:
        raise NotFoundError("log_entry", entry.id)
    if not can_edit_entry(entry, user_id=context.user_id, role=context.access.role):
        raise NotEntryAuthorError(entry.id)
    if content.visibility == EntryVisibility.PRIVATE and entry.author_id != context.user_id:
        raise NotEntryAuthorError(entry.id)
    # A change of either would move the entry through the health gate without an access change.
    if content.type != entry.type or (content.health_kind is None) != (entry.health_kind is None):
        raise InvalidInputError({"type": "invalid"})


def _update_entry(
    session: Session,
    entry: LogEntry,
    revision: Revision,
    *,
    base_version: UUID | None,
    context: WriteContext,
) -> None:
    profile = context.access.profile
    stored = Revision.from_entry(entry)
    if base_version != stored.version:
        resolution = resolve_conflict(stored, revision)
        revision = resolution.winner
        if resolution.loser is not None:
            visibility = revision.content.visibility
            insert_conflict_note(
                session, profile=profile, revision=resolution.loser, visibility=visibility
            )
    entry.sqlmodel_update(revision.get_column_values())
    record_entry_write(session, profile=profile, entry=entry)
    if revision.is_private and not stored.is_private:
        record_access_change(session, profile_id=profile.id)
    if entry.assignee_id != stored.content.assignee_id:
        _notify_assignee(session, entry, context)


def _notify_assignee(session: Session, entry: LogEntry, context: WriteContext) -> None:
    is_open_shared_task = (
        entry.type == EntryType.TASK
        and entry.visibility == EntryVisibility.CIRCLE
        and not entry.done
        and not context.access.profile.archived
    )
    if is_open_shared_task and entry.assignee_id and entry.assignee_id != context.user_id:
        enqueue_push(
            session,
            user_id=entry.assignee_id,
            title=ASSIGNMENT_TITLE,
            body=ASSIGNMENT_BODY,
            now=context.now,
        )
