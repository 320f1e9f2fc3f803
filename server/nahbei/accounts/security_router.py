"""The routes for the signed-in devices, the password and the e-mail address."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from nahbei.accounts import auth_sessions, credentials
from nahbei.accounts.dependencies import CurrentUser, LockedUser
from nahbei.accounts.errors import InvalidCodeError
from nahbei.accounts.me_router import MAIL_RATE_LIMIT
from nahbei.accounts.passwords import hash_password
from nahbei.accounts.schemas import (
    DevicePublic,
    EmailChangeConfirmation,
    EmailChangeRequest,
    PasswordChangeRequest,
    UserPublic,
)
from nahbei.accounts.service import send_notice
from nahbei.core.dependencies import Context, DatabaseSession, Now
from nahbei.core.routing import TransactionRoute

router = APIRouter(prefix="/me", tags=["account"], route_class=TransactionRoute)


@router.get("/devices")
def list_devices(user: CurrentUser, session: DatabaseSession) -> list[DevicePublic]:
    """List the sign-ins: the calling one first, then the most recently used."""
    return auth_sessions.list_devices(session, user=user)


@router.delete("/devices", status_code=HTTPStatus.NO_CONTENT)
def sign_out_other_devices(user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    auth_sessions.end_other_auth_sessions(session, user=user, now=now)


@router.delete("/devices/{device_id}", status_code=HTTPStatus.NO_CONTENT)
def sign_out_device(device_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> None:
    auth_sessions.end_own_auth_session(session, user_id=user.id, auth_session_id=device_id, now=now)


@router.put("/password", status_code=HTTPStatus.NO_CONTENT)
def change_password(
    body: PasswordChangeRequest,
    current_user: CurrentUser,
    user: LockedUser,
    session: DatabaseSession,
    context: Context,
    now: Now,
) -> None:
    """Set a new password and end all other sign-ins."""
    credentials.confirm_password(user=user, password=body.password, context=context)
    user.password_hash = hash_password(body.new_password, settings=context.settings)
    auth_sessions.end_other_auth_sessions(session, user=current_user, now=now)
    send_notice(session, user=user, template="accounts/password_changed", now=now)


@router.post("/email/change", status_code=HTTPStatus.NO_CONTENT, dependencies=[MAIL_RATE_LIMIT])
def request_email_change(
    body: EmailChangeRequest, user: LockedUser, session: DatabaseSession, context: Context, now: Now
) -> None:
    """Mail a code to the new address."""
    credentials.confirm_password(user=user, password=body.password, context=context)
    credentials.request_email_change(
        session, user=user, email=body.email, now=now, settings=context.settings
    )


@router.post("/email/change/confirm")
def confirm_email_change(
    body: EmailChangeConfirmation,
    user: LockedUser,
    session: DatabaseSession,
    context: Context,
    now: Now,
) -> UserPublic:
    if not credentials.confirm_email_change(
        session, user=user, email=body.email, code=body.code, now=now, settings=context.settings
    ):
        session.commit()  # The attempt counts although the request fails.
        raise InvalidCodeError
    return UserPublic.model_validate(user)
