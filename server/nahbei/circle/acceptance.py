"""The invitee's side of invites."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, select

from nahbei.accounts.models import User
from nahbei.circle.errors import (
    AlreadyMemberError,
    InviteEmailMismatchError,
    InviteEmailUnverifiedError,
    InviteExpiredError,
    InviteNotFoundError,
    InviteRevokedError,
    InviteUsedError,
)
from nahbei.circle.invite_schemas import InvitePreview
from nahbei.circle.invites import close_invite, find_open_invite, get_expiry, is_expired
from nahbei.circle.members import find_member
from nahbei.circle.notifications import notify_owner_of_join
from nahbei.circle.tokens import hash_invite_token
from nahbei.privacy.history import record_access_event
from nahbei.privacy.models import AccessKind
from nahbei.profiles.access import select_readable_profiles
from nahbei.profiles.changes import lock_profile, publish_profile_change
from nahbei.profiles.models import CareProfile, CircleMember, MemberStatus


def build_invite_preview(session: Session, *, token: str, now: datetime) -> InvitePreview:
    """Describe the invite of `token`, or raise an InvalidInviteError. Changes nothing."""
    invite = _get_invite(session, token=token)
    _check_open(invite, now=now)
    return InvitePreview(
        inviter_name=_get_inviter(session, invite=invite).display_name,
        role=invite.role,
        masked_email=invite.invite_email and _mask_email(invite.invite_email),
        expires_at=get_expiry(invite),
    )


def accept_invite(session: Session, *, user: User, token: str, now: datetime) -> UUID:
    """Add `user`, whom the caller has locked, to the circle, and return the profile's id."""
    profile_id = _get_invite(session, token=token).profile_id
    lock_profile(session, profile_id=profile_id)
    # A parallel request may have used the invite while this one waited for the lock.
    invite = _get_invite(session, token=token)
    if invite.user_id == user.id and invite.status == MemberStatus.ACTIVE:
        return profile_id

    _check_open(invite, now=now)
    inviter = _get_inviter(session, invite=invite)
    membership = find_member(session, profile_id=profile_id, user_id=user.id)
    if membership is not None and membership.status == MemberStatus.ACTIVE:
        raise AlreadyMemberError
    _check_recipient(invite, user=user)

    if membership is not None:
        # A profile has one row per user, and the invite becomes that row.
        session.delete(membership)
        session.flush()
    _activate_member(session, invite=invite, user=user, now=now)
    notify_owner_of_join(session, owner=inviter, member=user, role=invite.role, now=now)
    return profile_id


def _get_invite(session: Session, *, token: str) -> CircleMember:
    invite = session.exec(
        select(CircleMember)
        .where(CircleMember.invite_token_hash == hash_invite_token(token))
        .execution_options(populate_existing=True)
    ).first()
    if invite is None:
        raise InviteNotFoundError
    return invite


def _check_open(invite: CircleMember, *, now: datetime) -> None:
    if invite.user_id is not None:
        raise InviteUsedError
    if is_expired(invite, now=now):
        raise InviteExpiredError
    if invite.status != MemberStatus.INVITED:
        raise InviteRevokedError


def _check_recipient(invite: CircleMember, *, user: User) -> None:
    """The mailed token stands in for a verified address until another address has presented it.

    Otherwise the reader of a forwarded mail, once refused, could enter the invited address.
    """
    if invite.invite_email not in (None, user.email):
        invite.requires_verified_email = True
        raise InviteEmailMismatchError
    if invite.requires_verified_email and user.email_verified_at is None:
        raise InviteEmailUnverifiedError


def _get_inviter(session: Session, *, invite: CircleMember) -> User:
    """Return the profile's owner. A pending deletion of account or profile revokes the invite."""
    owner_id = session.get_one(CareProfile, invite.profile_id).owner_id
    statement = select_readable_profiles(owner_id).where(CareProfile.id == invite.profile_id)
    if session.exec(statement).first() is None:
        raise InviteRevokedError
    return session.get_one(User, owner_id)


def _activate_member(session: Session, *, invite: CircleMember, user: User, now: datetime) -> None:
    invite.sqlmodel_update(
        {"user_id": user.id, "status": MemberStatus.ACTIVE, "invite_email": None, "joined_at": now}
    )
    # A user who joins by a share link no longer needs an invite that was mailed to them.
    if mailed_invite := find_open_invite(session, profile_id=invite.profile_id, email=user.email):
        close_invite(mailed_invite)
    record_access_event(
        session,
        profile_id=invite.profile_id,
        kind=AccessKind.MEMBER_JOINED,
        member_id=user.id,
        role=invite.role,
        now=now,
    )
    publish_profile_change(session, profile_id=invite.profile_id)


def _mask_email(email: str) -> str:
    local_part, _, domain = email.rpartition("@")
    return f"{local_part[0]}•••@{domain}"
