"""The sign-in and CSRF checks of the pages, and their error page."""

import hmac
from collections.abc import AsyncIterator
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, Request, Response
from fastapi.exceptions import RequestValidationError

from nahbei.core.dependencies import DatabaseSession, Now
from nahbei.core.errors import AppError, ForbiddenError, UnauthorizedError
from nahbei.core.routing import TransactionRoute
from nahbei.provider_portal import pages
from nahbei.provider_portal.accounts import find_signed_in_provider
from nahbei.providers.models import Provider


class PageError(Exception):
    """A refusal that is answered with a page instead of JSON."""

    def __init__(self, status_code: int) -> None:
        super().__init__(f"The page request failed with status {status_code}")
        self.status_code = status_code


async def convert_errors() -> AsyncIterator[None]:
    try:
        yield
    except AppError as error:
        raise PageError(error.status_code) from error
    except RequestValidationError as error:
        raise PageError(HTTPStatus.NOT_FOUND) from error


async def handle_page_error(request: Request, error: PageError) -> Response:
    booking_id = request.path_params.get("booking_id")
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        return pages.create_redirect(f"/sign-in?booking={booking_id}" if booking_id else "/sign-in")
    status = error.status_code
    return pages.render_page(
        request, "error", status_code=status, status=status, booking_id=booking_id
    )


def create_page_router() -> APIRouter:
    return APIRouter(
        prefix=pages.BASE_PATH,
        include_in_schema=False,
        route_class=TransactionRoute,
        dependencies=[Depends(convert_errors, scope="function")],
    )


def get_current_provider(request: Request, session: DatabaseSession, now: Now) -> Provider:
    provider = find_signed_in_provider(session, token=pages.get_cookie_token(request), now=now)
    if provider is None:
        raise UnauthorizedError("The cookie identifies no provider session")
    return provider


async def read_posted_form(request: Request) -> dict[str, str]:
    """Return the form's fields, if its CSRF token belongs to the browser's cookie."""
    async with request.form(max_files=0) as form:
        values = {name: str(value).replace("\r\n", "\n") for name, value in form.items()}
    cookie_token = pages.get_cookie_token(request)
    expected_token = pages.create_csrf_token(request, cookie_token=cookie_token)
    posted_token = values.pop("csrfToken", "")
    if not (cookie_token and hmac.compare_digest(posted_token.encode(), expected_token.encode())):
        raise ForbiddenError("csrfToken does not belong to the cookie")
    return values


CurrentProvider = Annotated[Provider, Depends(get_current_provider)]
PostedForm = Annotated[dict[str, str], Depends(read_posted_form)]
