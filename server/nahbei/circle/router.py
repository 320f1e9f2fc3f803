from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from nahbei.circle import members
from nahbei.circle.schemas import MemberPublic, MemberUpdate
from nahbei.core.dependencies import DatabaseSession, Now
from nahbei.core.routing import TransactionRoute
from nahbei.profiles.dependencies import MemberAccess, OwnerAccess

router = APIRouter(tags=["circle"], route_class=TransactionRoute)


@router.get("/profiles/{profile_id}/members")
def list_members(access: MemberAccess, session: DatabaseSession) -> list[MemberPublic]:
    return members.list_members(session, profile_id=access.profile.id)


@router.patch("/profiles/{profile_id}/members/{user_id}", status_code=HTTPStatus.NO_CONTENT)
def update_member(
    user_id: UUID, body: MemberUpdate, access: OwnerAccess, session: DatabaseSession, now: Now
) -> None:
    members.change_role(
        session, profile_id=access.profile.id, user_id=user_id, role=body.role, now=now
    )
