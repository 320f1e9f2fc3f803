from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from nahbei.core.columns import ExactString, Timestamp, create_enum_type
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)
from nahbei.core.tokens import TOKEN_HASH_LENGTH
from nahbei.profiles.models import CircleRole


class AccessKind(StrEnum):
    PROFILE_OPENED = "profile_opened"
    BOOKING_OPENED = "booking_opened"
    DATA_EXPORTED = "data_exported"
    MEMBER_JOINED = "member_joined"
    ROLE_CHANGED = "role_changed"
    MEMBER_REMOVED = "member_removed"
    MEMBER_LEFT = "member_left"
    PROVIDER_REMOVED = "provider_removed"


class DeletionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class AccessEvent(TableModel, table=True):
    """One line of a profile's access history. It never refers to an entry."""

    __table_args__ = create_table_args(
        Index(None, "profile_id", "id"), Index(None, "member_id", "occurred_at")
    )

    id: int | None = Field(default=None, primary_key=True)
    profile_id: UUID = create_foreign_key_field("care_profile.id")
    kind: AccessKind = Field(sa_type=create_enum_type(AccessKind))
    # The user whom the event is about. The owner keeps the line, without a name, after a purge.
    member_id: UUID | None = create_foreign_key_field("user.id", ondelete="SET NULL", default=None)
    provider_id: UUID | None = create_foreign_key_field(
        "provider.id", ondelete="SET NULL", default=None, index=True
    )
    role: CircleRole | None = Field(default=None, sa_type=create_enum_type(CircleRole))
    occurred_at: datetime = Field(sa_type=Timestamp, index=True)


class ExportLink(TableModel, table=True):
    """The link that was last mailed to a user for their export."""

    user_id: UUID = create_foreign_key_field("user.id", primary_key=True)
    token_hash: str = Field(sa_type=ExactString(TOKEN_HASH_LENGTH), unique=True)
    expires_at: datetime = Field(sa_type=Timestamp, index=True)


class DeletionRequest(TableModel, table=True):
    """The proof of an account's deletion. It outlives the user, so it has no foreign key."""

    user_id: UUID = create_id_field()
    status: DeletionStatus = Field(
        default=DeletionStatus.PENDING, sa_type=create_enum_type(DeletionStatus)
    )
    requested_at: datetime = Field(sa_type=Timestamp)
    completed_at: datetime | None = Field(default=None, sa_type=Timestamp)
