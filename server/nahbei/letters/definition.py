"""A letter type, complete in itself: its questions, its guidance and its German template."""

from datetime import date
from typing import Any, Literal

from pydantic import Field, model_validator

from nahbei.core.schemas import ApiModel, LocalizedText
from nahbei.letters.document import BlockStyle, LetterReference
from nahbei.letters.fields import LetterField, LetterStep
from nahbei.letters.values import Condition

LetterGroup = Literal["application", "objection", "money", "aids", "work", "authority"]
CalculationName = Literal[
    "month_end", "objection_deadline", "decision_delay", "substitute_care_deadline"
]
# fmt: off
LetterIcon = Literal[
    "aid", "apply", "assignment", "authority", "bed", "consumables", "copy", "home", "money",
    "objection", "office", "reasons", "receipt", "reminder", "report", "send", "sign", "statement",
    "substitute", "switch", "upgrade", "work",
]
# fmt: on


class LetterTrap(ApiModel):
    text: LocalizedText
    when: Condition = Field(default_factory=dict)
    valid_to: date | None = None
    """The first day on which the text is no longer shown."""


class LetterAdvice(ApiModel):
    icon: LetterIcon
    title: LocalizedText
    text: LocalizedText
    when: Condition = Field(default_factory=dict)
    shows_deadline: bool = False
    """The letter's `arrive_by` date, if it has one, replaces `text`."""


class LetterFollowUp(ApiModel):
    letter_type: str
    when: Condition = Field(default_factory=dict)


class LetterTypePublic(ApiModel):
    """The part of a letter type that the app needs."""

    code: str
    group: LetterGroup
    position: int
    icon: LetterIcon
    title: LocalizedText
    summary: LocalizedText
    english_summary: str | None = None
    """What the German letter declares, for a user who signs it without reading German."""
    legal_basis: str
    reviewed_on: date
    requires: Condition = Field(default_factory=dict)
    not_applicable: LocalizedText | None = None
    traps: list[LetterTrap]
    steps: list[LetterStep]
    advice: list[LetterAdvice]
    follow_ups: list[LetterFollowUp] = Field(default_factory=list)

    def get_fields(self) -> list[LetterField]:
        return [field for step in self.steps for field in step.fields]


class Enclosure(ApiModel):
    label: LocalizedText
    when: Condition = Field(default_factory=dict)


class BlockTemplate(ApiModel):
    """A Jinja template for one block. A block that renders to nothing is left out."""

    text: str
    style: BlockStyle = BlockStyle.PARAGRAPH

    @model_validator(mode="before")
    @classmethod
    def expand_plain_text(cls, data: Any) -> Any:
        return {"text": data} if isinstance(data, str) else data


class RepeatedBlocks(ApiModel):
    """Renders `blocks` once for each `item` of the list or multiple choice named `for_each`."""

    for_each: str
    blocks: list[BlockTemplate]


class LetterTypeDefinition(LetterTypePublic):
    care_level_one_held_on: date | None = None
    """With care level 1, the type applies only if the profile had that level on this day."""
    suggested_when: Condition | None = None
    calculation: CalculationName | None = None
    enclosures: list[Enclosure] = Field(default_factory=list)
    passages: dict[str, str]
    sender: list[str]
    recipient: list[str]
    references: list[LetterReference]
    subject: str
    body: list[BlockTemplate | RepeatedBlocks]
    signature: str
