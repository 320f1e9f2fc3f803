from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from nahbei.core.schemas import ApiModel, LocalizedText
from nahbei.providers.models import MAX_TEXT_LENGTH, ProviderCategory

MAX_QUESTION_COUNT = 30

QuestionCode = Annotated[str, StringConstraints(pattern=r"^[a-z0-9_]+$", max_length=40)]


class ChecklistQuestion(ApiModel):
    code: QuestionCode = Field(description="Ticks refer to it, so it is never renamed.")
    text: LocalizedText


class ClientRight(ApiModel):
    text: LocalizedText
    legal_basis: str


class ChecklistTemplatePublic(ApiModel):
    category: ProviderCategory
    questions: Annotated[
        list[ChecklistQuestion], Field(min_length=1, max_length=MAX_QUESTION_COUNT)
    ]
    rights: list[ClientRight]
    reviewed_on: date


class ProviderChecklistValue(ApiModel):
    checked_codes: Annotated[list[QuestionCode], Field(max_length=MAX_QUESTION_COUNT)]
    note: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)]


class ProviderChecklistPublic(ApiModel):
    provider_id: UUID
    category: ProviderCategory
    checked_codes: list[str]
    note: str
