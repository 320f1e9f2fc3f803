from collections.abc import Sequence
from datetime import date, datetime

from sqlmodel import Session, func, select

from nahbei.accounts.models import User
from nahbei.core.clock import get_berlin_date
from nahbei.core.errors import ConflictError, InvalidInputError
from nahbei.profiles.access import ProfileAccess
from nahbei.profiles.care_levels import edit_care_level, get_care_level_histories
from nahbei.profiles.changes import lock_profile, publish_profile_change
from nahbei.profiles.errors import ProfileLimitReachedError
from nahbei.profiles.models import CareProfile, CircleMember, CircleRole, MemberStatus
from nahbei.profiles.schemas import ProfileCreate, ProfileDetails, ProfilePublic

MAX_PROFILES_PER_USER = 50
EARLIEST_DATE = date(1900, 1, 1)
CLEARABLE_FIELDS = {"relation", "postcode", "living_situation", "birth_date", "insurance_type"}


def create_profile(
    session: Session, *, owner: User, request: ProfileCreate, now: datetime
) -> CareProfile:
    """Create the profile, or update it if the request is a retry. The caller locks `owner`."""
    profile = session.get(CareProfile, request.id)
    if profile is None:
        profile = _insert_profile(session, owner=owner, request=request, now=now)
    elif profile.owner_id != owner.id or profile.deletion_requested_at:
        raise ConflictError(f"The profile id {request.id} is in use")
    update_profile(session, profile=profile, changes=request, today=get_berlin_date(now))
    return profile


def update_profile(
    session: Session, *, profile: CareProfile, changes: ProfileDetails, today: date
) -> None:
    lock_profile(session, profile_id=profile.id)
    values = changes.model_dump(
        by_alias=False, exclude_unset=True, exclude={"id", "care_level", "care_level_start_date"}
    )
    profile.sqlmodel_update(
        {
            name: value
            for name, value in values.items()
            if value is not None or name in CLEARABLE_FIELDS
        }
    )
    _validate_dates(profile.birth_date, changes.care_level_start_date, today=today)

    care_level = changes.care_level or profile.care_level
    if care_level != profile.care_level or changes.care_level_start_date is not None:
        edit_care_level(
            session,
            profile=profile,
            care_level=care_level,
            start_date=changes.care_level_start_date,
        )
    else:
        publish_profile_change(session, profile_id=profile.id)


def build_public_profiles(
    session: Session, accesses: Sequence[ProfileAccess]
) -> list[ProfilePublic]:
    profile_ids = [access.profile.id for access in accesses]
    histories = get_care_level_histories(session, profile_ids=profile_ids)
    return [
        ProfilePublic.model_validate(
            {
                **access.profile.model_dump(),
                "care_level_history": histories[access.profile.id],
                "role": access.role,
                "owner_has_health_consent": access.owner_has_health_consent,
            }
        )
        for access in accesses
    ]


def _insert_profile(
    session: Session, *, owner: User, request: ProfileCreate, now: datetime
) -> CareProfile:
    profile_count = session.exec(select(func.count()).where(CareProfile.owner_id == owner.id)).one()
    if profile_count >= MAX_PROFILES_PER_USER:
        raise ProfileLimitReachedError(MAX_PROFILES_PER_USER)
    profile = CareProfile(
        id=request.id, owner_id=owner.id, display_name=request.display_name, created_at=now
    )
    session.add(profile)
    session.flush()
    session.add(
        CircleMember(
            profile_id=profile.id,
            user_id=owner.id,
            role=CircleRole.OWNER,
            status=MemberStatus.ACTIVE,
            invited_at=now,
            joined_at=now,
        )
    )
    return profile


def _validate_dates(birth_date: date | None, start_date: date | None, *, today: date) -> None:
    fields = {}
    for name, value in {"birthDate": birth_date, "careLevelStartDate": start_date}.items():
        if value is not None and value > today:
            fields[name] = "date_in_future"
        elif value is not None and value < EARLIEST_DATE:
            fields[name] = "date_too_early"
    if not fields and birth_date and start_date and start_date < birth_date:
        fields["careLevelStartDate"] = "date_before_birth"
    if fields:
        raise InvalidInputError(fields)
