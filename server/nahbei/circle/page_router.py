"""The web page behind an invite link. It accepts nothing, because mail scanners open links."""

from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Header, Request, Response
from fastapi.templating import Jinja2Templates

from nahbei.circle.acceptance import build_invite_preview
from nahbei.circle.errors import InvalidInviteError
from nahbei.circle.tokens import format_invite_token
from nahbei.core.dependencies import Context, DatabaseSession, Now
from nahbei.core.schemas import Language

router = APIRouter(include_in_schema=False)

_templates = Jinja2Templates(Path(__file__).parent / "templates")


@router.get("/invite/{token}")
def show_invite_page(
    token: str,
    request: Request,
    session: DatabaseSession,
    context: Context,
    now: Now,
    accept_language: Annotated[str, Header()] = "",
) -> Response:
    language = Language.ENGLISH if accept_language.startswith("en") else Language.GERMAN
    values: dict[str, object] = {"operator": context.settings.operator}
    status_code: int = HTTPStatus.OK
    try:
        values["invite"] = build_invite_preview(session, token=token, now=now)
        values["token"] = format_invite_token(token)
    except InvalidInviteError as error:
        values["error_code"], status_code = error.code, error.status_code
    return _templates.TemplateResponse(
        request, f"page.{language}.html", values, status_code=status_code
    )
