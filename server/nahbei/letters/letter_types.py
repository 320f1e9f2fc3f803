"""Reads the stored letter types."""

import logging

from pydantic import ValidationError
from sqlmodel import Session, select

from nahbei.core.errors import InvalidInputError
from nahbei.letters.definition import LetterTypeDefinition
from nahbei.letters.models import LetterType

logger = logging.getLogger(__name__)


def list_definitions(session: Session) -> list[LetterTypeDefinition]:
    """Return the types in display order. A malformed row does not take the others with it."""
    definitions = []
    for row in session.exec(select(LetterType)):
        try:
            definitions.append(LetterTypeDefinition.model_validate(row.definition))
        except ValidationError:
            logger.error("Skipped the malformed letter_type '%s'", row.code)
    return sorted(definitions, key=lambda definition: definition.position)


def get_definition(session: Session, *, code: str) -> LetterTypeDefinition:
    row = session.get(LetterType, code)
    if row is None:
        raise InvalidInputError({"letterType": "invalid"})
    return LetterTypeDefinition.model_validate(row.definition)
