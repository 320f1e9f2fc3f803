"""The pages that need no sign-in."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from fastapi import Depends, Request, Response
from sqlmodel import Session

from nahbei.accounts.auth_router import IP_RATE_LIMIT, RESET_REQUEST_LIMIT
from nahbei.core.dependencies import Context, DatabaseSession, Now
from nahbei.core.errors import InvalidInputError
from nahbei.provider_portal import accounts
from nahbei.provider_portal.dependencies import (
    PageError,
    PostedForm,
    create_page_router,
    read_posted_form,
)
from nahbei.provider_portal.forms import PasswordForm, ResetForm, SignInForm, parse_form
from nahbei.provider_portal.models import ProviderAccount
from nahbei.provider_portal.pages import (
    create_redirect,
    get_cookie_token,
    render_page,
    set_cookie_token,
)

router = create_page_router()


@router.get("/sign-in")
def show_sign_in(request: Request) -> Response:
    return render_page(request, "sign_in")


@router.post("/sign-in", dependencies=[IP_RATE_LIMIT])
def sign_in_provider(
    request: Request,
    values: PostedForm,
    session: DatabaseSession,
    context: Context,
    now: Now,
    booking: UUID | None = None,
) -> Response:
    try:
        form = parse_form(SignInForm, values)
        account = accounts.authenticate_account(
            session, email=form.email, password=form.password, context=context
        )
    except InvalidInputError as error:
        return render_page(request, "sign_in", errors=error.fields, form=values)
    path = f"/bookings/{booking}" if booking else ""
    return _start_sign_in(request, session, account=account, path=path, now=now)


@router.post("/sign-out", dependencies=[Depends(read_posted_form)])
def sign_out_provider(request: Request, session: DatabaseSession) -> Response:
    accounts.end_provider_session(session, token=get_cookie_token(request))
    return create_redirect("/sign-in")


@router.get("/reset")
def show_password_reset(request: Request) -> Response:
    return render_page(request, "reset")


@router.post("/reset", dependencies=[IP_RATE_LIMIT])
def request_password_link(
    request: Request, values: PostedForm, session: DatabaseSession, context: Context, now: Now
) -> Response:
    """Answer alike for known and unknown addresses."""
    try:
        email = parse_form(ResetForm, values).email
    except InvalidInputError as error:
        return render_page(request, "reset", errors=error.fields, form=values)
    rate_limiter = context.adapters.rate_limiter
    rate_limiter.enforce(RESET_REQUEST_LIMIT, action="provider_reset", subject=email)
    if account := accounts.find_account(session, email=email):
        accounts.send_password_link(session, account=account, now=now, settings=context.settings)
    return render_page(request, "reset", is_sent=True)


@router.get("/password/{token}")
def show_password_form(
    request: Request, token: str, session: DatabaseSession, now: Now
) -> Response:
    """Leave the link unused, because mail scanners open links."""
    return render_page(request, "password", account=_lock_account(session, token=token, now=now))


@router.post("/password/{token}", dependencies=[IP_RATE_LIMIT])
def set_provider_password(
    request: Request,
    token: str,
    values: PostedForm,
    session: DatabaseSession,
    context: Context,
    now: Now,
) -> Response:
    account = _lock_account(session, token=token, now=now)
    try:
        password = parse_form(PasswordForm, values).password
    except InvalidInputError as error:
        return render_page(request, "password", errors=error.fields, account=account)
    accounts.set_password(session, account=account, password=password, settings=context.settings)
    return _start_sign_in(request, session, account=account, path="", now=now)


def _lock_account(session: Session, *, token: str, now: datetime) -> ProviderAccount:
    account = accounts.lock_account_by_token(session, token=token, now=now)
    if account is None:
        raise PageError(HTTPStatus.GONE)
    return account


def _start_sign_in(
    request: Request, session: Session, *, account: ProviderAccount, path: str, now: datetime
) -> Response:
    response = create_redirect(path)
    token = accounts.start_provider_session(session, account=account, now=now)
    set_cookie_token(request, response, token=token)
    return response
