from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StringConstraints

from nahbei.accounts.schemas import Email
from nahbei.core.schemas import ApiModel, create_field_error
from nahbei.profiles.models import CircleRole


def check_assignable_role(role: CircleRole) -> CircleRole:
    if role == CircleRole.OWNER:
        raise create_field_error("invalid")
    return role


AssignableRole = Annotated[CircleRole, AfterValidator(check_assignable_role)]
InviteToken = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=64)]


class EmailInviteCreate(ApiModel):
    email: Email
    role: AssignableRole = CircleRole.VIEWER


class InvitePublic(ApiModel):
    id: UUID
    email: str | None = Field(description="Null for a share link.")
    role: CircleRole
    expires_at: datetime
    is_expired: bool


class InviteLink(ApiModel):
    """Shown once, because the server keeps only the token's hash."""

    token: str
    url: str
    expires_at: datetime


class InviteLinkCreate(ApiModel):
    replaced_invite_id: UUID | None = Field(
        default=None, description="An invite that is revoked in the same transaction."
    )


class InviteTokenRequest(ApiModel):
    token: InviteToken


class InvitePreview(ApiModel):
    """What the holder of a token learns before accepting: nothing about the person in care."""

    inviter_name: str
    role: CircleRole
    masked_email: str | None = Field(description="Null for a share link.")
    expires_at: datetime
