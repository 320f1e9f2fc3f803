"""The web page behind the mailed export link. It sets no cookie, so it needs no CSRF token."""

from http import HTTPStatus
from pathlib import Path
from typing import Annotated

from fastapi import APIRouter, Form, Request, Response

from nahbei.accounts.credentials import confirm_password
from nahbei.accounts.errors import WrongPasswordError
from nahbei.accounts.models import User
from nahbei.accounts.service import lock_user
from nahbei.core.dependencies import Context, DatabaseSession, Now
from nahbei.core.errors import AppError, RateLimitedError
from nahbei.core.routing import TransactionRoute
from nahbei.pages.rendering import create_page_templates, get_browser_language
from nahbei.privacy.export import create_export_response, find_link_user

router = APIRouter(prefix="/export", include_in_schema=False, route_class=TransactionRoute)

_templates = create_page_templates(Path(__file__).parent)


@router.get("/{token}")
def show_export_page(request: Request, token: str, session: DatabaseSession, now: Now) -> Response:
    return _render_page(request, user=find_link_user(session, token=token, now=now))


@router.post("/{token}")
def download_mailed_export(
    request: Request,
    token: str,
    session: DatabaseSession,
    context: Context,
    now: Now,
    password: Annotated[str, Form(max_length=128)] = "",
) -> Response:
    user = find_link_user(session, token=token, now=now)
    if user is None:
        return _render_page(request, user=None)
    try:
        confirm_password(user=user, password=password, context=context)
        locked_user = lock_user(session, user_id=user.id)
        return create_export_response(session, user=locked_user, context=context)
    except (WrongPasswordError, RateLimitedError) as error:
        return _render_page(request, user=user, error=error)


def _render_page(request: Request, *, user: User | None, error: AppError | None = None) -> Response:
    if user is None:
        language = get_browser_language(request)
        status_code: int = HTTPStatus.NOT_FOUND
    else:
        language = user.language
        status_code = error.status_code if error else HTTPStatus.OK
    values = {
        "language": language.value,
        "is_link_valid": user is not None,
        "error_code": error.code if error else None,
    }
    return _templates.TemplateResponse(request, "export.html", values, status_code=status_code)
