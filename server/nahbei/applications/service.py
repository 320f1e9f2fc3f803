from datetime import date, datetime
from uuid import UUID

from sqlmodel import Session, select

from nahbei.applications.advice_visits import build_advice_visit
from nahbei.applications.application_deadlines import calculate_application_deadlines
from nahbei.applications.deadlines import calculate_apply_by_date
from nahbei.applications.decisions import (
    Decision,
    find_limited_application,
    get_decision,
    get_level_status,
)
from nahbei.applications.level_history import (
    end_expired_level,
    get_previous_level,
    move_recorded_start,
    record_earlier_answer,
    record_latest_decision,
)
from nahbei.applications.models import ApplicationKind, CareApplication, ShortLimitReason
from nahbei.applications.schemas import CareApplicationChanges, CareApplicationPublic, CareTimeline
from nahbei.applications.validation import validate_application
from nahbei.core.clock import get_berlin_date
from nahbei.core.errors import ConflictError, NotFoundError
from nahbei.legal_parameters.service import get_legal_parameters
from nahbei.profiles.access import ProfileAccess
from nahbei.profiles.changes import lock_profile, publish_profile_change
from nahbei.profiles.models import CareLevel, CareProfile, CircleRole

MAX_APPLICATIONS_PER_PROFILE = 50


class ApplicationLimitReachedError(ConflictError):
    code = "application_limit_reached"

    def __init__(self) -> None:
        super().__init__(f"A profile holds at most {MAX_APPLICATIONS_PER_PROFILE} applications")


def list_applications(session: Session, *, profile_id: UUID) -> list[CareApplication]:
    """Return the profile's applications, newest first."""
    rows = session.exec(select(CareApplication).where(CareApplication.profile_id == profile_id))
    return sorted(
        rows, key=lambda row: (row.sent_on or row.notice_on, row.created_at), reverse=True
    )


def build_timeline(session: Session, *, access: ProfileAccess, today: date) -> CareTimeline:
    profile = access.profile
    parameters = get_legal_parameters(session)
    rows = list_applications(session, profile_id=profile.id)
    applications = [
        CareApplicationPublic(
            **application.model_dump(),
            applied_on=application.applied_on,
            final_care_level=application.final_care_level,
            level_status=get_level_status(
                application, get_decision(parameters, application, profile=profile), today=today
            ),
            deadlines=calculate_application_deadlines(
                parameters, application=application, profile=profile, today=today
            ),
        )
        for application in rows
    ]
    if limited := find_limited_application(rows):
        applications[rows.index(limited)].deadlines.level_end = limited.level_ends_on
    # Members get no health details: neither a reason such as palliative care, nor the points.
    if access.role != CircleRole.OWNER:
        for public_application in applications:
            public_application.short_limit_reason = ShortLimitReason.NONE
            public_application.decided_points = None
    advice_visit = build_advice_visit(session, parameters, profile=profile, today=today)
    return CareTimeline(
        applications=applications,
        apply_by_on=calculate_apply_by_date(today),
        advice_visit=advice_visit,
    )


def save_application(
    session: Session,
    *,
    profile: CareProfile,
    application_id: UUID,
    changes: CareApplicationChanges,
    now: datetime,
) -> None:
    """Apply the fields that `changes` sets, and create the application if it is new."""
    lock_profile(session, profile_id=profile.id)
    application = session.get(CareApplication, application_id)
    old_kind = application and application.kind
    if application is None:
        application = add_application(
            session, profile=profile, application_id=application_id, kind=changes.kind, now=now
        )
    elif application.profile_id != profile.id:
        raise NotFoundError("care application", application_id)
    parameters, today = get_legal_parameters(session), get_berlin_date(now)
    old_decision = get_decision(parameters, application, profile=profile)
    values = changes.model_dump(by_alias=False, exclude_unset=True, exclude={"updates_profile"})
    if values.get("level_ends_on", application.level_ends_on) != application.level_ends_on:
        application.is_level_end_pending = changes.level_ends_on is not None
    application.sqlmodel_update(values)
    validate_application(application, changed_fields=values, parameters=parameters, today=today)
    if application.kind != old_kind:
        application.previous_care_level = get_previous_level(
            session, profile=profile, application=application
        )
    follow_changed_decision(
        session, profile=profile, application=application, old_decision=old_decision, today=today
    )
    if changes.updates_profile:
        record_decided_level(session, profile=profile, application=application, today=today)
    applications = list_applications(session, profile_id=profile.id)
    end_expired_level(session, profile=profile, applications=applications, today=today)
    mark_profile_applied(profile, application=application)
    publish_profile_change(session, profile_id=profile.id)


def add_application(
    session: Session,
    *,
    profile: CareProfile,
    application_id: UUID,
    kind: ApplicationKind,
    now: datetime,
) -> CareApplication:
    """Add an application without dates. The caller holds the profile's lock and sets them."""
    if len(list_applications(session, profile_id=profile.id)) >= MAX_APPLICATIONS_PER_PROFILE:
        raise ApplicationLimitReachedError
    application = CareApplication(
        id=application_id,
        profile_id=profile.id,
        kind=kind,
        created_at=now,
    )
    application.previous_care_level = get_previous_level(
        session, profile=profile, application=application
    )
    session.add(application)
    return application


def follow_changed_decision(
    session: Session,
    *,
    profile: CareProfile,
    application: CareApplication,
    old_decision: Decision | None,
    today: date,
) -> None:
    """Apply what needs no confirmation: a corrected start, and an objection's suspensive effect."""
    decision = get_decision(get_legal_parameters(session), application, profile=profile)
    if old_decision is None or decision is None:
        application.is_level_start_pending = False
        return
    if decision.start_date <= today:
        move_recorded_start(
            session, profile=profile, decision=old_decision, start_date=decision.start_date
        )
    if decision.is_suspended != old_decision.is_suspended and application.answer_on is None:
        if profile.care_level == old_decision.care_level:
            record_decided_level(session, profile=profile, application=application, today=today)
    elif decision != old_decision:
        application.is_level_start_pending = False


def record_decided_level(
    session: Session, *, profile: CareProfile, application: CareApplication, today: date
) -> None:
    application.is_level_start_pending = False
    application.is_level_end_pending = application.level_ends_on is not None
    decision = get_decision(get_legal_parameters(session), application, profile=profile)
    if decision is None:
        return
    decided = [row for row in list_applications(session, profile_id=profile.id) if row.notice_on]
    if decided and decided[0].id == application.id:
        record_latest_decision(
            session, profile=profile, application=application, decision=decision, today=today
        )
    else:
        record_earlier_answer(session, profile=profile, application=application, decision=decision)


def mark_profile_applied(profile: CareProfile, *, application: CareApplication) -> None:
    if application.notice_on is None and profile.care_level == CareLevel.NONE:
        profile.care_level = CareLevel.APPLIED


def delete_application(session: Session, *, profile: CareProfile, application_id: UUID) -> None:
    """Delete the application if it exists. A granted level stays in the profile."""
    lock_profile(session, profile_id=profile.id)
    application = session.get(CareApplication, application_id)
    if application is None or application.profile_id != profile.id:
        return
    session.delete(application)
    if application.notice_on is None and profile.care_level == CareLevel.APPLIED:
        profile.care_level = CareLevel.NONE
    publish_profile_change(session, profile_id=profile.id)
