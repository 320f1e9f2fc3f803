from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from nahbei.accounts.models import User
from nahbei.circle.errors import OwnerRoleFixedError
from nahbei.circle.schemas import MemberPublic
from nahbei.core.errors import NotFoundError
from nahbei.privacy.history import record_access_event
from nahbei.privacy.models import AccessKind
from nahbei.profiles.changes import lock_profile, publish_profile_change
from nahbei.profiles.models import CircleMember, CircleRole, MemberStatus


def list_members(session: Session, *, profile_id: UUID) -> list[MemberPublic]:
    """Return the active members: the owner, then the others in the order in which they joined."""
    rows = session.exec(
        select(User.id, User.display_name, CircleMember.role, CircleMember.joined_at)
        .join(CircleMember, col(CircleMember.user_id) == User.id)
        .where(
            CircleMember.profile_id == profile_id,
            CircleMember.status == MemberStatus.ACTIVE,
            col(User.deletion_requested_at).is_(None),
        )
        .order_by(
            col(CircleMember.role) != CircleRole.OWNER,
            col(CircleMember.joined_at),
            col(CircleMember.role),
        )
    )
    return [
        MemberPublic(user_id=user_id, display_name=display_name, role=role, joined_at=joined_at)
        for user_id, display_name, role, joined_at in rows
    ]


def find_member(session: Session, *, profile_id: UUID, user_id: UUID) -> CircleMember | None:
    """Return the row of a current or former member."""
    statement = select(CircleMember).filter_by(profile_id=profile_id, user_id=user_id)
    return session.exec(statement).first()


def lock_active_member(session: Session, *, profile_id: UUID, user_id: UUID) -> CircleMember:
    """Lock the user and then the profile, and return the row that joins them."""
    session.get(User, user_id, with_for_update=True)
    lock_profile(session, profile_id=profile_id)
    member = find_member(session, profile_id=profile_id, user_id=user_id)
    if member is None or member.status != MemberStatus.ACTIVE:
        raise NotFoundError("member", user_id)
    return member


def change_role(
    session: Session, *, profile_id: UUID, user_id: UUID, role: CircleRole, now: datetime
) -> None:
    member = lock_active_member(session, profile_id=profile_id, user_id=user_id)
    if member.role == CircleRole.OWNER:
        raise OwnerRoleFixedError
    if member.role == role:
        return
    member.role = role
    kind = AccessKind.ROLE_CHANGED
    record_access_event(
        session, profile_id=profile_id, kind=kind, member_id=user_id, role=role, now=now
    )
    publish_profile_change(session, profile_id=profile_id)
