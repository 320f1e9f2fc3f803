from datetime import date, datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, CheckConstraint
from sqlmodel import Field

from nahbei.core.columns import Timestamp
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)

MAX_CODE_LENGTH = 80


class ArticleCategory(StrEnum):
    EVERYDAY = "everyday"
    NUTRITION = "nutrition"
    ACTIVITIES = "activities"
    PAPERWORK = "paperwork"
    SELF_CARE = "self_care"


class HelpLineGroup(StrEnum):
    EMERGENCY = "emergency"
    CRISIS = "crisis"
    ADVICE = "advice"


def create_json_field(comment: str) -> Any:
    """Return a JSON column whose `comment` shows its format in the database console."""
    return Field(sa_type=JSON(none_as_null=True), sa_column_kwargs={"comment": comment})


class Article(TableModel, table=True):
    __table_args__ = create_table_args(
        CheckConstraint("LENGTH(id) = 32", name="id_is_uuid"),
        comment="Guidance articles. Texts are JSON: {de, en}.",
    )

    id: UUID = create_id_field()
    slug: str = Field(unique=True, max_length=MAX_CODE_LENGTH)
    # Choices are plain strings, so that one unknown value cannot fail the whole query.
    category: str = Field(max_length=40)
    position: int = Field(sa_column_kwargs={"comment": "Orders equally relevant articles."})
    tags: list[str] = create_json_field("Profile topics, the main one first.")
    care_levels: list[int] = create_json_field("Levels 1 to 5, and 0 for no level yet.")
    title: dict[str, str] = create_json_field("{de, en}")
    summary: dict[str, str] = create_json_field("{de, en}")
    keywords: dict[str, str] = create_json_field("{de, en}: search terms, separated by commas.")
    body_markdown: dict[str, str] = create_json_field("{de, en}")
    steps: list[dict[str, Any]] = create_json_field("[{n, text}]. Never change or reuse an n.")
    action: dict[str, Any] | None = create_json_field("{kind, code, label}: the closing button.")
    sources: list[dict[str, Any]] = create_json_field("[{label, url}]")
    published_at: datetime | None = Field(
        sa_type=Timestamp, sa_column_kwargs={"comment": "UTC. NULL hides the article."}
    )
    reviewed_on: date


class GlossaryTerm(TableModel, table=True):
    __table_args__ = create_table_args(comment="The care fund's terms in plain words.")

    code: str = Field(primary_key=True, max_length=MAX_CODE_LENGTH)
    term: dict[str, str] = create_json_field("{de, en}")
    definition: dict[str, str] = create_json_field("{de, en}")
    legal_basis: str | None
    article_slug: str | None = Field(max_length=MAX_CODE_LENGTH)
    reviewed_on: date


class HelpLine(TableModel, table=True):
    __table_args__ = create_table_args(comment="Phone numbers of the help screen.")

    code: str = Field(primary_key=True, max_length=MAX_CODE_LENGTH)
    group: str = Field(max_length=40)
    position: int
    phone_number: str = Field(max_length=30)
    name: dict[str, str] = create_json_field("{de, en}")
    description: dict[str, str] = create_json_field("{de, en}")
    hours: dict[str, str] | None = create_json_field("{de, en}")


class ArticleProgress(TableModel, table=True):
    user_id: UUID = create_foreign_key_field("user.id", primary_key=True)
    article_id: UUID = create_foreign_key_field("article.id", primary_key=True, index=True)
    steps_done: list[int] = Field(default_factory=list, sa_type=JSON)
    bookmarked: bool = False
    steps_changed_at: datetime | None = Field(default=None, sa_type=Timestamp)
