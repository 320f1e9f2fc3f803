from collections.abc import Sequence
from datetime import date, datetime
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlmodel import Session, col, func

from nahbei.accounts.errors import HealthConsentRequiredError
from nahbei.core.clock import get_berlin_date
from nahbei.core.errors import ConflictError, InvalidInputError, NotFoundError
from nahbei.letters.calculations import run_calculation
from nahbei.letters.context import get_situation, is_applicable
from nahbei.letters.details import remember_values
from nahbei.letters.document import LetterDocument
from nahbei.letters.errors import (
    LetterAlreadySentError,
    LetterLimitReachedError,
    LetterTypeNotApplicableError,
)
from nahbei.letters.events import LetterSentEvent
from nahbei.letters.expense_references import list_expense_ids
from nahbei.letters.letter_types import get_definition
from nahbei.letters.listeners import LETTER_SENT_LISTENERS
from nahbei.letters.models import Letter
from nahbei.letters.rendering import render_document
from nahbei.letters.schemas import LetterSave, LetterSummary
from nahbei.letters.validation import has_health_details, validate_answers
from nahbei.profiles.changes import lock_profile
from nahbei.profiles.models import CareProfile

MAX_LETTERS_PER_PROFILE = 200


def list_letters(
    session: Session, *, profile: CareProfile, has_health_consent: bool
) -> list[LetterSummary]:
    statement = (
        select(*(getattr(Letter, name) for name in LetterSummary.model_fields))
        .where(*_get_visibility_filters(profile.id, has_health_consent))
        .order_by(col(Letter.created_at).desc(), col(Letter.id))
    )
    return [LetterSummary.model_validate(row) for row in session.execute(statement)]


def get_letter(
    session: Session, *, profile: CareProfile, has_health_consent: bool, letter_id: UUID
) -> Letter:
    filters = _get_visibility_filters(profile.id, has_health_consent)
    letter = session.scalar(select(Letter).where(col(Letter.id) == letter_id, *filters))
    if letter is None:
        raise NotFoundError("letter", letter_id)
    return letter


def get_letter_document(
    session: Session, *, owner_id: UUID, has_health_consent: bool, profile_id: UUID, letter_id: UUID
) -> LetterDocument:
    """Return the wording alone, and check the ownership in the same query."""
    document = session.scalar(
        select(col(Letter.document))
        .join(CareProfile)
        .where(col(Letter.id) == letter_id, col(CareProfile.owner_id) == owner_id)
        .where(col(CareProfile.deletion_requested_at).is_(None))
        .where(*_get_visibility_filters(profile_id, has_health_consent))
    )
    if document is None:
        raise NotFoundError("letter", letter_id)
    return LetterDocument.model_validate(document)


def save_letter(
    session: Session,
    *,
    profile: CareProfile,
    has_health_consent: bool,
    letter_id: UUID,
    request: LetterSave,
    now: datetime,
) -> Letter:
    """Create or replace the letter `letter_id`, and render its wording as of today."""
    today = get_berlin_date(now)
    lock_profile(session, profile_id=profile.id)
    stored_letter = session.get(Letter, letter_id)
    _check_can_save(session, profile=profile, stored_letter=stored_letter)

    definition = get_definition(session, code=request.letter_type)
    situation = get_situation(session, profile=profile, today=today)
    values = validate_answers(definition, request.values, facts=situation.facts, today=today)
    if not is_applicable(definition, situation, answers=values, today=today):
        raise LetterTypeNotApplicableError(definition.code)
    is_health_data = has_health_details(definition, values)
    if is_health_data and not has_health_consent:
        raise HealthConsentRequiredError

    remember_values(session, profile=profile, definition=definition, values=values, today=today)
    result = run_calculation(
        session, name=definition.calculation, situation=situation, values=values, today=today
    )
    template_values = {**situation.facts, **values, **result.variables}
    document = render_document(definition, values=template_values, today=today)
    letter = Letter(
        id=letter_id,
        profile_id=profile.id,
        letter_type=definition.code,
        values=values,
        document=document.model_dump(mode="json"),
        has_health_details=is_health_data,
        arrive_by=result.arrive_by,
        created_at=stored_letter.created_at if stored_letter else now,
        updated_at=now,
    )
    return session.merge(letter)


def mark_letter_sent(
    session: Session, *, profile: CareProfile, letter: Letter, sent_on: date, now: datetime
) -> None:
    """Freeze `letter` and call the listeners. A repeated request changes nothing."""
    lock_profile(session, profile_id=profile.id)
    session.refresh(letter)
    if letter.sent_on is not None:
        return
    if sent_on > get_berlin_date(now):
        raise InvalidInputError({"sentOn": "date_in_future"})
    if sent_on < get_berlin_date(letter.created_at):
        raise InvalidInputError({"sentOn": "date_before_letter"})
    letter.sent_on = sent_on
    letter.is_outdated = False
    letter.updated_at = now
    event = LetterSentEvent(
        profile=profile,
        letter_id=letter.id,
        letter_type=letter.letter_type,
        sent_on=sent_on,
        now=now,
        values=letter.values,
        expense_ids=list_expense_ids(letter),
    )
    for listener in LETTER_SENT_LISTENERS:
        listener(session, event)


def _get_visibility_filters(
    profile_id: UUID, has_health_consent: bool
) -> Sequence[ColumnElement[bool]]:
    filters = [col(Letter.profile_id) == profile_id]
    if not has_health_consent:
        filters.append(col(Letter.has_health_details).is_(False))
    return filters


def _check_can_save(
    session: Session, *, profile: CareProfile, stored_letter: Letter | None
) -> None:
    if stored_letter is None:
        statement = select(func.count()).where(col(Letter.profile_id) == profile.id)
        if session.execute(statement).scalar_one() >= MAX_LETTERS_PER_PROFILE:
            raise LetterLimitReachedError(MAX_LETTERS_PER_PROFILE)
    elif stored_letter.profile_id != profile.id:
        raise ConflictError(f"The letter id {stored_letter.id} is in use")
    elif stored_letter.sent_on is not None:
        raise LetterAlreadySentError(stored_letter.id)
