from http import HTTPStatus

from fastapi import APIRouter

from nahbei.accounts.dependencies import CurrentUser
from nahbei.accounts.service import lock_user
from nahbei.core.dependencies import DatabaseSession, Now, Today
from nahbei.core.routing import TransactionRoute
from nahbei.privacy.history import record_profile_visits
from nahbei.profiles import service
from nahbei.profiles.access import ProfileAccess, list_profile_accesses
from nahbei.profiles.dependencies import OwnerAccess
from nahbei.profiles.models import CircleRole
from nahbei.profiles.schemas import ProfileCreate, ProfilePublic, ProfileUpdate

router = APIRouter(prefix="/profiles", tags=["profiles"], route_class=TransactionRoute)


@router.get("")
def list_profiles(user: CurrentUser, session: DatabaseSession, now: Now) -> list[ProfilePublic]:
    """List own and shared profiles, archived ones included, oldest first."""
    accesses = list_profile_accesses(session, user_id=user.id)
    roles = {access.profile.id: access.role for access in accesses}
    record_profile_visits(session, user_id=user.id, roles=roles, now=now)
    return service.build_public_profiles(session, accesses)


@router.post("", status_code=HTTPStatus.CREATED)
def create_profile(
    body: ProfileCreate, user: CurrentUser, session: DatabaseSession, now: Now
) -> ProfilePublic:
    owner = lock_user(session, user_id=user.id)
    profile = service.create_profile(session, owner=owner, request=body, now=now)
    access = ProfileAccess(profile, CircleRole.OWNER, user.has_health_consent)
    return service.build_public_profiles(session, [access])[0]


@router.patch("/{profile_id}")
def update_profile(
    body: ProfileUpdate, access: OwnerAccess, session: DatabaseSession, today: Today
) -> ProfilePublic:
    """Edit, archive or restore a profile."""
    service.update_profile(session, profile=access.profile, changes=body, today=today)
    return service.build_public_profiles(session, [access])[0]
