"""Sign-ins on devices, and their rotating refresh tokens."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlmodel import Session, col, delete, select

from nahbei.accounts.access_tokens import AuthenticatedUser, create_access_token
from nahbei.accounts.models import AuthSession, KnownInstallation, RefreshToken, User
from nahbei.accounts.push import enqueue_push_unregistration
from nahbei.accounts.schemas import Device, DevicePublic, TokenPair
from nahbei.core.adapters import AppContext
from nahbei.core.errors import NotFoundError
from nahbei.core.events import publish_event
from nahbei.core.settings import Settings
from nahbei.core.tokens import generate_token, hash_token

IDLE_TIMEOUT = timedelta(days=60)
DEVICE_TOPIC = "device"


def start_auth_session(
    session: Session, *, user: User, device: Device, now: datetime, settings: Settings
) -> TokenPair:
    """Sign `user` in on `device`. The caller holds the lock on `user`."""
    auth_session = AuthSession(
        user_id=user.id, device_name=device.device_name, created_at=now, refreshed_at=now
    )
    session.add(auth_session)
    installation_hash = hash_token(str(device.installation_id))
    session.merge(KnownInstallation(user_id=user.id, installation_hash=installation_hash))
    session.flush()
    return _issue_tokens(session, user=user, auth_session=auth_session, now=now, settings=settings)


def is_known_installation(session: Session, *, user_id: UUID, installation_id: UUID) -> bool:
    return session.get(KnownInstallation, (user_id, hash_token(str(installation_id)))) is not None


def rotate_refresh_token(
    session: Session, *, refresh_token: str, now: datetime, settings: Settings
) -> TokenPair | None:
    """Exchange `refresh_token` for new tokens, or return None if it is not valid.

    A token stays valid until one of its successors is used, so that a lost response signs nobody
    out. A later use means that it was copied, and ends the sign-in.
    """
    token = session.get(RefreshToken, hash_token(refresh_token))
    if token is None:
        return None
    auth_session = session.get(AuthSession, token.auth_session_id, with_for_update=True)
    if auth_session is None:
        return None
    is_current = auth_session.last_used_token_hash in (token.token_hash, token.predecessor_hash)
    if not is_current or auth_session.refreshed_at + IDLE_TIMEOUT <= now:
        end_auth_session(session, auth_session_id=auth_session.id, now=now)
        return None
    auth_session.last_used_token_hash = token.token_hash
    auth_session.refreshed_at = now
    user = session.get_one(User, auth_session.user_id)
    return _issue_tokens(session, user=user, auth_session=auth_session, now=now, settings=settings)


def list_devices(session: Session, *, user: AuthenticatedUser) -> list[DevicePublic]:
    is_current = col(AuthSession.id) == user.auth_session_id
    auth_sessions = session.exec(
        select(AuthSession)
        .where(AuthSession.user_id == user.id)
        .order_by(is_current.desc(), col(AuthSession.refreshed_at).desc())
    )
    return [
        DevicePublic(
            id=auth_session.id,
            device_name=auth_session.device_name,
            is_current=auth_session.id == user.auth_session_id,
            signed_in_at=auth_session.created_at,
            last_used_at=auth_session.refreshed_at,
        )
        for auth_session in auth_sessions
    ]


def end_auth_session(session: Session, *, auth_session_id: UUID, now: datetime) -> None:
    _delete_auth_sessions(session, col(AuthSession.id) == auth_session_id, now=now)


def end_own_auth_session(
    session: Session, *, user_id: UUID, auth_session_id: UUID, now: datetime
) -> None:
    auth_session = session.get(AuthSession, auth_session_id)
    if auth_session is None or auth_session.user_id != user_id:
        raise NotFoundError("device", auth_session_id)
    _revoke_auth_sessions(session, user_id, col(AuthSession.id) == auth_session_id, now=now)


def end_other_auth_sessions(session: Session, *, user: AuthenticatedUser, now: datetime) -> None:
    _revoke_auth_sessions(session, user.id, col(AuthSession.id) != user.auth_session_id, now=now)


def end_all_auth_sessions(session: Session, *, user_id: UUID, now: datetime) -> None:
    _revoke_auth_sessions(session, user_id, true(), now=now)


def delete_expired_auth_sessions(session: Session, context: AppContext) -> None:
    now = context.adapters.clock.get_now()
    cutoff = now - IDLE_TIMEOUT
    _delete_auth_sessions(session, col(AuthSession.refreshed_at) <= cutoff, now=now)
    session.exec(delete(RefreshToken).where(col(RefreshToken.created_at) <= cutoff))


def _revoke_auth_sessions(
    session: Session, user_id: UUID, condition: ColumnElement[bool], *, now: datetime
) -> None:
    _delete_auth_sessions(session, (col(AuthSession.user_id) == user_id) & condition, now=now)
    # The event makes each WebSocket check its sign-in, so an open app is signed out at once.
    publish_event(session, user_ids=[user_id], topic=DEVICE_TOPIC, resource_id=user_id)


def _delete_auth_sessions(
    session: Session, condition: ColumnElement[bool], *, now: datetime
) -> None:
    for push_token in session.exec(select(AuthSession.push_token).where(condition)).all():
        if push_token is not None:
            enqueue_push_unregistration(session, push_token=push_token, now=now)
    session.exec(delete(AuthSession).where(condition))


def _issue_tokens(
    session: Session, *, user: User, auth_session: AuthSession, now: datetime, settings: Settings
) -> TokenPair:
    refresh_token = generate_token()
    session.add(
        RefreshToken(
            token_hash=hash_token(refresh_token),
            auth_session_id=auth_session.id,
            predecessor_hash=auth_session.last_used_token_hash,
            created_at=now,
        )
    )
    access_token = create_access_token(
        user=user, auth_session_id=auth_session.id, now=now, settings=settings
    )
    return TokenPair(access_token=access_token, refresh_token=refresh_token)
