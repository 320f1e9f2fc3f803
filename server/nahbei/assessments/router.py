from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from nahbei.assessments import service
from nahbei.assessments.instrument import get_instrument
from nahbei.assessments.instrument_schemas import AssessmentInstrument
from nahbei.assessments.preparation_sheet import render_preparation_sheet
from nahbei.assessments.schemas import (
    EstimateContent,
    EstimatePublic,
    ProfileAssessments,
    ReportContent,
    ReportPublic,
)
from nahbei.core.dependencies import DatabaseSession, Now, Today
from nahbei.core.routing import TransactionRoute
from nahbei.letters.details import get_remembered_values
from nahbei.pdf.response import PDF_RESPONSES, PdfResponse
from nahbei.profiles.dependencies import ConsentedProfile, OwnedProfile

router = APIRouter(tags=["assessments"], route_class=TransactionRoute)

ESTIMATE_PATH = "/profiles/{profile_id}/estimates/{estimate_id}"


@router.get("/assessment-instrument")
def get_assessment_instrument(session: DatabaseSession) -> AssessmentInstrument:
    """Return the criteria and all rule sets. The phone caches them and does the scoring."""
    return get_instrument(session)


@router.get("/profiles/{profile_id}/assessments")
def list_assessments(profile: ConsentedProfile, session: DatabaseSession) -> ProfileAssessments:
    return service.list_assessments(session, profile_id=profile.id)


@router.put(ESTIMATE_PATH)
def save_estimate(
    estimate_id: UUID,
    body: EstimateContent,
    profile: ConsentedProfile,
    session: DatabaseSession,
    now: Now,
) -> EstimatePublic:
    """Create or replace an estimate. The app creates the id, so a repeated request saves one."""
    row = service.save_estimate(
        session, profile_id=profile.id, estimate_id=estimate_id, content=body, now=now
    )
    return service.build_public_estimate(row)


@router.delete(ESTIMATE_PATH, status_code=HTTPStatus.NO_CONTENT)
def delete_estimate(estimate_id: UUID, profile: OwnedProfile, session: DatabaseSession) -> None:
    session.delete(service.get_estimate(session, profile_id=profile.id, estimate_id=estimate_id))


@router.get(
    f"{ESTIMATE_PATH}/preparation-sheet", response_class=PdfResponse, responses=PDF_RESPONSES
)
def download_preparation_sheet(
    estimate_id: UUID, profile: ConsentedProfile, session: DatabaseSession, today: Today
) -> PdfResponse:
    row = service.get_estimate(session, profile_id=profile.id, estimate_id=estimate_id)
    full_name = get_remembered_values(session, profile=profile).get("insuredName")
    pdf = render_preparation_sheet(
        get_instrument(session),
        service.build_public_estimate(row),
        name=str(full_name or profile.display_name),
        today=today,
    )
    return PdfResponse(pdf)


@router.put("/profiles/{profile_id}/assessor-reports/{application_id}")
def save_assessor_report(
    application_id: UUID,
    body: ReportContent,
    profile: ConsentedProfile,
    session: DatabaseSession,
    now: Now,
) -> ReportPublic:
    row = service.save_report(
        session, profile_id=profile.id, application_id=application_id, content=body, now=now
    )
    return service.build_public_report(row)
