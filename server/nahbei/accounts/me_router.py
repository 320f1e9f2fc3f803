"""The routes for the signed-in user's own account."""

from http import HTTPStatus

from fastapi import APIRouter, Depends

from nahbei.accounts import consents, push, service
from nahbei.accounts.dependencies import CurrentUser, LockedUser
from nahbei.accounts.errors import InvalidCodeError
from nahbei.accounts.models import User
from nahbei.accounts.schemas import (
    ConsentRecordPublic,
    ConsentUpdate,
    EmailCorrectionRequest,
    EmailVerificationRequest,
    PushTokenUpdate,
    UserPublic,
    UserUpdate,
)
from nahbei.core.dependencies import Context, DatabaseSession, Now
from nahbei.core.routing import TransactionRoute

VERIFICATION_MAIL_LIMIT = "5 per hour"

router = APIRouter(prefix="/me", tags=["account"], route_class=TransactionRoute)


def enforce_verification_mail_limit(user: CurrentUser, context: Context) -> None:
    context.adapters.rate_limiter.enforce(
        VERIFICATION_MAIL_LIMIT, action="send_verification_code", subject=user.id
    )


MAIL_RATE_LIMIT = Depends(enforce_verification_mail_limit)


@router.get("")
def get_me(user: CurrentUser, session: DatabaseSession) -> UserPublic:
    return UserPublic.model_validate(session.get_one(User, user.id))


@router.patch("")
def update_me(body: UserUpdate, user: LockedUser) -> UserPublic:
    user.sqlmodel_update(body.model_dump(by_alias=False, exclude_none=True))
    return UserPublic.model_validate(user)


@router.get("/consents")
def list_consents(user: CurrentUser, session: DatabaseSession) -> list[ConsentRecordPublic]:
    """List every decision about a consent, newest first."""
    records = consents.list_consent_records(session, user_id=user.id)
    return [ConsentRecordPublic.model_validate(record) for record in records]


@router.put("/health-consent")
def set_health_consent(
    body: ConsentUpdate, user: LockedUser, session: DatabaseSession, now: Now
) -> UserPublic:
    consents.change_health_consent(
        session, user=user, is_granted=body.is_granted, text_version=body.consent_version, now=now
    )
    return UserPublic.model_validate(user)


@router.post("/email/verify")
def verify_email(
    body: EmailVerificationRequest,
    user: LockedUser,
    session: DatabaseSession,
    context: Context,
    now: Now,
) -> UserPublic:
    if not service.verify_email(
        session, user=user, code=body.code, now=now, settings=context.settings
    ):
        session.commit()  # The attempt counts although the request fails.
        raise InvalidCodeError
    return UserPublic.model_validate(user)


@router.post("/email/resend", status_code=HTTPStatus.NO_CONTENT, dependencies=[MAIL_RATE_LIMIT])
def resend_verification_code(
    user: LockedUser, session: DatabaseSession, context: Context, now: Now
) -> None:
    service.send_verification_code(session, user=user, now=now, settings=context.settings)


@router.post("/email/correct", dependencies=[MAIL_RATE_LIMIT])
def correct_email(
    body: EmailCorrectionRequest,
    user: LockedUser,
    session: DatabaseSession,
    context: Context,
    now: Now,
) -> UserPublic:
    """Replace an address that is not yet verified, and mail a code to the new one."""
    service.correct_email(session, user=user, email=body.email, now=now, settings=context.settings)
    return UserPublic.model_validate(user)


@router.put("/push-token", status_code=HTTPStatus.NO_CONTENT)
def set_push_token(
    body: PushTokenUpdate, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    """Register this device for push messages until it signs out."""
    push.store_push_token(
        session, auth_session_id=user.auth_session_id, push_token=body.token, now=now
    )
