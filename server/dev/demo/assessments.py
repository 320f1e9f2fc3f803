from datetime import timedelta
from uuid import uuid4

from sqlmodel import Session, select

from dev.demo.family import DemoFamily
from nahbei.applications.models import CareApplication
from nahbei.assessments import service
from nahbei.assessments.instrument import get_instrument
from nahbei.assessments.instrument_schemas import AssessmentInstrument
from nahbei.assessments.schemas import Answer, AssessmentAnswers, EstimateContent, ReportContent

ESTIMATE_AGE = timedelta(days=58)

FAMILY_ANSWERS: dict[str, Answer] = {
    **{"1.1": 1, "1.3": 1, "1.4": 2, "1.5": 2},
    **{"2.3": 1, "2.4": 2, "2.5": 1, "2.7": 1, "2.8": 1},
    **{"3.2": 2},
    **{"4.1": 1, "4.2": 1, "4.3": 2, "4.4": 2, "4.5": 1, "4.6": 2, "4.7": 1},
    **{"4.8": 1, "4.9": 1, "4.10": 1, "4.11": 2},
    **{"5.1": {"perDay": 2}, "5.13": {"perMonth": 1}},
    **{"6.1": 1, "6.2": 1, "6.4": 1, "6.6": 1},
}
# The assessor rated these lower. Three of them, in module 4, decide the level.
REPORT_CHANGES: dict[str, Answer] = {
    **{"1.1": 0, "1.4": 1},
    **{"4.4": 1, "4.6": 1, "4.7": 0},
    **{"6.2": 0, "6.4": 0, "6.6": 0},
}
REPORT_MODULE_SUMS = [4, 6, 3, 16, 1, 1]
NOTES = {
    "4.4": "Ich wasche Rücken, Beine und Haare. Allein traut sie sich seit dem Sturz nicht mehr.",
    "4.6": "Strümpfe, Hose und Schuhe ziehe ich ihr an, weil sie sich nicht bücken kann.",
    "3.2": "Zwei- bis dreimal in der Woche steht sie nachts auf und sucht die Haustür.",
}


def _create_answers(
    instrument: AssessmentInstrument, criteria: dict[str, Answer]
) -> AssessmentAnswers:
    no_help: dict[str, Answer] = {
        criterion.number: 0 if criterion.kind == "choice" else {}
        for module in instrument.modules
        for criterion in module.criteria
    }
    return AssessmentAnswers(
        criteria=no_help | criteria,
        conditions={"urinary_incontinence": True, "fecal_incontinence": False},
    )


def create_demo_data(session: Session, family: DemoFamily) -> None:
    """Add Anna's estimate from before the application, and the assessor's report."""
    instrument = get_instrument(session)
    estimated_at = family.now - ESTIMATE_AGE
    rule_set = next(
        rule_set
        for rule_set in instrument.rule_sets
        if rule_set.valid_to is None or estimated_at.date() < rule_set.valid_to
    )
    estimate = EstimateContent(
        rule_set_code=rule_set.code,
        answers=_create_answers(instrument, FAMILY_ANSWERS),
        notes=NOTES,
    )
    profile_id = family.profile.id
    service.save_estimate(
        session, profile_id=profile_id, estimate_id=uuid4(), content=estimate, now=estimated_at
    )

    report = ReportContent(
        module_sums=REPORT_MODULE_SUMS,
        answers=_create_answers(instrument, FAMILY_ANSWERS | REPORT_CHANGES),
    )
    statement = select(CareApplication.id).where(CareApplication.profile_id == profile_id)
    for application_id in session.exec(statement).all():
        service.save_report(
            session,
            profile_id=profile_id,
            application_id=application_id,
            content=report,
            now=family.now,
        )
