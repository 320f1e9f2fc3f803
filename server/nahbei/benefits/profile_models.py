"""What a family records about its benefits. Both tables refer to a benefit by its code."""

from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Index
from sqlmodel import Field

from nahbei.benefits.models import MAX_CODE_LENGTH
from nahbei.core.columns import EncryptedText, Timestamp, create_enum_type
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)


class TrackingStatus(StrEnum):
    OPEN = "open"
    APPLIED = "applied"
    GRANTED = "granted"
    USED = "used"


class ReliefServiceType(StrEnum):
    """The four types of service in § 45b(1) SGB XI."""

    EVERYDAY_SUPPORT = "everyday_support"
    HOME_CARE_SERVICE = "home_care_service"
    DAY_NIGHT_CARE = "day_night_care"
    SHORT_TERM_CARE = "short_term_care"


class SubstituteKind(StrEnum):
    PROFESSIONAL = "professional"
    CLOSE_RELATIVE = "close_relative"
    HOUSEHOLD_MEMBER = "household_member"
    OTHER_PRIVATE = "other_private"


class BenefitTracking(TableModel, table=True):
    profile_id: UUID = create_foreign_key_field("care_profile.id", primary_key=True)
    benefit_code: str = Field(primary_key=True, max_length=MAX_CODE_LENGTH)
    status: TrackingStatus = Field(sa_type=create_enum_type(TrackingStatus))
    status_set_on: date
    remind_at: date | None


class Expense(TableModel, table=True):
    __table_args__ = create_table_args(Index(None, "profile_id", "id"))

    id: UUID = create_id_field()
    profile_id: UUID = create_foreign_key_field("care_profile.id")
    benefit_code: str = Field(max_length=MAX_CODE_LENGTH)
    provider_name: str = Field(sa_type=EncryptedText)
    service_date: date
    amount_cents: int
    service_type: ReliefServiceType | None = Field(
        default=None, sa_type=create_enum_type(ReliefServiceType)
    )
    substitute_kind: SubstituteKind | None = Field(
        default=None, sa_type=create_enum_type(SubstituteKind)
    )
    # A relative's proven travel costs and lost earnings, on top of `amount_cents`.
    extra_expenses_cents: int = 0
    is_claimed: bool = False
    created_at: datetime = Field(sa_type=Timestamp)
