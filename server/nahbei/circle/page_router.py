"""The web page behind an invite link. It accepts nothing, because mail scanners open links."""

from http import HTTPStatus
from pathlib import Path

from fastapi import APIRouter, Request, Response

from nahbei.circle.acceptance import build_invite_preview
from nahbei.circle.errors import InvalidInviteError
from nahbei.circle.tokens import format_invite_token
from nahbei.core.dependencies import DatabaseSession, Now
from nahbei.core.routing import TransactionRoute
from nahbei.pages.rendering import create_page_templates, get_browser_language

router = APIRouter(include_in_schema=False, route_class=TransactionRoute)

_templates = create_page_templates(Path(__file__).parent)


@router.get("/invite/{token}")
def show_invite_page(token: str, request: Request, session: DatabaseSession, now: Now) -> Response:
    language = get_browser_language(request)
    values: dict[str, object] = {"language": language}
    status_code: int = HTTPStatus.OK
    try:
        values["invite"] = build_invite_preview(session, token=token, now=now)
        values["token"] = format_invite_token(token)
    except InvalidInviteError as error:
        values["error_code"], status_code = error.code, error.status_code
    return _templates.TemplateResponse(
        request, f"page.{language}.html", values, status_code=status_code
    )
