from datetime import timedelta

from sqlmodel import Session

from dev.demo.family import DemoFamily
from nahbei.accounts.models import AuthSession
from nahbei.privacy.history import record_access_event
from nahbei.privacy.models import AccessKind
from nahbei.profiles.models import CircleRole


def create_demo_data(session: Session, family: DemoFamily) -> None:
    """Add a week of access history, and a second device for Anna."""
    profile_id = family.profile.id
    events = [
        (9 * 24, AccessKind.MEMBER_JOINED, family.jonas, CircleRole.EDITOR),
        (8 * 24 + 3, AccessKind.MEMBER_JOINED, family.maria, CircleRole.VIEWER),
        (6 * 24 - 2, AccessKind.PROFILE_OPENED, family.maria, None),
        (3 * 24 - 9, AccessKind.PROFILE_OPENED, family.jonas, None),
        (2 * 24 + 1, AccessKind.PROFILE_OPENED, family.maria, None),
        (24 - 8, AccessKind.PROFILE_OPENED, family.jonas, None),
    ]
    for hours_ago, kind, member, role in events:
        occurred_at = family.now - timedelta(hours=hours_ago, minutes=7 * hours_ago % 50)
        record_access_event(
            session,
            profile_id=profile_id,
            kind=kind,
            member_id=member.id,
            role=role,
            now=occurred_at,
        )
    used_at = family.now - timedelta(days=12)
    session.add(
        AuthSession(
            user_id=family.anna.id, device_name="iPad", created_at=used_at, refreshed_at=used_at
        )
    )
