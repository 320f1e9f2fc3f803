"""Who may see a profile, and in which role."""

from dataclasses import dataclass
from datetime import datetime
from typing import cast
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import Session, col, select
from sqlmodel.sql.expression import Select

from nahbei.accounts.models import User
from nahbei.core.errors import NotFoundError
from nahbei.profiles.errors import OwnerHealthConsentRequiredError, RoleRequiredError
from nahbei.profiles.models import CareProfile, CircleMember, CircleRole, MemberStatus

ROLE_RANKS = {CircleRole.VIEWER: 0, CircleRole.EDITOR: 1, CircleRole.OWNER: 2}


@dataclass(frozen=True)
class ProfileAccess:
    """A profile as one member may use it."""

    profile: CareProfile
    role: CircleRole
    owner_has_health_consent: bool


def select_readable_profiles(user_id: UUID) -> Select[CareProfile, CircleRole, datetime | None]:
    """Select each profile that `user_id` may see, their role and the owner's consent time."""
    return (
        select(CareProfile, col(CircleMember.role), col(User.health_consent_at))
        .join(CircleMember, col(CircleMember.profile_id) == CareProfile.id)
        .join(User, col(User.id) == CareProfile.owner_id)
        .where(
            CircleMember.user_id == user_id,
            CircleMember.status == MemberStatus.ACTIVE,
            col(CareProfile.deletion_requested_at).is_(None),
            col(User.deletion_requested_at).is_(None),
        )
    )


# Built once, because one of them runs in most requests.
_SELECT_ACCESSES = select_readable_profiles(cast("UUID", bindparam("user_id"))).order_by(
    col(CareProfile.created_at), col(CareProfile.id)
)
_SELECT_ACCESS = _SELECT_ACCESSES.where(col(CareProfile.id) == bindparam("profile_id"))


def list_profile_accesses(session: Session, *, user_id: UUID) -> list[ProfileAccess]:
    rows = session.exec(_SELECT_ACCESSES, params={"user_id": user_id})
    return [_create_access(*row) for row in rows]


def get_profile_access(session: Session, *, user_id: UUID, profile_id: UUID) -> ProfileAccess:
    """Return the access of `user_id`, or raise NotFoundError if they are no active member."""
    parameters = {"user_id": user_id, "profile_id": profile_id}
    row = session.exec(_SELECT_ACCESS, params=parameters).first()
    if row is None:
        raise NotFoundError("profile", profile_id)
    return _create_access(*row)


def require_role(access: ProfileAccess, minimum_role: CircleRole) -> None:
    if ROLE_RANKS[access.role] < ROLE_RANKS[minimum_role]:
        raise RoleRequiredError(minimum_role)


def require_owner_health_consent(access: ProfileAccess) -> None:
    if not access.owner_has_health_consent:
        raise OwnerHealthConsentRequiredError


def _create_access(
    profile: CareProfile, role: CircleRole, owner_consent_at: datetime | None
) -> ProfileAccess:
    return ProfileAccess(profile, role, owner_has_health_consent=owner_consent_at is not None)
