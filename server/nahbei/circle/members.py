from uuid import UUID

from sqlmodel import Session, col, select

from nahbei.accounts.models import User
from nahbei.circle.schemas import MemberPublic
from nahbei.profiles.models import CircleMember, MemberStatus


def list_members(session: Session, *, profile_id: UUID) -> list[MemberPublic]:
    """Return the active members, the owner included, in the order in which they joined."""
    rows = session.exec(
        select(User.id, User.display_name, CircleMember.role)
        .join(CircleMember, col(CircleMember.user_id) == User.id)
        .where(
            CircleMember.profile_id == profile_id,
            CircleMember.status == MemberStatus.ACTIVE,
            col(User.deletion_requested_at).is_(None),
        )
        .order_by(col(CircleMember.joined_at), col(CircleMember.role))
    )
    return [
        MemberPublic(user_id=user_id, display_name=display_name, role=role)
        for user_id, display_name, role in rows
    ]
