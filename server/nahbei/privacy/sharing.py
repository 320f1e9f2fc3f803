"""Who sees something of a profile, and how the owner ends that."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col

from nahbei.bookings.privacy import close_profile_bookings, list_provider_disclosures
from nahbei.circle.members import list_members, lock_active_member
from nahbei.core.errors import ConflictError, NotFoundError
from nahbei.privacy.history import VISIT_KINDS, list_access_events, record_access_event
from nahbei.privacy.models import AccessEvent, AccessKind
from nahbei.privacy.schemas import ProfileSharing, SharingProvider
from nahbei.profiles.access import ProfileAccess
from nahbei.profiles.changes import lock_profile, record_access_change
from nahbei.profiles.models import CircleRole, MemberStatus


def get_sharing(session: Session, *, access: ProfileAccess, now: datetime) -> ProfileSharing:
    profile_id = access.profile.id
    members = list_members(session, profile_id=profile_id)
    if access.role != CircleRole.OWNER:
        return ProfileSharing(members=members, providers=[], last_visit=None)
    is_visit = col(AccessEvent.kind).in_(VISIT_KINDS)
    visits = list_access_events(session, is_visit, profile_id=profile_id, limit=1)
    return ProfileSharing(
        members=members,
        providers=_list_providers(session, profile_id=profile_id, now=now),
        last_visit=visits[0] if visits else None,
    )


def remove_member(
    session: Session, *, profile_id: UUID, user_id: UUID, kind: AccessKind, now: datetime
) -> None:
    """End the membership of `user_id`. `kind` is MEMBER_REMOVED or MEMBER_LEFT."""
    member = lock_active_member(session, profile_id=profile_id, user_id=user_id)
    if member.role == CircleRole.OWNER:
        raise ConflictError("The owner cannot leave the circle; delete the profile instead")
    # Before the removal, so that the member's phone gets the event and erases its copy.
    record_access_change(session, profile_id=profile_id)
    member.status = MemberStatus.REMOVED
    record_access_event(session, profile_id=profile_id, kind=kind, member_id=user_id, now=now)


def end_provider_access(
    session: Session, *, profile_id: UUID, provider_id: UUID, now: datetime
) -> None:
    """Cancel the bookings with `provider_id` that can be cancelled, and hide all contact data."""
    lock_profile(session, profile_id=profile_id)
    providers = _list_providers(session, profile_id=profile_id, now=now)
    if all(provider.provider_id != provider_id for provider in providers):
        raise NotFoundError("provider with access", provider_id)
    close_profile_bookings(session, profile_id=profile_id, provider_id=provider_id, now=now)
    kind = AccessKind.PROVIDER_REMOVED
    record_access_event(session, profile_id=profile_id, kind=kind, provider_id=provider_id, now=now)


def _list_providers(session: Session, *, profile_id: UUID, now: datetime) -> list[SharingProvider]:
    names: dict[UUID, str] = {}
    end_times: dict[UUID, list[datetime | None]] = {}
    for disclosure in list_provider_disclosures(session, profile_id=profile_id, now=now):
        names[disclosure.provider_id] = disclosure.provider_name
        end_times.setdefault(disclosure.provider_id, []).append(disclosure.visible_until)
    return [
        SharingProvider(
            provider_id=provider_id,
            name=names[provider_id],
            visible_until=None if None in times else max(filter(None, times)),
        )
        for provider_id, times in end_times.items()
    ]
