"""The statutory instrument as the content files, the content tables and the API describe it."""

from datetime import date
from itertools import pairwise
from typing import Annotated, Literal, Self, TypeVar

from pydantic import AfterValidator, Field, NonNegativeInt, StringConstraints, model_validator

from nahbei.core.schemas import ApiModel, LocalizedText

MODULE_COUNT = 6
HIGHEST_CARE_LEVEL = 5

Number = TypeVar("Number", int, float)


def require_ascending(values: list[Number]) -> list[Number]:
    if any(earlier >= later for earlier, later in pairwise(values)):
        raise ValueError(f"The values {values} must ascend")
    return values


def require_equal_length(minimums: list[int], points: list[int] | list[float]) -> None:
    if len(minimums) != len(points):
        raise ValueError(f"Each of the minimums {minimums} needs one of the points {points}")


ConditionCode = Literal["special_need", "urinary_incontinence", "fecal_incontinence"]
CriterionNumber = Annotated[str, StringConstraints(pattern=r"^[1-6]\.[0-9]{1,2}$")]
ModuleNumber = Annotated[int, Field(ge=1, le=MODULE_COUNT)]
Minimums = Annotated[list[NonNegativeInt], AfterValidator(require_ascending)]


class ModuleScale(ApiModel):
    """A sum of at least `minimumSums[i]` gives `weightedPoints[i]`."""

    module_number: ModuleNumber
    minimum_sums: Minimums
    weighted_points: list[float]

    @model_validator(mode="after")
    def check_lengths(self) -> Self:
        require_equal_length(self.minimum_sums, self.weighted_points)
        return self


class FrequencyScale(ApiModel):
    """A group's weighted counts of at least `minimumScores[i]` give `points[i]`."""

    code: str
    minimum_scores: Minimums
    points: list[int]

    @model_validator(mode="after")
    def check_lengths(self) -> Self:
        require_equal_length(self.minimum_scores, self.points)
        return self


class RuleSetPublic(ApiModel):
    code: str
    valid_from: date | None
    valid_to: date | None
    source: str
    reviewed_on: date
    minimum_age: int
    care_level_thresholds: Annotated[
        list[float],
        Field(min_length=HIGHEST_CARE_LEVEL, max_length=HIGHEST_CARE_LEVEL),
        AfterValidator(require_ascending),
    ]
    module_scales: list[ModuleScale] = Field(min_length=MODULE_COUNT, max_length=MODULE_COUNT)
    frequency_scales: list[FrequencyScale]


class AssessmentQuestion(ApiModel):
    question: LocalizedText = Field(description="`{name}` stands for the person in need of care.")
    self_question: LocalizedText


class QuestionTexts(AssessmentQuestion):
    official_label: str
    hint: LocalizedText


class CriterionOption(ApiModel):
    points: NonNegativeInt
    official_label: str
    label: LocalizedText
    example: LocalizedText


class ChoiceCriterion(QuestionTexts):
    kind: Literal["choice"]
    number: CriterionNumber
    title: LocalizedText
    condition: ConditionCode | None = Field(None, description="Points count only if it holds.")
    options: list[CriterionOption] = Field(min_length=2)


class FrequencyWeights(ApiModel):
    """Integer factors for the counts. A null period cannot be answered."""

    per_day: NonNegativeInt | None
    per_week: NonNegativeInt
    per_month: NonNegativeInt


class FrequencyCriterion(QuestionTexts):
    kind: Literal["frequency"]
    number: CriterionNumber
    title: LocalizedText
    group: str = Field(description="The code of a frequency scale.")
    weights: FrequencyWeights
    example: LocalizedText


Criterion = Annotated[ChoiceCriterion | FrequencyCriterion, Field(discriminator="kind")]


class AssessmentCondition(QuestionTexts):
    code: ConditionCode
    yes_example: LocalizedText
    no_example: LocalizedText
    trigger_criteria: list[CriterionNumber] = Field(
        description="The special need is asked once one of these has its last option."
    )


class AssessmentModulePublic(ApiModel):
    number: ModuleNumber
    position: ModuleNumber = Field(description="The module's position in the questionnaire.")
    official_label: str
    title: LocalizedText
    hint: LocalizedText
    checklist: AssessmentQuestion | None = Field(description="Set if it is asked as a checklist.")
    conditions: list[AssessmentCondition]
    criteria: list[Criterion]


class AssessmentInstrument(ApiModel):
    rule_sets: list[RuleSetPublic] = Field(description="Oldest first.")
    modules: list[AssessmentModulePublic] = Field(description="In the assessor's order.")
