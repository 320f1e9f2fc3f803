from datetime import UTC, date, datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints, model_validator

from nahbei.core.schemas import ApiModel, DisplayName, create_field_error
from nahbei.logbook.health_values import is_valid_health_value
from nahbei.logbook.models import EntryType, EntryVisibility, HealthKind

MAX_TEXT_LENGTH = 2000

Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), lt=datetime(2200, 1, 1, tzinfo=UTC))
]
CalendarDate = Annotated[date, Field(ge=date(1900, 1, 1), lt=date(2200, 1, 1))]

REQUIRED_FIELDS = {
    EntryType.VISIT: {"visitor"},
    EntryType.TASK: {"text"},
    EntryType.MOOD: {"mood"},
    EntryType.HEALTH: {"health_kind", "health_value"},
    EntryType.NOTE: set(),
}


class EntryContent(ApiModel):
    """Everything that the editor sets. A conflict note keeps the values of its source's type."""

    type: EntryType
    occurred_at: Instant
    text: Annotated[str, StringConstraints(strip_whitespace=True, max_length=MAX_TEXT_LENGTH)]
    mood: Annotated[int, Field(ge=1, le=5)] | None
    health_kind: HealthKind | None
    health_value: DisplayName | None
    visitor: DisplayName | None
    due_at: Instant | None
    assignee_id: UUID | None
    criterion_number: Annotated[str, StringConstraints(pattern=r"^[0-9A-Za-z.]{1,10}$")] | None
    visibility: EntryVisibility

    @model_validator(mode="after")
    def check_values(self) -> Self:
        if not all(getattr(self, name) for name in REQUIRED_FIELDS[self.type]):
            raise create_field_error("required")
        if not (self.text or self.mood or self.health_value or self.visitor):
            raise create_field_error("required")
        if (self.health_kind is None) != (self.health_value is None):
            raise create_field_error("invalid")
        if self.health_kind and not is_valid_health_value(self.health_kind, str(self.health_value)):
            raise create_field_error("invalid")
        return self


class EntrySave(ApiModel):
    """Creates or replaces an entry. `base_version` is the version that the writer started from."""

    kind: Literal["save_entry"]
    profile_id: UUID
    entry_id: UUID
    base_version: UUID | None
    content: EntryContent


class EntryDeletion(ApiModel):
    kind: Literal["delete_entry"]
    profile_id: UUID
    entry_id: UUID
    base_version: UUID


class TaskStateChange(ApiModel):
    kind: Literal["set_task_done"]
    profile_id: UUID
    entry_id: UUID
    is_done: bool


class LogEntryPublic(ApiModel):
    id: UUID
    author_id: UUID
    type: EntryType
    occurred_at: datetime
    text: str
    mood: int | None
    health_kind: HealthKind | None
    health_value: str | None
    visitor: str | None
    due_at: datetime | None
    assignee_id: UUID | None
    criterion_number: str | None
    visibility: EntryVisibility
    done: bool
    is_conflict_note: bool
    version: UUID
    updated_at: datetime
    created_sequence: int


class LogbookCursor(ApiModel):
    """A phone has every change of the profile up to `sync_counter`, as of `access_version`."""

    profile_id: UUID
    access_version: int
    sync_counter: Annotated[int, Field(ge=0)]


class LogbookPage(ApiModel):
    """The changes after a cursor. With `is_reset`, the phone first erases what it has."""

    cursor: LogbookCursor
    is_reset: bool
    entries: list[LogEntryPublic]
    deleted_entry_ids: list[UUID]


class DiaryRequest(ApiModel):
    start_date: CalendarDate
    end_date: CalendarDate
    # Only ever the requesting user's own private entries.
    includes_private_entries: bool = False
    is_evidence_only: bool = False
