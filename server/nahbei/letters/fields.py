"""The questions of a letter type: steps, fields and their options."""

from enum import StrEnum
from typing import Literal, Self

from pydantic import Field, model_validator

from nahbei.core.schemas import ApiModel, LocalizedText
from nahbei.letters.values import Condition

LINE_MAX_LENGTH = 100
LONG_TEXT_MAX_LENGTH = 4000
LIST_MAX_LENGTH = 64
NUMBER_MAXIMUM = 100_000_000


class LetterFieldKind(StrEnum):
    TEXT = "text"
    NAME = "name"
    STREET = "street"
    CITY = "city"
    LONG_TEXT = "long_text"
    POSTCODE = "postcode"
    PHONE = "phone"
    INSURANCE_NUMBER = "insurance_number"
    IBAN = "iban"
    DATE = "date"
    EURO = "euro"
    NUMBER = "number"
    DECIMAL = "decimal"
    YES_NO = "yes_no"
    CHOICE = "choice"
    MULTIPLE_CHOICE = "multiple_choice"
    LIST = "list"
    REFERENCE = "reference"
    """The id of another record, which the app carries along without showing it."""


class LetterOption(ApiModel):
    value: str
    label: LocalizedText
    help: LocalizedText | None = None
    is_health_data: bool = False


class LetterItemField(ApiModel):
    """A field that may also stand inside a list."""

    name: str
    kind: LetterFieldKind
    label: LocalizedText
    help: LocalizedText | None = None
    is_optional: bool = False
    options: list[LetterOption] = Field(default_factory=list)
    minimum: float = 0
    maximum: float = NUMBER_MAXIMUM
    max_length: int = LINE_MAX_LENGTH
    """Code points of a text, or items of a list."""
    date_range: Literal["any", "past"] = "any"
    not_before: str | None = None
    """Name of an earlier date field."""
    not_after: str | None = None

    @model_validator(mode="after")
    def apply_kind_rules(self) -> Self:
        has_options = self.kind in (LetterFieldKind.CHOICE, LetterFieldKind.MULTIPLE_CHOICE)
        if has_options != bool(self.options):
            raise ValueError(f"Field {self.name!r}: only choices have options, and they need some")
        if "max_length" not in self.model_fields_set:
            self.max_length = {
                LetterFieldKind.LONG_TEXT: LONG_TEXT_MAX_LENGTH,
                LetterFieldKind.LIST: LIST_MAX_LENGTH,
            }.get(self.kind, LINE_MAX_LENGTH)
        return self


class LetterField(LetterItemField):
    when: Condition = Field(default_factory=dict)
    is_remembered: bool = False
    """The answer is the default in the profile's later letters."""
    is_asked_again_if_empty: bool = False
    """An empty answer is not remembered, so the next letter asks once more."""
    is_health_data: bool = False
    fields: list[LetterItemField] = Field(default_factory=list)
    """The fields of each item of a list."""
    add_label: LocalizedText | None = None


class LetterStep(ApiModel):
    id: str
    title: LocalizedText
    self_title: LocalizedText | None = None
    help: LocalizedText | None = None
    self_help: LocalizedText | None = None
    """`self_title` and `self_help` replace the others when the profile is the user's own."""
    glossary_code: str | None = None
    """A term of the glossary that the step offers to explain."""
    when: Condition = Field(default_factory=dict)
    skip_when_known: bool = False
    """All answers are remembered, and the app leaves the step out once it has them."""
    fields: list[LetterField]
