from datetime import date, datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, computed_field

from nahbei.core.schemas import ApiModel
from nahbei.letters.document import LetterDocument
from nahbei.letters.models import CODE_MAX_LENGTH
from nahbei.letters.values import LetterValues


class LetterContext(ApiModel):
    """What the app needs to know about a profile before it asks the first question."""

    facts: LetterValues = Field(description="Conditions and templates read them; nobody is asked.")
    known_values: LetterValues = Field(description="Default answers, by field name.")
    offered_types: list[str]
    suggested_types: list[str]


class LetterSave(ApiModel):
    letter_type: str = Field(max_length=CODE_MAX_LENGTH)
    values: LetterValues = Field(max_length=200)


class LetterSending(ApiModel):
    sent_on: date


class LetterSummary(ApiModel):
    id: UUID
    letter_type: str
    arrive_by: date | None = Field(description="The last day on which the letter should arrive.")
    is_outdated: bool = Field(description="A listed expense has changed since the last save.")
    sent_on: date | None
    created_at: datetime
    updated_at: datetime

    @computed_field  # type: ignore[prop-decorator]
    @property
    def status(self) -> Literal["ready", "sent"]:
        return "sent" if self.sent_on else "ready"


class LetterPublic(LetterSummary):
    values: LetterValues
    document: LetterDocument
