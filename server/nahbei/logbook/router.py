from typing import Annotated

from fastapi import APIRouter, Query

from nahbei.accounts.dependencies import CurrentUser
from nahbei.core.dependencies import DatabaseSession
from nahbei.core.routing import TransactionRoute
from nahbei.logbook.diary import render_diary
from nahbei.logbook.pull import read_page
from nahbei.logbook.schemas import DiaryRequest, LogbookCursor, LogbookPage
from nahbei.pdf.response import PDF_RESPONSES, PdfResponse
from nahbei.profiles.dependencies import MemberAccess

router = APIRouter(prefix="/profiles/{profile_id}", tags=["logbook"], route_class=TransactionRoute)


@router.get("/log-entries")
def list_log_entries(
    access: MemberAccess,
    user: CurrentUser,
    session: DatabaseSession,
    after: Annotated[int, Query(ge=0, description="`cursor.syncCounter` of the last page.")] = 0,
) -> LogbookPage:
    """List entries in the order of their last change. Changes go through `POST /sync`."""
    latest = LogbookCursor(
        profile_id=access.profile.id,
        access_version=access.profile.access_version,
        sync_counter=access.profile.sync_counter,
    )
    cursor = latest.model_copy(update={"sync_counter": after}) if after else None
    return read_page(session, user_id=user.id, cursor=cursor, latest=latest)


@router.post("/care-diary", response_class=PdfResponse, responses=PDF_RESPONSES)
def create_care_diary(
    body: DiaryRequest, access: MemberAccess, user: CurrentUser, session: DatabaseSession
) -> PdfResponse:
    return PdfResponse(render_diary(session, profile=access.profile, user_id=user.id, request=body))
