"""Which entries a member of a circle may read, and which they may change."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, ScalarSelect, and_, bindparam, or_, select
from sqlalchemy.orm import Mapped
from sqlmodel import col

from nahbei.accounts.models import User
from nahbei.core.columns import UUID_TYPE
from nahbei.logbook.models import EntryVisibility, LogEntry
from nahbei.profiles.models import CareProfile, CircleRole

UserId = UUID | ColumnElement[UUID] | Mapped[UUID]


def _select_user_time(
    column: Mapped[datetime | None], user_id: UserId
) -> ScalarSelect[datetime | None]:
    # A subquery, because with a join the database may start at `user` and miss the entry index.
    return select(column).where(col(User.id) == user_id).correlate(LogEntry).scalar_subquery()


def build_readable_condition(*, reader_id: UserId, owner_id: UserId) -> ColumnElement[bool]:
    """Match the entries that `reader_id` may read as a member of a circle of `owner_id`."""
    author_id = col(LogEntry.author_id)
    consents = (
        _select_user_time(col(User.health_consent_at), user_id).is_not(None)
        for user_id in (reader_id, owner_id, author_id)
    )
    return and_(
        or_(col(LogEntry.visibility) == EntryVisibility.CIRCLE, author_id == reader_id),
        _select_user_time(col(User.deletion_requested_at), author_id).is_(None),
        or_(col(LogEntry.health_kind).is_(None), and_(*consents)),
    )


_PROFILE_ID = bindparam("profile_id", type_=UUID_TYPE)

# The readable entries of one profile. It takes the parameters `reader_id` and `profile_id`, and
# the caller checks that the reader is a member.
IS_READABLE = and_(
    col(LogEntry.profile_id) == _PROFILE_ID,
    build_readable_condition(
        reader_id=bindparam("reader_id", type_=UUID_TYPE),
        owner_id=select(col(CareProfile.owner_id))
        .where(col(CareProfile.id) == _PROFILE_ID)
        .scalar_subquery(),
    ),
)


def can_edit_entry(entry: LogEntry, *, user_id: UUID, role: CircleRole) -> bool:
    """Whether a member who may write at all may also edit or delete `entry`."""
    return role == CircleRole.OWNER or entry.author_id == user_id


def can_tick_task(entry: LogEntry, *, user_id: UUID, role: CircleRole) -> bool:
    return can_edit_entry(entry, user_id=user_id, role=role) or entry.assignee_id == user_id
