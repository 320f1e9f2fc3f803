"""Creates rows for demo data, tests and benchmarks, without sending mail."""

from datetime import datetime
from uuid import uuid4

from sqlmodel import Session

from nahbei.accounts import service as accounts
from nahbei.accounts.auth_sessions import start_auth_session
from nahbei.accounts.models import User
from nahbei.accounts.schemas import Device, SignUpRequest, TokenPair
from nahbei.core.adapters import AppContext
from nahbei.core.schemas import Language
from nahbei.profiles import service as profiles
from nahbei.profiles.models import CareProfile, CircleMember, CircleRole, MemberStatus
from nahbei.profiles.schemas import ProfileCreate

PASSWORD = "nahbei-demo-2027"


def create_user(
    session: Session,
    context: AppContext,
    *,
    email: str | None = None,
    display_name: str = "Anna",
    language: Language = Language.GERMAN,
    has_health_consent: bool = True,
    is_email_verified: bool = True,
) -> User:
    """Create a user whose password is PASSWORD."""
    now = context.adapters.clock.get_now()
    request = SignUpRequest(
        email=email or f"user-{uuid4().hex[:12]}@example.org",
        password=PASSWORD,
        display_name=display_name,
        language=language,
        privacy_consent=True,
        health_consent=has_health_consent,
        consent_version="2027-01",
        installation_id=uuid4(),
        device_name="Phone",
    )
    user = accounts.create_user(session, request=request, now=now, settings=context.settings)
    user.email_verified_at = now if is_email_verified else None
    return user


def sign_in(session: Session, context: AppContext, *, user: User) -> TokenPair:
    device = Device(installation_id=uuid4(), device_name="Phone")
    now = context.adapters.clock.get_now()
    return start_auth_session(session, user=user, device=device, now=now, settings=context.settings)


def create_profile(
    session: Session, *, owner: User, now: datetime, **fields: object
) -> CareProfile:
    """Create a profile. `fields` are those of `ProfileCreate`."""
    request = ProfileCreate.model_validate(
        {"id": uuid4(), "display_name": "Oma", **fields}, extra="forbid"
    )
    return profiles.create_profile(session, owner=owner, request=request, now=now)


def add_member(
    session: Session, *, profile: CareProfile, user: User, role: CircleRole, now: datetime
) -> CircleMember:
    member = CircleMember(
        profile_id=profile.id,
        user_id=user.id,
        role=role,
        status=MemberStatus.ACTIVE,
        invited_at=now,
        joined_at=now,
    )
    session.add(member)
    session.flush()
    return member
