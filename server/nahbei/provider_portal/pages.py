"""Renders the pages, and owns their cookie and CSRF token."""

import hmac
from collections.abc import Mapping
from datetime import datetime
from http import HTTPStatus
from pathlib import Path

from fastapi import Request, Response
from fastapi.responses import RedirectResponse

from nahbei.bookings.rules import get_booking_number
from nahbei.core.clock import get_berlin_date
from nahbei.core.formatting import (
    NO_BREAK_SPACE,
    format_date,
    format_date_with_weekday,
    format_euro,
    format_phone,
    format_time,
)
from nahbei.core.schemas import Language
from nahbei.core.settings import Settings
from nahbei.core.tokens import generate_token
from nahbei.pages.rendering import create_page_templates

BASE_PATH = "/provider"
COOKIE_NAME = "nahbei_provider"


def format_slot(value: datetime | str) -> str:
    """Format an instant or its ISO text as "Montag, 18.01.2027, 10:00 Uhr"."""
    instant = datetime.fromisoformat(value) if isinstance(value, str) else value
    day = format_date_with_weekday(get_berlin_date(instant))
    return f"{day}, {format_time(instant)}{NO_BREAK_SPACE}Uhr"


_templates = create_page_templates(Path(__file__).parent)
_templates.env.filters.update(
    booking_number=get_booking_number,
    day=format_date,
    euro=format_euro,
    phone=format_phone,
    slot=format_slot,
)


def get_cookie_token(request: Request) -> str:
    """Return the browser's token. It identifies a sign-in only if `provider_session` has it."""
    return request.cookies.get(COOKIE_NAME, "")


def create_csrf_token(request: Request, *, cookie_token: str) -> str:
    key = _get_settings(request).secret_key.get_secret_value().encode()
    return hmac.new(key, f"csrf:{cookie_token}".encode(), "sha256").hexdigest()


def render_page(
    request: Request,
    name: str,
    *,
    errors: Mapping[str, str] | None = None,
    status_code: int = HTTPStatus.OK,
    **values: object,
) -> Response:
    """Render `templates/<name>.html`. `errors` maps the names of its fields to error codes."""
    cookie_token = get_cookie_token(request) or generate_token()
    template_values = {
        "csrf_token": create_csrf_token(request, cookie_token=cookie_token),
        "language": Language.GERMAN,
        "errors": errors or {},
        "form": {},
        **values,
    }
    response = _templates.TemplateResponse(
        request,
        f"{name}.html",
        template_values,
        status_code=HTTPStatus.UNPROCESSABLE_ENTITY if errors else status_code,
    )
    set_cookie_token(request, response, token=cookie_token)
    return response


def create_redirect(path: str = "") -> Response:
    return RedirectResponse(BASE_PATH + path, HTTPStatus.SEE_OTHER)


def set_cookie_token(request: Request, response: Response, *, token: str) -> None:
    is_secure = _get_settings(request).public_url.startswith("https://")
    response.set_cookie(
        COOKIE_NAME, token, path=BASE_PATH, secure=is_secure, httponly=True, samesite="lax"
    )


def _get_settings(request: Request) -> Settings:
    settings: Settings = request.app.state.context.settings
    return settings
