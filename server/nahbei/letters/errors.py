from uuid import UUID

from nahbei.core.errors import ConflictError


class LetterAlreadySentError(ConflictError):
    code = "letter_already_sent"

    def __init__(self, letter_id: UUID) -> None:
        super().__init__(f"The letter {letter_id} is marked as sent and cannot change")


class LetterTypeNotApplicableError(ConflictError):
    code = "letter_type_not_applicable"

    def __init__(self, letter_type: str) -> None:
        super().__init__(f"The letter type '{letter_type}' does not apply to the profile")


class LetterLimitReachedError(ConflictError):
    code = "letter_limit_reached"

    def __init__(self, limit: int) -> None:
        super().__init__(f"A profile can hold at most {limit} letters")
