"""Changes of the password and the e-mail address. The caller holds the lock on the user."""

from datetime import datetime

from sqlmodel import Session

from nahbei.accounts.codes import redeem_code, send_code
from nahbei.accounts.errors import EmailTakenError, WrongPasswordError
from nahbei.accounts.models import CodePurpose, User
from nahbei.accounts.service import lock_user_by_email, send_notice, store_email
from nahbei.accounts.sign_in import verify_password_attempt
from nahbei.core.adapters import AppContext
from nahbei.core.settings import Settings


def confirm_password(*, user: User, password: str, context: AppContext) -> None:
    """Raise unless `password` is that of `user`. It guards what a stolen sign-in must not do."""
    if not verify_password_attempt(
        password, user.password_hash, action="confirm_password", subject=user.id, context=context
    ):
        raise WrongPasswordError


def request_email_change(
    session: Session, *, user: User, email: str, now: datetime, settings: Settings
) -> None:
    """Mail a code to `email`. The current address stays in force until the code is entered."""
    if lock_user_by_email(session, email=email):
        raise EmailTakenError
    purpose = CodePurpose.EMAIL_CHANGE
    send_code(session, user=user, email=email, purpose=purpose, now=now, settings=settings)


def confirm_email_change(
    session: Session, *, user: User, email: str, code: str, now: datetime, settings: Settings
) -> bool:
    """Replace the address and tell the previous one, or return False if `code` is not valid."""
    purpose = CodePurpose.EMAIL_CHANGE
    if not redeem_code(
        session, user=user, email=email, purpose=purpose, code=code, now=now, settings=settings
    ):
        return False
    send_notice(session, user=user, template="accounts/email_changed", now=now)
    store_email(session, user=user, email=email)
    user.email_verified_at = now
    return True
