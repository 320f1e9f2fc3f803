from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StrictBool, StringConstraints

from nahbei.assessments.instrument_schemas import MODULE_COUNT, ConditionCode
from nahbei.assessments.models import MAX_RULE_SET_CODE_LENGTH
from nahbei.core.schemas import ApiModel

MAX_NOTE_LENGTH = 1000
MAX_ENTRY_COUNT = 100

Count = Annotated[int, Field(strict=True, ge=0, le=99)]
Note = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NOTE_LENGTH)]

# How often help is needed. An omitted period is zero.
Frequency = dict[Literal["perDay", "perWeek", "perMonth"], Count]

# A number is the index of an option. The markers that end in "_frequency" belong to a ticked
# checklist item whose frequency is not yet asked, or is unknown.
Answer = Count | Frequency | Literal["unknown", "pending_frequency", "unknown_frequency"]


class AssessmentAnswers(ApiModel):
    """An omitted criterion or condition has not been asked."""

    criteria: dict[str, Answer] = Field(max_length=MAX_ENTRY_COUNT)
    conditions: dict[ConditionCode, StrictBool | Literal["unknown"]]


class EstimateContent(ApiModel):
    rule_set_code: str = Field(max_length=MAX_RULE_SET_CODE_LENGTH)
    answers: AssessmentAnswers
    notes: dict[str, Note] = Field(
        max_length=MAX_ENTRY_COUNT,
        description="Examples from daily life by the number of a criterion or module.",
    )


class EstimatePublic(EstimateContent):
    id: UUID
    created_at: datetime


class ReportContent(ApiModel):
    module_sums: list[Count] = Field(min_length=MODULE_COUNT, max_length=MODULE_COUNT)
    answers: AssessmentAnswers


class ReportPublic(ReportContent):
    application_id: UUID


class ProfileAssessments(ApiModel):
    estimates: list[EstimatePublic] = Field(description="Newest first.")
    reports: list[ReportPublic]
