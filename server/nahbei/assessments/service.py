from datetime import datetime
from uuid import UUID

from sqlmodel import Session, col, func, select

from nahbei.applications.models import CareApplication
from nahbei.assessments.instrument import get_instrument
from nahbei.assessments.models import Assessment, AssessmentSource
from nahbei.assessments.schemas import (
    EstimateContent,
    EstimatePublic,
    ProfileAssessments,
    ReportContent,
    ReportPublic,
)
from nahbei.assessments.validation import validate_answers, validate_estimate
from nahbei.core.errors import ConflictError, NotFoundError
from nahbei.profiles.changes import lock_profile

MAX_ESTIMATE_COUNT = 50


class AssessmentLimitReachedError(ConflictError):
    code = "assessment_limit_reached"

    def __init__(self) -> None:
        super().__init__(f"A profile holds at most {MAX_ESTIMATE_COUNT} estimates")


def build_public_estimate(row: Assessment) -> EstimatePublic:
    return EstimatePublic.model_validate({**row.content, "id": row.id, "createdAt": row.created_at})


def build_public_report(row: Assessment) -> ReportPublic:
    return ReportPublic.model_validate({**row.content, "applicationId": row.application_id})


def list_assessments(session: Session, *, profile_id: UUID) -> ProfileAssessments:
    rows = session.exec(
        select(Assessment)
        .where(Assessment.profile_id == profile_id)
        .order_by(col(Assessment.created_at).desc())
    ).all()
    return ProfileAssessments(
        estimates=[
            build_public_estimate(row) for row in rows if row.source == AssessmentSource.SELF
        ],
        reports=[build_public_report(row) for row in rows if row.source != AssessmentSource.SELF],
    )


def get_estimate(session: Session, *, profile_id: UUID, estimate_id: UUID) -> Assessment:
    row = session.get(Assessment, estimate_id)
    if row is None or row.profile_id != profile_id or row.source != AssessmentSource.SELF:
        raise NotFoundError("estimate", estimate_id)
    return row


def save_estimate(
    session: Session,
    *,
    profile_id: UUID,
    estimate_id: UUID,
    content: EstimateContent,
    now: datetime,
) -> Assessment:
    """Create or replace the estimate `estimate_id`. A replaced one keeps its date."""
    validate_estimate(get_instrument(session), content)
    lock_profile(session, profile_id=profile_id)
    if session.get(Assessment, estimate_id) is not None:
        row = get_estimate(session, profile_id=profile_id, estimate_id=estimate_id)
        row.content = content.model_dump()
        return row

    estimate_count = session.exec(
        select(func.count()).where(
            Assessment.profile_id == profile_id, Assessment.source == AssessmentSource.SELF
        )
    ).one()
    if estimate_count >= MAX_ESTIMATE_COUNT:
        raise AssessmentLimitReachedError
    row = Assessment(
        id=estimate_id,
        profile_id=profile_id,
        source=AssessmentSource.SELF,
        content=content.model_dump(),
        created_at=now,
    )
    session.add(row)
    return row


def save_report(
    session: Session,
    *,
    profile_id: UUID,
    application_id: UUID,
    content: ReportContent,
    now: datetime,
) -> Assessment:
    """Create or replace the assessor's report on the application `application_id`."""
    validate_answers(get_instrument(session), content.answers)
    lock_profile(session, profile_id=profile_id)
    application = session.get(CareApplication, application_id)
    if application is None or application.profile_id != profile_id:
        raise NotFoundError("application", application_id)

    statement = select(Assessment).where(Assessment.application_id == application_id)
    row = session.exec(statement).first() or Assessment(
        profile_id=profile_id,
        source=AssessmentSource.ASSESSOR,
        application_id=application_id,
        content={},
        created_at=now,
    )
    row.content = content.model_dump()
    session.add(row)
    return row
