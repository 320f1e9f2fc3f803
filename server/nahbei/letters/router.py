from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from nahbei.accounts.dependencies import CurrentUser
from nahbei.core.dependencies import DatabaseSession, Now, Today
from nahbei.core.routing import TransactionRoute
from nahbei.letters import service
from nahbei.letters.context import build_letter_context
from nahbei.letters.definition import LetterTypePublic
from nahbei.letters.letter_types import list_definitions
from nahbei.letters.models import Letter
from nahbei.letters.pdf import render_letter_pdf
from nahbei.letters.schemas import (
    LetterContext,
    LetterPublic,
    LetterSave,
    LetterSending,
    LetterSummary,
)
from nahbei.pdf.response import PDF_RESPONSES, PdfResponse
from nahbei.profiles.dependencies import OwnedProfile

router = APIRouter(tags=["letters"], route_class=TransactionRoute)

LETTER_PATH = "/profiles/{profile_id}/letters/{letter_id}"


def get_owned_letter(
    letter_id: UUID, profile: OwnedProfile, user: CurrentUser, session: DatabaseSession
) -> Letter:
    return service.get_letter(
        session, profile=profile, has_health_consent=user.has_health_consent, letter_id=letter_id
    )


OwnedLetter = Annotated[Letter, Depends(get_owned_letter)]


@router.get("/letter-types")
def list_letter_types(session: DatabaseSession) -> list[LetterTypePublic]:
    return list(list_definitions(session))


@router.get("/profiles/{profile_id}/letter-context")
def get_letter_context(
    profile: OwnedProfile, session: DatabaseSession, today: Today
) -> LetterContext:
    return build_letter_context(session, profile=profile, today=today)


@router.get("/profiles/{profile_id}/letters")
def list_letters(
    profile: OwnedProfile, user: CurrentUser, session: DatabaseSession
) -> list[LetterSummary]:
    """List the letters, newest first. Those with health details need the health consent."""
    return service.list_letters(
        session, profile=profile, has_health_consent=user.has_health_consent
    )


@router.get(LETTER_PATH)
async def get_letter(letter: OwnedLetter) -> LetterPublic:
    return LetterPublic.model_validate(letter)


@router.put(LETTER_PATH)
def save_letter(
    letter_id: UUID,
    body: LetterSave,
    profile: OwnedProfile,
    user: CurrentUser,
    session: DatabaseSession,
    now: Now,
) -> LetterPublic:
    """Create or replace a letter. The app creates the id, so that a retry makes one letter."""
    letter = service.save_letter(
        session,
        profile=profile,
        has_health_consent=user.has_health_consent,
        letter_id=letter_id,
        request=body,
        now=now,
    )
    return LetterPublic.model_validate(letter)


@router.get(f"{LETTER_PATH}/pdf", response_class=PdfResponse, responses=PDF_RESPONSES)
def get_letter_pdf(
    profile_id: UUID, letter_id: UUID, user: CurrentUser, session: DatabaseSession
) -> PdfResponse:
    document = service.get_letter_document(
        session,
        owner_id=user.id,
        has_health_consent=user.has_health_consent,
        profile_id=profile_id,
        letter_id=letter_id,
    )
    return PdfResponse(render_letter_pdf(document))


@router.put(f"{LETTER_PATH}/sending")
def mark_letter_sent(
    body: LetterSending,
    letter: OwnedLetter,
    profile: OwnedProfile,
    session: DatabaseSession,
    now: Now,
) -> LetterPublic:
    service.mark_letter_sent(session, profile=profile, letter=letter, sent_on=body.sent_on, now=now)
    return LetterPublic.model_validate(letter)


@router.delete(LETTER_PATH, status_code=HTTPStatus.NO_CONTENT)
def delete_letter(letter: OwnedLetter, session: DatabaseSession) -> None:
    session.delete(letter)
