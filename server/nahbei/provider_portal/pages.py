"""Renders the pages, and owns their cookie and CSRF token."""

import hmac
from collections.abc import Mapping
from http import HTTPStatus
from pathlib import Path

from fastapi import Request, Response
from fastapi.responses import RedirectResponse
from fastapi.templating import Jinja2Templates

from nahbei.bookings.rules import get_booking_number
from nahbei.core.settings import Settings
from nahbei.core.tokens import generate_token
from nahbei.letters.formatting import format_euro, format_phone
from nahbei.provider_portal.formatting import format_day, format_slot

BASE_PATH = "/provider"
COOKIE_NAME = "nahbei_provider"

_templates = Jinja2Templates(Path(__file__).parent / "templates")
_templates.env.filters.update(
    booking_number=get_booking_number,
    day=format_day,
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
        "operator": _get_settings(request).operator,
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
