"""A user's entries as a whole, for the export and for the deletion of health data."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, update
from sqlmodel import Session, col, select

from nahbei.logbook.access import build_readable_condition
from nahbei.logbook.models import EntryVisibility, LogEntry
from nahbei.logbook.rows import TOMBSTONE_VALUES
from nahbei.profiles.changes import record_member_access_change
from nahbei.profiles.models import CareProfile


def _is_in_owned_profile(user_id: UUID) -> ColumnElement[bool]:
    owned_profile_ids = select(CareProfile.id).where(CareProfile.owner_id == user_id)
    return col(LogEntry.profile_id).in_(owned_profile_ids)


def build_export_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match all that `user_id` wrote, and what they can read in the profiles that they own."""
    is_readable = build_readable_condition(reader_id=user_id, owner_id=user_id)
    return and_(
        col(LogEntry.deleted).is_(False),
        or_(col(LogEntry.author_id) == user_id, and_(_is_in_owned_profile(user_id), is_readable)),
    )


def build_health_condition(user_id: UUID) -> ColumnElement[bool]:
    """Match the health entries that `user_id` wrote, and the shared ones of their own profiles."""
    is_shared = col(LogEntry.visibility) == EntryVisibility.CIRCLE
    return and_(
        col(LogEntry.health_kind).is_not(None),
        or_(col(LogEntry.author_id) == user_id, and_(_is_in_owned_profile(user_id), is_shared)),
    )


def delete_health_entries(session: Session, *, user_id: UUID) -> None:
    """Empty the entries of `build_health_condition`. The caller holds the lock on the user."""
    record_member_access_change(session, user_id=user_id)
    session.exec(update(LogEntry).where(build_health_condition(user_id)).values(TOMBSTONE_VALUES))
