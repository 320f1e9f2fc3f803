from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlmodel import Field

from nahbei.core.columns import UUID_TYPE, EncryptedJson, EncryptedText, Timestamp, create_enum_type
from nahbei.core.tables import (
    TableModel,
    create_foreign_key_field,
    create_id_field,
    create_table_args,
)


class EntryType(StrEnum):
    VISIT = "visit"
    TASK = "task"
    MOOD = "mood"
    HEALTH = "health"
    NOTE = "note"


class HealthKind(StrEnum):
    WEIGHT = "weight"
    BLOOD_PRESSURE = "blood_pressure"
    TEMPERATURE = "temperature"
    PAIN = "pain"
    OTHER = "other"


class EntryVisibility(StrEnum):
    CIRCLE = "circle"
    PRIVATE = "private"


class LogEntry(TableModel, table=True):
    """One entry of a profile's logbook. A deleted one stays as a tombstone without content."""

    __table_args__ = create_table_args(
        Index(None, "profile_id", "sync_sequence"), Index(None, "profile_id", "occurred_at")
    )

    id: UUID = create_id_field()
    profile_id: UUID = create_foreign_key_field("care_profile.id")
    author_id: UUID = create_foreign_key_field("user.id", index=True)
    type: EntryType = Field(sa_type=create_enum_type(EntryType))
    occurred_at: datetime = Field(sa_type=Timestamp)
    text: str = Field(sa_type=EncryptedText)
    mood: int | None = Field(default=None, sa_type=EncryptedJson)
    # Any entry with a `health_kind` needs the health consent, including a conflict note.
    health_kind: HealthKind | None = Field(default=None, sa_type=create_enum_type(HealthKind))
    health_value: str | None = Field(default=None, sa_type=EncryptedText)
    visitor: str | None = Field(default=None, sa_type=EncryptedText)
    due_at: datetime | None = Field(default=None, sa_type=Timestamp)
    assignee_id: UUID | None = create_foreign_key_field(
        "user.id", ondelete="SET NULL", default=None, index=True
    )
    # The assessment criterion that this entry is evidence for, such as "4.4".
    criterion_number: str | None = Field(default=None, sa_type=EncryptedText)
    visibility: EntryVisibility = Field(sa_type=create_enum_type(EntryVisibility))
    done: bool = False
    done_changed_at: datetime | None = Field(default=None, sa_type=Timestamp)
    done_changed_by_id: UUID | None = create_foreign_key_field(
        "user.id", ondelete="SET NULL", default=None, index=True
    )
    deleted: bool = False
    # True for a note that holds the content that lost a conflict.
    is_conflict_note: bool = False
    # The id of the mutation that wrote the content, so a phone knows it while still offline.
    version: UUID = Field(sa_type=UUID_TYPE)
    updated_at: datetime = Field(sa_type=Timestamp)
    # The author or the profile's owner. Deleting either of them deletes the entry anyway.
    updated_by_id: UUID = create_foreign_key_field("user.id", index=True)
    # The profile's `sync_counter` at the first and at the latest write.
    created_sequence: int = Field(sa_type=BigInteger)
    sync_sequence: int = Field(sa_type=BigInteger)
