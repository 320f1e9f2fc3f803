from uuid import UUID

from nahbei.core.errors import ForbiddenError


class NotEntryAuthorError(ForbiddenError):
    code = "not_entry_author"

    def __init__(self, entry_id: UUID) -> None:
        super().__init__(f"This change of entry {entry_id} is reserved for its author")
