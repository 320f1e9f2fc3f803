from uuid import UUID

from nahbei.core.schemas import ApiModel
from nahbei.profiles.models import CircleRole


class MemberPublic(ApiModel):
    user_id: UUID
    display_name: str
    role: CircleRole
