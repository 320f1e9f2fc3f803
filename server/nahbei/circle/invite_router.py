from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Depends

from nahbei.accounts.dependencies import CurrentUser
from nahbei.accounts.service import lock_user
from nahbei.circle import acceptance, invites
from nahbei.circle.errors import InviteEmailMismatchError
from nahbei.circle.invite_schemas import (
    EmailInviteCreate,
    InviteLink,
    InviteLinkCreate,
    InvitePreview,
    InvitePublic,
    InviteTokenRequest,
)
from nahbei.core.dependencies import Context, DatabaseSession, Now
from nahbei.core.routing import TransactionRoute
from nahbei.profiles.access import get_profile_access
from nahbei.profiles.dependencies import OwnedProfile
from nahbei.profiles.schemas import ProfilePublic
from nahbei.profiles.service import build_public_profiles

INVITE_LIMIT = "30 per hour"

router = APIRouter(tags=["circle"], route_class=TransactionRoute)


def enforce_invite_rate_limit(user: CurrentUser, context: Context) -> None:
    context.adapters.rate_limiter.enforce(INVITE_LIMIT, action="invite", subject=user.id)


INVITE_RATE_LIMIT = Depends(enforce_invite_rate_limit)


@router.get("/profiles/{profile_id}/invites")
def list_invites(profile: OwnedProfile, session: DatabaseSession, now: Now) -> list[InvitePublic]:
    """List the invites that are neither accepted nor revoked, expired ones included."""
    rows = invites.list_open_invites(session, profile_id=profile.id)
    return [invites.build_public_invite(invite, now=now) for invite in rows]


@router.post(
    "/profiles/{profile_id}/invites",
    status_code=HTTPStatus.CREATED,
    dependencies=[INVITE_RATE_LIMIT],
)
def send_invite(
    body: EmailInviteCreate,
    profile: OwnedProfile,
    session: DatabaseSession,
    context: Context,
    now: Now,
) -> InvitePublic:
    invite = invites.send_invite(
        session,
        profile=profile,
        email=body.email,
        role=body.role,
        now=now,
        settings=context.settings,
    )
    return invites.build_public_invite(invite, now=now)


@router.post("/profiles/{profile_id}/invites/{invite_id}/resend", dependencies=[INVITE_RATE_LIMIT])
def resend_invite(
    invite_id: UUID, profile: OwnedProfile, session: DatabaseSession, context: Context, now: Now
) -> InvitePublic:
    """Mail a new invite to the same address. The previous link stops working."""
    invite = invites.resend_invite(
        session, profile=profile, invite_id=invite_id, now=now, settings=context.settings
    )
    return invites.build_public_invite(invite, now=now)


@router.delete("/profiles/{profile_id}/invites/{invite_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invite(invite_id: UUID, profile: OwnedProfile, session: DatabaseSession) -> None:
    invites.revoke_invite(session, profile_id=profile.id, invite_id=invite_id)


@router.post(
    "/profiles/{profile_id}/invite-links",
    status_code=HTTPStatus.CREATED,
    dependencies=[INVITE_RATE_LIMIT],
)
def create_invite_link(
    body: InviteLinkCreate,
    profile: OwnedProfile,
    session: DatabaseSession,
    context: Context,
    now: Now,
) -> InviteLink:
    if body.replaced_invite_id is not None:
        invites.revoke_invite(session, profile_id=profile.id, invite_id=body.replaced_invite_id)
    return invites.create_invite_link(
        session, profile_id=profile.id, now=now, settings=context.settings
    )


@router.post("/invites/preview")
def preview_invite(body: InviteTokenRequest, session: DatabaseSession, now: Now) -> InvitePreview:
    """Needs no sign-in. The token is in the body, which keeps it out of proxy logs."""
    return acceptance.build_invite_preview(session, token=body.token, now=now)


@router.post("/invites/accept")
def accept_invite(
    body: InviteTokenRequest, user: CurrentUser, session: DatabaseSession, now: Now
) -> ProfilePublic:
    """Join the circle. A repeat by the same user returns the profile again."""
    invitee = lock_user(session, user_id=user.id)
    try:
        profile_id = acceptance.accept_invite(session, user=invitee, token=body.token, now=now)
    except InviteEmailMismatchError:
        session.commit()  # `requires_verified_email` is stored although the request fails.
        raise
    access = get_profile_access(session, user_id=user.id, profile_id=profile_id)
    return build_public_profiles(session, [access])[0]
