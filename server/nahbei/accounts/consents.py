from datetime import datetime

from sqlmodel import Session

from nahbei.accounts.models import ConsentKind, ConsentRecord, User
from nahbei.profiles.changes import record_member_access_change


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
