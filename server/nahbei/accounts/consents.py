from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, select

from nahbei.accounts.models import ConsentKind, ConsentRecord, User
from nahbei.profiles.changes import record_member_access_change


def list_consent_records(session: Session, *, user_id: UUID) -> Sequence[ConsentRecord]:
    statement = select(ConsentRecord).where(ConsentRecord.user_id == user_id)
    return session.exec(statement.order_by(col(ConsentRecord.id).desc())).all()


def record_consent(
    session: Session,
    *,
    user: User,
    kind: ConsentKind,
    is_granted: bool,
    text_version: str,
    now: datetime,
) -> None:
    session.add(
        ConsentRecord(
            user_id=user.id,
            kind=kind,
            is_granted=is_granted,
            text_version=text_version,
            recorded_at=now,
        )
    )


def change_health_consent(
    session: Session, *, user: User, is_granted: bool, text_version: str, now: datetime
) -> None:
    """Grant or withdraw the health consent. The caller holds the lock on `user`."""
    if is_granted == (user.health_consent_at is not None):
        return
    user.health_consent_at = now if is_granted else None
    record_consent(
        session,
        user=user,
        kind=ConsentKind.HEALTH,
        is_granted=is_granted,
        text_version=text_version,
        now=now,
    )
    record_member_access_change(session, user_id=user.id)
