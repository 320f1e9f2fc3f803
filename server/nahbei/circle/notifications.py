"""Mail and push messages about a circle. None of them names the person in care."""

from datetime import datetime

from sqlmodel import Session

from nahbei.accounts.models import User
from nahbei.accounts.push import enqueue_push
from nahbei.accounts.service import send_notice
from nahbei.circle.invite_schemas import InviteLink
from nahbei.core.formatting import format_date
from nahbei.core.mail import enqueue_mail
from nahbei.core.schemas import LocalizedText
from nahbei.profiles.models import CircleRole

JOIN_TITLE = LocalizedText(de="Neu im Pflegekreis", en="New in the care circle")
JOIN_BODY = LocalizedText(
    de="Jemand hat Ihre Einladung angenommen. In Nahbei sehen Sie, wer es ist.",
    en="Someone has accepted your invite. Open Nahbei to see who it is.",
)


def enqueue_invite_mail(
    session: Session, *, to: str, inviter: User, link: InviteLink, now: datetime
) -> None:
    values = {
        "inviter_name": inviter.display_name,
        "link": link,
        "expires_on": format_date(link.expires_at),
    }
    enqueue_mail(
        session, to=to, template="circle/invite", language=inviter.language, values=values, now=now
    )


def notify_owner_of_join(
    session: Session, *, owner: User, member: User, role: CircleRole, now: datetime
) -> None:
    enqueue_push(session, user_id=owner.id, title=JOIN_TITLE, body=JOIN_BODY, now=now)
    send_notice(
        session,
        user=owner,
        template="circle/member_joined",
        now=now,
        member_name=member.display_name,
        is_editor=role == CircleRole.EDITOR,
    )
