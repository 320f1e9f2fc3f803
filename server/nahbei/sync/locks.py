from collections.abc import Collection
from uuid import UUID

from sqlmodel import Session, col, select

from nahbei.accounts.models import User
from nahbei.profiles.models import CareProfile, CircleMember, MemberStatus


def lock_circles(session: Session, *, user_id: UUID, profile_ids: Collection[UUID]) -> None:
    """Lock `user_id`, and those of `profile_ids` that they belong to with all of their users.

    An entry's foreign keys lock its author and assignee. Taking those locks first, in id order,
    keeps the order user, profile when two members write at once.
    """
    member_profile_ids = session.exec(
        select(CircleMember.profile_id).where(
            CircleMember.user_id == user_id,
            CircleMember.status == MemberStatus.ACTIVE,
            col(CircleMember.profile_id).in_(profile_ids),
        )
    ).all()
    member_ids = session.exec(
        select(CircleMember.user_id).where(col(CircleMember.profile_id).in_(member_profile_ids))
    )
    user_ids = {user_id, *filter(None, member_ids)}
    # One statement a row: for a list of ids the database may scan, and lock, in any index order.
    for locked_user_id in sorted(user_ids):
        session.exec(select(User.id).where(User.id == locked_user_id).with_for_update())
    for profile_id in sorted(member_profile_ids):
        session.exec(select(CareProfile.id).where(CareProfile.id == profile_id).with_for_update())
