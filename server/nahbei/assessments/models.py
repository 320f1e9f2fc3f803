from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import JSON
from sqlmodel import Field

from nahbei.core.columns import EncryptedJson, Timestamp, create_enum_type
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)

MAX_RULE_SET_CODE_LENGTH = 40


class AssessmentSource(StrEnum):
    SELF = "self"
    ASSESSOR = "assessor"


class AssessmentRuleSet(TableModel, table=True):
    __table_args__ = create_table_args(
        comment="Point tables of the care levels. The date of an application selects one row."
    )

    code: str = Field(primary_key=True, max_length=MAX_RULE_SET_CODE_LENGTH)
    valid_from: date | None = Field(
        sa_column_kwargs={"comment": "First valid day. NULL covers all earlier applications."}
    )
    valid_to: date | None = Field(
        sa_column_kwargs={"comment": "First day that is no longer valid. NULL is open-ended."}
    )
    source: str
    reviewed_on: date
    minimum_age: int = Field(sa_column_kwargs={"comment": "Younger children get no estimate."})
    care_level_thresholds: list[float] = Field(sa_type=JSON)
    module_scales: list[object] = Field(sa_type=JSON)
    frequency_scales: list[object] = Field(sa_type=JSON)


class AssessmentModule(TableModel, table=True):
    __table_args__ = create_table_args(comment="The six modules of the assessment instrument.")

    number: int = Field(primary_key=True, sa_column_kwargs={"autoincrement": False})
    definition: dict[str, object] = Field(sa_type=JSON)


class AssessmentCriterion(TableModel, table=True):
    __table_args__ = create_table_args(
        comment="A criterion's question, answers, examples and points. 4.10 belongs to module 4."
    )

    number: str = Field(primary_key=True, max_length=8)
    definition: dict[str, object] = Field(sa_type=JSON)


class Assessment(TableModel, table=True):
    """The family's estimate, or what they copied from the assessor's report on an application."""

    id: UUID = create_id_field()
    profile_id: UUID = create_foreign_key_field("care_profile.id", index=True)
    source: AssessmentSource = Field(sa_type=create_enum_type(AssessmentSource))
    application_id: UUID | None = create_foreign_key_field(
        "care_application.id", default=None, unique=True
    )
    # `EstimateContent` for the source SELF, `ReportContent` for ASSESSOR.
    content: dict[str, object] = Field(sa_type=EncryptedJson)
    created_at: datetime = Field(sa_type=Timestamp)
