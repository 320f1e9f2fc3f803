from datetime import datetime
from uuid import UUID

from nahbei.circle.invite_schemas import AssignableRole
from nahbei.core.schemas import ApiModel
from nahbei.profiles.models import CircleRole


class MemberPublic(ApiModel):
    user_id: UUID
    display_name: str
    role: CircleRole
    joined_at: datetime


class MemberUpdate(ApiModel):
    role: AssignableRole
