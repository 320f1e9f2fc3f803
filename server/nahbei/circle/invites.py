"""The owner's side of invites. An invite is a `CircleMember` row without a user."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, select, update

from nahbei.accounts.models import User
from nahbei.circle.errors import AlreadyInvitedError, AlreadyMemberError, CircleFullError
from nahbei.circle.invite_schemas import InviteLink, InvitePublic
from nahbei.circle.members import list_members
from nahbei.circle.notifications import enqueue_invite_mail
from nahbei.circle.tokens import generate_invite_token, hash_invite_token
from nahbei.core.adapters import AppContext
from nahbei.core.errors import NotFoundError
from nahbei.core.settings import Settings
from nahbei.profiles.changes import lock_profile, publish_profile_change
from nahbei.profiles.models import CareProfile, CircleMember, CircleRole, MemberStatus

MAX_CIRCLE_SIZE = 10
INVITE_LIFETIME = timedelta(days=14)
# How long the owner can still see and resend an expired invite.
EXPIRED_INVITE_RETENTION = timedelta(days=30)
# A closed invite keeps its token hash, so that its link can say why it no longer works.
CLOSED_INVITE_VALUES = {"status": MemberStatus.REMOVED, "invite_email": None}


def get_expiry(invite: CircleMember) -> datetime:
    return invite.invited_at + INVITE_LIFETIME


def is_expired(invite: CircleMember, *, now: datetime) -> bool:
    return get_expiry(invite) <= now


def list_open_invites(session: Session, *, profile_id: UUID) -> list[CircleMember]:
    """Return the invites that are neither accepted nor revoked, oldest first."""
    return list(
        session.exec(
            select(CircleMember)
            .where(
                CircleMember.profile_id == profile_id, CircleMember.status == MemberStatus.INVITED
            )
            .order_by(col(CircleMember.invited_at), col(CircleMember.id))
        )
    )


def build_public_invite(invite: CircleMember, *, now: datetime) -> InvitePublic:
    return InvitePublic(
        id=invite.id,
        email=invite.invite_email,
        role=invite.role,
        expires_at=get_expiry(invite),
        is_expired=is_expired(invite, now=now),
    )


def send_invite(
    session: Session,
    *,
    profile: CareProfile,
    email: str,
    role: CircleRole,
    now: datetime,
    settings: Settings,
) -> CircleMember:
    """Mail an invite to `email`. It replaces an expired one to the same address."""
    lock_profile(session, profile_id=profile.id)
    _check_not_member(session, profile_id=profile.id, email=email)
    previous_invite = find_open_invite(session, profile_id=profile.id, email=email)
    if previous_invite is not None:
        if not is_expired(previous_invite, now=now):
            raise AlreadyInvitedError
        close_invite(previous_invite)

    invite, token = _insert_invite(session, profile_id=profile.id, email=email, role=role, now=now)
    enqueue_invite_mail(
        session,
        to=email,
        inviter=session.get_one(User, profile.owner_id),
        link=_build_link(invite, token=token, settings=settings),
        now=now,
    )
    return invite


def resend_invite(
    session: Session, *, profile: CareProfile, invite_id: UUID, now: datetime, settings: Settings
) -> CircleMember:
    """Replace an e-mail invite by one with a new token and a full lifetime."""
    invite = _lock_open_invite(session, profile_id=profile.id, invite_id=invite_id)
    email = invite.invite_email
    if email is None:
        raise NotFoundError("e-mail invite", invite_id)
    close_invite(invite)
    return send_invite(
        session, profile=profile, email=email, role=invite.role, now=now, settings=settings
    )


def create_invite_link(
    session: Session, *, profile_id: UUID, now: datetime, settings: Settings
) -> InviteLink:
    """Create a link that makes the first user who accepts it a viewer."""
    lock_profile(session, profile_id=profile_id)
    invite, token = _insert_invite(
        session, profile_id=profile_id, email=None, role=CircleRole.VIEWER, now=now
    )
    return _build_link(invite, token=token, settings=settings)


def revoke_invite(session: Session, *, profile_id: UUID, invite_id: UUID) -> None:
    close_invite(_lock_open_invite(session, profile_id=profile_id, invite_id=invite_id))
    publish_profile_change(session, profile_id=profile_id)


def find_open_invite(session: Session, *, profile_id: UUID, email: str) -> CircleMember | None:
    invites = list_open_invites(session, profile_id=profile_id)
    return next((invite for invite in invites if invite.invite_email == email), None)


def close_invite(invite: CircleMember) -> None:
    invite.sqlmodel_update(CLOSED_INVITE_VALUES)


def close_abandoned_invites(session: Session, context: AppContext) -> None:
    """Erase the addresses of people who never answered."""
    cutoff = context.adapters.clock.get_now() - INVITE_LIFETIME - EXPIRED_INVITE_RETENTION
    session.exec(
        update(CircleMember)
        .where(
            col(CircleMember.user_id).is_(None),
            col(CircleMember.status) == MemberStatus.INVITED,
            col(CircleMember.invited_at) <= cutoff,
        )
        .values(CLOSED_INVITE_VALUES)
    )


def _lock_open_invite(session: Session, *, profile_id: UUID, invite_id: UUID) -> CircleMember:
    lock_profile(session, profile_id=profile_id)
    invite = session.get(CircleMember, invite_id)
    if invite is None or invite.profile_id != profile_id or invite.status != MemberStatus.INVITED:
        raise NotFoundError("invite", invite_id)
    return invite


def _check_not_member(session: Session, *, profile_id: UUID, email: str) -> None:
    user_id = session.exec(select(User.id).where(User.email == email)).first()
    if any(member.user_id == user_id for member in list_members(session, profile_id=profile_id)):
        raise AlreadyMemberError


def _insert_invite(
    session: Session, *, profile_id: UUID, email: str | None, role: CircleRole, now: datetime
) -> tuple[CircleMember, str]:
    """Return the new invite and its token. The caller holds the lock on the profile."""
    invites = list_open_invites(session, profile_id=profile_id)
    unexpired_count = sum(not is_expired(invite, now=now) for invite in invites)
    if len(list_members(session, profile_id=profile_id)) + unexpired_count >= MAX_CIRCLE_SIZE:
        raise CircleFullError(MAX_CIRCLE_SIZE)

    token = generate_invite_token()
    invite = CircleMember(
        profile_id=profile_id,
        role=role,
        status=MemberStatus.INVITED,
        invite_email=email,
        invite_token_hash=hash_invite_token(token),
        invited_at=now,
    )
    session.add(invite)
    publish_profile_change(session, profile_id=profile_id)
    return invite, token


def _build_link(invite: CircleMember, *, token: str, settings: Settings) -> InviteLink:
    url = settings.build_public_url(f"/invite/{token}")
    return InviteLink(token=token, url=url, expires_at=get_expiry(invite))
