from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nahbei.applications.deadline_schemas import ApplicationDeadlines, Deadline
from nahbei.applications.decisions import LevelStatus
from nahbei.applications.models import ApplicationKind, ShortLimitReason
from nahbei.core.schemas import ApiModel

CareLevelNumber = Annotated[int, Field(ge=0, le=5, description="0 is no care level.")]
WeightedPoints = Annotated[float, Field(ge=0, le=100)]


class CareApplicationFields(ApiModel):
    sent_on: date | None = None
    received_on: date | None = None
    need_started_on: date | None = None
    is_urgent: bool = False
    short_limit_reason: ShortLimitReason = ShortLimitReason.NONE
    visit_on: date | None = None
    notice_on: date | None = None
    notice_received_on: date | None = None
    has_remedy_instruction: bool = True
    decided_care_level: CareLevelNumber | None = None
    decided_points: WeightedPoints | None = None
    level_starts_on: date | None = None
    level_ends_on: date | None = None
    objection_sent_on: date | None = None
    objection_reasons_sent_on: date | None = None
    answer_on: date | None = None
    answered_care_level: CareLevelNumber | None = None
    is_accepted: bool = False


class CareApplicationChanges(CareApplicationFields):
    """An omitted field keeps its value. Null clears a field that can be empty."""

    kind: ApplicationKind = ApplicationKind.INITIAL
    updates_profile: bool = Field(
        default=False, description="Makes the decided level the profile's official level."
    )


class CareApplicationPublic(CareApplicationFields):
    id: UUID
    kind: ApplicationKind
    applied_on: date | None = Field(description="Selects the assessment rule set.")
    previous_care_level: int
    final_care_level: int | None
    level_status: LevelStatus | None = Field(
        description="Why the final level does not apply today."
    )
    deadlines: ApplicationDeadlines


class AdviceVisitChanges(ApiModel):
    last_visit_on: date | None
    receives_care_allowance: bool


class AdviceVisitPublic(AdviceVisitChanges):
    deadline: Deadline | None


class CareTimeline(ApiModel):
    applications: list[CareApplicationPublic] = Field(description="Newest first.")
    apply_by_on: date = Field(description="An application that arrives by then covers this month.")
    advice_visit: AdviceVisitPublic | None = Field(
        description="Null below care level 2 and in a facility."
    )
