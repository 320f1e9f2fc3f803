"""Push notifications, sent through the job table. Their text holds no name or health detail."""

from datetime import datetime
from uuid import UUID

from sqlmodel import Session

from nahbei.accounts.models import AuthSession, User
from nahbei.core.adapters import AppContext
from nahbei.core.jobs import MESSAGE_RETRY_PERIOD, JobHandler, JobPayload, enqueue_job
from nahbei.core.schemas import LocalizedText

SEND_PUSH_JOB = "send_push"
REGISTER_PUSH_TOKEN_JOB = "register_push_token"
UNREGISTER_PUSH_TOKEN_JOB = "unregister_push_token"


def enqueue_push(
    session: Session, *, user_id: UUID, title: LocalizedText, body: LocalizedText, now: datetime
) -> None:
    """Notify `user_id` in their language, unless they have switched push messages off."""
    payload = {"user_id": str(user_id), "title": title.model_dump(), "body": body.model_dump()}
    _enqueue_push_job(session, kind=SEND_PUSH_JOB, payload=payload, now=now)


def store_push_token(
    session: Session, *, auth_session_id: UUID, push_token: str, now: datetime
) -> None:
    """Register `push_token` for as long as the sign-in `auth_session_id` lasts."""
    auth_session = session.get_one(AuthSession, auth_session_id)
    if auth_session.push_token == push_token:
        return
    if auth_session.push_token is not None:
        enqueue_push_unregistration(session, push_token=auth_session.push_token, now=now)
    auth_session.push_token = push_token
    payload = {"auth_session_id": str(auth_session_id)}
    _enqueue_push_job(session, kind=REGISTER_PUSH_TOKEN_JOB, payload=payload, now=now)


def enqueue_push_unregistration(session: Session, *, push_token: str, now: datetime) -> None:
    _enqueue_push_job(
        session, kind=UNREGISTER_PUSH_TOKEN_JOB, payload={"token": push_token}, now=now
    )


def send_push(session: Session, context: AppContext, payload: JobPayload) -> None:
    user = session.get(User, UUID(payload["user_id"]))
    if context.adapters.push_sender and user and user.push_enabled:
        title, body = payload["title"][user.language], payload["body"][user.language]
        context.adapters.push_sender.send(user.id, title, body)


def register_push_token(session: Session, context: AppContext, payload: JobPayload) -> None:
    auth_session = session.get(AuthSession, UUID(payload["auth_session_id"]))
    if context.adapters.push_sender and auth_session and auth_session.push_token:
        context.adapters.push_sender.register(auth_session.user_id, auth_session.push_token)


def unregister_push_token(session: Session, context: AppContext, payload: JobPayload) -> None:
    if context.adapters.push_sender:
        context.adapters.push_sender.unregister(payload["token"])


def _enqueue_push_job(session: Session, *, kind: str, payload: JobPayload, now: datetime) -> None:
    enqueue_job(session, kind=kind, payload=payload, now=now, retry_period=MESSAGE_RETRY_PERIOD)


PUSH_JOB_HANDLERS: dict[str, JobHandler] = {
    SEND_PUSH_JOB: send_push,
    REGISTER_PUSH_TOKEN_JOB: register_push_token,
    UNREGISTER_PUSH_TOKEN_JOB: unregister_push_token,
}
