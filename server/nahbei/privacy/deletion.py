"""Deletion of a profile or an account: hidden at once, then purged by the worker."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import Session, col, delete, select

from nahbei.accounts.auth_sessions import end_all_auth_sessions
from nahbei.accounts.models import User
from nahbei.accounts.push import enqueue_push
from nahbei.accounts.service import send_notice
from nahbei.bookings.privacy import close_profile_bookings
from nahbei.core.adapters import AppContext
from nahbei.core.database import open_transaction
from nahbei.core.jobs import JobPayload, enqueue_job
from nahbei.core.schemas import LocalizedText
from nahbei.privacy.models import AccessKind, DeletionRequest, DeletionStatus
from nahbei.privacy.sharing import remove_member
from nahbei.profiles.access import list_profile_accesses
from nahbei.profiles.changes import (
    list_member_ids,
    lock_profile,
    publish_profile_change,
    record_member_access_change,
)
from nahbei.profiles.models import CareProfile, CircleMember, CircleRole

PURGE_PROFILE_JOB = "purge_profile"
PURGE_ACCOUNT_JOB = "purge_account"
# Lets refunds and mail finish, and leaves room for retries within the promised 30 days.
ACCOUNT_PURGE_DELAY = timedelta(days=14)

PUSH_TITLE = LocalizedText(de="Änderung im Pflegekreis", en="A change in a care circle")
PUSH_BODIES = {
    "profile_deleted": LocalizedText(
        de="Ein Profil, das mit Ihnen geteilt war, wurde gelöscht.",
        en="A profile that was shared with you has been deleted.",
    ),
    "member_deleted": LocalizedText(
        de="Ein Mitglied hat sein Konto gelöscht.", en="A member has deleted their account."
    ),
}


def delete_profile(session: Session, *, profile_id: UUID, now: datetime) -> None:
    _close_profile(session, profile_id=profile_id, now=now)
    enqueue_job(session, kind=PURGE_PROFILE_JOB, payload={"profile_id": str(profile_id)}, now=now)


def delete_account(session: Session, *, user: User, now: datetime) -> DeletionRequest:
    """Sign out and hide `user`, whom the caller has locked, and schedule the purge."""
    if user.deletion_requested_at is not None:
        return session.get_one(DeletionRequest, user.id)
    accesses = list_profile_accesses(session, user_id=user.id)
    user.deletion_requested_at = now
    end_all_auth_sessions(session, user_id=user.id, now=now)
    record_member_access_change(session, user_id=user.id)
    for access in accesses:
        profile = access.profile
        if access.role == CircleRole.OWNER:
            _close_profile(session, profile_id=profile.id, now=now)
        else:
            kind = AccessKind.MEMBER_LEFT
            remove_member(session, profile_id=profile.id, user_id=user.id, kind=kind, now=now)
            _notify_users(session, [profile.owner_id], notice="member_deleted", now=now)
    send_notice(session, user=user, template="privacy/account_deleted", now=now)
    payload = {"user_id": str(user.id)}
    run_at = now + ACCOUNT_PURGE_DELAY
    enqueue_job(session, kind=PURGE_ACCOUNT_JOB, payload=payload, now=now, run_at=run_at)
    request = DeletionRequest(user_id=user.id, requested_at=now)
    session.add(request)
    return request


def purge_profile(session: Session, context: AppContext, payload: JobPayload) -> None:
    """Delete the profile. The foreign keys cascade to everything that belongs to it."""
    session.exec(delete(CareProfile).where(col(CareProfile.id) == UUID(payload["profile_id"])))


def purge_account(session: Session, context: AppContext, payload: JobPayload) -> None:
    """Delete the user's profiles, each in a transaction that keeps locks short, then the user."""
    user_id = UUID(payload["user_id"])
    profile_ids = session.exec(select(CareProfile.id).where(CareProfile.owner_id == user_id)).all()
    for profile_id in profile_ids:
        with open_transaction(context.adapters) as profile_session:
            purge_profile(profile_session, context, {"profile_id": str(profile_id)})

    user = session.get(User, user_id, with_for_update=True)
    if user is not None:
        record_member_access_change(session, user_id=user_id)
        session.exec(delete(CircleMember).where(col(CircleMember.invite_email) == user.email))
        session.delete(user)
    request = session.get_one(DeletionRequest, user_id)
    request.status = DeletionStatus.DONE
    request.completed_at = context.adapters.clock.get_now()


def _close_profile(session: Session, *, profile_id: UUID, now: datetime) -> None:
    """Hide the profile, cancel its bookings and tell its members."""
    profile = lock_profile(session, profile_id=profile_id)
    if profile.deletion_requested_at is not None:
        return
    profile.deletion_requested_at = now
    close_profile_bookings(session, profile_id=profile_id, now=now)
    publish_profile_change(session, profile_id=profile_id)
    member_ids = list_member_ids(session, profile_id=profile_id)
    other_ids = [member_id for member_id in member_ids if member_id != profile.owner_id]
    _notify_users(session, other_ids, notice="profile_deleted", now=now)


def _notify_users(
    session: Session, user_ids: Sequence[UUID], *, notice: str, now: datetime
) -> None:
    """The notice names nobody, because an owner may be the person in care."""
    for user in session.exec(select(User).where(col(User.id).in_(user_ids))).all():
        send_notice(session, user=user, template=f"privacy/{notice}", now=now)
        enqueue_push(session, user_id=user.id, title=PUSH_TITLE, body=PUSH_BODIES[notice], now=now)
