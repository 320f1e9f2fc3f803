"""The routes that start, continue and end a sign-in."""

from http import HTTPStatus

from fastapi import APIRouter, Depends
from sqlmodel import Session

from nahbei.accounts import auth_sessions, service
from nahbei.accounts.dependencies import CurrentUser
from nahbei.accounts.errors import InvalidCodeError
from nahbei.accounts.models import User
from nahbei.accounts.schemas import (
    Device,
    PasswordResetConfirmation,
    PasswordResetRequest,
    RefreshRequest,
    SignInRequest,
    SignInResult,
    SignUpRequest,
    TokenPair,
    UserPublic,
)
from nahbei.accounts.sign_in import authenticate_password
from nahbei.core.adapters import AppContext
from nahbei.core.dependencies import ClientIp, Context, DatabaseSession, Now
from nahbei.core.errors import UnauthorizedError
from nahbei.core.routing import TransactionRoute

RESET_REQUEST_LIMIT = "5 per hour"

router = APIRouter(prefix="/auth", tags=["auth"], route_class=TransactionRoute)


def enforce_ip_rate_limit(client_ip: ClientIp, context: Context) -> None:
    limit = context.settings.sign_in_rate_limit_per_ip
    context.adapters.rate_limiter.enforce(limit, action="anonymous_auth", subject=client_ip)


IP_RATE_LIMIT = Depends(enforce_ip_rate_limit)


@router.post("/signup", status_code=HTTPStatus.CREATED, dependencies=[IP_RATE_LIMIT])
def sign_up(
    body: SignUpRequest, session: DatabaseSession, context: Context, now: Now
) -> SignInResult:
    """Create an account, sign it in and mail a verification code."""
    user = service.create_user(session, request=body, now=now, settings=context.settings)
    service.send_verification_code(session, user=user, now=now, settings=context.settings)
    return _complete_sign_in(session, user=user, device=body, context=context)


@router.post("/login", dependencies=[IP_RATE_LIMIT])
def sign_in(body: SignInRequest, session: DatabaseSession, context: Context) -> SignInResult:
    user = authenticate_password(session, request=body, context=context)
    return _complete_sign_in(session, user=user, device=body, context=context)


@router.post("/refresh")
def refresh_tokens(
    body: RefreshRequest, session: DatabaseSession, context: Context, now: Now
) -> TokenPair:
    tokens = auth_sessions.rotate_refresh_token(
        session, refresh_token=body.refresh_token, now=now, settings=context.settings
    )
    if tokens is None:
        session.commit()  # A reused token ends its sign-in although the request fails.
        raise UnauthorizedError("The refresh token is not valid")
    return tokens


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
def sign_out(user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    auth_sessions.end_auth_session(session, auth_session_id=user.auth_session_id, now=now)


@router.post("/reset", status_code=HTTPStatus.NO_CONTENT, dependencies=[IP_RATE_LIMIT])
def request_password_reset(
    body: PasswordResetRequest, session: DatabaseSession, context: Context, now: Now
) -> None:
    """Mail a reset code. An unknown address gets the same response."""
    context.adapters.rate_limiter.enforce(
        RESET_REQUEST_LIMIT, action="request_password_reset", subject=body.email
    )
    service.request_password_reset(session, request=body, now=now, settings=context.settings)


@router.post("/reset/confirm", dependencies=[IP_RATE_LIMIT])
def confirm_password_reset(
    body: PasswordResetConfirmation, session: DatabaseSession, context: Context, now: Now
) -> SignInResult:
    """Set a new password, end all sign-ins and sign this device in."""
    user = service.reset_password(session, request=body, now=now, settings=context.settings)
    if user is None:
        session.commit()  # The attempt counts although the request fails.
        raise InvalidCodeError
    return _complete_sign_in(session, user=user, device=body, context=context)


def _complete_sign_in(
    session: Session, *, user: User, device: Device, context: AppContext
) -> SignInResult:
    now = context.adapters.clock.get_now()
    tokens = auth_sessions.start_auth_session(
        session, user=user, device=device, now=now, settings=context.settings
    )
    return SignInResult(
        access_token=tokens.access_token,
        refresh_token=tokens.refresh_token,
        user=UserPublic.model_validate(user),
    )
