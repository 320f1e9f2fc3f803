from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, UniqueConstraint
from sqlmodel import Field

from nahbei.accounts.models import MAX_EMAIL_LENGTH
from nahbei.core.columns import (
    EncryptedDate,
    EncryptedJson,
    EncryptedText,
    ExactString,
    Timestamp,
    create_enum_type,
)
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)
from nahbei.core.tokens import TOKEN_HASH_LENGTH


class Relation(StrEnum):
    SELF = "self"
    PARENT = "parent"
    PARTNER = "partner"
    CHILD = "child"
    OTHER = "other"


class CareLevel(StrEnum):
    NONE = "none"
    APPLIED = "applied"
    LEVEL_1 = "1"
    LEVEL_2 = "2"
    LEVEL_3 = "3"
    LEVEL_4 = "4"
    LEVEL_5 = "5"

    @classmethod
    def from_number(cls, number: int) -> "CareLevel":
        """Return the level for 1 to 5, and NONE for 0."""
        return cls(str(number)) if number else cls.NONE

    @property
    def number(self) -> int:
        """1 to 5, or 0 while no level is granted."""
        return int(self.value) if self.value.isdigit() else 0


class LivingSituation(StrEnum):
    HOME = "home"
    FACILITY = "facility"


class InsuranceType(StrEnum):
    STATUTORY = "statutory"
    PRIVATE = "private"


class Topic(StrEnum):
    DEMENTIA = "dementia"
    FALLS = "falls"
    AFTER_HOSPITAL = "after_hospital"
    WORKING_CAREGIVER = "working_caregiver"


class CircleRole(StrEnum):
    OWNER = "owner"
    EDITOR = "editor"
    VIEWER = "viewer"


class MemberStatus(StrEnum):
    INVITED = "invited"
    ACTIVE = "active"
    REMOVED = "removed"


class CareProfile(TableModel, table=True):
    """A person in need of care."""

    id: UUID = create_id_field()
    owner_id: UUID = create_foreign_key_field("user.id", index=True)
    display_name: str = Field(sa_type=EncryptedText)
    relation: Relation | None = Field(default=None, sa_type=create_enum_type(Relation))
    care_level: CareLevel = Field(default=CareLevel.NONE, sa_type=create_enum_type(CareLevel))
    postcode: str | None = Field(default=None, max_length=5)
    living_situation: LivingSituation | None = Field(
        default=None, sa_type=create_enum_type(LivingSituation)
    )
    birth_date: date | None = Field(default=None, sa_type=EncryptedDate)
    insurance_type: InsuranceType | None = Field(
        default=None, sa_type=create_enum_type(InsuranceType)
    )
    has_beihilfe: bool = False
    # Values of `Topic`.
    topics: list[str] = Field(default_factory=list, sa_type=EncryptedJson)
    archived: bool = False
    # Raised under the row lock by each synced write, so that a pull by it skips no row.
    sync_counter: int = Field(default=0, sa_type=BigInteger)
    # Raised whenever someone may see less or more than before; phones then pull everything again.
    access_version: int = 0
    # From this instant the profile is hidden from everyone, until the worker purges it.
    deletion_requested_at: datetime | None = Field(default=None, sa_type=Timestamp)
    created_at: datetime = Field(sa_type=Timestamp)


class CareLevelPeriod(TableModel, table=True):
    """A level that holds from `start_date` until the next period. NULL is an unknown start."""

    id: UUID = create_id_field()
    profile_id: UUID = create_foreign_key_field("care_profile.id", index=True)
    care_level: CareLevel = Field(sa_type=create_enum_type(CareLevel))
    start_date: date | None


class CircleMember(TableModel, table=True):
    """A user's role for a profile, or an invite to one. The owner has a row too."""

    __table_args__ = create_table_args(UniqueConstraint("profile_id", "user_id"))

    id: UUID = create_id_field()
    profile_id: UUID = create_foreign_key_field("care_profile.id")
    user_id: UUID | None = create_foreign_key_field("user.id", default=None, index=True)
    role: CircleRole = Field(sa_type=create_enum_type(CircleRole))
    status: MemberStatus = Field(sa_type=create_enum_type(MemberStatus))
    invite_email: str | None = Field(default=None, sa_type=ExactString(MAX_EMAIL_LENGTH))
    invite_token_hash: str | None = Field(
        default=None, sa_type=ExactString(TOKEN_HASH_LENGTH), unique=True
    )
    # Set once an account with another address has presented the token of an e-mail invite.
    requires_verified_email: bool = False
    invited_at: datetime = Field(sa_type=Timestamp)
    joined_at: datetime | None = Field(default=None, sa_type=Timestamp)
