from datetime import timedelta

from sqlmodel import Session

from dev.demo.family import DemoFamily
from nahbei.circle.invites import send_invite
from nahbei.circle.members import find_member
from nahbei.profiles.models import CircleRole


def create_demo_data(session: Session, family: DemoFamily) -> None:
    """Date the members, and invite Anna's aunt. Her mail arrives in the dev mailbox."""
    for user, day_count in ((family.anna, 57), (family.jonas, 54), (family.maria, 31)):
        if member := find_member(session, profile_id=family.profile.id, user_id=user.id):
            member.invited_at = member.joined_at = family.now - timedelta(days=day_count)
    send_invite(
        session,
        profile=family.profile,
        email="helga@example.org",
        role=CircleRole.VIEWER,
        now=family.now - timedelta(days=3),
        settings=family.context.settings,
    )
