from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import JSON
from sqlmodel import Field

from nahbei.core.columns import EncryptedJson, Timestamp
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)
from nahbei.letters.values import LetterValues

CODE_MAX_LENGTH = 80


class LetterType(TableModel, table=True):
    __table_args__ = create_table_args(comment="Questions, guidance and template of each letter.")

    code: str = Field(primary_key=True, max_length=CODE_MAX_LENGTH)
    # A `LetterTypeDefinition`.
    definition: dict[str, Any] = Field(sa_type=JSON)


class LetterDetails(TableModel, table=True):
    """Answers that later letters reuse. Only the profile's owner sees them."""

    profile_id: UUID = create_foreign_key_field("care_profile.id", primary_key=True)
    values: LetterValues = Field(sa_type=EncryptedJson)


class Letter(TableModel, table=True):
    """A finished letter. Unfinished ones are drafts on the phone."""

    id: UUID = create_id_field()
    profile_id: UUID = create_foreign_key_field("care_profile.id", index=True)
    letter_type: str = Field(max_length=CODE_MAX_LENGTH)
    values: LetterValues = Field(sa_type=EncryptedJson)
    # A `LetterDocument`. It is rendered on save, so no later change of a template or of the
    # profile alters what the user has printed.
    document: dict[str, Any] = Field(sa_type=EncryptedJson)
    has_health_details: bool
    # An expense that the unsent letter lists has changed since the letter was rendered.
    is_outdated: bool = False
    arrive_by: date | None
    sent_on: date | None = None
    created_at: datetime = Field(sa_type=Timestamp)
    updated_at: datetime = Field(sa_type=Timestamp)
