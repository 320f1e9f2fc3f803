"""Sign-up, e-mail verification and password reset."""

from datetime import datetime
from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import Session, col, select

from nahbei.accounts.auth_sessions import end_all_auth_sessions, is_known_installation
from nahbei.accounts.codes import redeem_code, send_code
from nahbei.accounts.consents import record_consent
from nahbei.accounts.errors import EmailAlreadyVerifiedError, EmailTakenError
from nahbei.accounts.models import CodePurpose, ConsentKind, User
from nahbei.accounts.passwords import hash_password
from nahbei.accounts.schemas import PasswordResetConfirmation, PasswordResetRequest, SignUpRequest
from nahbei.core.mail import enqueue_mail
from nahbei.core.settings import Settings


def lock_user(session: Session, *, user_id: UUID) -> User:
    """Load the user and lock the row. The lock order is user, profile, booking."""
    return session.get_one(User, user_id, with_for_update=True, populate_existing=True)


def lock_user_by_email(session: Session, *, email: str) -> User | None:
    """Load and lock the user with the address `email`, unless their deletion is pending."""
    return session.exec(
        select(User)
        .where(User.email == email, col(User.deletion_requested_at).is_(None))
        .with_for_update()
    ).first()


def create_user(
    session: Session, *, request: SignUpRequest, now: datetime, settings: Settings
) -> User:
    user = User(
        email=request.email,
        password_hash=hash_password(request.password, settings=settings),
        display_name=request.display_name,
        language=request.language,
        health_consent_at=now if request.health_consent else None,
        created_at=now,
    )
    store_email(session, user=user, email=request.email)
    decisions = {
        ConsentKind.PRIVACY: request.privacy_consent,
        ConsentKind.HEALTH: request.health_consent,
    }
    for kind, is_granted in decisions.items():
        record_consent(
            session,
            user=user,
            kind=kind,
            is_granted=is_granted,
            text_version=request.consent_version,
            now=now,
        )
    return user


def store_email(session: Session, *, user: User, email: str) -> None:
    """Write `user` with the address `email`, which an account that awaits its purge gives up."""
    deleted_user = session.exec(
        select(User).where(User.email == email, col(User.deletion_requested_at).is_not(None))
    ).first()
    if deleted_user is not None:
        deleted_user.email = f"{deleted_user.id.hex}@deleted.invalid"
        session.flush()
    user.email = email
    session.add(user)
    # Only the unique index is safe against parallel requests.
    try:
        session.flush()
    except IntegrityError:
        raise EmailTakenError from None


def send_verification_code(
    session: Session, *, user: User, now: datetime, settings: Settings
) -> None:
    if user.email_verified_at is not None:
        raise EmailAlreadyVerifiedError
    send_code(
        session, user=user, purpose=CodePurpose.EMAIL_VERIFICATION, now=now, settings=settings
    )


def verify_email(
    session: Session, *, user: User, code: str, now: datetime, settings: Settings
) -> bool:
    """Return whether the address of `user` is verified, after trying `code` if it is not yet."""
    purpose = CodePurpose.EMAIL_VERIFICATION
    if user.email_verified_at is None and redeem_code(
        session, user=user, purpose=purpose, code=code, now=now, settings=settings
    ):
        user.email_verified_at = now
    return user.email_verified_at is not None


def correct_email(
    session: Session, *, user: User, email: str, now: datetime, settings: Settings
) -> None:
    """Replace an address that is not yet verified, and mail a code to the new one."""
    if user.email_verified_at is not None:
        raise EmailAlreadyVerifiedError
    store_email(session, user=user, email=email)
    send_verification_code(session, user=user, now=now, settings=settings)


def request_password_reset(
    session: Session, *, request: PasswordResetRequest, now: datetime, settings: Settings
) -> None:
    """Mail a reset code if a reset is allowed. The caller learns nothing either way."""
    user = _lock_resettable_user(session, request.email, request.installation_id)
    if user is not None:
        send_code(
            session, user=user, purpose=CodePurpose.PASSWORD_RESET, now=now, settings=settings
        )


def reset_password(
    session: Session, *, request: PasswordResetConfirmation, now: datetime, settings: Settings
) -> User | None:
    """Set the new password and end all sign-ins, or return None if the code is not valid."""
    user = _lock_resettable_user(session, request.email, request.installation_id)
    purpose = CodePurpose.PASSWORD_RESET
    if user is None or not redeem_code(
        session, user=user, purpose=purpose, code=request.code, now=now, settings=settings
    ):
        return None
    user.password_hash = hash_password(request.password, settings=settings)
    # The code has just shown that the user reads this mailbox.
    user.email_verified_at = user.email_verified_at or now
    end_all_auth_sessions(session, user_id=user.id, now=now)
    send_notice(session, user=user, template="accounts/password_changed", now=now)
    return user


def send_notice(
    session: Session, *, user: User, template: str, now: datetime, **values: object
) -> None:
    """Mail `template` to `user`, unless the address is unverified and may be a stranger's."""
    if user.email_verified_at is not None:
        enqueue_mail(
            session,
            to=user.email,
            template=template,
            language=user.language,
            values=values,
            now=now,
        )


def _lock_resettable_user(session: Session, email: str, installation_id: UUID) -> User | None:
    user = lock_user_by_email(session, email=email)
    if user is None or user.email_verified_at is not None:
        return user
    # An unverified address may be mistyped, and its real holder must not get the account.
    is_known = is_known_installation(session, user_id=user.id, installation_id=installation_id)
    return user if is_known else None
