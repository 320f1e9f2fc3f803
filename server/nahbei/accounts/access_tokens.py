"""Short-lived bearer tokens, and the check that every authenticated request makes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

import jwt
from sqlalchemy import bindparam
from sqlmodel import Session, col, select

from nahbei.accounts.models import AuthSession, User
from nahbei.core.errors import UnauthorizedError
from nahbei.core.settings import Settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"
AUDIENCE = "nahbei-app"

# Built once, because it runs in every request.
_SELECT_SIGNED_IN_USER = (
    select(User.id, User.health_consent_at)
    .join(AuthSession)
    .where(col(AuthSession.id) == bindparam("auth_session_id"))
    .where(col(User.auth_uid) == bindparam("auth_uid"))
)


@dataclass(frozen=True)
class AccessClaims:
    auth_uid: str
    auth_session_id: UUID


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    auth_session_id: UUID
    has_health_consent: bool


def create_access_token(
    *, user: User, auth_session_id: UUID, now: datetime, settings: Settings
) -> str:
    claims = {
        "sub": user.auth_uid,
        "sid": str(auth_session_id),
        "aud": AUDIENCE,
        "exp": now + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_key(settings), ALGORITHM)


def decode_access_token(access_token: str, *, now: datetime, settings: Settings) -> AccessClaims:
    """Return the claims of `access_token` if its signature is valid and it has not expired."""
    try:
        claims = jwt.decode(
            access_token,
            _load_key(settings),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            # PyJWT would compare "exp" with the system clock instead of `now`.
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The access token is invalid") from None
    if claims["exp"] <= now.timestamp():
        raise UnauthorizedError("The access token has expired")
    return AccessClaims(claims["sub"], UUID(claims["sid"]))


def authenticate_access_token(
    session: Session, *, access_token: str, now: datetime, settings: Settings
) -> AuthenticatedUser:
    """Return the user of `access_token` if the token is valid and its sign-in is active."""
    claims = decode_access_token(access_token, now=now, settings=settings)
    parameters = {"auth_session_id": claims.auth_session_id, "auth_uid": claims.auth_uid}
    row = session.connection().execute(_SELECT_SIGNED_IN_USER, parameters).first()
    if row is None:
        raise UnauthorizedError("The sign-in has ended")
    user_id, health_consent_at = row
    return AuthenticatedUser(user_id, claims.auth_session_id, health_consent_at is not None)


def _load_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.secret_key.get_secret_value(), ALGORITHM)
