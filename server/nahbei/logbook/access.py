"""Which entries a member of a circle may read, and which they may change."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, bindparam, or_, select
from sqlalchemy.orm import Mapped
from sqlmodel import col

from nahbei.accounts.models import User
from nahbei.logbook.models import EntryVisibility, LogEntry
from nahbei.profiles.models import CareProfile, CircleRole

_READER_ID = bindparam("reader_id", type_=col(User.id).type)
_PROFILE_ID = bindparam("profile_id", type_=col(CareProfile.id).type)


def _has_health_consent(user_id: ColumnElement[UUID] | Mapped[UUID]) -> ColumnElement[bool]:
    consent_time = select(col(User.health_consent_at)).where(col(User.id) == user_id)
    return consent_time.scalar_subquery().is_not(None)


_OWNER_ID = select(col(CareProfile.owner_id)).where(col(CareProfile.id) == _PROFILE_ID)
_AUTHOR_DELETION_TIME = select(col(User.deletion_requested_at)).where(
    col(User.id) == LogEntry.author_id
)

# The one statement of who reads an entry. It takes the parameters `reader_id` and `profile_id`;
# the caller checks that the reader is a member. Subqueries keep the entry index in the lead.
IS_READABLE = and_(
    col(LogEntry.profile_id) == _PROFILE_ID,
    or_(col(LogEntry.visibility) == EntryVisibility.CIRCLE, col(LogEntry.author_id) == _READER_ID),
    _AUTHOR_DELETION_TIME.scalar_subquery().is_(None),
    or_(
        col(LogEntry.health_kind).is_(None),
        and_(
            _has_health_consent(_READER_ID),
            _has_health_consent(_OWNER_ID.scalar_subquery()),
            _has_health_consent(col(LogEntry.author_id)),
        ),
    ),
)


def can_edit_entry(entry: LogEntry, *, user_id: UUID, role: CircleRole) -> bool:
    """Whether a member who may write at all may also edit or delete `entry`."""
    return role == CircleRole.OWNER or entry.author_id == user_id


def can_tick_task(entry: LogEntry, *, user_id: UUID, role: CircleRole) -> bool:
    return can_edit_entry(entry, user_id=user_id, role=role) or entry.assignee_id == user_id
