from datetime import date, datetime
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from nahbei.core.schemas import ApiModel, DisplayName, Postcode
from nahbei.profiles.models import (
    CareLevel,
    CircleRole,
    InsuranceType,
    LivingSituation,
    Relation,
    Topic,
)


def normalize_topics(topics: list[Topic]) -> list[Topic]:
    return [topic for topic in Topic if topic in topics]


Topics = Annotated[list[Topic], Field(max_length=20), AfterValidator(normalize_topics)]


class ProfileDetails(ApiModel):
    """The fields of the profile form that can be skipped."""

    relation: Relation | None = None
    care_level: CareLevel | None = None
    care_level_start_date: date | None = None
    postcode: Postcode | None = None
    living_situation: LivingSituation | None = None
    birth_date: date | None = None
    insurance_type: InsuranceType | None = None
    has_beihilfe: bool | None = None
    topics: Topics | None = None


class ProfileCreate(ProfileDetails):
    """The app creates `id`, so that a repeated request creates one profile."""

    id: UUID
    display_name: DisplayName


class ProfileUpdate(ProfileDetails):
    """An omitted field keeps its value. Null clears a field that can be empty."""

    display_name: DisplayName | None = None
    archived: bool | None = None


class CareLevelPeriodPublic(ApiModel):
    """A level that holds from `startDate` until the next period. Null is an unknown start."""

    care_level: CareLevel
    start_date: date | None


class ProfilePublic(ApiModel):
    id: UUID
    owner_id: UUID
    display_name: str
    relation: Relation | None
    care_level: CareLevel
    care_level_history: list[CareLevelPeriodPublic] = Field(description="Oldest first.")
    postcode: str | None
    living_situation: LivingSituation | None
    birth_date: date | None
    insurance_type: InsuranceType | None
    has_beihilfe: bool
    topics: list[Topic]
    archived: bool
    role: CircleRole = Field(description="The role of the calling user.")
    owner_has_health_consent: bool
    access_version: int
    created_at: datetime
