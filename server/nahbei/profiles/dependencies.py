"""Dependency aliases for routes with the path parameter `profile_id`.

Each answers 404 to a user who is no active member of the profile's circle.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from nahbei.accounts.dependencies import CurrentUser, require_health_consent
from nahbei.core.dependencies import DatabaseSession, Now
from nahbei.core.errors import NotFoundError
from nahbei.privacy.history import record_profile_visits
from nahbei.profiles.access import ProfileAccess, get_profile_access, require_role
from nahbei.profiles.models import CareProfile, CircleRole


def get_member_access(
    profile_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now
) -> ProfileAccess:
    access = get_profile_access(session, user_id=user.id, profile_id=profile_id)
    record_profile_visits(session, user_id=user.id, roles={profile_id: access.role}, now=now)
    return access


MemberAccess = Annotated[ProfileAccess, Depends(get_member_access)]


async def get_editor_access(access: MemberAccess) -> ProfileAccess:
    """For what editors and the owner change. A viewer gets 403."""
    require_role(access, CircleRole.EDITOR)
    return access


async def get_owner_access(access: MemberAccess) -> ProfileAccess:
    """For what members see and only the owner changes. Another member gets 403."""
    require_role(access, CircleRole.OWNER)
    return access


async def get_owned_profile(access: MemberAccess) -> CareProfile:
    """For what only the owner sees, such as letters. Another member gets 404."""
    if access.role != CircleRole.OWNER:
        raise NotFoundError("profile", access.profile.id)
    return access.profile


EditorAccess = Annotated[ProfileAccess, Depends(get_editor_access)]
OwnerAccess = Annotated[ProfileAccess, Depends(get_owner_access)]
OwnedProfile = Annotated[CareProfile, Depends(get_owned_profile)]


async def get_consented_profile(profile: OwnedProfile, user: CurrentUser) -> CareProfile:
    """For health data that only the owner sees. Without the health consent the owner gets 403."""
    require_health_consent(user)
    return profile


ConsentedProfile = Annotated[CareProfile, Depends(get_consented_profile)]
