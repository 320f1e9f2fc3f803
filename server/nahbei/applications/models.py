from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Double
from sqlmodel import Field

from nahbei.core.columns import EncryptedEnum, Timestamp, create_enum_type
from nahbei.core.tables import TableModel, create_foreign_key_field, create_id_field


class ApplicationKind(StrEnum):
    INITIAL = "initial"
    UPGRADE = "upgrade"
    # A repeat assessment that the fund began. It has a notice and no application date.
    REASSESSMENT = "reassessment"


class ShortLimitReason(StrEnum):
    """A ground for an assessment within a few working days (§ 18a(5), (6) SGB XI)."""

    NONE = "none"
    HOSPITAL = "hospital"
    PALLIATIVE_CARE = "palliative_care"
    CARE_LEAVE = "care_leave"


class CareApplication(TableModel, table=True):
    """The dates of one application for a care level. Its stage follows from which are set."""

    id: UUID = create_id_field()
    profile_id: UUID = create_foreign_key_field("care_profile.id", index=True)
    kind: ApplicationKind = Field(sa_type=create_enum_type(ApplicationKind))
    previous_care_level: int = 0
    # NULL when only the notice is known.
    sent_on: date | None = None
    received_on: date | None = None
    need_started_on: date | None = None
    is_urgent: bool = False
    short_limit_reason: ShortLimitReason = Field(
        default=ShortLimitReason.NONE, sa_type=EncryptedEnum(ShortLimitReason)
    )
    visit_on: date | None = None
    notice_on: date | None = None
    notice_received_on: date | None = None
    has_remedy_instruction: bool = True
    decided_care_level: int | None = None
    decided_points: float | None = Field(default=None, sa_type=Double)
    level_starts_on: date | None = None
    level_ends_on: date | None = None
    # Each is set until the profile's level has changed on that date.
    is_level_start_pending: bool = Field(default=False, index=True)
    is_level_end_pending: bool = Field(default=False, index=True)
    objection_sent_on: date | None = None
    objection_reasons_sent_on: date | None = None
    answer_on: date | None = None
    answered_care_level: int | None = None
    # Refers to the latest notice: the answer to the objection if there is one.
    is_accepted: bool = False
    created_at: datetime = Field(sa_type=Timestamp)

    @property
    def applied_on(self) -> date | None:
        """The receipt by the fund, or its earliest possible day while it is unconfirmed."""
        return self.received_on or self.sent_on

    @property
    def final_care_level(self) -> int | None:
        return self.answered_care_level if self.answer_on else self.decided_care_level

    @property
    def is_downgrade(self) -> bool:
        return (
            self.final_care_level is not None and self.final_care_level < self.previous_care_level
        )


class AdviceVisitStatus(TableModel, table=True):
    """What a profile's next compulsory advice visit depends on (§ 37(3) SGB XI)."""

    profile_id: UUID = create_foreign_key_field("care_profile.id", primary_key=True)
    last_visit_on: date | None = None
    receives_care_allowance: bool = True
