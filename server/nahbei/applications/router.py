"""Every route returns the whole timeline, since one date can move any deadline."""

from uuid import UUID

from fastapi import APIRouter

from nahbei.applications import advice_visits, service
from nahbei.applications.schemas import AdviceVisitChanges, CareApplicationChanges, CareTimeline
from nahbei.core.dependencies import DatabaseSession, Now, Today
from nahbei.core.routing import TransactionRoute
from nahbei.profiles.dependencies import MemberAccess, OwnerAccess

router = APIRouter(
    prefix="/profiles/{profile_id}", tags=["applications"], route_class=TransactionRoute
)


@router.get("/care-timeline")
def get_care_timeline(access: MemberAccess, session: DatabaseSession, today: Today) -> CareTimeline:
    return service.build_timeline(session, access=access, today=today)


@router.patch("/care-applications/{application_id}")
def save_care_application(
    application_id: UUID,
    body: CareApplicationChanges,
    access: OwnerAccess,
    session: DatabaseSession,
    now: Now,
    today: Today,
) -> CareTimeline:
    """Create or change an application. The app creates the id, so a retry creates only one."""
    service.save_application(
        session, profile=access.profile, application_id=application_id, changes=body, now=now
    )
    return service.build_timeline(session, access=access, today=today)


@router.delete("/care-applications/{application_id}")
def delete_care_application(
    application_id: UUID, access: OwnerAccess, session: DatabaseSession, today: Today
) -> CareTimeline:
    service.delete_application(session, profile=access.profile, application_id=application_id)
    return service.build_timeline(session, access=access, today=today)


@router.put("/advice-visit")
def save_advice_visit(
    body: AdviceVisitChanges, access: OwnerAccess, session: DatabaseSession, today: Today
) -> CareTimeline:
    advice_visits.save_advice_visit(session, profile=access.profile, changes=body, today=today)
    return service.build_timeline(session, access=access, today=today)
