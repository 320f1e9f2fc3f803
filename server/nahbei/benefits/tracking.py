from collections.abc import Sequence
from uuid import UUID

from sqlmodel import Session, select

from nahbei.benefits.models import Benefit
from nahbei.benefits.profile_models import BenefitTracking
from nahbei.benefits.schemas import BenefitTrackingValue
from nahbei.core.errors import NotFoundError
from nahbei.profiles.changes import lock_profile, publish_profile_change


def list_trackings(session: Session, *, profile_id: UUID) -> Sequence[BenefitTracking]:
    statement = select(BenefitTracking).where(BenefitTracking.profile_id == profile_id)
    return session.exec(statement).all()


def save_tracking(
    session: Session, *, profile_id: UUID, benefit_code: str, value: BenefitTrackingValue
) -> BenefitTracking:
    if session.exec(select(Benefit.id).where(Benefit.code == benefit_code)).first() is None:
        raise NotFoundError("benefit", benefit_code)
    lock_profile(session, profile_id=profile_id)
    tracking = BenefitTracking(
        profile_id=profile_id, benefit_code=benefit_code, **value.model_dump(by_alias=False)
    )
    publish_profile_change(session, profile_id=profile_id)
    return session.merge(tracking)
