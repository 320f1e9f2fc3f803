"""The eight-digit codes that prove access to a mailbox."""

import hmac
import secrets
from datetime import datetime, timedelta

from sqlmodel import Session, col, delete

from nahbei.accounts.models import CodePurpose, OneTimeCode, User
from nahbei.core.adapters import AppContext
from nahbei.core.mail import enqueue_mail
from nahbei.core.settings import Settings

CODE_LENGTH = 8
MAX_ATTEMPT_COUNT = 5
CODE_LIFETIMES = {
    CodePurpose.EMAIL_VERIFICATION: timedelta(hours=24),
    CodePurpose.EMAIL_CHANGE: timedelta(minutes=15),
    CodePurpose.PASSWORD_RESET: timedelta(minutes=15),
}


def send_code(
    session: Session,
    *,
    user: User,
    purpose: CodePurpose,
    now: datetime,
    settings: Settings,
    email: str | None = None,
) -> None:
    """Mail a new code to `email`, by default the address of `user`, whom the caller has locked.

    It replaces the previous code for `purpose`.
    """
    email = email or user.email
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}d}"
    session.merge(
        OneTimeCode(
            user_id=user.id,
            purpose=purpose,
            code_hash=_hash_code(code, email=email, settings=settings),
            attempt_count=0,
            expires_at=now + CODE_LIFETIMES[purpose],
        )
    )
    # The address may be a stranger's, so the mail holds nothing that the user entered.
    enqueue_mail(
        session,
        to=email,
        template=f"accounts/{purpose}",
        language=user.language,
        values={"code": code},
        now=now,
    )


def redeem_code(
    session: Session,
    *,
    user: User,
    purpose: CodePurpose,
    code: str,
    now: datetime,
    settings: Settings,
    email: str | None = None,
) -> bool:
    """Use up `code` and return True, or count a failed attempt, which the caller must commit."""
    stored_code = session.get(OneTimeCode, (user.id, purpose), with_for_update=True)
    if stored_code is None:
        return False
    if stored_code.expires_at <= now or stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    code_hash = _hash_code(code, email=email or user.email, settings=settings)
    if not hmac.compare_digest(stored_code.code_hash, code_hash):
        stored_code.attempt_count += 1
        return False
    session.delete(stored_code)
    return True


def delete_expired_codes(session: Session, context: AppContext) -> None:
    now = context.adapters.clock.get_now()
    session.exec(delete(OneTimeCode).where(col(OneTimeCode.expires_at) <= now))


def _hash_code(code: str, *, email: str, settings: Settings) -> str:
    # The key stops a search through all codes in a database dump. The address makes a code
    # invalid for any other address.
    key = settings.secret_key.get_secret_value().encode()
    return hmac.new(key, f"{email}:{code}".encode(), "sha256").hexdigest()
