from datetime import timedelta

from sqlmodel import Session, col, select, update

from dev.demo.family import DemoFamily
from dev.demo.providers import get_demo_provider
from nahbei.accounts.models import AuthSession, ConsentRecord
from nahbei.privacy.history import record_access_event
from nahbei.privacy.models import AccessKind
from nahbei.profiles.models import CircleMember, CircleRole

ACCOUNT_AGE = timedelta(days=60)


def create_demo_data(session: Session, family: DemoFamily) -> None:
    """Add an access history, and give Anna an older consent and a second device."""
    create_history(session, family)
    signed_up_at = family.now - ACCOUNT_AGE
    family.anna.health_consent_at = signed_up_at
    is_annas = col(ConsentRecord.user_id) == family.anna.id
    session.exec(update(ConsentRecord).where(is_annas).values(recorded_at=signed_up_at))
    session.add(
        AuthSession(
            user_id=family.anna.id,
            device_name="iPad",
            created_at=signed_up_at,
            refreshed_at=family.now - timedelta(days=4),
        )
    )


def create_history(session: Session, family: DemoFamily) -> None:
    profile_id = family.profile.id
    members = select(CircleMember).where(CircleMember.role != CircleRole.OWNER)
    for member in session.exec(members.order_by(col(CircleMember.joined_at))).all():
        if member.joined_at is not None:
            record_access_event(
                session,
                profile_id=profile_id,
                kind=AccessKind.MEMBER_JOINED,
                member_id=member.user_id,
                role=member.role,
                now=member.joined_at,
            )
    provider_id = get_demo_provider(session, "Tagespflege am Auwald").id
    maria_id, jonas_id = family.maria.id, family.jonas.id
    for days_ago, member_id in [
        (3, jonas_id),
        (3, None),
        (3, maria_id),
        (1, maria_id),
        (1, jonas_id),
    ]:
        record_access_event(
            session,
            profile_id=profile_id,
            kind=AccessKind.PROFILE_OPENED if member_id else AccessKind.BOOKING_OPENED,
            member_id=member_id,
            provider_id=None if member_id else provider_id,
            now=family.now - timedelta(days=days_ago),
        )
