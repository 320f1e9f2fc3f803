"""A user's entries as a whole, for the export and for the deletion of health data."""

from uuid import UUID

from sqlalchemy import and_, or_, update
from sqlmodel import Session, col, select

from nahbei.logbook.access import IS_READABLE
from nahbei.logbook.models import EntryVisibility, LogEntry
from nahbei.logbook.rows import TOMBSTONE_VALUES
from nahbei.profiles.changes import record_member_access_change
from nahbei.profiles.models import CareProfile


def list_exportable_entries(session: Session, *, user_id: UUID) -> list[LogEntry]:
    """Return all that `user_id` wrote, and what they can read in the profiles that they own."""
    undeleted = select(LogEntry).where(col(LogEntry.deleted).is_(False))
    entries = list(session.exec(undeleted.where(LogEntry.author_id == user_id)))
    from_others = undeleted.where(LogEntry.author_id != user_id, IS_READABLE)
    for profile_id in session.exec(select(CareProfile.id).where(CareProfile.owner_id == user_id)):
        entries += session.exec(
            from_others, params={"reader_id": user_id, "profile_id": profile_id}
        )
    return sorted(entries, key=lambda entry: entry.occurred_at)


def delete_health_entries(session: Session, *, user_id: UUID) -> None:
    """Delete the health entries that `user_id` wrote, and the shared ones of their own profiles.

    The caller holds the lock on the user.
    """
    record_member_access_change(session, user_id=user_id)
    owned_profile_ids = select(CareProfile.id).where(CareProfile.owner_id == user_id)
    is_shared_in_owned_profile = and_(
        col(LogEntry.profile_id).in_(owned_profile_ids),
        col(LogEntry.visibility) == EntryVisibility.CIRCLE,
    )
    session.exec(
        update(LogEntry)
        .where(
            col(LogEntry.health_kind).is_not(None),
            or_(col(LogEntry.author_id) == user_id, is_shared_in_owned_profile),
        )
        .values(TOMBSTONE_VALUES)
    )
