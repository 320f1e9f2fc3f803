"""Reads the changes that a phone lacks. The statements are built once: this is the busiest read."""

from typing import cast
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlmodel import Session, col

from nahbei.core.rows import fetch_rows, list_schema_columns
from nahbei.logbook.access import IS_READABLE
from nahbei.logbook.models import LogEntry
from nahbei.logbook.schemas import LogbookCursor, LogbookPage, LogEntryPublic
from nahbei.profiles.access import select_readable_profiles
from nahbei.profiles.models import CareProfile, CircleMember, CircleRole

PAGE_SIZE = 500
# Without the hint MariaDB scans the profile's index entries from the first one for each page.
SEQUENCE_INDEX_HINT = "FORCE INDEX (ix_log_entry_profile_id_sync_sequence)"

_SELECT_CHANGES = (
    select(
        *list_schema_columns(LogEntry, LogEntryPublic),
        col(LogEntry.deleted),
        col(LogEntry.sync_sequence),
    )
    .with_hint(LogEntry, SEQUENCE_INDEX_HINT, "mysql")
    .where(IS_READABLE, col(LogEntry.sync_sequence).between(bindparam("first"), bindparam("last")))
    .order_by(col(LogEntry.sync_sequence))
    .limit(PAGE_SIZE)
)
_SELECT_LATEST_CURSORS = (
    select_readable_profiles(cast("UUID", bindparam("reader_id")))
    .with_only_columns(
        col(CareProfile.id),
        col(CareProfile.access_version),
        col(CareProfile.sync_counter),
        col(CircleMember.role),
    )
    .order_by(col(CareProfile.created_at))
)


def list_latest_cursors(
    session: Session, *, user_id: UUID
) -> list[tuple[LogbookCursor, CircleRole]]:
    """Return an up-to-date phone's cursor, and the role, for each profile of `user_id`."""
    rows = session.connection().execute(_SELECT_LATEST_CURSORS, {"reader_id": user_id})
    return [
        (LogbookCursor(profile_id=profile_id, access_version=version, sync_counter=counter), role)
        for profile_id, version, counter, role in rows
    ]


def read_page(
    session: Session, *, user_id: UUID, cursor: LogbookCursor | None, latest: LogbookCursor
) -> LogbookPage:
    """Return the next changes from `cursor` towards `latest`, which was read before this call."""
    # A cursor beyond `latest` comes from before the database was restored from a backup.
    if cursor and (
        cursor.access_version != latest.access_version or cursor.sync_counter > latest.sync_counter
    ):
        cursor = None
    parameters = {
        "reader_id": user_id,
        "profile_id": latest.profile_id,
        "first": cursor.sync_counter + 1 if cursor else 1,
        "last": latest.sync_counter,
    }
    rows = fetch_rows(session, _SELECT_CHANGES, parameters)
    sync_counter = rows[-1]["sync_sequence"] if len(rows) == PAGE_SIZE else latest.sync_counter
    return LogbookPage.model_validate(
        {
            "cursor": latest.model_copy(update={"sync_counter": sync_counter}),
            "is_reset": cursor is None,
            "entries": [row for row in rows if not row["deleted"]],
            "deleted_entry_ids": [row["id"] for row in rows if row["deleted"]],
        }
    )
