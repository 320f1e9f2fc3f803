from collections.abc import Callable
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlmodel import Session

from nahbei.accounts.access_tokens import AuthenticatedUser, authenticate_access_token
from nahbei.accounts.errors import HealthConsentRequiredError
from nahbei.accounts.models import User
from nahbei.accounts.service import lock_user
from nahbei.core.dependencies import DatabaseSession, read_context

BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]


def get_current_user(
    credentials: BearerCredentials, session: DatabaseSession, connection: HTTPConnection
) -> AuthenticatedUser:
    context = read_context(connection)
    return authenticate_access_token(
        session,
        access_token=credentials.credentials,
        now=context.adapters.clock.get_now(),
        settings=context.settings,
    )


async def get_authenticator(
    credentials: BearerCredentials, connection: HTTPConnection
) -> Callable[[Session], AuthenticatedUser]:
    return lambda session: get_current_user(credentials, session, connection)


CurrentUser = Annotated[AuthenticatedUser, Depends(get_current_user)]
# Calling this in a busy handler saves the thread switch of `CurrentUser`. FastAPI validates the
# input before the handler runs, so a route with a body must use `CurrentUser`.
Authenticator = Annotated[Callable[[Session], AuthenticatedUser], Depends(get_authenticator)]


def lock_current_user(user: CurrentUser, session: DatabaseSession) -> User:
    return lock_user(session, user_id=user.id)


LockedUser = Annotated[User, Depends(lock_current_user)]


def require_health_consent(user: AuthenticatedUser) -> None:
    """Refuse the request unless `user` has given the health consent."""
    if not user.has_health_consent:
        raise HealthConsentRequiredError
