"""Serializes changes to a profile and tells its members' phones about them."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, col, select

from nahbei.core.errors import NotFoundError
from nahbei.core.events import publish_event
from nahbei.profiles.models import CareProfile, CircleMember, MemberStatus

PROFILE_TOPIC = "profile"


def lock_profile(session: Session, *, profile_id: UUID) -> CareProfile:
    """Reload the profile and lock its row. The lock order is user, profile, booking."""
    session.flush()
    profile = session.get(CareProfile, profile_id, with_for_update=True, populate_existing=True)
    if profile is None:
        raise NotFoundError("profile", profile_id)
    return profile


def list_member_ids(session: Session, *, profile_id: UUID) -> list[UUID]:
    """Return the user ids of the active members, including the owner."""
    user_ids = session.exec(
        select(CircleMember.user_id).where(
            CircleMember.profile_id == profile_id, CircleMember.status == MemberStatus.ACTIVE
        )
    )
    return [user_id for user_id in user_ids if user_id is not None]


def publish_profile_change(session: Session, *, profile_id: UUID) -> None:
    user_ids = list_member_ids(session, profile_id=profile_id)
    publish_event(session, user_ids=user_ids, topic=PROFILE_TOPIC, resource_id=profile_id)


def record_access_change(session: Session, *, profile_id: UUID) -> None:
    """Make every member's phone replace its copy of the profile's entries."""
    lock_profile(session, profile_id=profile_id).access_version += 1
    publish_profile_change(session, profile_id=profile_id)


def record_member_access_change(session: Session, *, user_id: UUID) -> None:
    """Record an access change for each circle that `user_id` is or was a member of.

    Former circles count because they still hold the entries that the user wrote.
    """
    profile_ids: Sequence[UUID] = session.exec(
        select(CircleMember.profile_id)
        .where(CircleMember.user_id == user_id)
        .order_by(col(CircleMember.profile_id))
    ).all()
    for profile_id in profile_ids:
        record_access_change(session, profile_id=profile_id)
