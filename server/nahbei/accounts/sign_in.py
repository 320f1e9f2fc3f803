"""The password check at sign-in, with its rate limit."""

from sqlmodel import Session

from nahbei.accounts.auth_sessions import is_known_installation
from nahbei.accounts.errors import InvalidCredentialsError
from nahbei.accounts.models import User
from nahbei.accounts.passwords import verify_password
from nahbei.accounts.schemas import SignInRequest
from nahbei.accounts.service import lock_user_by_email
from nahbei.core.adapters import AppContext

FAILED_SIGN_IN_LIMIT = "10 per 15 minutes"


def authenticate_password(session: Session, *, request: SignInRequest, context: AppContext) -> User:
    """Return the locked user whose address and password `request` holds."""
    user = lock_user_by_email(session, email=request.email)
    is_known = user is not None and is_known_installation(
        session, user_id=user.id, installation_id=request.installation_id
    )
    # A known phone has its own counter, so that a stranger's guesses cannot lock its user out.
    subject = (request.email, request.installation_id) if is_known else request.email
    password_hash = user.password_hash if user else None
    is_match = verify_password_attempt(
        request.password, password_hash, action="sign_in", subject=subject, context=context
    )
    if user is None or not is_match:
        raise InvalidCredentialsError
    return user


def verify_password_attempt(
    password: str, password_hash: str | None, *, action: str, subject: object, context: AppContext
) -> bool:
    """Return whether `password` matches. Failures count against the rate limit of `subject`."""
    rate_limiter = context.adapters.rate_limiter
    rate_limiter.enforce(FAILED_SIGN_IN_LIMIT, action=action, subject=subject)
    is_match = verify_password(password, password_hash, settings=context.settings)
    if is_match:
        rate_limiter.reset(FAILED_SIGN_IN_LIMIT, action=action, subject=subject)
    return is_match
