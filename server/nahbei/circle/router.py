from fastapi import APIRouter

from nahbei.circle import members
from nahbei.circle.schemas import MemberPublic
from nahbei.core.dependencies import DatabaseSession
from nahbei.profiles.dependencies import MemberAccess

router = APIRouter(tags=["circle"])


@router.get("/profiles/{profile_id}/members")
def list_members(access: MemberAccess, session: DatabaseSession) -> list[MemberPublic]:
    return members.list_members(session, profile_id=access.profile.id)
