from datetime import date
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, field_validator

from nahbei.core.schemas import ApiModel, LocalizedText
from nahbei.guidance.models import MAX_CODE_LENGTH, ArticleCategory, HelpLineGroup
from nahbei.profiles.models import Topic

ContentCode = Annotated[
    str, StringConstraints(pattern=r"^[a-z0-9_-]+$", max_length=MAX_CODE_LENGTH)
]
StepId = Annotated[int, Field(ge=1, le=1000)]


class ArticleActionKind(StrEnum):
    ASSESSMENT = "assessment"
    LETTER = "letter"
    BENEFIT = "benefit"
    PROVIDERS = "providers"


class ArticleAction(ApiModel):
    """The closing button. `code` is a letter type, a benefit code or a service category."""

    kind: ArticleActionKind
    code: ContentCode | None = None
    label: LocalizedText


class ArticleStep(ApiModel):
    """`n` identifies the step for good. The app numbers steps by their position in the list."""

    n: StepId
    text: LocalizedText


class ArticleSource(ApiModel):
    label: LocalizedText
    url: Annotated[str, StringConstraints(pattern=r"^https://")] | None = None


class ArticleContent(ApiModel):
    slug: ContentCode
    category: ArticleCategory
    position: int
    tags: list[Topic]
    care_levels: list[Annotated[int, Field(ge=0, le=5)]]
    title: LocalizedText
    summary: LocalizedText
    keywords: LocalizedText
    body_markdown: LocalizedText
    steps: list[ArticleStep]
    action: ArticleAction | None = None
    sources: list[ArticleSource]
    published_at: AwareDatetime | None = None
    reviewed_on: date

    @field_validator("steps")
    @classmethod
    def require_unique_step_ids(cls, steps: list[ArticleStep]) -> list[ArticleStep]:
        if len({step.n for step in steps}) < len(steps):
            raise ValueError("Two steps have the same n")
        return steps


class ArticlePublic(ArticleContent):
    id: UUID


class GlossaryTermPublic(ApiModel):
    code: ContentCode
    term: LocalizedText
    definition: LocalizedText
    legal_basis: str | None = None
    article_slug: ContentCode | None = None
    reviewed_on: date


class HelpLinePublic(ApiModel):
    code: ContentCode
    group: HelpLineGroup
    position: int
    phone_number: Annotated[str, StringConstraints(pattern=r"^[0-9][0-9 ]+$")]
    name: LocalizedText
    description: LocalizedText
    hours: LocalizedText | None = None


class ArticleProgressPublic(ApiModel):
    article_id: UUID
    steps_done: list[int]
    bookmarked: bool
    steps_changed_at: AwareDatetime | None


class StepUpdate(ApiModel):
    is_done: bool


class BookmarkUpdate(ApiModel):
    bookmarked: bool
