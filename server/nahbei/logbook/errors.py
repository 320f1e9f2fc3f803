from uuid import UUID

from nahbei.core.errors import ConflictError, ForbiddenError


class NotEntryAuthorError(ForbiddenError):
    code = "not_entry_author"

    def __init__(self, entry_id: UUID) -> None:
        super().__init__(f"This change of entry {entry_id} is reserved for its author")


class DiaryTooLongError(ConflictError):
    code = "diary_too_long"

    def __init__(self, limit: int) -> None:
        super().__init__(f"The period from startDate to endDate holds more than {limit} entries")
