"""Short-lived bearer tokens, and the check that every authenticated request makes."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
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
    expiry_timestamp: int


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
    return jwt.encode(claims, _load_key(settings.secret_key), ALGORITHM)


def decode_access_token(access_token: str, *, now: datetime, settings: Settings) -> AccessClaims:
    """Return the claims of `access_token` if its signature is valid and it has not expired."""
    claims = _verify_signature(access_token, settings.secret_key)
    if claims.expiry_timestamp <= now.timestamp():
        raise UnauthorizedError("The access token has expired")
    return claims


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


# A phone sends the same token for 15 minutes. An invalid one raises, and so is never cached.
@lru_cache(maxsize=4096)
def _verify_signature(access_token: str, secret_key: SecretStr) -> AccessClaims:
    try:
        claims = jwt.decode(
            access_token,
            _load_key(secret_key),
            algorithms=[ALGORITHM],
            audience=AUDIENCE,
            # PyJWT would compare "exp" with the system clock instead of the injected one.
            options={"require": ["sub", "sid", "exp"], "verify_exp": False},
        )
    except jwt.InvalidTokenError:
        raise UnauthorizedError("The access token is invalid") from None
    return AccessClaims(claims["sub"], UUID(claims["sid"]), claims["exp"])


def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)
